import { useTranslation } from 'react-i18next';

import { MAX_ALIAS_COUNT } from '../domain/limits';
import type { FieldError } from '../domain/validation';
import { formatDecimal } from '../i18n/numberFormats';

/** `maxValue` is the field's largest number, or its maximum length. */
type DescribeError = (error: FieldError | undefined, maxValue: number) => string | undefined;

export function useFieldErrorText(): DescribeError {
  const { t } = useTranslation();
  return (error, maxValue) =>
    error && t(`fieldErrors.${error}`, { max: formatDecimal(maxValue), maxCount: MAX_ALIAS_COUNT });
}

import type { Period } from '../../domain/periods';
import type { Formatter } from '../../i18n/formatter';
import { TRANSLATORS } from '../../i18n/translators';

export function formatRecapTitle({ unit, startKey }: Period, formatter: Formatter): string {
  const period = formatter.formatDate(startKey, unit === 'year' ? 'year' : 'month');
  return TRANSLATORS[formatter.language].t('recap.title', { period });
}

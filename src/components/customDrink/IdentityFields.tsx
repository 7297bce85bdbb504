import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getBrand, UNBRANDED_ID } from '../../domain/brands';
import type { DrinkDraft, DrinkErrors } from '../../domain/drinkDraft';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { useFieldErrorText } from '../../hooks/useFieldErrorText';
import { useFormatter } from '../../hooks/useFormatter';
import { TextField } from '../TextField';
import { BrandSuggestions } from './BrandSuggestions';

type Props = {
  draft: DrinkDraft;
  errors: DrinkErrors;
  onChange: (draft: DrinkDraft) => void;
  onFocusChange: (isFocused: boolean) => void;
};

export function IdentityFields({ draft, errors, onChange, onFocusChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const describeError = useFieldErrorText();
  const inputProps = {
    autoCorrect: false,
    returnKeyType: 'done',
    onFocus: () => onFocusChange(true),
    onBlur: () => onFocusChange(false),
  } as const;
  return (
    <>
      <TextField
        {...inputProps}
        label={t('customDrink.name')}
        placeholder={t('customDrink.namePlaceholder')}
        value={draft.name}
        onChangeText={name => onChange({ ...draft, name })}
        error={describeError(errors.name, MAX_NAME_LENGTH)}
      />
      <TextField
        {...inputProps}
        label={t('customDrink.brand')}
        placeholder={getBrand(UNBRANDED_ID).name[language]}
        value={draft.brand}
        onChangeText={brand => onChange({ ...draft, brand })}
        error={describeError(errors.brand, MAX_NAME_LENGTH)}
      />
      <BrandSuggestions brand={draft.brand} onSelect={brand => onChange({ ...draft, brand })} />
      <TextField
        {...inputProps}
        label={t('customDrink.aliases')}
        placeholder={t('customDrink.aliasesPlaceholder')}
        value={draft.aliasesText}
        onChangeText={aliasesText => onChange({ ...draft, aliasesText })}
        error={describeError(errors.aliases, MAX_NAME_LENGTH)}
      />
    </>
  );
}

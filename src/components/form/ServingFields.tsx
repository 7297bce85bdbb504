import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { toggleAddOn } from '../../domain/serving';
import { ICE_LABELS, MILK_LABELS, SIZE_LABELS, SWEETNESS_LABELS } from '../../domain/servingLabels';
import {
  ICE_LEVELS,
  MILK_BASES,
  SIZES,
  SWEETNESS_LEVELS,
  type DrinkType,
  type LocalizedText,
  type Serving,
} from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import type { Choice } from '../SegmentedControl';
import { SelectField } from '../SelectField';
import { AddOnChips } from './AddOnChips';
import { FieldGrid } from './FieldGrid';

export type ServingFieldsProps = {
  type: DrinkType;
  serving: Serving;
  onChange: (serving: Serving) => void;
};

/** Size, sweetness, ice, milk and add-ons. */
export const ServingFields = memo(function ServingFieldsBase({
  type,
  serving,
  onChange,
}: ServingFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();

  function listChoices<Value extends string>(
    values: readonly Value[],
    labels: Record<Value, LocalizedText>,
  ): Choice<Value>[] {
    return values.map(value => ({ value, label: labels[value][language] }));
  }

  return (
    <>
      <FieldGrid>
        <SelectField
          label={t('form.size')}
          choices={listChoices(SIZES, SIZE_LABELS)}
          value={serving.size}
          onChange={size => onChange({ ...serving, size })}
        />
        <SelectField
          label={t('form.sweetness')}
          choices={listChoices(SWEETNESS_LEVELS, SWEETNESS_LABELS)}
          value={serving.sweetness}
          onChange={sweetness => onChange({ ...serving, sweetness })}
        />
        <SelectField
          label={t('form.ice')}
          choices={listChoices(ICE_LEVELS, ICE_LABELS)}
          value={serving.ice}
          onChange={ice => onChange({ ...serving, ice })}
        />
        <SelectField
          label={t('form.milk')}
          choices={listChoices(MILK_BASES, MILK_LABELS)}
          value={serving.milkBase}
          onChange={milkBase => onChange({ ...serving, milkBase })}
        />
      </FieldGrid>
      <AddOnChips
        type={type}
        selectedIds={serving.addOnIds}
        onToggle={id => onChange(toggleAddOn(serving, id))}
      />
    </>
  );
});

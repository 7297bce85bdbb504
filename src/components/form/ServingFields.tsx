import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_SYRUP_PUMPS } from '../../domain/limits';
import { listOptions } from '../../domain/options';
import { replaceSyrup, toggleAddOn } from '../../domain/serving';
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
import { SPACING } from '../../theme/tokens';
import type { Choice } from '../SegmentedControl';
import { SelectField } from '../SelectField';
import { AddOnChips } from './AddOnChips';

const NO_SYRUP = 'none';

type Props = {
  type: DrinkType;
  serving: Serving;
  onChange: (serving: Serving) => void;
  /** A field to place beside the syrup. */
  children?: ReactNode;
};

export function ServingFields({ type, serving, onChange, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();

  function listChoices<Value extends string>(
    values: readonly Value[],
    labels: Record<Value, LocalizedText>,
  ): Choice<Value>[] {
    return values.map(value => ({ value, label: labels[value][language] }));
  }

  const syrupChoices = [
    { value: NO_SYRUP, label: t('form.noSyrup') },
    ...listOptions('syrup', type).map(({ id, label }) => ({ value: id, label: label[language] })),
  ];
  const pumpChoices = Array.from({ length: MAX_SYRUP_PUMPS + 1 }, (_, count) => ({
    value: String(count),
    label: t('form.pumpCount', { count }),
  }));

  return (
    <>
      <View style={styles.grid}>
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
      </View>
      <AddOnChips
        type={type}
        selectedIds={serving.addOnIds}
        onToggle={id => onChange(toggleAddOn(serving, id))}
      />
      <View style={styles.grid}>
        <SelectField
          label={t('form.syrup')}
          choices={syrupChoices}
          value={serving.syrupId ?? NO_SYRUP}
          onChange={id => onChange(replaceSyrup(serving, id === NO_SYRUP ? null : id))}
        />
        {serving.syrupId !== null && (
          <SelectField
            label={t('form.pumps')}
            choices={pumpChoices}
            value={String(serving.syrupPumps)}
            onChange={count => onChange({ ...serving, syrupPumps: Number(count) })}
          />
        )}
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

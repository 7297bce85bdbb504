import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_SYRUP_PUMPS } from '../../domain/limits';
import { listOptions } from '../../domain/options';
import { replaceSyrup } from '../../domain/serving';
import { useFormatter } from '../../hooks/useFormatter';
import { SelectField } from '../SelectField';
import type { ServingFieldsProps } from './ServingFields';

const NO_SYRUP = 'none';

/** The syrup and, once one is chosen, its pumps. The caller provides the `FieldGrid`. */
export const SyrupFields = memo(function SyrupFieldsBase({
  type,
  serving,
  onChange,
}: ServingFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const syrupChoices = [
    { value: NO_SYRUP, label: t('form.noSyrup') },
    ...listOptions('syrup', type).map(({ id, label }) => ({ value: id, label: label[language] })),
  ];
  return (
    <>
      <SelectField
        label={t('form.syrup')}
        choices={syrupChoices}
        value={serving.syrupId ?? NO_SYRUP}
        onChange={id => onChange(replaceSyrup(serving, id === NO_SYRUP ? null : id))}
      />
      {serving.syrupId !== null && (
        <SelectField
          label={t('form.pumps')}
          choices={Array.from({ length: MAX_SYRUP_PUMPS + 1 }, (_, count) => ({
            value: String(count),
            label: t('form.pumpCount', { count }),
          }))}
          value={String(serving.syrupPumps)}
          onChange={count => onChange({ ...serving, syrupPumps: Number(count) })}
        />
      )}
    </>
  );
});

import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TYPE_LABELS } from '../../domain/servingLabels';
import { DRINK_TYPES, type DrinkType } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { TypeIcon } from '../artwork/TypeIcon';
import { SegmentedControl } from '../SegmentedControl';

type Props = { type: DrinkType; onChange: (type: DrinkType) => void };

export const TypeSelector = memo(function TypeSelectorBase({ type, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const choices = DRINK_TYPES.map(value => ({
    value,
    label: TYPE_LABELS[value][language],
    icon: <TypeIcon type={value} size={20} />,
  }));
  return (
    <SegmentedControl label={t('form.type')} choices={choices} value={type} onChange={onChange} />
  );
});

import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { HistoryFilter } from '../../domain/history';
import { RATINGS } from '../../domain/limits';
import { TYPE_LABELS } from '../../domain/servingLabels';
import { DRINK_TYPES } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { Chip } from '../Chip';
import { HorizontalScroller } from '../HorizontalScroller';

type Props = { filter: HistoryFilter; onChange: (change: Partial<HistoryFilter>) => void };

function RemovableChip({ label, onRemove }: { label: string; onRemove: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Chip
      isSelected
      label={label}
      accessibleName={t('history.removeFilter', { filter: label })}
      trailingGlyph={X}
      onPress={onRemove}
    />
  );
}

export function HistoryFilters({ filter, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatBrand, formatPeriod, language } = useFormatter();
  return (
    <HorizontalScroller>
      {filter.brand !== undefined && (
        <RemovableChip
          label={formatBrand(filter.brand)}
          onRemove={() => onChange({ brand: undefined })}
        />
      )}
      {filter.period && (
        <RemovableChip
          label={formatPeriod(filter.period)}
          onRemove={() => onChange({ period: undefined })}
        />
      )}
      {DRINK_TYPES.map(type => (
        <Chip
          key={type}
          role="checkbox"
          label={TYPE_LABELS[type][language]}
          isSelected={filter.type === type}
          onPress={() => onChange({ type: filter.type === type ? undefined : type })}
        />
      ))}
      {[...RATINGS].reverse().map(rating => (
        <Chip
          key={rating}
          role="checkbox"
          label={String(rating)}
          accessibleName={t('units.stars', { count: rating })}
          leadingGlyph={Star}
          isSelected={filter.rating === rating}
          onPress={() => onChange({ rating: filter.rating === rating ? undefined : rating })}
        />
      ))}
    </HorizontalScroller>
  );
}

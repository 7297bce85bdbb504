import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { getTimeOfDay } from '../../domain/dates';
import { SIZE_LABELS } from '../../domain/servingLabels';
import type { Entry } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { DrinkRow } from './DrinkRow';

type Props = {
  entry: Entry;
  /** Releasing a swipe must not count as a press. */
  isSwiped?: boolean;
  onDelete?: () => void;
};

/** A logged cup. Pressing it opens Edit Entry. */
export const EntryRow = memo(function EntryRowBase({
  entry,
  isSwiped = false,
  onDelete,
}: Props): ReactNode {
  const navigation = useNavigation();
  const { formatName, formatBrand, language } = useFormatter();

  function openEditor(): void {
    if (!isSwiped) {
      const params = { entryId: entry.id, dateKey: entry.dateKey };
      navigation.navigate('Editor', { screen: 'EditEntry', params });
    }
  }

  return (
    <DrinkRow
      drink={entry}
      name={formatName(entry)}
      details={[
        getTimeOfDay(entry.consumedAt),
        formatBrand(entry.brand),
        SIZE_LABELS[entry.size][language],
      ]}
      note={entry.note.trim()}
      priceCents={entry.priceCents}
      kcal={entry.kcal}
      rating={entry.rating}
      onPress={openEditor}
      onDelete={onDelete}
    />
  );
});

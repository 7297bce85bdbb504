import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { getTimeOfDay } from '../../domain/dates';
import { SIZE_LABELS } from '../../domain/servingLabels';
import type { Entry } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { DrinkRow } from './DrinkRow';

type Props = { entry: Entry; onDelete?: () => void };

/** A logged cup. Pressing it opens Edit Entry. */
export const EntryRow = memo(function EntryRowBase({ entry, onDelete }: Props): ReactNode {
  const navigation = useNavigation();
  const { formatName, formatBrand, language } = useFormatter();
  const params = { entryId: entry.id, dateKey: entry.dateKey };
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
      onPress={() => navigation.navigate('Editor', { screen: 'EditEntry', params })}
      onDelete={onDelete}
    />
  );
});

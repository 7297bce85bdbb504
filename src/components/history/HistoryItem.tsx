import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Entry } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/tokens';
import { EntryRow } from '../drinks/EntryRow';
import { ListCell } from '../ListCell';
import { Text } from '../Text';

type Props = { entry: Entry; isFirstOfDay: boolean; isLastOfDay: boolean };

/** The first entry of a day carries that day's heading, so the list needs no grouping pass. */
export const HistoryItem = memo(function HistoryItemBase({
  entry,
  isFirstOfDay,
  isLastOfDay,
}: Props): ReactNode {
  const { formatDay } = useFormatter();
  return (
    <>
      {isFirstOfDay && (
        <Text role="heading" variant="label" color="onSurfaceVariant" style={styles.heading}>
          {formatDay(entry.dateKey)}
        </Text>
      )}
      <ListCell isFirst={isFirstOfDay} isLast={isLastOfDay}>
        <EntryRow entry={entry} />
      </ListCell>
    </>
  );
});

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.md, paddingBottom: 6 },
});

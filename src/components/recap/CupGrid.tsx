import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Entry } from '../../domain/types';
import { RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { CupArtwork } from '../artwork/CupArtwork';

/** Keeps a single cup from filling the whole picture. */
const MIN_COLUMN_COUNT = 2;

type Props = { entries: Entry[] };

/** The cups stand on shelves, in a grid slightly wider than it is tall. */
export function CupShelves({ entries }: Props): ReactNode {
  const { colors } = useTheme();
  const columnCount = Math.max(Math.ceil(Math.sqrt(entries.length * 1.2)), MIN_COLUMN_COUNT);
  const shelves = Array.from({ length: Math.ceil(entries.length / columnCount) }, (_, index) =>
    entries.slice(index * columnCount, (index + 1) * columnCount),
  );
  return (
    <View style={styles.shelves}>
      {shelves.map((shelfEntries, index) => (
        <View key={index}>
          <View style={styles.cups}>
            {shelfEntries.map(entry => (
              <View key={entry.id} style={[styles.cup, { width: `${100 / columnCount}%` }]}>
                <CupArtwork drink={entry} size="100%" />
              </View>
            ))}
          </View>
          <View style={[styles.board, { backgroundColor: colors.milk_tea }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  shelves: { gap: SPACING.xs },
  cups: { flexDirection: 'row', justifyContent: 'center' },
  cup: { aspectRatio: 1 },
  board: { height: 5, marginTop: -2, borderRadius: RADII.full, opacity: 0.5 },
});

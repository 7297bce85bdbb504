import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Entry } from '../../domain/types';
import { RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { CupArtwork } from '../artwork/CupArtwork';

/** Keeps a single cup from filling the whole picture. */
const MIN_COLUMN_COUNT = 2;

type Props = { entries: Entry[] };

/** Rows of cups, each on a baseline, in a grid slightly wider than it is tall. */
export function CupGrid({ entries }: Props): ReactNode {
  const { colors } = useTheme();
  const columnCount = Math.max(Math.ceil(Math.sqrt(entries.length * 1.2)), MIN_COLUMN_COUNT);
  const rows = Array.from({ length: Math.ceil(entries.length / columnCount) }, (_, index) =>
    entries.slice(index * columnCount, (index + 1) * columnCount),
  );
  return (
    <View style={styles.grid}>
      {rows.map((rowEntries, index) => (
        <View key={index}>
          <View style={styles.cups}>
            {rowEntries.map(entry => (
              <View key={entry.id} style={[styles.cup, { width: `${100 / columnCount}%` }]}>
                <CupArtwork drink={entry} size="100%" />
              </View>
            ))}
          </View>
          <View style={[styles.baseline, { backgroundColor: colors.milk_tea }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.xs },
  cups: { flexDirection: 'row', justifyContent: 'center' },
  cup: { aspectRatio: 1 },
  baseline: { height: 5, marginTop: -2, borderRadius: RADII.full, opacity: 0.5 },
});

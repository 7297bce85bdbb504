import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

type Props = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One slice of a card, so that the rows of a virtualized list look like a single card. */
export function ListCell({ isFirst, isLast, children }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[isFirst && styles.first, isLast && styles.last, { backgroundColor: colors.surface }]}
    >
      {!isFirst && <View style={[styles.divider, { backgroundColor: colors.outlineVariant }]} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card, overflow: 'hidden' },
  last: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    overflow: 'hidden',
  },
  divider: { height: 1, marginHorizontal: SPACING.card },
});

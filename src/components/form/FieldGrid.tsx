import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';

type Props = { children: ReactNode };

/** Places fields side by side, and wraps them when they do not fit. */
export function FieldGrid({ children }: Props): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

type Props = { label: string; fraction: number };

export function TaskProgress({ label, fraction }: Props): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.container}
    >
      <Text variant="label">{label}</Text>
      <ProgressBar fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: 52, justifyContent: 'center', gap: SPACING.sm },
});

import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { useAnimatedNumber } from '../hooks/useAnimatedNumber';
import type { ColorRole } from '../theme/colors';
import { RADII } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

/** Fractions run from 0 to 1. The caller provides the accessible text of the bar. */
type Props = { fraction: number; color?: ColorRole; mark?: { fraction: number; label: string } };

export function ProgressBar({ fraction, color = 'primary', mark }: Props): ReactNode {
  const { colors } = useTheme();
  const width = useAnimatedNumber(fraction).interpolate({
    inputRange: [0, 1],
    outputRange: ['0%', '100%'],
    extrapolate: 'clamp',
  });
  return (
    <View style={[styles.track, { backgroundColor: colors.surfaceContainerHigh }]}>
      <Animated.View style={[styles.fill, { width, backgroundColor: colors[color] }]} />
      {mark && (
        <View
          role="img"
          aria-label={mark.label}
          style={[
            styles.mark,
            {
              left: `${mark.fraction * 100}%`,
              backgroundColor: colors.onSurface,
              borderColor: colors.surface,
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADII.full },
  fill: { height: 6, borderRadius: RADII.full },
  mark: {
    position: 'absolute',
    top: -4,
    width: 4,
    height: 14,
    marginLeft: -2,
    borderWidth: 1,
    borderRadius: 2,
  },
});

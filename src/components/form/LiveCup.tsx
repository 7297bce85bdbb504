import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import type { Size } from '../../domain/types';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { RADII } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { CupArtwork, type DrawnDrink } from '../artwork/CupArtwork';

const SIZE_SCALES: Record<Size, number> = { small: 0.7, medium: 0.84, large: 0.95, xl: 1.04 };

type Props = { drink: DrawnDrink & { size: Size } };

/** The cup being edited, which also grows and shrinks with its size. */
export function LiveCup({ drink }: Props): ReactNode {
  const { colors } = useTheme();
  const scale = useAnimatedNumber(SIZE_SCALES[drink.size]);
  return (
    <View style={[styles.tile, { backgroundColor: colors.artworkBackdrop }]}>
      <Animated.View style={{ transform: [{ scale }] }}>
        <CupArtwork drink={drink} size={88} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADII.field },
});

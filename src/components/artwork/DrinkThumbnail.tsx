import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { CupArtwork, type DrawnDrink } from './CupArtwork';

type Props = {
  drink: DrawnDrink;
  size?: number;
  /** True on a tinted card, where the light theme needs no tile behind the cup. */
  isOnTint?: boolean;
};

export function DrinkThumbnail({ drink, size = 52, isOnTint = false }: Props): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = isOnTint ? colors.artworkBackdrop : colors.artworkBackground;
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <CupArtwork drink={drink} size={size - 8} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.field },
});

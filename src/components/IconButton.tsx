import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '../theme/colors';
import { MIN_TARGET_SIZE, RADII } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  glyph: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorRole;
  /** Null draws the icon alone. */
  background?: ColorRole | null;
  isDisabled?: boolean;
};

export function IconButton({
  glyph,
  label,
  onPress,
  color,
  background = 'surfaceContainer',
  isDisabled = false,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.target}>
      <View style={[styles.circle, background && { backgroundColor: colors[background] }]}>
        <Icon glyph={glyph} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, padding: 2 },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});

import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorRole } from '../theme/colors';
import { ICON_SIZE } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

type Props = { glyph: LucideIcon; color?: ColorRole; size?: number; isFilled?: boolean };

export const Icon = memo(function IconBase({
  glyph: Glyph,
  color = 'onSurface',
  size = ICON_SIZE,
  isFilled = false,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      style={styles.icon}
    />
  );
});

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
});

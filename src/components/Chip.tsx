import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, RADII, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  role?: 'button' | 'checkbox' | 'radio';
  accessibleName?: string;
  isSelected?: boolean;
  isDisabled?: boolean;
  leadingGlyph?: LucideIcon;
  trailingGlyph?: LucideIcon;
};

export function Chip({
  label,
  onPress,
  role = 'button',
  accessibleName = label,
  isSelected = false,
  isDisabled = false,
  leadingGlyph,
  trailingGlyph,
}: Props): ReactNode {
  const { colors } = useTheme();
  const color = isSelected ? 'onPrimaryContainer' : 'onSurface';
  const frameColors = isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer }
    : { borderColor: colors.outlineVariant };
  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.frame, frameColors]}>
        {leadingGlyph && <Icon glyph={leadingGlyph} color={color} size={16} />}
        <Text variant="chip" color={color} style={styles.label}>
          {label}
        </Text>
        {trailingGlyph && <Icon glyph={trailingGlyph} color={color} size={16} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: SPACING.xs,
  },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: RADII.chip,
  },
  label: { flexShrink: 1 },
});

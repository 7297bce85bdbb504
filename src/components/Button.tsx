import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import type { ColorRole } from '../theme/colors';
import { MIN_TARGET_SIZE, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const HEIGHT = 52;

const VARIANTS = {
  filled: { background: 'primary', content: 'onPrimary' },
  tonal: { background: 'surfaceContainerHigh', content: 'onSurface' },
  surface: { background: 'surface', content: 'onSurface' },
  danger: { background: 'error', content: 'onError' },
  text: { background: null, content: 'primary' },
} satisfies Record<string, { background: ColorRole | null; content: ColorRole }>;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  glyph?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  onLabelLayout?: (event: LayoutChangeEvent) => void;
};

export function Button({
  label,
  onPress,
  variant = 'filled',
  glyph,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  style,
  onLabelLayout,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { background, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {glyph && !isBusy && <Icon glyph={glyph} color={content} />}
      <Text
        variant={isCompact ? 'label' : 'section'}
        color={content}
        isCentered
        onLayout={onLabelLayout}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.sm,
    borderRadius: HEIGHT / 2,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
});

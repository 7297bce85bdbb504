import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import type { ColorRole } from '../theme/colors';
import { TEXT_VARIANTS, type TextVariant } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

type Props = TextProps & { variant?: TextVariant; color?: ColorRole; isCentered?: boolean };

export function Text({
  variant = 'body',
  color = 'onSurface',
  isCentered = false,
  style,
  ...textProps
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      {...textProps}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});

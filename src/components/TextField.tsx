import { useRef, useState, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  TextInput,
  View,
  type LayoutChangeEvent,
  type TextInputProps,
} from 'react-native';

import { RADII, SPACING } from '../theme/tokens';
import { INPUT_FONTS } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { ErrorText } from './ErrorText';
import { Text } from './Text';

type Props = Omit<TextInputProps, 'style'> & {
  label: string;
  error?: string;
  /** A tinted field with large digits. */
  isFigure?: boolean;
  prefix?: string;
  /** Shown at the end of the label's line. */
  accessory?: ReactNode;
  onLabelLayout?: (event: LayoutChangeEvent) => void;
};

export function TextField({
  label,
  error,
  isFigure = false,
  prefix,
  accessory,
  onLabelLayout,
  onFocus,
  onBlur,
  ...inputProps
}: Props): ReactNode {
  const { colors } = useTheme();
  const input = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const variant = isFigure ? 'figure' : 'bodyLarge';
  const backgroundColor = isFigure ? colors.surfaceContainer : colors.surface;
  const idleBorderColor = isFigure ? backgroundColor : colors.outlineVariant;
  const validBorderColor = isFocused ? colors.primary : idleBorderColor;

  return (
    <View style={[styles.field, isFigure && styles.stretched]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => input.current?.focus()}
        style={[
          styles.frame,
          isFigure && styles.stretched,
          { backgroundColor, borderColor: error ? colors.error : validBorderColor },
        ]}
      >
        <View style={styles.labelRow}>
          <Text aria-hidden variant="caption" color="onSurfaceVariant" onLayout={onLabelLayout}>
            {label}
          </Text>
          {accessory}
        </View>
        <View style={styles.inputRow}>
          {prefix !== undefined && (
            <Text aria-hidden variant={variant}>
              {prefix}
            </Text>
          )}
          <TextInput
            {...inputProps}
            ref={input}
            aria-label={label}
            placeholderTextColor={colors.onSurfaceVariant}
            onFocus={event => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, INPUT_FONTS[variant], { color: colors.onSurface }]}
          />
        </View>
      </Pressable>
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  // Figure fields stand side by side, and match each other's height.
  stretched: { flexGrow: 1 },
  frame: {
    minHeight: 56,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.field,
  },
  labelRow: {
    // Above the input, which would otherwise take the touches in an accessory's hit slop.
    zIndex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
  inputRow: { flexDirection: 'row', alignItems: 'center' },
  // The frame's border shows the focus.
  input: { flex: 1, minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
});

import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

type Props = Omit<PressableProps, 'role' | 'style'> & {
  role?: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab';
  style?: StyleProp<ViewStyle>;
};

/** A button, unless `role` says otherwise, with the app's pressed and disabled states. */
export function Touchable({ role = 'button', style, ...pressableProps }: Props): ReactNode {
  return (
    <Pressable
      // VoiceOver names checkboxes and radio buttons from this prop, but not from `role`.
      accessibilityRole={role}
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});

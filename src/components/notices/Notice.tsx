import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { DOUBLE_TAP_MS, MIN_TARGET_SIZE, RADII, SHADOWS, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const TONES = {
  neutral: { background: 'inverseSurface', content: 'inverseOnSurface' },
  warning: { background: 'errorContainer', content: 'onErrorContainer' },
} as const;

type Props = {
  tone: keyof typeof TONES;
  glyph: LucideIcon;
  lines: { title: string; body?: string }[];
  action?: { label: string; onPress: () => void };
  onDismiss: () => void;
};

export function Notice({ tone, glyph, lines, action, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { background, content } = TONES[tone];
  const opacity = useAnimatedNumber(1, 0);
  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [12, 0] });
  const [isAcceptingTouches, setIsAcceptingTouches] = useState(false);
  // A notice can appear under the finger, where the second tap of a double tap would hit Undo.
  useEffect(() => {
    const timer = setTimeout(() => setIsAcceptingTouches(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  useAnnouncement(lines.map(line => line.title).join('. '));

  return (
    <Animated.View
      role="alert"
      style={[
        styles.notice,
        !isAcceptingTouches && styles.absorbingTouches,
        { opacity, transform: [{ translateY }], backgroundColor: colors[background] },
      ]}
    >
      <Icon glyph={glyph} color={content} />
      <View style={styles.content}>
        <View style={styles.lines}>
          {lines.map(({ title, body }) => (
            <View key={title}>
              <Text
                variant={lines.length > 1 ? 'captionStrong' : 'label'}
                color={content}
                numberOfLines={action ? 2 : undefined}
              >
                {title}
              </Text>
              {body !== undefined && (
                <Text variant="caption" color={content}>
                  {body}
                </Text>
              )}
            </View>
          ))}
        </View>
        {action && (
          <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
            <Text variant="section" color="inversePrimary">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      <IconButton
        glyph={X}
        label={t('actions.dismiss')}
        color={content}
        background={null}
        onPress={onDismiss}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: SPACING.sm,
    paddingLeft: SPACING.card,
    padding: SPACING.xs,
    borderRadius: RADII.field,
    boxShadow: SHADOWS.floating,
  },
  absorbingTouches: { pointerEvents: 'box-only' },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginLeft: SPACING.md,
  },
  lines: { flexGrow: 1, flexBasis: 120, gap: SPACING.xs, paddingVertical: 6 },
  action: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
});

import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnimatedNumber } from '../hooks/useAnimatedNumber';
import { RADII, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { IconButton } from './IconButton';
import { Text } from './Text';

type Props = { title: string; onClose: () => void; children: ReactNode };

/** Open for as long as it is mounted. The scrim, the close button and Android back close it. */
export function BottomSheet({ title, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const visibility = useAnimatedNumber(1, 0);
  const translateY = visibility.interpolate({ inputRange: [0, 1], outputRange: [120, 0] });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Animated.View style={[styles.fill, { opacity: visibility, backgroundColor: colors.scrim }]}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={[styles.fill, { minHeight: insets.top + SPACING.page }]}
          />
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              { backgroundColor: colors.background, transform: [{ translateY }] },
            ]}
          >
            <View style={styles.header}>
              <Text role="heading" variant="header" style={styles.fill}>
                {title}
              </Text>
              <IconButton glyph={X} label={t('actions.close')} onPress={onClose} />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                { paddingBottom: Math.max(insets.bottom, SPACING.page) },
              ]}
            >
              {children}
            </ScrollView>
          </Animated.View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.page,
    paddingTop: SPACING.card,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.page, paddingTop: SPACING.sm },
});

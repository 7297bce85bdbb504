import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { ShrinkingText } from '../ShrinkingText';
import { Text } from '../Text';

type Props = {
  title: string;
  subtitle?: string;
  /** Shows a close button instead of the back arrow. */
  isModalRoot?: boolean;
  trailing?: ReactNode;
};

export function ScreenHeader({ title, subtitle, isModalRoot = false, trailing }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        glyph={isModalRoot ? X : ChevronLeft}
        label={t(isModalRoot ? 'actions.close' : 'actions.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.texts}>
        <ShrinkingText role="heading" variant="header" smallerVariant="section">
          {title}
        </ShrinkingText>
        {subtitle !== undefined && (
          <Text variant="caption" color="onSurfaceVariant">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginHorizontal: -2 },
  texts: { flex: 1 },
});

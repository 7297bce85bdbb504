import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { DrinkThumbnail } from '../components/artwork/DrinkThumbnail';
import { TYPE_DRINKS } from '../components/artwork/TypeIcon';
import { SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

export function LoadingScreen(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <DrinkThumbnail drink={TYPE_DRINKS.milk_tea} size={112} isOnTint />
      <ActivityIndicator aria-label={t('app.loading')} color={colors.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.page },
});

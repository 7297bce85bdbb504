import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { useAppSelector } from '../hooks/redux';
import { useTextOverflow } from '../hooks/useTextOverflow';
import type { TabRoutes } from '../navigation/routes';
import { selectTodayKey } from '../state/selectors';
import { MIN_TARGET_SIZE, RADII, SHADOWS, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { BottomFade } from './layout/BottomFade';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TAB_GLYPHS: Record<keyof TabRoutes, LucideIcon> = {
  Home: CalendarDays,
  Stats: ChartColumn,
  Settings,
};

/** iOS has no accessibility trait for a tab, so VoiceOver would read one as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Narrower than this, the selected tab has no room for its label beside "Add today". */
const MIN_LABELLED_WIDTH = 360;

/** The floating pill of tabs, with "Add today" beside it. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const todayKey = useAppSelector(selectTodayKey);
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const [isNarrow, setIsNarrow] = useState(false);
  const { hasOverflowed, checkLayout } = useTextOverflow('section', i18n.language);

  function measureBar({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    reportHeight?.(layout.height);
    setIsNarrow(layout.width < MIN_LABELLED_WIDTH);
  }

  function openAddDrink(): void {
    navigation.navigate('Editor', { screen: 'AddDrink', params: { dateKey: todayKey } });
  }

  return (
    <View
      onLayout={measureBar}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - SPACING.xs, SPACING.md) }]}
    >
      <BottomFade />
      <View role="tablist" style={[styles.tabs, { backgroundColor: colors.surfaceContainerHigh }]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const isSelected = index === state.index;
          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              aria-label={t(`tabs.${name}`)}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, isSelected && { backgroundColor: colors.surface }]}
            >
              <Icon
                glyph={TAB_GLYPHS[name]}
                color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
              />
              {isSelected && !isNarrow && !hasOverflowed && (
                <Text variant="captionStrong" maxFontSizeMultiplier={1.1}>
                  {t(`tabs.${name}`)}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
      <Touchable
        aria-label={t('tabs.addToday')}
        onPress={openAddDrink}
        style={[styles.addButton, { backgroundColor: colors.primary }]}
      >
        <Icon glyph={Plus} color="onPrimary" size={hasOverflowed ? 28 : undefined} />
        {!hasOverflowed && (
          <Text variant="section" color="onPrimary" onLayout={checkLayout} style={styles.addLabel}>
            {t('tabs.addToday')}
          </Text>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingHorizontal: 14,
    pointerEvents: 'box-none',
  },
  tabs: {
    flex: 1,
    minWidth: 3 * MIN_TARGET_SIZE + 12,
    flexDirection: 'row',
    padding: 6,
    borderRadius: RADII.full,
    boxShadow: SHADOWS.floating,
  },
  tab: {
    flexGrow: 1,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.full,
  },
  addButton: {
    flexShrink: 1,
    minWidth: 88,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.card,
    borderRadius: RADII.full,
    boxShadow: SHADOWS.floating,
  },
  addLabel: { flexShrink: 1 },
});

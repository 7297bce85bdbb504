import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { RADII, SHADOWS, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { NoticeStack } from '../notices/NoticeStack';
import { KeyboardOffsetContext } from './ModalFrame';

const CoveredHeightContext = createContext(0);

/** Ends scrolling content clear of the tab bar, the home indicator and any notices. */
export function BottomSpacer(): ReactNode {
  return <View style={{ height: useContext(CoveredHeightContext) }} />;
}

type Props = {
  header?: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** A form raises its footer, and shows errors in place instead of notices. */
  isForm?: boolean;
  children: ReactNode;
};

function FocusedNotices(): ReactNode {
  return useIsFocused() && <NoticeStack />;
}

export function Screen({ header, footer, isForm = false, children }: Props): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const keyboardOffset = useContext(KeyboardOffsetContext);
  const systemInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  const [noticesHeight, setNoticesHeight] = useState(0);
  const bottomInset = footer ? 0 : (tabBarHeight ?? systemInset);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={[styles.fill, { backgroundColor: colors.background, paddingTop: insets.top }]}
    >
      {header && <View style={styles.header}>{header}</View>}
      <View style={styles.fill}>
        <CoveredHeightContext value={bottomInset + noticesHeight}>{children}</CoveredHeightContext>
        <View
          onLayout={event => setNoticesHeight(event.nativeEvent.layout.height)}
          style={[styles.notices, { bottom: bottomInset }]}
        >
          {!isForm && <FocusedNotices />}
        </View>
      </View>
      {footer && (
        <View
          style={[
            styles.footer,
            isForm && [styles.raisedFooter, { backgroundColor: colors.surface }],
            { paddingBottom: Math.max(systemInset - SPACING.xs, SPACING.md) },
          ]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.page, paddingTop: SPACING.sm },
  notices: {
    position: 'absolute',
    left: SPACING.page,
    right: SPACING.page,
    pointerEvents: 'box-none',
  },
  footer: {
    maxHeight: '55%',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.page,
    paddingTop: SPACING.sm,
  },
  raisedFooter: {
    paddingTop: SPACING.md,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    boxShadow: SHADOWS.floating,
  },
});

import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Appearance, StatusBar, useColorScheme } from 'react-native';

import type { AppearancePreference } from '../domain/settings';
import { COLORS } from './colors';
import { ThemeContext } from './useTheme';

type Props = { appearance: AppearancePreference; children: ReactNode };

function useReduceMotion(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

export function ThemeProvider({ appearance, children }: Props): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;
  const shouldReduceMotion = useReduceMotion();
  const theme = useMemo(
    () => ({ colorScheme, colors: COLORS[colorScheme], shouldReduceMotion }),
    [colorScheme, shouldReduceMotion],
  );

  // Native pickers, the keyboard and the share sheet follow this setting.
  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

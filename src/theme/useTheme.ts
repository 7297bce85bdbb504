import { createContext, useContext } from 'react';

import { COLORS, type Colors, type ColorScheme } from './colors';

export type Theme = { colorScheme: ColorScheme; colors: Colors; shouldReduceMotion: boolean };

export const LIGHT_THEME: Theme = {
  colorScheme: 'light',
  colors: COLORS.light,
  shouldReduceMotion: false,
};

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

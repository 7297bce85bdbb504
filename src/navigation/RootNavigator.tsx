import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement, type ReactNode } from 'react';

import { ModalFrame } from '../components/layout/ModalFrame';
import { AboutScreen } from '../screens/AboutScreen';
import { BackupScreen } from '../screens/BackupScreen';
import { CustomDrinksScreen } from '../screens/CustomDrinksScreen';
import { DayDetailScreen } from '../screens/DayDetailScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { RecapScreen } from '../screens/RecapScreen';
import { useTheme } from '../theme/useTheme';
import { EditorNavigator } from './EditorNavigator';
import type { RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

function renderModalFrame({ children }: { children: ReactNode }): ReactElement {
  return <ModalFrame>{children}</ModalFrame>;
}

function useNavigationTheme(): Theme {
  const { colors, colorScheme } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.background,
        text: colors.onSurface,
        border: colors.outlineVariant,
        notification: colors.error,
      },
    }),
    [colors, colorScheme],
  );
}

export function RootNavigator(): ReactNode {
  const theme = useNavigationTheme();
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="DayDetail" component={DayDetailScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="CustomDrinks" component={CustomDrinksScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Group screenOptions={{ presentation: 'modal' }} screenLayout={renderModalFrame}>
          <Stack.Screen name="Editor" component={EditorNavigator} />
          <Stack.Screen name="Recap" component={RecapScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

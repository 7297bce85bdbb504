import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { TabBar } from '../components/TabBar';
import { HomeScreen } from '../screens/HomeScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { StatsScreen } from '../screens/StatsScreen';
import { renderPausedWhileHidden } from './PausedWhileHidden';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Stats" component={StatsScreen} layout={renderPausedWhileHidden} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

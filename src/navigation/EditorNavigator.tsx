import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { AddDrinkScreen } from '../screens/AddDrinkScreen';
import { CustomDrinkScreen } from '../screens/CustomDrinkScreen';
import { EditEntryScreen } from '../screens/EditEntryScreen';
import { NewEntryScreen } from '../screens/NewEntryScreen';
import { renderPausedWhileHidden } from './PausedWhileHidden';
import type { EditorRoutes } from './routes';

const Stack = createNativeStackNavigator<EditorRoutes>();

export function EditorNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="AddDrink" component={AddDrinkScreen} layout={renderPausedWhileHidden} />
      <Stack.Screen name="NewEntry" component={NewEntryScreen} />
      <Stack.Screen name="EditEntry" component={EditEntryScreen} />
      <Stack.Screen name="CustomDrink" component={CustomDrinkScreen} />
    </Stack.Navigator>
  );
}

import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { DrinkKey } from '../domain/drinkUsage';
import type { PeriodUnit } from '../domain/periods';
import type { DateKey } from '../domain/types';

/** Identifies the period of `unit` that contains `dateKey`. */
export type PeriodParams = { unit: PeriodUnit; dateKey: DateKey };

export type TabRoutes = { Home: undefined; Stats: undefined; Settings: undefined };

/** The screens inside the modal. Closing the modal returns to the screen that opened it. */
export type EditorRoutes = {
  AddDrink: { dateKey: DateKey };
  NewEntry: { drinkKey: DrinkKey; dateKey: DateKey };
  EditEntry: { entryId: string; dateKey: DateKey };
  /** With `dateKey`, saving continues to a new entry on that date. */
  CustomDrink: { drinkId?: string; name?: string; dateKey?: DateKey };
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Editor: NavigatorScreenParams<EditorRoutes>;
  DayDetail: { dateKey: DateKey };
  History: ({ brand: string } & PeriodParams) | undefined;
  Recap: PeriodParams;
  CustomDrinks: undefined;
  Backup: undefined;
  About: undefined;
};

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

export type EditorScreenProps<Name extends keyof EditorRoutes> = NativeStackScreenProps<
  EditorRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}

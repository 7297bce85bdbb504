import type { Preferences, Settings } from './settings';
import type { Drink, EntriesByMonth, Entry } from './types';

/** Everything that the user has stored. */
export type UserData = {
  entriesByMonth: EntriesByMonth;
  drinks: readonly Drink[];
  settings: Settings;
};

/** Records to write together. Each replaces the stored record with its id, in whichever month. */
export type Batch = {
  entries: readonly Entry[];
  drinks: readonly Drink[];
  preferences: Partial<Preferences>;
};

import {
  combineReducers,
  configureStore,
  type Store as ReduxStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '../services/types';
import { deviceReducer } from './deviceSlice';
import { drinksReducer } from './drinksSlice';
import { entriesReducer } from './entriesSlice';
import { noticesReducer } from './noticesSlice';
import { settingsReducer } from './settingsSlice';
import { storageReducer } from './storageSlice';

const rootReducer = combineReducers({
  entries: entriesReducer,
  drinks: drinksReducer,
  settings: settingsReducer,
  storage: storageReducer,
  device: deviceReducer,
  notices: noticesReducer,
});

export type ThunkServices = Pick<Services, 'store' | 'notifier' | 'exporter' | 'deviceLocale'>;
export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>;
export type AppStore = Omit<ReduxStore<RootState>, 'dispatch'> & { dispatch: AppDispatch };
export type AsyncThunk<Value = void> = ThunkAction<
  Promise<Value>,
  RootState,
  ThunkServices,
  UnknownAction
>;

export function createAppStore(services: ThunkServices): AppStore {
  return configureStore({
    reducer: rootReducer,
    preloadedState: {
      device: {
        currentTime: Date.now(),
        language: services.deviceLocale.getLanguage(),
        foregroundCount: 0,
      },
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks visit every entry on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

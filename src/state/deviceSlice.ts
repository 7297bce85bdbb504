import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '../domain/types';

type DeviceReading = {
  /** Milliseconds since the epoch, updated each hour and on each return to the foreground. */
  currentTime: number;
  language: Language;
};

export type DeviceState = DeviceReading & { foregroundCount: number };

// `createAppStore` preloads the real values.
const initialState: DeviceState = { currentTime: 0, language: 'en', foregroundCount: 0 };

const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceStateRead: (state, { payload }: PayloadAction<DeviceReading>) => ({
      ...state,
      ...payload,
    }),
    appForegrounded(state) {
      state.foregroundCount += 1;
    },
  },
});

export const { deviceStateRead, appForegrounded } = deviceSlice.actions;
export const deviceReducer = deviceSlice.reducer;

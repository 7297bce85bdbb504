import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '../domain/types';

export type DeviceState = {
  /** Milliseconds since the epoch, updated each hour and on each return to the foreground. */
  currentTime: number;
  language: Language;
};

// `createAppStore` preloads the real values.
const initialState: DeviceState = { currentTime: 0, language: 'en' };

const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceStateRead: (_, { payload }: PayloadAction<DeviceState>) => payload,
  },
});

export const { deviceStateRead } = deviceSlice.actions;
export const deviceReducer = deviceSlice.reducer;

import { createReducer } from '@reduxjs/toolkit';

import { INITIAL_SETTINGS } from '../domain/settings';
import { contentsLoaded, contentsWritten } from './storeActions';

export const settingsReducer = createReducer(INITIAL_SETTINGS, builder => {
  builder
    .addCase(contentsLoaded, (_, { payload }) => payload.settings ?? INITIAL_SETTINGS)
    .addCase(contentsWritten, (state, { payload }) => payload.settings ?? state);
});

import { createReducer } from '@reduxjs/toolkit';

import type { EntriesByMonth } from '../domain/types';
import { contentsLoaded, contentsWritten } from './storeActions';

export const entriesReducer = createReducer<EntriesByMonth>({}, builder => {
  builder
    .addCase(contentsLoaded, (_, { payload }) => payload.entriesByMonth ?? {})
    .addCase(contentsWritten, (state, { payload }) => {
      Object.assign(state, payload.entriesByMonth);
    });
});

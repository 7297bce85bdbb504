import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { StorageProblem } from '../services/store/types';
import { contentsLoaded, contentsWritten } from './storeActions';

type StorageState = {
  isLoaded: boolean;
  problems: StorageProblem[];
  /** Dismissed until the next start. `Settings.dismissedProblemIds` holds the permanent ones. */
  dismissedProblemIds: string[];
};

const initialState: StorageState = { isLoaded: false, problems: [], dismissedProblemIds: [] };

const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    problemsDismissed(state, { payload }: PayloadAction<string[]>) {
      state.dismissedProblemIds.push(...payload);
    },
  },
  extraReducers: builder => {
    builder
      .addCase(contentsLoaded, (state, { payload }) => {
        state.isLoaded = true;
        state.problems = payload.problems;
      })
      .addCase(contentsWritten, (state, { payload }) => {
        const otherProblems = state.problems.filter(problem => !payload.keys.includes(problem.key));
        state.problems = [...otherProblems, ...payload.problems];
      });
  },
});

export const { problemsDismissed } = storageSlice.actions;
export const storageReducer = storageSlice.reducer;

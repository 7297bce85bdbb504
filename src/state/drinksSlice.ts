import { createReducer } from '@reduxjs/toolkit';

import type { Drink } from '../domain/types';
import { contentsLoaded, contentsWritten } from './storeActions';

export const drinksReducer = createReducer<readonly Drink[]>([], builder => {
  builder
    .addCase(contentsLoaded, (_, { payload }) => payload.drinks ?? [])
    .addCase(contentsWritten, (state, { payload }) => payload.drinks ?? state);
});

import { createSelector } from '@reduxjs/toolkit';

import type { Brand } from '../domain/brands';
import { CATALOG } from '../domain/catalog';
import {
  findLatestRating,
  getDrinkKey,
  listLatestEntries,
  listRecentPrices,
  type DrinkKey,
} from '../domain/drinkUsage';
import { findPrefill } from '../domain/prefill';
import { searchDrinks } from '../domain/search';
import { buildSearchIndex } from '../domain/searchIndex';
import { compareText } from '../domain/text';
import type { RootState } from './appStore';
import { selectCurrency, selectCustomDrinks, selectLanguage, selectLog } from './selectors';

const RECENT_DRINK_COUNT = 20;

export type DrinkCategory = 'recent' | 'popular' | 'custom' | Brand;

const selectDrinkKeyArgument = (_: RootState, drinkKey: DrinkKey): DrinkKey => drinkKey;

export const selectRecentDrinkKeys = createSelector([selectLog], log =>
  listLatestEntries(log, RECENT_DRINK_COUNT).map(getDrinkKey),
);

export const selectNewestCustomDrinks = createSelector([selectCustomDrinks], drinks =>
  [...drinks].sort((left, right) => compareText(right.createdAt, left.createdAt)),
);

export const selectCategoryDrinkKeys = createSelector(
  [
    selectRecentDrinkKeys,
    selectNewestCustomDrinks,
    (_: RootState, category: DrinkCategory) => category,
  ],
  (recentKeys, customDrinks, category): DrinkKey[] => {
    switch (category) {
      case 'recent':
        return recentKeys;
      case 'custom':
        return customDrinks.map(drink => drink.id);
      case 'popular':
        return CATALOG.filter(drink => drink.isPopular).map(drink => drink.id);
      default:
        return CATALOG.filter(drink => drink.brandId === category.id).map(drink => drink.id);
    }
  },
);

const selectSearchIndex = createSelector([selectCustomDrinks, selectLog], (drinks, log) =>
  buildSearchIndex(drinks, listLatestEntries(log, Infinity)),
);

export const selectSearchResults = createSelector(
  [selectSearchIndex, (_: RootState, query: string) => query],
  searchDrinks,
);

const selectPrefillContext = createSelector(
  [selectLog, selectCustomDrinks, selectCurrency, selectLanguage],
  (log, customDrinks, currency, language) => ({ log, customDrinks, currency, language }),
);

export const selectPrefill = createSelector(
  [selectPrefillContext, selectDrinkKeyArgument],
  findPrefill,
);

export const selectRecentPrices = createSelector(
  [selectLog, selectDrinkKeyArgument],
  listRecentPrices,
);

export const selectLatestRating = createSelector(
  [selectLog, selectDrinkKeyArgument],
  findLatestRating,
);

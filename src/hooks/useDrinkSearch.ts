import { useState } from 'react';

import type { DrinkKey } from '../domain/drinkUsage';
import {
  selectCategoryDrinkKeys,
  selectRecentDrinkKeys,
  selectSearchResults,
  type DrinkCategory,
} from '../state/drinkSelectors';
import { useAppSelector } from './redux';

type DrinkSearch = {
  query: string;
  setQuery: (query: string) => void;
  category: DrinkCategory;
  setCategory: (category: DrinkCategory) => void;
  hasRecentDrinks: boolean;
  isSearching: boolean;
  /** The search results, or the category's drinks while the query is empty. */
  drinkKeys: DrinkKey[];
};

export function useDrinkSearch(): DrinkSearch {
  const hasRecentDrinks = useAppSelector(state => selectRecentDrinkKeys(state).length > 0);
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<DrinkCategory>(hasRecentDrinks ? 'recent' : 'popular');
  // Also selected for the empty query, so that the index is ready before the first keystroke.
  const results = useAppSelector(state => selectSearchResults(state, query));
  const categoryKeys = useAppSelector(state => selectCategoryDrinkKeys(state, category));
  const isSearching = query.trim() !== '';
  const drinkKeys = isSearching ? results : categoryKeys;
  return { query, setQuery, category, setCategory, hasRecentDrinks, isSearching, drinkKeys };
}

import { createSelector } from '@reduxjs/toolkit';

import { toDateKey } from '../domain/dates';
import { YUAN_SYMBOL, type AppearancePreference, type Settings } from '../domain/settings';
import type { Drink, EntriesByMonth, Language } from '../domain/types';
import type { UserData } from '../domain/userData';
import { isUnreadable } from '../services/store/contents';
import type { StorageProblem } from '../services/store/types';
import type { RootState } from './appStore';

export const selectLog = (state: RootState): EntriesByMonth => state.entries;
export const selectCustomDrinks = (state: RootState): readonly Drink[] => state.drinks;
export const selectSettings = (state: RootState): Settings => state.settings;
export const selectIsLoaded = (state: RootState): boolean => state.storage.isLoaded;
export const selectProblems = (state: RootState): StorageProblem[] => state.storage.problems;
export const selectCurrentTime = (state: RootState): number => state.device.currentTime;
export const selectCurrency = (state: RootState): string => state.settings.currency ?? YUAN_SYMBOL;

export function selectUserData({ entries, drinks, settings }: RootState): UserData {
  return { entriesByMonth: entries, drinks, settings };
}

export function selectAppearance(state: RootState): AppearancePreference {
  return state.settings.appearance ?? 'system';
}

export function selectLanguage({ settings, device }: RootState): Language {
  return settings.language === null || settings.language === 'system'
    ? device.language
    : settings.language;
}

export const selectTodayKey = createSelector([selectCurrentTime], time =>
  toDateKey(new Date(time)),
);

export const selectUndismissedProblems = createSelector(
  [
    selectProblems,
    (state: RootState) => state.storage.dismissedProblemIds,
    (state: RootState) => state.settings.dismissedProblemIds,
  ],
  (problems, temporaryIds, permanentIds) =>
    problems.filter(({ id }) => !temporaryIds.includes(id) && !permanentIds.includes(id)),
);

export function selectHasUnreadableKey(state: RootState): boolean {
  return selectProblems(state).some(isUnreadable);
}

/** A quarantined copy counts until the user dismisses it, for example after restoring a backup. */
export function selectIsDataComplete(state: RootState): boolean {
  return (
    selectProblems(state).every(problem => problem.kind === 'quarantined') &&
    selectUndismissedProblems(state).length === 0
  );
}

import { createSelector } from '@reduxjs/toolkit';

import { computeBreakdown } from '../domain/breakdown';
import { buildCalendar } from '../domain/calendar';
import { getMonthKey } from '../domain/dates';
import { listGoalProgress } from '../domain/goals';
import { filterHistory, type HistoryFilter } from '../domain/history';
import {
  countEntries,
  getDayEntries,
  getMonthEntries,
  getTotals,
  sortNewestFirst,
} from '../domain/log';
import type { Period } from '../domain/periods';
import { buildRecap } from '../domain/recap';
import { computeStatistics, type StatisticsMode } from '../domain/statistics';
import type { Totals } from '../domain/totals';
import type { DateKey, Entry, MonthKey } from '../domain/types';
import type { RootState } from './appStore';
import { selectLog, selectSettings, selectTodayKey } from './selectors';

const selectPeriodArgument = (_: RootState, period: Period): Period => period;

export const selectEntryCount = createSelector([selectLog], countEntries);

/** Newest first. */
export function selectDayEntries(state: RootState, dateKey: DateKey): readonly Entry[] {
  return sortNewestFirst(getDayEntries(selectLog(state), dateKey));
}

export function selectEntry(state: RootState, id: string, dateKey: DateKey): Entry | undefined {
  return getMonthEntries(selectLog(state), getMonthKey(dateKey)).find(entry => entry.id === id);
}

export function selectMonthTotals(state: RootState, monthKey: MonthKey): Totals {
  return getTotals(getMonthEntries(selectLog(state), monthKey));
}

export function selectTodayCupCount(state: RootState): number {
  return selectDayEntries(state, selectTodayKey(state)).length;
}

export const selectCalendar = createSelector(
  [selectLog, (_: RootState, monthKey: MonthKey) => monthKey],
  buildCalendar,
);

export const selectGoalProgress = createSelector(
  [selectLog, selectSettings, selectTodayKey],
  listGoalProgress,
);

export const selectStatistics = createSelector(
  [
    selectLog,
    selectPeriodArgument,
    (_: RootState, _period: Period, mode: StatisticsMode) => mode,
    selectTodayKey,
  ],
  computeStatistics,
);

export const selectBreakdown = createSelector([selectLog, selectPeriodArgument], computeBreakdown);

export const selectRecap = createSelector([selectLog, selectPeriodArgument], buildRecap);

export const selectHistory = createSelector(
  [selectLog, (_: RootState, filter: HistoryFilter) => filter],
  filterHistory,
);

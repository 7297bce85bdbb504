// Read access to the log. Derived data is cached for each month, so a view reads only its months.
import { getFirstDateKey, getLastDateKey, getMonthKey } from './dates';
import { groupByKey } from './groupByKey';
import { memoizeByReference } from './memoize';
import { isInRange, listMonthKeys, type DateRange } from './periods';
import { compareText } from './text';
import { addTotals, sumEntries, ZERO_TOTALS, type Totals } from './totals';
import type { DateKey, EntriesByMonth, Entry, MonthKey } from './types';

export const NO_ENTRIES: readonly Entry[] = [];

function compareNewestFirst(left: Entry, right: Entry): number {
  return (
    compareText(right.consumedAt, left.consumedAt) ||
    compareText(right.createdAt, left.createdAt) ||
    compareText(right.id, left.id)
  );
}

export const sortNewestFirst = memoizeByReference((entries: readonly Entry[]): readonly Entry[] =>
  [...entries].sort(compareNewestFirst),
);

const groupByDay = memoizeByReference(
  (monthEntries: readonly Entry[]): ReadonlyMap<DateKey, readonly Entry[]> =>
    groupByKey(monthEntries, entry => entry.dateKey),
);

export const getTotals = memoizeByReference(sumEntries);

export function getMonthEntries(log: EntriesByMonth, monthKey: MonthKey): readonly Entry[] {
  return log[monthKey] ?? NO_ENTRIES;
}

export function getDayEntries(log: EntriesByMonth, dateKey: DateKey): readonly Entry[] {
  return groupByDay(getMonthEntries(log, getMonthKey(dateKey))).get(dateKey) ?? NO_ENTRIES;
}

/** The entries of each month, newest month first. */
export const listMonths = memoizeByReference((log: EntriesByMonth): (readonly Entry[])[] =>
  Object.keys(log)
    .sort()
    .reverse()
    .map(monthKey => getMonthEntries(log, monthKey)),
);

export function countEntries(log: EntriesByMonth): number {
  return Object.values(log).reduce((count, entries) => count + entries.length, 0);
}

/**
 * The entries in `range`, as one array for each whole month and one for each remaining day. The
 * arrays keep their identity between calls, so results derived from them can be cached.
 */
export function listEntryGroups(log: EntriesByMonth, range: DateRange): (readonly Entry[])[] {
  const { startKey, endKey } = range;
  return listMonthKeys(range).flatMap(monthKey => {
    const entries = getMonthEntries(log, monthKey);
    if (startKey <= getFirstDateKey(monthKey) && getLastDateKey(monthKey) <= endKey) {
      return [entries];
    }
    return [...groupByDay(entries)]
      .filter(([dateKey]) => isInRange(dateKey, range))
      .map(([, dayEntries]) => dayEntries);
  });
}

export function sumRange(log: EntriesByMonth, range: DateRange): Totals {
  return listEntryGroups(log, range).map(getTotals).reduce(addTotals, ZERO_TOTALS);
}

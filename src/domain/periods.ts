import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import {
  countDaysBetween,
  countDaysInMonth,
  createDateKey,
  getFirstDateKey,
  getLastDateKey,
  getMonthKey,
  getYear,
  parseDateKey,
  shiftDateKey,
  shiftMonthKey,
  toDateKey,
} from './dates';
import type { DateKey, MonthKey } from './types';

export type PeriodUnit = 'day' | 'week' | 'month' | 'year';

/** Both ends are included. */
export type DateRange = { startKey: DateKey; endKey: DateKey };
export type Period = DateRange & { unit: PeriodUnit };

/** The period that contains `dateKey`. Weeks run Monday to Sunday. */
export function getPeriod(unit: PeriodUnit, dateKey: DateKey): Period {
  switch (unit) {
    case 'day':
      return { unit, startKey: dateKey, endKey: dateKey };
    case 'week': {
      const startKey = toDateKey(startOfISOWeek(parseDateKey(dateKey)));
      return { unit, startKey, endKey: shiftDateKey(startKey, 6) };
    }
    case 'month': {
      const monthKey = getMonthKey(dateKey);
      return { unit, startKey: getFirstDateKey(monthKey), endKey: getLastDateKey(monthKey) };
    }
    case 'year': {
      const year = getYear(dateKey);
      return { unit, startKey: `${year}-01-01`, endKey: `${year}-12-31` };
    }
  }
}

export function getPreviousPeriod(period: Period): Period {
  return getPeriod(period.unit, shiftDateKey(period.startKey, -1));
}

export function getNextPeriod(period: Period): Period {
  return getPeriod(period.unit, shiftDateKey(period.endKey, 1));
}

export function isInRange(dateKey: DateKey, range: DateRange): boolean {
  return dateKey >= range.startKey && dateKey <= range.endKey;
}

/** The days of `range` up to and including today. */
export function countElapsedDays(range: DateRange, todayKey: DateKey): number {
  const lastKey = range.endKey < todayKey ? range.endKey : todayKey;
  return Math.max(countDaysBetween(range.startKey, lastKey) + 1, 0);
}

/** The months that overlap `range`, oldest first. */
export function listMonthKeys(range: DateRange): MonthKey[] {
  const lastKey = getMonthKey(range.endKey);
  const monthKeys: MonthKey[] = [];
  for (let key = getMonthKey(range.startKey); key <= lastKey; key = shiftMonthKey(key, 1)) {
    monthKeys.push(key);
  }
  return monthKeys;
}

export function listDateKeys(range: DateRange): DateKey[] {
  const dateKeys: DateKey[] = [];
  for (const monthKey of listMonthKeys(range)) {
    const dayCount = countDaysInMonth(monthKey);
    for (let day = 1; day <= dayCount; day += 1) {
      dateKeys.push(createDateKey(monthKey, day));
    }
  }
  return dateKeys.filter(dateKey => isInRange(dateKey, range));
}

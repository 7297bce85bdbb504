import { getISODay } from 'date-fns/getISODay';

import { getFirstDateKey, parseDateKey } from './dates';
import { getDayEntries, sortNewestFirst } from './log';
import { getPeriod, listDateKeys } from './periods';
import type { DateKey, DrinkType, EntriesByMonth, MonthKey } from './types';

export type CalendarDay = {
  dateKey: DateKey;
  cupCount: number;
  latestType: DrinkType | undefined;
};

/** Seven cells from Monday to Sunday; null pads the first and last week. */
export type CalendarWeek = (CalendarDay | null)[];

export function buildCalendar(log: EntriesByMonth, monthKey: MonthKey): CalendarWeek[] {
  const firstKey = getFirstDateKey(monthKey);
  const cells: CalendarWeek = Array(getISODay(parseDateKey(firstKey)) - 1).fill(null);
  for (const dateKey of listDateKeys(getPeriod('month', firstKey))) {
    const entries = sortNewestFirst(getDayEntries(log, dateKey));
    cells.push({ dateKey, cupCount: entries.length, latestType: entries[0]?.type });
  }
  while (cells.length % 7 !== 0) {
    cells.push(null);
  }
  return Array.from({ length: cells.length / 7 }, (_, row) => cells.slice(row * 7, row * 7 + 7));
}

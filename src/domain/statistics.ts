import { getFirstDateKey, shiftDateKey } from './dates';
import { getDayEntries, getMonthEntries, getTotals, sumRange } from './log';
import {
  countElapsedDays,
  getPeriod,
  getPreviousPeriod,
  listDateKeys,
  listMonthKeys,
  type DateRange,
  type Period,
} from './periods';
import { divideTotals, type Totals } from './totals';
import type { DateKey, EntriesByMonth } from './types';

export type StatisticsMode = 'total' | 'average';

/** One bar of each chart: a day, or a month in the year view. */
export type Bucket = { period: Period; figures: Totals };

export type Statistics = {
  /** Totals, or daily averages, according to the mode. */
  figures: Totals;
  /** The same for the comparison range, or null when that range has no entries. */
  previousFigures: Totals | null;
  elapsedDayCount: number;
  comparedDayCount: number;
  buckets: Bucket[];
};

/** The previous period, cut to the same number of elapsed days while `period` is running. */
function getComparisonRange(period: Period, todayKey: DateKey): DateRange {
  const previous = getPreviousPeriod(period);
  if (period.endKey < todayKey) {
    return previous;
  }
  const endKey = shiftDateKey(previous.startKey, countElapsedDays(period, todayKey) - 1);
  return { ...previous, endKey: endKey < previous.endKey ? endKey : previous.endKey };
}

export function computeStatistics(
  log: EntriesByMonth,
  period: Period,
  mode: StatisticsMode,
  todayKey: DateKey,
): Statistics {
  const applyMode = (totals: Totals, range: DateRange): Totals =>
    mode === 'total'
      ? totals
      : divideTotals(totals, Math.max(countElapsedDays(range, todayKey), 1));

  const buckets =
    period.unit === 'year'
      ? listMonthKeys(period).map(monthKey => {
          const month = getPeriod('month', getFirstDateKey(monthKey));
          const totals = getTotals(getMonthEntries(log, monthKey));
          return { period: month, figures: applyMode(totals, month) };
        })
      : listDateKeys(period).map(dateKey => ({
          period: getPeriod('day', dateKey),
          figures: getTotals(getDayEntries(log, dateKey)),
        }));
  const comparisonRange = getComparisonRange(period, todayKey);
  const previousTotals = sumRange(log, comparisonRange);
  return {
    figures: applyMode(sumRange(log, period), period),
    previousFigures:
      previousTotals.cupCount > 0 ? applyMode(previousTotals, comparisonRange) : null,
    elapsedDayCount: countElapsedDays(period, todayKey),
    comparedDayCount: countElapsedDays(comparisonRange, todayKey),
    buckets,
  };
}

import { getDayOfMonth } from '../../domain/dates';
import type { Bucket } from '../../domain/statistics';
import type { StatsUnit } from '../../hooks/useStatsPeriod';
import type { Formatter } from '../../i18n/formatter';
import type { BarLabels } from './BarChart';

export function createBarLabels(
  unit: StatsUnit,
  { period: { startKey } }: Bucket,
  { formatDate }: Formatter,
): BarLabels {
  switch (unit) {
    case 'week':
      return {
        axis: formatDate(startKey, 'weekdayInitial'),
        short: formatDate(startKey, 'weekday'),
        full: formatDate(startKey, 'weekdayMonthDay'),
      };
    case 'month': {
      const day = getDayOfMonth(startKey);
      return {
        axis: day % 7 === 1 ? String(day) : '',
        short: formatDate(startKey, 'shortMonthDay'),
        full: formatDate(startKey, 'monthDay'),
      };
    }
    case 'year':
      return {
        axis: formatDate(startKey, 'monthInitial'),
        short: formatDate(startKey, 'shortMonth'),
        full: formatDate(startKey, 'monthYear'),
      };
  }
}

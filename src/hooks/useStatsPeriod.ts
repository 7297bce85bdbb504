import { useMemo, useState } from 'react';

import {
  getNextPeriod,
  getPeriod,
  getPreviousPeriod,
  isInRange,
  type Period,
} from '../domain/periods';
import type { DateKey } from '../domain/types';

export const STATS_UNITS = ['week', 'month', 'year'] as const;
export type StatsUnit = (typeof STATS_UNITS)[number];

export type StatsPeriod = {
  unit: StatsUnit;
  period: Period;
  hasNext: boolean;
  showUnit: (unit: StatsUnit) => void;
  showMonth: (dateKey: DateKey) => void;
  showPrevious: () => void;
  showNext: () => void;
  showCurrent: () => void;
};

export function useStatsPeriod(todayKey: DateKey): StatsPeriod {
  const [unit, setUnit] = useState<StatsUnit>('week');
  // A date inside the period. Null follows today, also when that changes at midnight.
  const [anchorKey, setAnchorKey] = useState<DateKey | null>(null);
  const period = useMemo(() => getPeriod(unit, anchorKey ?? todayKey), [unit, anchorKey, todayKey]);

  function showPeriod(target: Period): void {
    setAnchorKey(isInRange(todayKey, target) ? null : target.endKey);
  }

  return {
    unit,
    period,
    hasNext: period.endKey < todayKey,
    showUnit: setUnit,
    showMonth: dateKey => {
      setUnit('month');
      showPeriod(getPeriod('month', dateKey));
    },
    showPrevious: () => showPeriod(getPreviousPeriod(period)),
    showNext: () => showPeriod(getNextPeriod(period)),
    showCurrent: () => setAnchorKey(null),
  };
}

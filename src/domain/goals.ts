import { sumRange } from './log';
import { parseCents, parseInteger, type NumberError } from './numbers';
import { getPeriod, isInRange, type Period, type PeriodUnit } from './periods';
import { createValid, type Result } from './result';
import { GOAL_KINDS, type GoalKind, type Settings } from './settings';
import type { Metric } from './totals';
import type { DateKey, EntriesByMonth } from './types';

export const GOAL_RULES: Record<GoalKind, { unit: PeriodUnit; metric: Metric; maxLimit: number }> =
  {
    monthlyBudgetCents: { unit: 'month', metric: 'spendCents', maxLimit: 99_999_999 },
    weeklyCups: { unit: 'week', metric: 'cupCount', maxLimit: 999 },
    dailyKcal: { unit: 'day', metric: 'kcal', maxLimit: 20_000 },
  };

export type GoalProgress = {
  kind: GoalKind;
  period: Period;
  total: number;
  limit: number;
  isExceeded: boolean;
};

/** The progress of each goal that is set, in its current period. */
export function listGoalProgress(
  log: EntriesByMonth,
  settings: Settings,
  todayKey: DateKey,
): GoalProgress[] {
  return GOAL_KINDS.flatMap(kind => {
    const limit = settings[kind];
    if (limit === null) {
      return [];
    }
    const period = getPeriod(GOAL_RULES[kind].unit, todayKey);
    const total = sumRange(log, period)[GOAL_RULES[kind].metric];
    return [{ kind, period, total, limit, isExceeded: total > limit }];
  });
}

/** The goals to report after saving an entry dated `dateKey`. */
export function listExceededGoals(progress: GoalProgress[], dateKey: DateKey): GoalProgress[] {
  return progress.filter(goal => goal.isExceeded && isInRange(dateKey, goal.period));
}

/** Empty text clears the goal. */
export function parseGoalLimit(kind: GoalKind, text: string): Result<number | null, NumberError> {
  if (text.trim() === '') {
    return createValid(null);
  }
  const parse = kind === 'monthlyBudgetCents' ? parseCents : parseInteger;
  return parse(text, GOAL_RULES[kind].maxLimit);
}

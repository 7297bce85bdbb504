import { GOAL_RULES, type GoalProgress } from '../domain/goals';
import type { Formatter } from './formatter';
import { formatInteger } from './numberFormats';
import { TRANSLATORS } from './translators';

/** The wording of the notice and of the notification for an exceeded goal. */
export function describeExceededGoal(
  { kind, total, limit, period }: GoalProgress,
  formatter: Formatter,
): { title: string; body: string } {
  const { t } = TRANSLATORS[formatter.language];
  const formatValue = (value: number): string =>
    formatter.formatMetric(GOAL_RULES[kind].metric, value);
  return {
    title: t(`goals.${kind}.exceeded`, { difference: formatValue(total - limit) }),
    body: t(`goals.${kind}.detail`, {
      total: formatValue(total),
      limit: formatValue(limit),
      month: formatter.formatDate(period.startKey, 'month'),
    }),
  };
}

/** The caption under a goal's bar on Home. */
export function describeGoalProgress(goal: GoalProgress, formatter: Formatter): string {
  const { t } = TRANSLATORS[formatter.language];
  const { kind, total, limit, isExceeded } = goal;
  if (kind === 'monthlyBudgetCents') {
    return t(`goals.${kind}.${isExceeded ? 'exceededProgress' : 'progress'}`, {
      difference: formatter.formatMoney(Math.abs(limit - total)),
      limit: formatter.formatMoney(limit),
    });
  }
  return t(`goals.${kind}.progress`, { total: formatInteger(total), limit: formatInteger(limit) });
}

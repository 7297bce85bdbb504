import { useTranslation } from 'react-i18next';

import type { GoalProgress } from '../domain/goals';
import { describeExceededGoal } from '../i18n/goalTexts';
import { releaseGoalAlerts } from '../state/goalThunks';
import { useAppDispatch } from './redux';
import { useFormatter } from './useFormatter';
import { useServices } from './useServices';

/** Returns a function that sends one notification for each goal. It never fails a save. */
export function useGoalAlerts(): (dueGoals: GoalProgress[]) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const { notifier } = useServices();

  return dueGoals => {
    for (const goal of dueGoals) {
      const alert = { id: `goal-${goal.kind}`, ...describeExceededGoal(goal, formatter) };
      notifier
        .displayGoalAlert(alert, t('notifications.goalChannel'))
        .catch(() => dispatch(releaseGoalAlerts([goal.kind])))
        // The in-app notice has already reported the goal.
        .catch(() => undefined);
    }
  };
}

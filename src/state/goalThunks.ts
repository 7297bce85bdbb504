import { GOAL_RULES, listExceededGoals, type GoalProgress } from '../domain/goals';
import { getPeriod } from '../domain/periods';
import type { GoalKind, Settings } from '../domain/settings';
import type { DateKey } from '../domain/types';
import type { AsyncThunk } from './appStore';
import { selectGoalProgress } from './logSelectors';
import { goalsChecked } from './noticesSlice';
import { selectSettings } from './selectors';
import { updateSettings } from './settingsThunks';

function listUnalertedGoals(goals: GoalProgress[], settings: Settings): GoalProgress[] {
  return settings.goalAlerts && settings.notificationsGranted
    ? goals.filter(goal => settings.alertedPeriods[goal.kind] !== goal.period.startKey)
    : [];
}

/**
 * Shows the notice for the goals that a save dated `dateKey` left exceeded. Resolves to the goals
 * that are due a notification, which are recorded first so that none is sent twice. Never rejects.
 */
export function checkGoals(dateKey: DateKey): AsyncThunk<GoalProgress[]> {
  return async (dispatch, getState) => {
    const exceededGoals = listExceededGoals(selectGoalProgress(getState()), dateKey);
    dispatch(goalsChecked(exceededGoals));
    if (listUnalertedGoals(exceededGoals, selectSettings(getState())).length === 0) {
      return [];
    }
    let dueGoals: GoalProgress[] = [];
    try {
      await dispatch(
        updateSettings(stored => {
          dueGoals = listUnalertedGoals(exceededGoals, stored);
          const periods = Object.fromEntries(
            dueGoals.map(goal => [goal.kind, goal.period.startKey]),
          );
          return { alertedPeriods: { ...stored.alertedPeriods, ...periods } };
        }),
      );
      return dueGoals;
    } catch {
      // The entry is saved. The notification stays due, and the next save sends it.
      return [];
    }
  };
}

/** Lets the goals send their notification again in the current period. */
export function releaseGoalAlerts(kinds: GoalKind[]): AsyncThunk {
  return async dispatch => {
    if (kinds.length === 0) {
      return;
    }
    await dispatch(
      updateSettings(stored => {
        const alertedPeriods = { ...stored.alertedPeriods };
        kinds.forEach(kind => delete alertedPeriods[kind]);
        return { alertedPeriods };
      }),
    );
  };
}

/** Releases the alerts that a save dated `dateKey` used, unless a later period has alerted since. */
export function releaseAlertsOfSave(kinds: GoalKind[], dateKey: DateKey): AsyncThunk {
  return (dispatch, getState) => {
    const { alertedPeriods } = selectSettings(getState());
    const isSamePeriod = (kind: GoalKind): boolean =>
      alertedPeriods[kind] === getPeriod(GOAL_RULES[kind].unit, dateKey).startKey;
    return dispatch(releaseGoalAlerts(kinds.filter(isSamePeriod)));
  };
}

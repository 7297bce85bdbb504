import type { DrinkKey } from '../domain/drinkUsage';
import { repeatDrink } from '../state/entryThunks';
import { getSaveFailureCode, messageShown } from '../state/noticesSlice';
import { DOUBLE_TAP_MS } from '../theme/tokens';
import { useAppDispatch } from './redux';
import { useGoalAlerts } from './useGoalAlerts';
import { useSingleFlight } from './useSingleFlight';

/** Returns the one-tap action. One lock covers all drinks, since a save reorders their cards. */
export function useRepeatDrink(): (drinkKey: DrinkKey) => void {
  const dispatch = useAppDispatch();
  const sendGoalAlerts = useGoalAlerts();
  const { runTask } = useSingleFlight();

  return drinkKey =>
    runTask(async () => {
      try {
        const { dueGoals } = await dispatch(repeatDrink(drinkKey));
        sendGoalAlerts(dueGoals);
        // A write can finish between the two taps of a double tap, so the lock outlasts it.
        await new Promise<void>(resolve => setTimeout(resolve, DOUBLE_TAP_MS));
      } catch (error) {
        dispatch(messageShown(getSaveFailureCode(error)));
      }
    });
}

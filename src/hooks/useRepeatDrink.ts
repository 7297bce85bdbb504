import type { DrinkKey } from '../domain/drinkUsage';
import { repeatDrink } from '../state/entryThunks';
import { getSaveFailureCode, messageShown } from '../state/noticesSlice';
import { useAppDispatch } from './redux';
import { useGoalAlerts } from './useGoalAlerts';
import { useSingleFlight } from './useSingleFlight';

/** A write can finish between the two taps of a double tap, so the lock lasts at least this long. */
const DOUBLE_TAP_MS = 600;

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
        await new Promise<void>(resolve => setTimeout(resolve, DOUBLE_TAP_MS));
      } catch (error) {
        dispatch(messageShown(getSaveFailureCode(error)));
      }
    });
}

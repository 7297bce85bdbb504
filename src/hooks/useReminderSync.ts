import { useEffect } from 'react';

import { selectTodayCupCount } from '../state/logSelectors';
import { reconcileReminders, refreshPermission } from '../state/reminderThunks';
import { useAppDispatch, useAppSelector } from './redux';
import { useReminderTexts } from './useReminderTexts';

/** A failure is retried when the device state is next read: within the hour, or on foreground. */
function ignoreFailure(): void {}

/** Keeps the scheduled reminders and the stored permission in step with the app and the system. */
export function useReminderSync(): void {
  const dispatch = useAppDispatch();
  const texts = useReminderTexts();
  const deviceState = useAppSelector(state => state.device);
  const hasEntryToday = useAppSelector(state => selectTodayCupCount(state) > 0);
  const isEnabled = useAppSelector(state => state.settings.notLoggedReminder);
  const reminderTime = useAppSelector(state => state.settings.reminderTime);

  useEffect(() => {
    dispatch(refreshPermission()).catch(ignoreFailure);
  }, [dispatch, deviceState]);

  useEffect(() => {
    dispatch(reconcileReminders(texts)).catch(ignoreFailure);
  }, [dispatch, texts, deviceState, hasEntryToday, isEnabled, reminderTime]);
}

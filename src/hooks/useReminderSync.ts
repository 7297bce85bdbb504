import { useEffect } from 'react';

import { selectTodayCupCount } from '../state/logSelectors';
import { reconcileReminders, refreshPermission } from '../state/reminderThunks';
import { selectTodayKey } from '../state/selectors';
import { useAppDispatch, useAppSelector } from './redux';
import { useReminderTexts } from './useReminderTexts';

/** A failure is retried at the next foreground. */
function ignoreFailure(): void {}

/** Keeps the scheduled reminders and the stored permission in step with the app and the system. */
export function useReminderSync(): void {
  const dispatch = useAppDispatch();
  const texts = useReminderTexts();
  const foregroundCount = useAppSelector(state => state.device.foregroundCount);
  // Not the hourly time: reconciling on the hour would cancel a reminder that is just due.
  const todayKey = useAppSelector(selectTodayKey);
  const hasEntryToday = useAppSelector(state => selectTodayCupCount(state) > 0);
  const isEnabled = useAppSelector(state => state.settings.notLoggedReminder);
  const reminderTime = useAppSelector(state => state.settings.reminderTime);

  useEffect(() => {
    dispatch(refreshPermission()).catch(ignoreFailure);
  }, [dispatch, foregroundCount]);

  useEffect(() => {
    dispatch(reconcileReminders(texts)).catch(ignoreFailure);
  }, [dispatch, texts, foregroundCount, todayKey, hasEntryToday, isEnabled, reminderTime]);
}

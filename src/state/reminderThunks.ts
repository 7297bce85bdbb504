import { toDateKey } from '../domain/dates';
import { planReminders } from '../domain/reminders';
import type { Settings } from '../domain/settings';
import type { AsyncThunk } from './appStore';
import { selectDayEntries } from './logSelectors';
import { selectSettings } from './selectors';
import { updateSettings } from './settingsThunks';

export type NotificationToggle = 'notLoggedReminder' | 'goalAlerts';
export type ReminderTexts = { title: string; body: string; channelName: string };

export function reconcileReminders(
  { title, body, channelName }: ReminderTexts,
  pendingSettings: Partial<Settings> = {},
): AsyncThunk {
  return async (_, getState, { notifier }) => {
    const now = new Date();
    const settings = { ...selectSettings(getState()), ...pendingSettings };
    const hasEntryToday = selectDayEntries(getState(), toDateKey(now)).length > 0;
    const reminders = planReminders(now, settings, hasEntryToday);
    await notifier.reconcileReminders(
      reminders.map(reminder => ({ ...reminder, title, body })),
      channelName,
    );
  };
}

/** Records a permission change made in system settings. It matters only while a toggle is on. */
export function refreshPermission(): AsyncThunk {
  return async (dispatch, getState, { notifier }) => {
    const isGranted = await notifier.checkPermission();
    const { notLoggedReminder, goalAlerts, notificationsGranted } = selectSettings(getState());
    if ((notLoggedReminder || goalAlerts) && isGranted !== notificationsGranted) {
      await dispatch(updateSettings({ notificationsGranted: isGranted }));
    }
  };
}

/** The toggle is stored as on only after the permission and the scheduling have succeeded. */
export function enableNotifications(
  toggle: NotificationToggle,
  texts: ReminderTexts,
): AsyncThunk<'enabled' | 'denied' | 'failed'> {
  return async (dispatch, _, { notifier }) => {
    const patch = { [toggle]: true, notificationsGranted: true };
    try {
      if (!(await notifier.requestPermission())) {
        return 'denied';
      }
      if (toggle === 'notLoggedReminder') {
        await dispatch(reconcileReminders(texts, patch));
      }
      await dispatch(updateSettings(patch));
      return 'enabled';
    } catch {
      // Cancels any reminders scheduled before the failure; the next foreground retries this.
      await dispatch(reconcileReminders(texts)).catch(() => undefined);
      return 'failed';
    }
  };
}

import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { createSerialQueue } from '../serialQueue';
import type { LocalNotification, Notifier, ScheduledNotification } from '../types';

const REMINDER_CHANNEL_ID = 'reminders';
const GOAL_CHANNEL_ID = 'goals';

// Notifee reads the clock again and throws unless the timestamp is still in the future.
const MIN_LEAD_TIME_MS = 1_000;

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL
  );
}

function toNotification({ id, title, body }: LocalNotification, channelId: string): Notification {
  return {
    id,
    title,
    body,
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: '#C48240',
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

/** Creating an existing channel renames it, so its name follows the app's language. */
async function createChannel(id: string, name: string): Promise<void> {
  await notifee.createChannel({ id, name, sound: 'default' });
}

function isUpcoming(reminder: ScheduledNotification): boolean {
  return reminder.timestamp >= Date.now() + MIN_LEAD_TIME_MS;
}

/** Replaces any trigger with the same id. */
async function scheduleReminder(reminder: ScheduledNotification): Promise<void> {
  await notifee.createTriggerNotification(toNotification(reminder, REMINDER_CHANNEL_ID), {
    type: TriggerType.TIMESTAMP,
    timestamp: reminder.timestamp,
    // The exact alarm types schedule nothing without SCHEDULE_EXACT_ALARM.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
}

async function reconcileTriggers(
  reminders: ScheduledNotification[],
  channelName: string,
): Promise<void> {
  // Cancellation can finish after its promise resolves, so an id that is still needed is
  // overwritten instead of being cancelled and created again.
  const reminderIds = new Set(reminders.map(reminder => reminder.id));
  const obsoleteIds = (await notifee.getTriggerNotificationIds()).filter(
    id => !reminderIds.has(id),
  );
  if (obsoleteIds.length > 0) {
    await notifee.cancelTriggerNotifications(obsoleteIds);
  }
  if (reminders.length > 0) {
    await createChannel(REMINDER_CHANNEL_ID, channelName);
  }
  for (const reminder of reminders) {
    // Checked again because the app can be suspended during any of the preceding calls.
    if (isUpcoming(reminder)) {
      await scheduleReminder(reminder);
    }
  }
}

export function createNotifier(): Notifier {
  const enqueue = createSerialQueue();
  return {
    requestPermission: async () =>
      isAuthorized(await notifee.requestPermission({ badge: false, carPlay: false })),
    checkPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
    reconcileReminders: (reminders, channelName) =>
      enqueue(() => reconcileTriggers(reminders.filter(isUpcoming), channelName)),
    async displayGoalAlert(alert, channelName) {
      await createChannel(GOAL_CHANNEL_ID, channelName);
      await notifee.displayNotification(toNotification(alert, GOAL_CHANNEL_ID));
    },
    // Notifee's openNotificationSettings does nothing on iOS.
    openSystemSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
  };
}

/** Notifee requires a handler. A tap only opens the app, so no event needs any work. */
export function registerBackgroundHandler(): void {
  notifee.onBackgroundEvent(() => Promise.resolve());
}

import { existsSync } from 'node:fs';
import { AppRegistry, DeviceEventEmitter, Linking, Platform } from 'react-native';

import { createNativeError, registerNativeModule } from './nativeModules';

const NOW = new Date(2027, 0, 10, 9).getTime();
const HOUR_MS = 3_600_000;
const isAndroid = Platform.OS === 'android';

const triggers = new Map();
const cancelTriggers = jest.fn(async ids => ids.forEach(id => triggers.delete(id)));
const nativeNotifee = registerNativeModule('NotifeeApiModule', {
  ANDROID_API_LEVEL: 36,
  requestPermission: jest.fn(),
  getNotificationSettings: jest.fn(),
  openNotificationSettings: jest.fn(async () => {}),
  createChannel: jest.fn(async () => {}),
  displayNotification: jest.fn(async () => {}),
  getTriggerNotificationIds: jest.fn(async () => [...triggers.keys()]),
  createTriggerNotification: jest.fn(async (notification, trigger) => {
    triggers.set(notification.id, { notification, trigger });
  }),
  [isAndroid ? 'cancelAllNotificationsWithIds' : 'cancelTriggerNotificationsWithIds']:
    cancelTriggers,
});
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
const { AlarmType, AuthorizationStatus } = require('@notifee/react-native');
const {
  createNotifier,
  registerBackgroundHandler,
} = require('../../../src/services/device/notifier');

const headlessTasks = new Map(registerHeadlessTask.mock.calls);
const notifier = createNotifier();

const createReminder = (id, delayMs = HOUR_MS) => ({
  id,
  title: 'Cupful',
  body: 'Nothing logged today',
  timestamp: NOW + delayMs,
});
const reconcile = (...reminders) => notifier.reconcileReminders(reminders, 'Reminders');
const getTriggerIds = () => [...triggers.keys()];

beforeEach(() => {
  triggers.clear();
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
});

describe.each([
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
  ['DENIED', false],
  ['NOT_DETERMINED', false],
])('with status %s', (status, expected) => {
  const settings = { authorizationStatus: AuthorizationStatus[status] };

  test(`requestPermission resolves to ${expected}`, async () => {
    nativeNotifee.requestPermission.mockResolvedValue(settings);
    await expect(notifier.requestPermission()).resolves.toBe(expected);
  });

  test(`checkPermission resolves to ${expected} without prompting`, async () => {
    nativeNotifee.getNotificationSettings.mockResolvedValue(settings);
    await expect(notifier.checkPermission()).resolves.toBe(expected);
    expect(nativeNotifee.requestPermission).not.toHaveBeenCalled();
  });
});

describe('reconcileReminders', () => {
  test('schedules a non-repeating trigger that needs no exact-alarm permission', async () => {
    await reconcile(createReminder('a'));
    expect(triggers.get('a')).toMatchObject({
      notification: { title: 'Cupful', body: 'Nothing logged today' },
      trigger: {
        timestamp: NOW + HOUR_MS,
        repeatFrequency: -1,
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    });
  });

  test('overwrites needed ids and cancels only the others', async () => {
    await reconcile(createReminder('a'), createReminder('b'));
    await reconcile(createReminder('b', 2 * HOUR_MS));
    expect(cancelTriggers.mock.calls.map(([ids]) => ids)).toEqual([['a']]);
    expect(triggers.get('b').trigger.timestamp).toBe(NOW + 2 * HOUR_MS);
  });

  test('cancels everything for an empty list', async () => {
    await reconcile(createReminder('a'), createReminder('b'));
    await reconcile();
    expect(getTriggerIds()).toEqual([]);
  });

  test('creates no channel while reminders are off', async () => {
    await reconcile();
    expect(nativeNotifee.createChannel).not.toHaveBeenCalled();
  });

  test('cancels a trigger whose new timestamp is not in the future', async () => {
    await reconcile(createReminder('a'));
    await reconcile(createReminder('a', 0), createReminder('b'));
    expect(getTriggerIds()).toEqual(['b']);
  });

  test('skips a timestamp that passes during the call', async () => {
    nativeNotifee.getTriggerNotificationIds.mockImplementationOnce(async () => {
      Date.now.mockReturnValue(NOW + HOUR_MS);
      return [];
    });
    await reconcile(createReminder('a'), createReminder('b', 2 * HOUR_MS));
    expect(getTriggerIds()).toEqual(['b']);
  });

  test('applies concurrent calls in order', async () => {
    await Promise.all([reconcile(createReminder('a')), reconcile(createReminder('b'))]);
    expect(getTriggerIds()).toEqual(['b']);
  });

  test('rejects on a native error, and runs the next call', async () => {
    nativeNotifee.createTriggerNotification.mockRejectedValueOnce(createNativeError('unknown'));
    await expect(reconcile(createReminder('a'))).rejects.toThrow('unknown');
    await reconcile(createReminder('b'));
    expect(getTriggerIds()).toEqual(['b']);
  });
});

test('displayGoalAlert displays the alert', async () => {
  const alert = { id: 'budget', title: 'Budget', body: '¥5 over' };
  await notifier.displayGoalAlert(alert, 'Goals');
  expect(nativeNotifee.displayNotification).toHaveBeenCalledWith(expect.objectContaining(alert));
});

test('openSystemSettings opens the settings of the app', async () => {
  await notifier.openSystemSettings();
  const openSettings = isAndroid ? nativeNotifee.openNotificationSettings : Linking.openSettings;
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('a background event raises no missing-handler warning', async () => {
  const warn = jest.spyOn(console, 'warn');
  registerBackgroundHandler();
  if (isAndroid) {
    await headlessTasks.get('app.notifee.notification-event')()({});
  } else {
    DeviceEventEmitter.emit('app.notifee.notification-event-background', {});
  }
  expect(warn).not.toHaveBeenCalled();
});

if (isAndroid) {
  describe.each([
    ['a reminder', 'Reminders', 'createTriggerNotification', () => reconcile(createReminder('a'))],
    [
      'a goal alert',
      'Goals',
      'displayNotification',
      () => notifier.displayGoalAlert(createReminder('a'), 'Goals'),
    ],
  ])('%s', (_description, channelName, nativeMethod, sendNotification) => {
    const getAndroidOptions = () => nativeNotifee[nativeMethod].mock.calls[0][0].android;

    beforeEach(sendNotification);

    test('uses a channel with the given name', () => {
      expect(nativeNotifee.createChannel).toHaveBeenCalledWith(
        expect.objectContaining({ id: getAndroidOptions().channelId, name: channelName }),
      );
    });

    test('opens the app on a tap', () => {
      expect(getAndroidOptions().pressAction).toEqual({ id: 'default', launchActivity: 'default' });
    });

    test('has a small icon that exists', () => {
      const { smallIcon } = getAndroidOptions();
      expect(existsSync(`android/app/src/main/res/drawable-mdpi/${smallIcon}.png`)).toBe(true);
    });
  });
}

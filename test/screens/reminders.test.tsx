import { format } from 'date-fns/format';

import { zh } from '../../src/i18n/zh';
import {
  chooseRadio,
  deleteEntry,
  openDay,
  openTab,
  pickDateTime,
  pressButton,
  repeatHouseLatte,
  toggleSwitch,
} from '../support/actions';
import { advanceTime, returnToForeground, setClock, startApp } from '../support/app';
import { buildEntry } from '../support/factories';
import { expectButton, expectNoText, expectText, getControl } from '../support/queries';

const SWITCH_NAME = 'If nothing is logged today';
const DENIED_HINT = /^Notifications are off for Cupful/;

function startWithReminder(entries = [buildEntry()]) {
  const settings = { notLoggedReminder: true, notificationsGranted: true, reminderTime: '20:00' };
  return startApp({ entries, settings });
}

function listReminderTimes({ scheduledReminders }) {
  return scheduledReminders.map(({ timestamp }) => format(timestamp, 'MM-dd HH:mm'));
}

describe('the toggle', () => {
  test('requests the permission only when turned on, then schedules at the chosen time', async () => {
    const { notifier } = await startApp();
    await openTab('Settings');
    await pickDateTime('Remind me at', '20:30');
    expect(notifier.permissionRequestCount).toBe(0);
    expect(notifier.scheduledReminders).toEqual([]);

    await toggleSwitch(SWITCH_NAME);
    expect(getControl('switch', SWITCH_NAME)).toBeChecked();
    expect(notifier.permissionRequestCount).toBe(1);
    expect(listReminderTimes(notifier).slice(0, 2)).toEqual(['01-10 20:30', '01-11 20:30']);
  });

  test('cancels every reminder when turned off', async () => {
    const { notifier } = await startWithReminder();
    const scheduledIds = notifier.scheduledReminders.map(({ id }) => id);
    await openTab('Settings');
    await toggleSwitch(SWITCH_NAME);

    expect(scheduledIds.length).toBeGreaterThanOrEqual(30);
    expect(notifier.cancelledIds).toEqual(scheduledIds);
  });

  test('a denial leads to system settings, and its hint goes once permission is given', async () => {
    const { notifier } = await startApp();
    notifier.permission = 'denied';
    await openTab('Settings');
    await toggleSwitch('When I pass a goal');
    expect(getControl('switch', 'When I pass a goal')).not.toBeChecked();
    await pressButton('Open system settings');
    expect(notifier.settingsOpenCount).toBe(1);
    await returnToForeground();
    expectText(DENIED_HINT);

    notifier.permission = 'granted';
    await returnToForeground();
    expectNoText(DENIED_HINT);
  });

  test('reverts after a scheduling error', async () => {
    const { notifier } = await startApp();
    notifier.shouldFailScheduling = true;
    await openTab('Settings');
    await toggleSwitch(SWITCH_NAME);

    expect(getControl('switch', SWITCH_NAME)).not.toBeChecked();
    expectText("Couldn't turn this on, try again");
  });

  test('a revoked permission shows the hint on return to the foreground', async () => {
    const { notifier } = await startWithReminder();
    await openTab('Settings');
    expectNoText(DENIED_HINT);

    notifier.permission = 'denied';
    await returnToForeground();
    expectText(DENIED_HINT);
  });
});

describe('the schedule', () => {
  test('a drink at 09:00 leaves no reminder today and one tomorrow', async () => {
    setClock('2027-01-10T09:00');
    const { notifier } = await startWithReminder();
    const [{ id: todayId }] = notifier.scheduledReminders;
    await repeatHouseLatte();

    expect(notifier.cancelledIds).toEqual([todayId]);
    expect(listReminderTimes(notifier)[0]).toBe('01-11 20:00');
  });

  test("back-filling yesterday keeps today's reminder", async () => {
    const { notifier } = await startWithReminder();
    await pressButton(/^House Latte, Corner Cafe/);
    await pickDateTime('Date', '2027-01-09');
    await pressButton('Save');

    expectButton('January 9, 1 cup, latest coffee');
    expect(listReminderTimes(notifier)[0]).toBe('01-10 20:00');
  });

  test("deleting today's only entry brings the reminder back", async () => {
    const { notifier } = await startWithReminder([
      buildEntry({ consumedAt: '2027-01-10T09:00:00' }),
    ]);
    expect(listReminderTimes(notifier)[0]).toBe('01-11 20:00');
    await openDay('January 10');
    await deleteEntry(/^House Latte, 09:00/);

    expect(listReminderTimes(notifier)[0]).toBe('01-10 20:00');
  });

  test('stays at 20:00 across the daylight-saving change in New York', async () => {
    setTimeZone('America/New_York');
    setClock('2027-03-13T10:00');
    const { notifier } = await startWithReminder();

    expect(notifier.scheduledReminders.slice(0, 2).map(({ timestamp }) => timestamp)).toEqual([
      Date.parse('2027-03-13T20:00-05:00'),
      Date.parse('2027-03-14T20:00-04:00'),
    ]);
  });

  test('a scheduling error fails no save, and is retried on the next foreground', async () => {
    const { notifier } = await startWithReminder();
    notifier.shouldFailScheduling = true;
    await repeatHouseLatte();
    expectText('Logged House Latte');

    notifier.shouldFailScheduling = false;
    await returnToForeground();
    expect(listReminderTimes(notifier)[0]).toBe('01-11 20:00');
  });

  test('follows a change of time and of language', async () => {
    const { notifier } = await startWithReminder();
    await openTab('Settings');
    await pickDateTime('Remind me at', '08:00');
    expect(listReminderTimes(notifier)[0]).toBe('01-11 08:00');

    await pressButton('Language');
    await chooseRadio('简体中文');
    expect(notifier.scheduledReminders[0].title).toBe(zh.notifications.reminderTitle);
  });
});

test('a reminder on the hour is not cancelled as it becomes due while the app is open', async () => {
  setClock('2027-01-10T19:58:00');
  const { notifier } = await startWithReminder();
  await returnToForeground();
  const expectedTimes = listReminderTimes(notifier);

  await advanceTime(3 * 60_000);

  expect(listReminderTimes(notifier)).toEqual(expectedTimes);
  expect(expectedTimes[0]).toBe('01-10 20:00');
});

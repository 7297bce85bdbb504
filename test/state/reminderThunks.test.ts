import { createEntry, deleteEntry } from '../../src/state/entryThunks';
import {
  enableNotifications,
  reconcileReminders,
  refreshPermission,
} from '../../src/state/reminderThunks';
import { buildEntry } from '../support/factories';
import { buildValues, installFakeClock, resumeAt, startApp } from './support';

installFakeClock();

const TEXTS = { title: 'Title', body: 'Body', channelName: 'Channel' };
const SETTINGS = { notLoggedReminder: true, notificationsGranted: true, reminderTime: '20:00' };
const TODAY_REMINDER = new Date(2027, 0, 8, 20);
const TOMORROW_REMINDER = new Date(2027, 0, 9, 20);

async function getFirstReminderTime(app) {
  await app.dispatch(reconcileReminders(TEXTS));
  return new Date(app.notifier.scheduledReminders[0].timestamp);
}

test("a drink today removes today's reminder", async () => {
  const app = await startApp({ settings: SETTINGS });
  await app.dispatch(createEntry(buildValues()));
  expect(await getFirstReminderTime(app)).toEqual(TOMORROW_REMINDER);
});

test("a back-fill for yesterday keeps today's reminder", async () => {
  const app = await startApp({ settings: SETTINGS });
  await app.dispatch(createEntry(buildValues({ consumedAt: '2027-01-07T09:00:00' })));
  expect(await getFirstReminderTime(app)).toEqual(TODAY_REMINDER);
});

test("deleting today's only entry brings today's reminder back", async () => {
  const entry = buildEntry();
  const app = await startApp({ settings: SETTINGS, entries: [entry] });
  await app.dispatch(deleteEntry(entry));
  expect(await getFirstReminderTime(app)).toEqual(TODAY_REMINDER);
});

test('after the clock is set back, the schedule starts at the earlier date', async () => {
  const app = await startApp({ settings: SETTINGS });
  resumeAt(app, new Date(2030, 0, 8, 9));
  await app.dispatch(reconcileReminders(TEXTS));
  resumeAt(app, new Date(2027, 0, 8, 9));
  expect(await getFirstReminderTime(app)).toEqual(TODAY_REMINDER);
});

describe('turning the reminder on', () => {
  test.each([
    ['the permission is denied', 'denied', app => (app.notifier.permission = 'denied')],
    ['scheduling fails', 'failed', app => (app.notifier.shouldFailScheduling = true)],
    ['the write fails after scheduling', 'failed', app => app.storage.failNextWrite()],
  ])('leaves it off with nothing scheduled when %s', async (_, outcome, injectFailure) => {
    const app = await startApp();
    injectFailure(app);
    expect(await app.dispatch(enableNotifications('notLoggedReminder', TEXTS))).toBe(outcome);
    expect(app.getState().settings.notLoggedReminder).toBe(false);
    expect(app.notifier.scheduledReminders).toEqual([]);
  });
});

describe('refreshPermission', () => {
  test('records a revoked permission without prompting', async () => {
    const app = await startApp({ settings: SETTINGS });
    app.notifier.permission = 'denied';
    await app.dispatch(refreshPermission());
    expect(app.getState().settings.notificationsGranted).toBe(false);
    expect(app.notifier.permissionRequestCount).toBe(0);
  });

  test('writes nothing while both toggles are off', async () => {
    const app = await startApp();
    await app.dispatch(refreshPermission());
    expect(app.storage.writtenKeys).toEqual([]);
  });
});

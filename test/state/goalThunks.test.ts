import { createEntry, deleteEntry, repeatDrink, undoChange } from '../../src/state/entryThunks';
import { selectGoalProgress } from '../../src/state/logSelectors';
import { buildEntry } from '../support/factories';
import {
  buildValues,
  installFakeClock,
  listEntries,
  resumeAt,
  startApp,
  startAppWith,
} from './support';

installFakeClock();

const DRINK_ID = 'luckin-latte';

/** Any drink exceeds the daily goal. */
function startWithAlerts(settings = {}, entries = []) {
  return startApp({
    entries,
    settings: { dailyKcal: 1, goalAlerts: true, notificationsGranted: true, ...settings },
  });
}

/** Logs a drink now, and resolves to the kinds of the goals that are due a notification. */
async function logDrink(app) {
  const { dueGoals } = await app.dispatch(repeatDrink(DRINK_ID));
  return dueGoals.map(goal => goal.kind);
}

test('concurrent saves send one alert for each goal', async () => {
  const app = await startWithAlerts({ weeklyCups: 0 });
  const dueKinds = await Promise.all([logDrink(app), logDrink(app), logDrink(app)]);
  expect(dueKinds.flat()).toEqual(['weeklyCups', 'dailyKcal']);
});

test('after a restart the notice appears again, and the alert does not', async () => {
  const app = await startWithAlerts();
  await logDrink(app);
  const restartedApp = await startAppWith(app);
  expect(await logDrink(restartedApp)).toEqual([]);
  expect(restartedApp.getState().notices.goals).toMatchObject([{ kind: 'dailyKcal' }]);
});

test('only a goal whose period has changed alerts again', async () => {
  const app = await startWithAlerts({ weeklyCups: 0 });
  await logDrink(app);
  resumeAt(app, new Date(2027, 0, 9, 9));
  expect(await logDrink(app)).toEqual(['dailyKcal']);
});

test('an alert sent under a wrong future date does not silence the goal once the clock is set back', async () => {
  const app = await startWithAlerts();
  resumeAt(app, new Date(2030, 0, 8, 9));
  await logDrink(app);
  resumeAt(app, new Date(2027, 0, 8, 9));
  expect(await logDrink(app)).toEqual(['dailyKcal']);
});

test.each(['goalAlerts', 'notificationsGranted'])(
  'without %s there is a notice and no alert',
  async name => {
    const app = await startWithAlerts({ [name]: false });
    expect(await logDrink(app)).toEqual([]);
    expect(app.getState().notices.goals).toHaveLength(1);
  },
);

test("a back-fill raises nothing for today's exceeded goal", async () => {
  const app = await startWithAlerts({}, [buildEntry()]);
  const { dueGoals } = await app.dispatch(
    createEntry(buildValues({ consumedAt: '2027-01-07T09:00:00' })),
  );
  expect(dueGoals).toEqual([]);
  expect(app.getState().notices.goals).toBeNull();
});

test('a failure to record the alert keeps the entry, and leaves the alert to the next save', async () => {
  const app = await startWithAlerts();
  app.storage.unreadableKeys.add('goals');
  expect(await logDrink(app)).toEqual([]);
  expect(listEntries(app)).toHaveLength(1);
  app.storage.unreadableKeys.clear();
  expect(await logDrink(app)).toEqual(['dailyKcal']);
});

test('undoing a save frees the alert that it used', async () => {
  const app = await startWithAlerts();
  await logDrink(app);
  await app.dispatch(undoChange(app.getState().notices.undo));
  expect(await logDrink(app)).toEqual(['dailyKcal']);
});

test('undoing a save does not free the alert of an earlier save', async () => {
  const app = await startWithAlerts();
  await logDrink(app);
  await logDrink(app);
  await app.dispatch(undoChange(app.getState().notices.undo));
  expect(await logDrink(app)).toEqual([]);
});

test("undoing yesterday's save does not free today's alert", async () => {
  const app = await startWithAlerts();
  await logDrink(app);
  resumeAt(app, new Date(2027, 0, 9, 9));
  await app.dispatch(createEntry(buildValues({ consumedAt: '2027-01-09T09:00:00' })));
  await app.dispatch(undoChange(app.getState().notices.undo));
  expect(await logDrink(app)).toEqual([]);
});

test('undoing a delete raises no notice and uses no alert', async () => {
  const entry = buildEntry();
  const app = await startWithAlerts({}, [entry]);
  await app.dispatch(deleteEntry(entry));
  await app.dispatch(undoChange(app.getState().notices.undo));
  expect(app.getState().notices.goals).toBeNull();
  expect(await logDrink(app)).toEqual(['dailyKcal']);
});

test('from January 31 to February 1, the budget resets and a save takes the new date', async () => {
  const app = await startWithAlerts({ dailyKcal: null, monthlyBudgetCents: 100 }, [buildEntry()]);
  resumeAt(app, new Date(2027, 0, 31, 23));
  expect(selectGoalProgress(app.getState())).toMatchObject([{ total: 2000 }]);
  resumeAt(app, new Date(2027, 1, 1, 8));
  expect(selectGoalProgress(app.getState())).toMatchObject([{ total: 0 }]);
  expect((await app.dispatch(repeatDrink(DRINK_ID))).entry.dateKey).toBe('2027-02-01');
});

import { screen } from '@testing-library/react-native';

import {
  enterText,
  openDay,
  openSetting,
  openTab,
  pressButton,
  pressUndo,
  repeatHouseLatte,
  toggleSwitch,
} from '../support/actions';
import { restartApp, returnToForeground, setClock, startApp } from '../support/app';
import { buildEntry } from '../support/factories';
import { expectButton, expectNoText, expectText, getButton, getField } from '../support/queries';

const ALERTS_ON = { goalAlerts: true, notificationsGranted: true };

/** ¥20, 1 cup and 200 kcal are already logged on January 8. */
function startWithGoals(settings) {
  return startApp({ entries: [buildEntry()], settings });
}

describe('setting a goal', () => {
  test('a goal can be set, changed and cleared', async () => {
    await startApp();
    await openSetting('Weekly cups');
    await enterText('Weekly cups', '5');
    await pressButton('Save');
    expect(getButton('Weekly cups')).toHaveAccessibleName('Weekly cups, 5 cups');

    await pressButton('Weekly cups');
    await enterText('Weekly cups', '3');
    await pressButton('Save');
    expect(getButton('Weekly cups')).toHaveAccessibleName('Weekly cups, 3 cups');

    await pressButton('Weekly cups');
    await pressButton('Clear goal');
    expect(getButton('Weekly cups')).toHaveAccessibleName('Weekly cups, Not set');
  });

  test('an invalid limit is refused inline', async () => {
    const { storage } = await startApp();
    await pressButton('Set a budget');
    await enterText('Monthly budget', 'lots');
    await pressButton('Save');

    expectText(/^Enter a number from 0 to/);
    expect(storage.writtenKeys).toEqual([]);
  });

  test('a failed write keeps the sheet open', async () => {
    const { storage } = await startApp();
    await pressButton('Set a budget');
    await enterText('Monthly budget', '300');
    storage.failNextWrite();
    await pressButton('Save');

    expectText("Couldn't save, try again");
    expect(getField('Monthly budget')).toHaveDisplayValue('300');
  });

  test('Home shows each goal in its own period, and the pace of the month', async () => {
    await startApp({
      entries: ['03', '04', '10'].map(day => buildEntry({ consumedAt: `2027-01-${day}T09:00:00` })),
      settings: { monthlyBudgetCents: 30000, weeklyCups: 5, dailyKcal: 600 },
    });

    ['¥240 left of ¥300', 'This week 2 of 5', 'Today 200 of 600'].forEach(expectText);
    expect(screen.getByLabelText('Day 10 of 31')).toHaveStyle({ left: `${(10 / 31) * 100}%` });
  });
});

describe('notices', () => {
  test('reaching a goal exactly raises none', async () => {
    await startWithGoals({ monthlyBudgetCents: 4000, weeklyCups: 2, dailyKcal: 200 });
    await repeatHouseLatte();

    expectText('Logged House Latte');
    expectNoText(/You're/);
  });

  test('every exceeded goal is reported beside Undo, without a notification while alerts are off', async () => {
    const { notifier } = await startWithGoals({
      monthlyBudgetCents: 3000,
      weeklyCups: 1,
      dailyKcal: 150,
    });
    await repeatHouseLatte();

    expectText("Saved. You're ¥10 over budget");
    expectText("You're 1 cup over your weekly goal");
    expectText("You're 50 kcal over today's goal");
    expectButton('Undo');
    expect(notifier.displayedAlerts).toEqual([]);
  });

  test('a back-fill reports only the current periods that contain it, on Day Detail', async () => {
    await startWithGoals({ monthlyBudgetCents: 1000, weeklyCups: 0 });
    await openDay('January 2');
    await pressButton('Add to this day');
    await pressButton(/^House Latte, Corner Cafe/);
    await pressButton('Save');

    expectText('Saturday, January 2');
    expectText("Saved. You're ¥30 over budget");
    expectNoText(/weekly goal/);
  });
});

describe('notifications', () => {
  test('one is sent for each goal and period, across restarts', async () => {
    const services = await startWithGoals({ monthlyBudgetCents: 3000, dailyKcal: 150 });
    const listTitles = () => services.notifier.displayedAlerts.map(alert => alert.title);
    await openTab('Settings');
    await toggleSwitch('When I pass a goal');
    await openTab('Home');
    await repeatHouseLatte();
    await restartApp(services);
    await repeatHouseLatte();
    expect(listTitles()).toEqual(["You're ¥10 over budget", "You're 50 kcal over today's goal"]);

    setClock('2027-01-11T10:00');
    await returnToForeground();
    await repeatHouseLatte();
    expect(listTitles().slice(2)).toEqual(["You're 50 kcal over today's goal"]);
  });

  test('Undo frees the notification that its save used', async () => {
    const { notifier } = await startWithGoals({ ...ALERTS_ON, monthlyBudgetCents: 3000 });
    await repeatHouseLatte();
    await pressUndo();
    expectNoText(/over budget/);

    await repeatHouseLatte();
    expect(notifier.displayedAlerts).toHaveLength(2);
  });

  test('a failed notification fails no save, and the next save sends it', async () => {
    const { notifier } = await startWithGoals({ ...ALERTS_ON, monthlyBudgetCents: 3000 });
    notifier.shouldFailAlerts = true;
    await repeatHouseLatte();
    expectText("Saved. You're ¥10 over budget");

    notifier.shouldFailAlerts = false;
    await repeatHouseLatte();
    expect(notifier.displayedAlerts).toHaveLength(1);
  });

  test('none is sent after the permission was revoked', async () => {
    const { notifier } = await startWithGoals({ ...ALERTS_ON, monthlyBudgetCents: 3000 });
    notifier.permission = 'denied';
    await returnToForeground();
    await repeatHouseLatte();

    expectText("Saved. You're ¥10 over budget");
    expect(notifier.displayedAlerts).toEqual([]);
  });
});

import { screen } from '@testing-library/react-native';

import { createServices } from '../fakes/createServices';
import {
  chooseRadio,
  enterText,
  logDrink,
  openDay,
  openRecentDrink,
  pressButton,
  repeatHouseLatte,
} from '../support/actions';
import {
  advanceTime,
  ignoreConsoleErrors,
  listStoredEntries,
  renderApp,
  restartApp,
  returnToForeground,
  setClock,
  startApp,
} from '../support/app';
import { buildEntry } from '../support/factories';
import {
  expectButton,
  expectText,
  getButton,
  getControl,
  getFigure,
  withinParent,
} from '../support/queries';

describe('starting', () => {
  test('shows a loading state, then the first-log hint', async () => {
    const services = createServices();
    let resolveKeys;
    jest
      .spyOn(services.storage, 'getAllKeys')
      .mockReturnValueOnce(new Promise(resolve => (resolveKeys = resolve)));
    await renderApp(services);
    expect(screen.getByLabelText('Loading your cups')).toBeOnTheScreen();

    resolveKeys([]);
    await advanceTime();
    expectText('Your first cup goes here');
  });

  test('a saved entry survives a restart', async () => {
    const services = await startApp();
    await logDrink('unbranded latte');
    await restartApp(services);

    expectButton('January 10, 1 cup, latest coffee');
    expect(getFigure('January spend')).toBe('¥22');
  });

  test('10,000 entries all load, and a save writes one month', async () => {
    const entries = Array.from({ length: 10_000 }, (_, index) =>
      buildEntry({ consumedAt: `${2017 + (index % 10)}-0${1 + (index % 9)}-15T09:00:00` }),
    );
    const { storage } = await startApp({ entries });
    await repeatHouseLatte();
    await pressButton('History');

    expectText('10,001 cups · ¥200,020');
    expect(storage.writtenKeys).toEqual([['entries/2027-01']]);
  });

  test('a render error shows a retry that brings the screens back', async () => {
    const services = createServices({ entries: [buildEntry()] });
    services.DateTimePicker = () => {
      throw new Error('Injected failure in DateTimePicker');
    };
    await renderApp(services);
    await pressButton(/^House Latte, Corner Cafe/);
    await ignoreConsoleErrors(() => pressButton('Date, Today'));
    expectText('Something spilled');

    await pressButton('Try again');
    expect(getFigure('Cups')).toBe('1');
  });
});

describe('calendar', () => {
  test('marks today', async () => {
    await startApp();

    expect(screen.getByHintText('Today')).toHaveAccessibleName('January 10, no drinks');
  });

  test('a row runs from Monday to Sunday', async () => {
    await startApp();
    const cells = withinParent(getButton('January 10, no drinks')).getAllByRole('button');

    expect(cells).toHaveLength(7);
    expect(cells[0]).toHaveAccessibleName('January 4, no drinks');
  });

  test('the month picker jumps to a past month, with its totals and a way back', async () => {
    await startApp({ entries: [buildEntry({ consumedAt: '2026-03-05T09:00:00' })] });
    await pressButton('January 2027');
    expect(getControl('radio', /^February 2027/)).toBeDisabled();
    await pressButton('Previous year');
    await chooseRadio('March 2026, 1 cup');

    expectButton('March 5, 1 cup, latest coffee');
    expectText('¥20 · 200 kcal · 1 cup');
    expect(getFigure('January spend')).toBe('¥0');

    await pressButton('Back to today');
    expectButton('January 10, no drinks');
  });
});

describe('dates', () => {
  test('after a month ends in the background, the summary resets and Add uses the new day', async () => {
    setClock('2027-01-31T22:00');
    await startApp({ entries: [buildEntry()] });
    setClock('2027-02-01T08:00');
    await returnToForeground();
    expect(getFigure('February spend')).toBe('¥0');

    await logDrink('house latte');
    expectButton('February 1, 1 cup, latest coffee');
  });

  test('today advances at midnight, and an open form keeps its date', async () => {
    setClock('2027-01-10T23:59');
    await openRecentDrink();
    await advanceTime(2 * 60_000);
    expectButton('Date, Jan 10');
    await pressButton('Save');

    expectText('Monday, January 11');
    expectButton('January 10, 1 cup, latest coffee');
  });

  test('an entry from Shanghai keeps its date and time when edited in Los Angeles', async () => {
    setClock('2027-01-01T00:30');
    const services = await startApp();
    await logDrink('unbranded latte');
    const [{ consumedAt }] = listStoredEntries(services);

    setTimeZone('America/Los_Angeles');
    await restartApp(services);
    expectText('Thursday, December 31');
    await pressButton('Next month');
    await openDay('January 1');
    await pressButton(/^Latte, 00:30/);
    await enterText('Note', 'New year');
    await pressButton('Save');

    expectButton(/^Latte, 00:30, .*New year$/);
    expect(listStoredEntries(services)).toMatchObject([{ consumedAt, dateKey: '2027-01-01' }]);
  });
});

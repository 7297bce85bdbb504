import { screen } from '@testing-library/react-native';

import { CAPTURED_PNG } from '../fakes/viewCapture';
import { chooseRadio, openTab, pressButton, toggleSwitch } from '../support/actions';
import { setClock, startApp } from '../support/app';
import { buildEntry } from '../support/factories';
import {
  expectButton,
  expectNoText,
  expectText,
  getButton,
  getControl,
  getFigure,
  listButtonNames,
} from '../support/queries';

function buildEntryOn(dateKey, overrides) {
  return buildEntry({ consumedAt: `${dateKey}T09:00:00`, ...overrides });
}

async function openStats(entries) {
  const services = await startApp({ entries });
  await openTab('Stats');
  return services;
}

describe('periods', () => {
  test('"Back to today" returns from a past period', async () => {
    await openStats([]);
    await pressButton('Previous week');
    await pressButton('Previous week');
    await pressButton('Back to today');

    expectText('January 4 – 10');
  });

  test('a Sunday cup belongs to the week that began on Monday', async () => {
    await openStats([buildEntryOn('2027-01-10'), buildEntryOn('2027-01-03')]);

    expectText('January 4 – 10');
    expect(getFigure('Cups')).toBe('1');
    expect(listButtonNames(/^\w+day, .*, ¥/)).toEqual([
      'Monday, January 4, ¥0',
      'Tuesday, January 5, ¥0',
      'Wednesday, January 6, ¥0',
      'Thursday, January 7, ¥0',
      'Friday, January 8, ¥0',
      'Saturday, January 9, ¥0',
      'Sunday, January 10, ¥20',
    ]);
  });

  test('the arrows reach an empty week, and stop at the current one', async () => {
    await openStats([buildEntry()]);
    expect(getButton('Next week')).toBeDisabled();
    await pressButton('Previous week');
    expectText('No records in this period');
    expect(['Spend', 'Calories', 'Cups'].map(getFigure)).toEqual(['¥0', '0 kcal', '0']);

    await pressButton('Next week');
    expect(getFigure('Spend')).toBe('¥20');
  });

  test('the running month is averaged over its elapsed days', async () => {
    await openStats([buildEntry()]);
    await chooseRadio('Daily average');
    await chooseRadio('Month');

    expect(getFigure('Spend')).toBe('¥2');
    expect(screen.getAllByText('a day, over 10 days')).toHaveLength(3);
  });

  test('a finished week with a daylight-saving change is averaged over 7 days', async () => {
    setTimeZone('America/New_York');
    setClock('2027-03-17T10:00');
    await openStats([buildEntryOn('2027-03-14', { priceCents: 6000 })]);
    await pressButton('Previous week');
    await chooseRadio('Daily average');

    expect(getFigure('Spend')).toBe('¥8.57');
  });
});

describe('charts', () => {
  test('a bar shows its value and leads to its day', async () => {
    await openStats([buildEntry()]);
    await pressButton('Friday, January 8, ¥20');
    expectText('Fri · ¥20');

    await pressButton('Open Friday, January 8');
    expectButton(/^House Latte, 09:00/);
  });

  test('a bar of the year leads to its month', async () => {
    await openStats([buildEntryOn('2026-03-05')]);
    await chooseRadio('Year');
    await pressButton('Previous year');
    await pressButton('March 2026, ¥20');
    await pressButton('Open March 2026');

    expect(getControl('radio', 'Month')).toBeChecked();
    expectButton('March 5, ¥20');
  });

  test('shares count cups, and brands merge aliases and break ties by spend', async () => {
    await openStats([
      buildEntry({ brand: 'Corner Cafe', priceCents: 1000 }),
      buildEntry({ brand: 'Luckin', priceCents: 1500 }),
      buildEntry({ brand: '喜茶', type: 'milk_tea' }),
      buildEntry({ brand: 'heytea' }),
    ]);

    expect(['Milk tea', 'Coffee'].map(getFigure)).toEqual(['25%', '75%']);
    expect(listButtonNames(/^\d+\. /)).toEqual([
      '1. HEYTEA, 2 cups, ¥40',
      '2. Luckin, 1 cup, ¥15',
      '3. Corner Cafe, 1 cup, ¥10',
    ]);
  });
});

describe('comparison', () => {
  test('a running week is compared over the same number of days', async () => {
    setClock('2027-01-13T10:00');
    await openStats([
      buildEntryOn('2027-01-12', { priceCents: 3000 }),
      buildEntryOn('2027-01-06'),
      buildEntryOn('2027-01-07'),
    ]);

    expect(getControl('img', 'Up 50% vs previous week')).toBeOnTheScreen();
    expectText('Compared with the first 3 days of the previous period.');
  });

  test('there is none when the previous period is empty', async () => {
    await openStats([buildEntry()]);

    expect(getFigure('Spend')).toBe('¥20');
    expectNoText(/vs previous week/);
  });
});

describe('recap', () => {
  async function openRecap() {
    const services = await openStats([buildEntry(), buildEntry(), buildEntry({ name: 'Mocha' })]);
    await chooseRadio('Month');
    await pressButton('Your January in cups');
    return services;
  }

  test('shows the usual choices, and the spend only when switched on', async () => {
    await openRecap();
    expect(['Your usual', 'Top brand', 'Usual sweetness', 'Usual time'].map(getFigure)).toEqual([
      'House Latte',
      'Corner Cafe',
      'No sugar',
      '9 am',
    ]);
    expectNoText(/¥/);

    await toggleSwitch('Show what I spent');
    expect(getFigure('Spend')).toBe('¥60');
  });

  test('reports a failed capture, and then shares the picture', async () => {
    const { exporter, viewCapture } = await openRecap();
    viewCapture.shouldFail = true;
    await pressButton('Share picture');
    expectText("Couldn't share, try again");

    viewCapture.shouldFail = false;
    await pressButton('Share picture');
    expect(exporter.files).toEqual([{ filename: 'cupful-2027-01.png', text: CAPTURED_PNG }]);
    expectNoText("Couldn't share, try again");
  });
});

import { screen } from '@testing-library/react-native';
import Papa from 'papaparse';

import {
  chooseDrink,
  chooseRadio,
  deleteEntry,
  enterText,
  logDrink,
  openDay,
  openNewEntry,
  openSetting,
  openTab,
  pickDateTime,
  pressButton,
  selectOption,
  toggleSwitch,
} from '../support/actions';
import { startApp } from '../support/app';
import { buildEntry } from '../support/factories';
import {
  expectButton,
  expectNoText,
  expectText,
  getButton,
  getControl,
  getField,
  getFigure,
  listRowNames,
} from '../support/queries';

test('1. First entry', async () => {
  await startApp();
  await logDrink('latte');

  expectButton('January 10, 1 cup, latest coffee');
  expect(getFigure('Cups')).toBe('1');
  await openDay('January 10');
  expect(listRowNames()).toEqual([expect.stringMatching(/^Latte, 10:00/)]);
});

test('2. Back-fill', async () => {
  await startApp();
  await pressButton('Previous month');
  await openDay('December 3');
  await pressButton('Add to this day');
  await chooseDrink('pearl milk tea');
  await pressButton('Save');
  await pressButton('Back');

  expectButton('December 3, 1 cup, latest milk tea');
  expect(['January spend', 'Cups', 'Calories'].map(getFigure)).toEqual(['¥0', '0', '0']);
  await openTab('Stats');
  await chooseRadio('Month');
  expectText('January 2027');
  expectText('No records in this period');
});

test('3. Latest icon', async () => {
  await startApp({ entries: [buildEntry({ type: 'coffee', consumedAt: '2027-01-08T09:00:00' })] });
  expectButton('January 8, 1 cup, latest coffee');

  await openDay('January 8');
  await pressButton('Add to this day');
  await chooseDrink('pearl milk tea');
  await pickDateTime('Time', '15:00');
  await pressButton('Save');
  await pressButton('Back');

  expectButton('January 8, 2 cups, latest milk tea');
});

test('4. Calorie override', async () => {
  await startApp();
  await openNewEntry('unbranded latte');
  await selectOption('Size', 'Large');
  // baseKcal 220 × sizeFactor 1.25.
  expect(getField('Calories')).toHaveDisplayValue('275');

  await enterText('Calories', '400');
  await pressButton('Save');

  await openDay('January 10');
  expectButton(/^Latte, .*Large, .*400 kcal$/);
  await pressButton('Back');
  await openTab('Stats');
  expect(getFigure('Calories')).toBe('400 kcal');
});

test('5. Type-specific add-ons', async () => {
  await startApp();
  await openNewEntry('unbranded pearl milk tea');
  expect(getControl('checkbox', 'Tapioca pearls')).toBeChecked();
  expectNoText('Extra shot');

  await chooseRadio('Coffee');

  expectNoText('Tapioca pearls');
  expectText('0 of 6');
  expect(getControl('checkbox', 'Extra shot')).not.toBeChecked();
  expect(getControl('checkbox', 'Whipped cream')).not.toBeChecked();
});

test('6. Reuse a recent drink', async () => {
  const options = { size: 'large', sweetness: '30', ice: 'less', milkBase: 'oat' };
  await startApp({ entries: [buildEntry({ ...options, addOnIds: ['extra-shot'] })] });
  await pressButton('Add today');
  expect(getControl('radio', 'Recent')).toBeChecked();

  await pressButton(/^House Latte, Corner Cafe/);
  ['Large', '30% sugar', 'Less ice', 'Oat milk'].forEach(expectText);
  expect(getControl('checkbox', 'Extra shot')).toBeChecked();
  await pressButton('Save');

  expect(getFigure('Cups')).toBe('2');
  expectButton('January 10, 1 cup, latest coffee');
});

test('7. Averages', async () => {
  const entries = ['04', '06', '10'].map(day =>
    buildEntry({ consumedAt: `2027-01-${day}T09:00:00`, priceCents: 2000 }),
  );
  await startApp({ entries });
  await openTab('Stats');
  expect(getFigure('Spend')).toBe('¥60');

  await chooseRadio('Daily average');

  expect(getFigure('Spend')).toBe('¥8.57');
});

test('8. Budget alert', async () => {
  await startApp({ entries: [buildEntry({ priceCents: 9000 })] });
  await pressButton('Set a budget');
  await enterText('Monthly budget', '100');
  await pressButton('Save');

  await openNewEntry('americano');
  await enterText('Price', '15');
  await pressButton('Save');

  expectText("Saved. You're ¥5 over budget");
  expectText('¥105 of ¥100 in January');
});

test('9. Permission denied', async () => {
  const { notifier } = await startApp();
  notifier.permission = 'denied';
  await openTab('Settings');

  await toggleSwitch('If nothing is logged today');

  expect(getControl('switch', 'If nothing is logged today')).not.toBeChecked();
  expectText(/Allow them in system settings/);
  expect(notifier.scheduledReminders).toEqual([]);
});

test('10. Export', async () => {
  const { exporter } = await startApp({
    entries: [
      buildEntry({ consumedAt: '2027-01-09T15:30:00', brand: '巷口茶铺', name: '桂花乌龙' }),
      buildEntry({ consumedAt: '2027-01-08T09:00:00' }),
    ],
  });

  await openSetting('Export CSV');

  const [{ filename, text }] = exporter.files;
  expect(filename).toMatch(/\.csv$/);
  expect(text[0]).toBe('\uFEFF');
  expect(Papa.parse(text, { skipEmptyLines: true }).data.map(row => row.join())).toEqual([
    'date,time,type,brand,name,size,sweetness,ice,milk,syrup,addons,price,kcal,note',
    '2027-01-08,09:00,coffee,Corner Cafe,House Latte,medium,none,hot,whole,,,20.00,200,',
    '2027-01-09,15:30,coffee,巷口茶铺,桂花乌龙,medium,none,hot,whole,,,20.00,200,',
  ]);
});

test('11. Delete', async () => {
  await startApp({ entries: [buildEntry(), buildEntry({ consumedAt: '2027-01-05T09:00:00' })] });
  expect(['January spend', 'Cups', 'Calories'].map(getFigure)).toEqual(['¥40', '2', '400']);
  await openDay('January 8');

  await deleteEntry(/^House Latte, 09:00/);

  expectText('No drinks on this day');
  await pressButton('Back');
  expectButton('January 8, no drinks');
  expect(['January spend', 'Cups', 'Calories'].map(getFigure)).toEqual(['¥20', '1', '200']);
  await openTab('Stats');
  expect(getFigure('Spend')).toBe('¥20');
});

test('12. Future date', async () => {
  await startApp();
  await openDay('January 11');

  expect(getButton('Add to this day')).toBeDisabled();
  expectText("This day hasn't come yet, so nothing can be added.");
  await pressButton('Add to this day');
  expect(screen.queryByLabelText('Search drinks')).not.toBeOnTheScreen();
});

import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import {
  chooseRadio,
  enterText,
  focusField,
  openDay,
  openNewEntry,
  openRecentDrink,
  pickDateTime,
  pressButton,
  selectOption,
  toggleCheckbox,
} from '../support/actions';
import { advanceTime, listStoredEntries, setKeyboardVisible, startApp } from '../support/app';
import { buildEntry } from '../support/factories';
import {
  expectButton,
  expectNoText,
  expectText,
  getControl,
  getField,
  getFigure,
} from '../support/queries';

describe('calories', () => {
  test('the estimate follows every option', async () => {
    await startApp();
    await openNewEntry('unbranded latte');
    await selectOption('Size', 'Large');
    await selectOption('Milk', 'Skim milk');
    await selectOption('Sweetness', 'Full sugar');
    await toggleCheckbox('Whipped cream');
    await selectOption('Syrup', 'Vanilla');
    expectText('1 pump');
    await selectOption('Pumps', '3 pumps');

    // 220 × 1.25 × 0.85 + 100 × 1.25 + 80 + 3 × 20.
    expect(getField('Calories')).toHaveDisplayValue('499');
    expectText(/reference values only/);
  });

  test('a typed value stays until "Reset to estimate"', async () => {
    await openRecentDrink();
    await enterText('Calories', '400');
    await selectOption('Size', 'Small');
    expect(getField('Calories')).toHaveDisplayValue('400');

    await pressButton('Reset to estimate');
    expect(getField('Calories')).toHaveDisplayValue('150');
  });

  test('a copied override gives way to the estimate when an option changes', async () => {
    await openRecentDrink({ kcal: 333, kcalOverridden: true });
    expect(getField('Calories')).toHaveDisplayValue('333');

    await selectOption('Size', 'Large');
    expect(getField('Calories')).toHaveDisplayValue('250');
  });
});

describe('price', () => {
  test.each([
    ['9,9', 990],
    ['9。9', 990],
    ['９.９', 990],
    ['19.9', 1990],
  ])('"%s" saves as %i cents', async (text, priceCents) => {
    const services = await openRecentDrink();
    await enterText('Price', text);
    await pressButton('Save');

    expect(listStoredEntries(services)).toContainEqual(
      expect.objectContaining({ dateKey: '2027-01-10', priceCents }),
    );
  });

  test('an add-on moves the price until the user types one', async () => {
    await openRecentDrink();
    await toggleCheckbox('Extra shot');
    expect(getField('Price')).toHaveDisplayValue('24.00');

    await enterText('Price', '18');
    await toggleCheckbox('Whipped cream');
    expect(getField('Price')).toHaveDisplayValue('18');
  });

  test('chips offer recent prices and Treat while the price is edited', async () => {
    await startApp({
      entries: [buildEntry({ priceCents: 990, consumedAt: '2027-01-02T09:00:00' }), buildEntry()],
    });
    await pressButton(/^House Latte, Corner Cafe/);
    expectNoText('Treat');

    await focusField('Price');
    await pressButton('¥9.90');
    expect(getField('Price')).toHaveDisplayValue('9.90');

    await focusField('Price');
    await pressButton('Treat');
    expect(getField('Price')).toHaveDisplayValue('0.00');
  });
});

describe('validation', () => {
  test('invalid values get inline messages and are not saved', async () => {
    const { storage } = await openRecentDrink();
    for (const [label, text, message] of [
      ['Price', '9.999', 'Use at most two decimals'],
      ['Price', '-5', 'Enter a number from 0 to 9,999.99'],
      ['Price', '10000', 'The most is 9,999.99'],
      ['Calories', '3001', 'The most is 3,000'],
      ['Note', '🧋'.repeat(501), 'Use at most 500 characters'],
    ]) {
      await enterText(label, text);
      expectText(message);
    }

    await pressButton('Save');
    expectText('New entry');
    expect(storage.writtenKeys).toEqual([]);
  });

  test('a future date is not saved', async () => {
    const { storage } = await openRecentDrink();
    await pickDateTime('Date', '2027-01-11');
    await pressButton('Save');

    expectText('Choose today or an earlier day');
    expect(storage.writtenKeys).toEqual([]);
  });

  test('a seventh add-on is disabled', async () => {
    const addOnIds = ['pudding', 'grass-jelly', 'red-bean', 'sago', 'oats', 'aloe'];
    await openRecentDrink({ type: 'milk_tea', addOnIds });

    expect(getControl('checkbox', 'Tapioca pearls')).toBeDisabled();
    await toggleCheckbox('Sago');
    expect(getControl('checkbox', 'Tapioca pearls')).toBeEnabled();
  });
});

describe('saving', () => {
  test('a failed write keeps the form open, and a retry saves it', async () => {
    const services = await openRecentDrink();
    await enterText('Note', 'Less foam');
    services.storage.failNextWrite();
    await pressButton('Save');

    expectText("Couldn't save, try again");
    expect(getField('Note')).toHaveDisplayValue('Less foam');
    expect(listStoredEntries(services)).toHaveLength(1);

    await pressButton('Save');
    expect(getFigure('Cups')).toBe('2');
  });

  test('two taps on Save during a slow write save one entry', async () => {
    const services = await openRecentDrink();
    const resumeWrites = services.storage.pauseWrites();
    await pressButton('Save');
    await pressButton('Save');
    resumeWrites();
    await advanceTime();

    expectButton('January 10, 1 cup, latest coffee');
    expect(listStoredEntries(services)).toHaveLength(2);
  });

  test('a rating shows in the entry row and in search results', async () => {
    await openRecentDrink();
    await chooseRadio('4 stars');
    await pressButton('Save');
    await openDay('January 10');
    expectButton(/^House Latte, .*4 stars$/);

    await pressButton('Add to this day');
    await enterText('Search drinks', 'house latte');
    expectButton(/^House Latte, Corner Cafe, .*4 stars$/);
  });

  test('reuse copies neither the time, the note nor the rating', async () => {
    await openRecentDrink({ note: 'Too hot', rating: 5 });

    expectButton('Time, 10:00');
    expect(getField('Note')).toHaveDisplayValue('');
    expect(getControl('radio', '5 stars')).not.toBeChecked();
  });
});

test('the note and Save stay on screen while the keyboard is open', async () => {
  await openRecentDrink();
  await focusField('Note');
  ScrollView.prototype.scrollToEnd.mockClear();
  await setKeyboardVisible(true);
  fireEvent(getField('Note'), 'contentSizeChange', 320, 900);

  expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalled();
  expectButton('Save');
  expect(screen.queryByLabelText('Price')).not.toBeOnTheScreen();

  await setKeyboardVisible(false);
  expect(getField('Price')).toHaveDisplayValue('20.00');
});

import { enterText, openTab, pressButton, toggleCheckbox } from '../support/actions';
import { startApp } from '../support/app';
import { buildEntry } from '../support/factories';
import { expectText, listRowNames } from '../support/queries';

const ENTRIES = [
  buildEntry({ rating: 5 }),
  buildEntry({ name: 'Mocha', consumedAt: '2026-12-20T09:00:00', note: 'With Grandma' }),
  buildEntry({
    name: 'Grape Tea',
    brand: '喜茶',
    type: 'milk_tea',
    rating: 5,
    priceCents: 1900,
    consumedAt: '2027-01-08T15:00:00',
  }),
];

async function openHistory(entries = ENTRIES) {
  await startApp({ entries });
  await pressButton('History');
}

function listDrinkNames() {
  return listRowNames().map(name => name.split(', ')[0]);
}

test('the empty state leads to Add Drink', async () => {
  await openHistory([]);
  expectText('Nothing logged yet');

  await pressButton('Add a drink');
  expectText('Today · January 10');
});

test('lists all entries by day, newest first, with their count and spend', async () => {
  await openHistory();

  expect(listDrinkNames()).toEqual(['Grape Tea', 'House Latte', 'Mocha']);
  ['Friday, January 8', 'Sun, Dec 20, 2026', '3 cups · ¥59'].forEach(expectText);
});

test('searches brand, name and note', async () => {
  await openHistory();
  for (const [query, expectedName] of [
    ['heytea', 'Grape Tea'],
    ['HOUSE', 'House Latte'],
    ['grandma', 'Mocha'],
  ]) {
    await enterText('Search history', query);
    expect(listDrinkNames()).toEqual([expectedName]);
  }
});

test('filters by rating and type, and clears filters that match nothing', async () => {
  await openHistory();
  await toggleCheckbox('5 stars');
  expectText('2 cups · ¥39');
  await toggleCheckbox('Coffee');
  expect(listDrinkNames()).toEqual(['House Latte']);

  await toggleCheckbox('Other');
  expectText('No entry matches');
  await pressButton('Show all entries');
  expectText('3 cups · ¥59');
});

test('an edit returns to the list and shows in it', async () => {
  await openHistory();
  await pressButton(/^Mocha/);
  await enterText('Price', '1');
  await pressButton('Save');

  expectText('3 cups · ¥40');
});

test('a brand in the ranking opens its entries of that period', async () => {
  await startApp({ entries: ENTRIES });
  await openTab('Stats');
  await pressButton(/^1\. Corner Cafe/);
  expect(listDrinkNames()).toEqual(['House Latte']);

  await pressButton('Remove filter January 4 – 10');
  expect(listDrinkNames()).toEqual(['House Latte', 'Mocha']);
});

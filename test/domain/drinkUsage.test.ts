import { findLatestRating, listLatestEntries, listRecentPrices } from '../../src/domain/drinkUsage';
import { addUtcDays, buildLog } from './support';

/** One entry a week for each item, newest first, so that the log spans months. */
function buildWeeklyLog(items) {
  return buildLog(
    ...items.map((item, index) => ({
      ...item,
      consumedAt: `${addUtcDays('2027-01-10', -7 * index)}T09:00:00`,
    })),
  );
}

describe('listLatestEntries', () => {
  test('has the latest entry of each drink id, newest first', () => {
    const log = buildWeeklyLog([
      { drinkId: 'b', name: 'Renamed' },
      { drinkId: 'a' },
      { drinkId: 'b' },
      { drinkId: 'c' },
    ]);
    expect(listLatestEntries(log, 20)).toMatchObject([
      { drinkId: 'b', name: 'Renamed' },
      { drinkId: 'a' },
      { drinkId: 'c' },
    ]);
  });

  test('tells drinks without an id apart by normalized brand and name', () => {
    const log = buildWeeklyLog([
      { brand: '喜茶', name: 'Grape Tea' },
      { brand: 'heytea', name: 'ＧＲＡＰＥtea' },
      { brand: 'Mixue', name: 'Grape Tea' },
    ]);
    expect(listLatestEntries(log, 20).map(entry => entry.brand)).toEqual(['喜茶', 'Mixue']);
  });

  test('orders by the time of drinking, then by the time of creation', () => {
    const log = buildLog(
      {
        drinkId: 'back-filled',
        consumedAt: '2027-01-02T09:00:00',
        createdAt: '2027-01-10T00:00:00.000Z',
      },
      { drinkId: 'first' },
      { drinkId: 'second', createdAt: '2027-01-09T00:00:00.000Z' },
    );
    expect(listLatestEntries(log, 20).map(entry => entry.drinkId)).toEqual([
      'second',
      'first',
      'back-filled',
    ]);
  });

  test('stops at maxCount', () => {
    const drinks = Array.from({ length: 21 }, (_, index) => ({ drinkId: `drink-${index}` }));
    expect(listLatestEntries(buildWeeklyLog(drinks), 20)).toMatchObject(drinks.slice(0, 20));
  });
});

test("the recent prices are the drink's last three distinct prices above zero", () => {
  const entries = [990, 0, 990, 1600, 1300, 1800].map(priceCents => ({ drinkId: 'a', priceCents }));
  const log = buildWeeklyLog([{ drinkId: 'b', priceCents: 500 }, ...entries]);
  expect(listRecentPrices(log, 'a')).toEqual([990, 1600, 1300]);
});

test("a drink's rating is the latest one given", () => {
  const log = buildWeeklyLog([null, null, 3, 5].map(rating => ({ drinkId: 'a', rating })));
  expect(findLatestRating(log, 'a')).toBe(3);
  expect(findLatestRating(log, 'b')).toBeNull();
});

import { getPeriod } from '../../src/domain/periods';
import { buildRecap } from '../../src/domain/recap';
import { addUtcDays, buildLog } from './support';

const JANUARY = getPeriod('month', '2027-01-01');

test('an empty period has no recap', () => {
  expect(buildRecap(buildLog('2026-12-31T23:59:59'), JANUARY)).toBeNull();
});

test('the usual drink, brand, sweetness and hour are each the most frequent of the period', () => {
  const log = buildLog(
    { drinkId: 'a', brand: 'A', sweetness: '30', consumedAt: '2027-01-01T09:00:00' },
    { drinkId: 'a', brand: 'A', sweetness: '50', consumedAt: '2027-01-02T15:00:00' },
    { drinkId: 'b', brand: 'B', sweetness: '50', consumedAt: '2027-01-03T10:00:00' },
    { drinkId: 'c', brand: 'B', sweetness: '70', consumedAt: '2027-01-04T15:59:00' },
    { drinkId: 'd', brand: 'B', sweetness: 'none', consumedAt: '2027-01-05T20:00:00' },
    ...Array(6).fill('2027-02-01T08:00:00'),
  );
  expect(buildRecap(log, JANUARY)).toMatchObject({
    totals: { cupCount: 5, spendCents: 10_000 },
    usualEntry: { drinkId: 'a' },
    topBrand: 'B',
    usualSweetness: '50',
    usualHour: 15,
  });
});

test('of two equally frequent drinks, the more recent one is the usual', () => {
  const log = buildLog({ drinkId: 'a' }, { drinkId: 'b', consumedAt: '2027-01-09T09:00:00' });
  expect(buildRecap(log, JANUARY).usualEntry.drinkId).toBe('b');
});

test.each([
  [1, 1, 1],
  [48, 1, 48],
  [49, 2, 25],
  [700, 15, 47],
])(
  'of %i cups, one in %i is drawn: %i cups, oldest first',
  (cupCount, sampleInterval, drawnCount) => {
    const times = Array.from(
      { length: cupCount },
      (_, index) => `${addUtcDays('2027-01-01', index % 365)}T09:00:00`,
    );
    const recap = buildRecap(buildLog(...times), getPeriod('year', '2027-01-01'));
    const drawnKeys = recap.drawnEntries.map(entry => entry.dateKey);
    expect(recap.sampleInterval).toBe(sampleInterval);
    expect(drawnKeys).toHaveLength(drawnCount);
    expect(drawnKeys).toEqual([...drawnKeys].sort());
  },
);

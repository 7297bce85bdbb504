import {
  countElapsedDays,
  getNextPeriod,
  getPeriod,
  getPreviousPeriod,
  listDateKeys,
  listMonthKeys,
} from '../../src/domain/periods';
import { addUtcDays } from './support';

test.each([
  ['day', '2027-01-10', '2027-01-10', '2027-01-10'],
  ['week', '2027-01-10', '2027-01-04', '2027-01-10'],
  ['week', '2027-01-04', '2027-01-04', '2027-01-10'],
  ['week', '2027-01-01', '2026-12-28', '2027-01-03'],
  ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['year', '2027-12-31', '2027-01-01', '2027-12-31'],
])('the %s of %s runs from %s to %s', (unit, dateKey, startKey, endKey) => {
  expect(getPeriod(unit, dateKey)).toEqual({ unit, startKey, endKey });
});

test('every week of two years runs from Monday to Sunday', () => {
  for (let dayIndex = 0; dayIndex < 731; dayIndex += 1) {
    const startKey = addUtcDays('2027-01-04', dayIndex - (dayIndex % 7));
    const period = getPeriod('week', addUtcDays('2027-01-04', dayIndex));
    expect(period).toEqual({ unit: 'week', startKey, endKey: addUtcDays(startKey, 6) });
  }
});

test.each(['week', 'month', 'year'])(
  'stepping by %s leaves no gap, and stepping back returns',
  unit => {
    let period = getPeriod(unit, '2027-01-31');
    for (let step = 0; step < 60; step += 1) {
      const nextPeriod = getNextPeriod(period);
      expect(nextPeriod.startKey).toBe(addUtcDays(period.endKey, 1));
      expect(getPreviousPeriod(nextPeriod)).toEqual(period);
      period = nextPeriod;
    }
  },
);

test.each([
  ['2028-01-20', 0],
  ['2028-02-01', 1],
  ['2028-02-10', 10],
  ['2028-02-29', 29],
  ['2028-06-01', 29],
])('on %s, February 2028 has %i elapsed days', (todayKey, dayCount) => {
  expect(countElapsedDays(getPeriod('month', '2028-02-01'), todayKey)).toBe(dayCount);
});

test('a range across a year end lists its months and its dates in order', () => {
  const range = { startKey: '2026-12-30', endKey: '2027-01-02' };
  expect(listMonthKeys(range)).toEqual(['2026-12', '2027-01']);
  expect(listDateKeys(range)).toEqual(['2026-12-30', '2026-12-31', '2027-01-01', '2027-01-02']);
});

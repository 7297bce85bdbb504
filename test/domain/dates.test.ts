import {
  countDaysBetween,
  countDaysInMonth,
  isWallClockTime,
  parseDateKey,
  parseTimeOfDay,
  replaceDate,
  replaceTimeOfDay,
  shiftDateKey,
  shiftMonthKey,
  toDateKey,
  toTimeOfDay,
  toWallClockTime,
} from '../../src/domain/dates';
import { addUtcDays } from './support';

/** Two years, with a leap day and every daylight-saving change of the tested time zones. */
const DATE_KEYS = Array.from({ length: 731 }, (_, index) => addUtcDays('2027-01-01', index));

test.each([
  [new Date(2027, 0, 1, 0, 30, 5), '2027-01-01T00:30:05'],
  [new Date(2026, 11, 31, 23, 59, 59), '2026-12-31T23:59:59'],
])('dates and times are read from the local clock: case %#', (date, expected) => {
  expect(toWallClockTime(date)).toBe(expected);
  expect(toDateKey(date)).toBe(expected.slice(0, 10));
});

test('every date survives parsing and formatting', () => {
  expect(DATE_KEYS.map(parseDateKey).map(toDateKey)).toEqual(DATE_KEYS);
});

test('shifting by one day skips and repeats no date', () => {
  expect(DATE_KEYS.slice(0, -1).map(dateKey => shiftDateKey(dateKey, 1))).toEqual(
    DATE_KEYS.slice(1),
  );
  expect(DATE_KEYS.slice(1).map(dateKey => shiftDateKey(dateKey, -1))).toEqual(
    DATE_KEYS.slice(0, -1),
  );
});

test('a day of 23 or 25 hours counts as one day', () => {
  expect(DATE_KEYS.map(dateKey => countDaysBetween('2027-01-01', dateKey))).toEqual([
    ...DATE_KEYS.keys(),
  ]);
});

test.each([
  ['2027-01', -1, '2026-12'],
  ['2026-12', 1, '2027-01'],
  ['2027-03', -27, '2024-12'],
])('%s shifted by %i months is %s', (monthKey, monthCount, expected) => {
  expect(shiftMonthKey(monthKey, monthCount)).toBe(expected);
});

test.each([
  ['2027-02', 28],
  ['2028-02', 29],
  ['2100-02', 28],
  ['2027-09', 30],
  ['2027-12', 31],
])('%s has %i days', (monthKey, dayCount) => {
  expect(countDaysInMonth(monthKey)).toBe(dayCount);
});

test.each(['00:00', '00:30', '02:30', '23:59'])(
  'the time %s survives parsing and formatting',
  time => {
    expect(toTimeOfDay(parseTimeOfDay(time))).toBe(time);
  },
);

test('changing the date keeps a time that the clock skips on that date', () => {
  expect(replaceDate('2027-03-13T02:30:15', '2027-03-14')).toBe('2027-03-14T02:30:15');
});

test('changing the time keeps the date', () => {
  expect(replaceTimeOfDay('2027-09-05T09:15:42', '00:30')).toBe('2027-09-05T00:30:00');
});

test.each([
  ['2028-02-29T00:00:00', true],
  ['2027-03-14T02:30:00', true],
  ['2027-02-29T00:00:00', false],
  ['2027-04-31T00:00:00', false],
  ['2027-01-10T24:00:00', false],
  ['2027-01-10T09:00:00Z', false],
  ['2027-01-10', false],
])('isWallClockTime("%s") is %s', (text, expected) => {
  expect(isWallClockTime(text)).toBe(expected);
});

import { buildCalendar } from '../../src/domain/calendar';
import { buildLog } from './support';

function findDay(log, dateKey) {
  return buildCalendar(log, dateKey.slice(0, 7))
    .flat()
    .find(day => day?.dateKey === dateKey);
}

test('rows run from Monday to Sunday, padded with null', () => {
  const weeks = buildCalendar({}, '2027-01').map(week =>
    week.map(day => day && day.dateKey.slice(8)),
  );
  expect(weeks.slice(0, 2)).toEqual([
    [null, null, null, null, '01', '02', '03'],
    ['04', '05', '06', '07', '08', '09', '10'],
  ]);
});

test.each([
  ['2027-02', 4, 28],
  ['2028-02', 5, 29],
  ['2027-05', 6, 31],
])('%s has %i full rows and %i days', (monthKey, rowCount, dayCount) => {
  const weeks = buildCalendar({}, monthKey);
  expect(weeks.map(week => week.length)).toEqual(Array(rowCount).fill(7));
  expect(weeks.flat().filter(Boolean)).toHaveLength(dayCount);
});

test('a day shows the type of its latest drink, not of the last one saved', () => {
  const log = buildLog(
    { type: 'milk_tea', consumedAt: '2027-01-08T15:00:00' },
    { type: 'coffee', consumedAt: '2027-01-08T09:00:00', createdAt: '2027-01-09T00:00:00.000Z' },
  );
  expect(findDay(log, '2027-01-08')).toMatchObject({ cupCount: 2, latestType: 'milk_tea' });
});

test('of two drinks at the same time, the one created later sets the type', () => {
  const log = buildLog(
    { type: 'coffee' },
    { type: 'other', createdAt: '2027-01-09T00:00:00.000Z' },
  );
  expect(findDay(log, '2027-01-08').latestType).toBe('other');
});

test('a day without entries has no type', () => {
  expect(findDay(buildLog('2027-01-08T23:59:59'), '2027-01-09')).toEqual({
    dateKey: '2027-01-09',
    cupCount: 0,
    latestType: undefined,
  });
});

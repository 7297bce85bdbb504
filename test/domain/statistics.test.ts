import fc from 'fast-check';

import { computeBreakdown } from '../../src/domain/breakdown';
import { getPeriod } from '../../src/domain/periods';
import { computeStatistics } from '../../src/domain/statistics';
import { buildEntry, groupByMonth } from '../support/factories';
import { recomputeBreakdown, recomputeStatistics } from './naiveStatistics';
import { addUtcDays, buildLog, PROPERTY_OPTIONS } from './support';

function computeOn(todayKey, log, unit, mode, dateKey = todayKey) {
  return computeStatistics(log, getPeriod(unit, dateKey), mode, todayKey);
}

function buildDailyLog(startKey, dayCount) {
  return buildLog(
    ...Array.from({ length: dayCount }, (_, index) => `${addUtcDays(startKey, index)}T09:00:00`),
  );
}

describe('the daily average', () => {
  // The weeks in which New York and Santiago start and end daylight-saving time.
  test.each(['2027-03-08', '2027-11-01', '2027-03-29', '2027-08-30'])(
    'of ¥60 in the finished week of %s is ¥8.57',
    mondayKey => {
      const { figures } = computeOn(
        '2027-12-01',
        buildDailyLog(mondayKey, 3),
        'week',
        'average',
        mondayKey,
      );
      expect(Math.round(figures.spendCents)).toBe(857);
    },
  );

  test('of a running period counts today as elapsed', () => {
    expect(
      computeOn('2027-01-04', buildDailyLog('2027-01-01', 1), 'month', 'average'),
    ).toMatchObject({ elapsedDayCount: 4, figures: { spendCents: 500 } });
  });

  test("divides each bar of a year by that month's elapsed days", () => {
    const { buckets } = computeOn('2027-02-10', buildDailyLog('2027-01-01', 36), 'year', 'average');
    expect(buckets.map(bucket => bucket.figures.cupCount)).toEqual([1, 0.5, ...Array(10).fill(0)]);
  });
});

test('a cup on Sunday is in the last bar of the week that ends on it', () => {
  const { buckets } = computeOn('2027-01-10', buildLog('2027-01-10T23:59:59'), 'week', 'total');
  expect(buckets.map(bucket => bucket.figures.cupCount)).toEqual([0, 0, 0, 0, 0, 0, 1]);
});

describe('the comparison', () => {
  const log = buildDailyLog('2026-01-01', 500);

  test.each([
    ['a running week', 'week', '2027-01-06', '2027-01-06', 3],
    ['a running month', 'month', '2027-01-10', '2027-01-10', 10],
    [
      'a running month that is longer than the previous one',
      'month',
      '2027-03-31',
      '2027-03-31',
      28,
    ],
    ['a running month on its last day', 'month', '2027-02-28', '2027-02-28', 28],
    ['a finished month', 'month', '2027-02-01', '2027-03-01', 31],
    ['a running year', 'year', '2027-02-01', '2027-02-01', 32],
  ])('of %s covers the expected days', (_, unit, dateKey, todayKey, dayCount) => {
    expect(computeOn(todayKey, log, unit, 'total', dateKey)).toMatchObject({
      comparedDayCount: dayCount,
      previousFigures: { cupCount: dayCount },
    });
  });

  test('is absent when the previous period is empty', () => {
    expect(computeOn('2026-01-20', log, 'month', 'total').previousFigures).toBeNull();
  });
});

describe('against a naive recomputation', () => {
  // A leap day, year ends, and the daylight-saving changes of New York and Santiago.
  const anchorKeys = fc.constantFrom(
    '2028-02-29',
    '2026-12-31',
    '2028-12-31',
    '2027-03-14',
    '2027-11-07',
    '2027-04-04',
    '2027-09-05',
  );
  const dayOffsets = fc.oneof(
    fc.integer({ min: -9, max: 9 }),
    fc.integer({ min: -45, max: 45 }),
    fc.integer({ min: -400, max: 400 }),
  );
  const entryValues = fc.record({
    dayOffset: dayOffsets,
    time: fc.constantFrom('00:00:00', '02:30:00', '23:59:59'),
    type: fc.constantFrom('milk_tea', 'coffee', 'other'),
    brand: fc.constantFrom(
      '喜茶',
      'HEYTEA',
      'heytea',
      ...[...'abcdefghijkl'].map(letter => `Shop ${letter}`),
    ),
    priceCents: fc.nat(5000),
    kcal: fc.nat(900),
  });
  const cases = fc
    .record({
      anchorKey: anchorKeys,
      values: fc.array(entryValues, { maxLength: 80, size: 'max' }),
      unit: fc.constantFrom('week', 'month', 'year'),
      mode: fc.constantFrom('total', 'average'),
      periodOffset: fc.integer({ min: -7, max: 7 }),
      todayOffset: dayOffsets.map(Math.abs),
    })
    .map(({ anchorKey, values, periodOffset, todayOffset, ...view }) => ({
      ...view,
      dateKey: addUtcDays(anchorKey, periodOffset),
      todayKey: addUtcDays(anchorKey, periodOffset + todayOffset),
      entries: values.map(({ dayOffset, time, ...fields }) =>
        buildEntry({ ...fields, consumedAt: `${addUtcDays(anchorKey, dayOffset)}T${time}` }),
      ),
    }));

  test('the figures, the bars and the comparison agree', () => {
    fc.assert(
      fc.property(cases, ({ entries, unit, mode, dateKey, todayKey }) => {
        const statistics = computeOn(todayKey, groupByMonth(entries), unit, mode, dateKey);
        expect(statistics).toMatchObject(
          recomputeStatistics(entries, { unit, mode, dateKey, todayKey }),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('the type counts and the brand ranking agree', () => {
    fc.assert(
      fc.property(cases, ({ entries, unit, dateKey }) => {
        const breakdown = computeBreakdown(groupByMonth(entries), getPeriod(unit, dateKey));
        expect(breakdown).toMatchObject(recomputeBreakdown(entries, unit, dateKey));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

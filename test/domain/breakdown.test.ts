import fc from 'fast-check';

import { getBrandLabel } from '../../src/domain/brands';
import { computeBreakdown } from '../../src/domain/breakdown';
import { getPeriod } from '../../src/domain/periods';
import { DRINK_TYPES } from '../../src/domain/types';
import { buildLog, PROPERTY_OPTIONS } from './support';

const YEAR = getPeriod('year', '2027-01-01');

function computePercents(cupCounts) {
  const entries = DRINK_TYPES.flatMap((type, index) => Array(cupCounts[index]).fill({ type }));
  return computeBreakdown(buildLog(...entries), YEAR).typeShares.map(share => share.percent);
}

describe('type shares', () => {
  test.each([
    [
      [4, 2, 1],
      [57, 29, 14],
    ],
    [
      [1, 2, 0],
      [33, 67, 0],
    ],
    [
      [0, 0, 0],
      [0, 0, 0],
    ],
  ])('%j cups are %j percent', (cupCounts, percents) => {
    expect(computePercents(cupCounts)).toEqual(percents);
  });

  test('add up to 100, and each is within one point of the exact share', () => {
    fc.assert(
      fc.property(fc.tuple(fc.integer({ min: 1, max: 40 }), fc.nat(40), fc.nat(40)), cupCounts => {
        const percents = computePercents(cupCounts);
        const totalCount = cupCounts[0] + cupCounts[1] + cupCounts[2];
        expect(percents[0] + percents[1] + percents[2]).toBe(100);
        percents.forEach((percent, index) =>
          expect(Math.abs(percent - (cupCounts[index] * 100) / totalCount)).toBeLessThan(1),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('the brand ranking', () => {
  test('sorts by cups, and breaks ties by spend', () => {
    const log = buildLog(
      { brand: 'A', priceCents: 500 },
      { brand: 'B', priceCents: 900 },
      { brand: 'C', priceCents: 100 },
      { brand: 'C', priceCents: 100 },
    );
    expect(computeBreakdown(log, YEAR).topBrands.map(row => row.brand)).toEqual(['C', 'B', 'A']);
  });

  test('has one row for all spellings of a brand', () => {
    const log = buildLog(
      { brand: '喜茶' },
      { brand: 'HEYTEA' },
      { brand: 'heytea', consumedAt: '2027-02-01T09:00:00' },
    );
    const { topBrands } = computeBreakdown(log, YEAR);
    expect(topBrands).toMatchObject([{ cupCount: 3, spendCents: 6000 }]);
    expect(getBrandLabel(topBrands[0].brand, 'zh')).toBe('喜茶');
  });

  test('is the same when it is computed from cached months', () => {
    const log = buildLog('2027-01-08T09:00:00', '2027-02-08T09:00:00');
    computeBreakdown(log, YEAR);
    expect(computeBreakdown(log, YEAR).topBrands).toMatchObject([
      { cupCount: 2, spendCents: 4000 },
    ]);
  });
});

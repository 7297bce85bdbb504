import fc from 'fast-check';

import { getAxisMaximum } from '../../src/domain/chartAxis';
import { PROPERTY_OPTIONS } from './support';

test.each([
  [0, 1, 2],
  [3, 1, 4],
  [5, 1, 6],
  [430, 1, 500],
  [2000, 1, 2000],
  [0, 100, 200],
  [5750, 100, 6000],
])(
  'a largest bar of %i at resolution %i has an axis up to %i',
  (maxValue, resolution, expected) => {
    expect(getAxisMaximum(maxValue, resolution)).toBe(expected);
  },
);

test('the largest bar fits and fills at least half, and the middle line is a whole step', () => {
  const maxValues = fc
    .tuple(fc.integer({ min: 100, max: 999 }), fc.nat(6))
    .map(([digits, exponent]) => digits * 10 ** exponent);
  fc.assert(
    fc.property(maxValues, fc.constantFrom(1, 100), (maxValue, resolution) => {
      const maximum = getAxisMaximum(maxValue, resolution);
      expect(maximum).toBeGreaterThanOrEqual(maxValue);
      expect(maximum).toBeLessThanOrEqual(maxValue * 2);
      expect((maximum / 2) % resolution).toBe(0);
    }),
    PROPERTY_OPTIONS,
  );
});

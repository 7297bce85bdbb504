import fc from 'fast-check';

import { deriveBaseKcal, estimateCalories } from '../../src/domain/calories';
import { MILK_BASES, SIZES, SWEETNESS_LEVELS } from '../../src/domain/types';
import { buildServing, PROPERTY_OPTIONS } from './support';

describe('estimateCalories', () => {
  test.each([
    ['small', 150],
    ['medium', 200],
    ['large', 250],
    ['xl', 300],
  ])('size %s scales a base of 200 to %i', (size, expected) => {
    expect(estimateCalories(200, buildServing({ size }))).toBe(expected);
  });

  test.each([
    ['none', 120],
    ['skim', 170],
    ['whole', 200],
    ['oat', 210],
    ['creamer', 230],
    ['coconut', 220],
  ])('milk %s scales a base of 200 to %i', (milkBase, expected) => {
    expect(estimateCalories(200, buildServing({ milkBase }))).toBe(expected);
  });

  test.each([
    ['none', 0],
    ['30', 45],
    ['50', 75],
    ['70', 105],
    ['full', 150],
  ])('sweetness %s adds %i to an extra large cup, whatever the milk', (sweetness, expected) => {
    expect(estimateCalories(0, buildServing({ sweetness, size: 'xl', milkBase: 'none' }))).toBe(
      expected,
    );
  });

  test('add-ons and each pump of syrup count in full at any size', () => {
    const serving = buildServing({
      size: 'small',
      addOnIds: ['tapioca-pearls', 'pudding'],
      syrupId: 'vanilla',
      syrupPumps: 3,
    });
    expect(estimateCalories(0, serving)).toBe(150 + 100 + 3 * 20);
  });

  test('an exact half rounds up', () => {
    expect(estimateCalories(50, buildServing({ milkBase: 'creamer' }))).toBe(58);
  });

  test('the result is clamped to 3,000', () => {
    expect(estimateCalories(2900, buildServing({ size: 'xl' }))).toBe(3000);
  });

  test('an option that this version does not know adds nothing', () => {
    const serving = buildServing({ addOnIds: ['unknown'], syrupId: 'unknown', syrupPumps: 2 });
    expect(estimateCalories(100, serving)).toBe(100);
  });
});

describe('deriveBaseKcal', () => {
  test('a 15 kcal americano has a base of 25', () => {
    expect(deriveBaseKcal(15, buildServing({ milkBase: 'none' }))).toBe(25);
  });

  test('the base is 0 when the options alone exceed the calories', () => {
    expect(deriveBaseKcal(10, buildServing({ addOnIds: ['tapioca-pearls'] }))).toBe(0);
  });

  test('estimating from the derived base returns the calories', () => {
    const options = fc.record({
      size: fc.constantFrom(...SIZES),
      sweetness: fc.constantFrom(...SWEETNESS_LEVELS),
      milkBase: fc.constantFrom(...MILK_BASES),
    });
    fc.assert(
      fc.property(
        fc.integer({ min: 150, max: 3000 }),
        options.map(buildServing),
        (kcal, serving) => {
          expect(estimateCalories(deriveBaseKcal(kcal, serving), serving)).toBe(kcal);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

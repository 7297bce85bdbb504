import fc from 'fast-check';

import { MAX_ADD_ON_COUNT, MAX_KCAL, MAX_PRICE_CENTS } from '../../../src/domain/limits';
import { listOptions } from '../../../src/domain/options';
import {
  DRINK_TYPES,
  ICE_LEVELS,
  MILK_BASES,
  SIZES,
  SWEETNESS_LEVELS,
} from '../../../src/domain/types';
import { buildDrink, buildEntry } from '../../support/factories';

export const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 100 };

const SPECIAL_CHARACTERS = [...'"\',;|=+-@ \t\r\n\0\\/\ufeff\u2028好🧋'];

function createTextArbitrary(minLength, maxLength) {
  const unit = fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom(...SPECIAL_CHARACTERS) },
    { weight: 1, arbitrary: fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }) },
    { weight: 1, arbitrary: fc.string({ minLength: 1, maxLength: 1 }) },
  );
  return fc.string({ unit, minLength, maxLength });
}

function listOptionIds(kind, type) {
  return listOptions(kind, type).map(option => option.id);
}

const nameArbitrary = createTextArbitrary(1, 40);

export const entryArbitrary = fc
  .constantFrom(...DRINK_TYPES)
  .chain(type =>
    fc.record({
      type: fc.constant(type),
      brand: nameArbitrary,
      name: nameArbitrary,
      note: createTextArbitrary(0, 500),
      consumedAt: fc
        .date({ min: new Date('2025-10-01'), max: new Date('2027-01-10'), noInvalidDate: true })
        .map(date => date.toISOString().slice(0, 19)),
      size: fc.constantFrom(...SIZES),
      sweetness: fc.constantFrom(...SWEETNESS_LEVELS),
      ice: fc.constantFrom(...ICE_LEVELS),
      milkBase: fc.constantFrom(...MILK_BASES),
      syrupId: fc.constantFrom(null, ...listOptionIds('syrup', type)),
      syrupPumps: fc.nat(5),
      addOnIds: fc
        .shuffledSubarray(listOptionIds('addon', type))
        .map(ids => ids.slice(0, MAX_ADD_ON_COUNT)),
      priceCents: fc.nat(MAX_PRICE_CENTS),
      kcal: fc.nat(MAX_KCAL),
      kcalOverridden: fc.boolean(),
      baseKcal: fc.nat(100_000).map(hundredths => hundredths / 100),
      rating: fc.constantFrom(null, 1, 3, 5),
    }),
  )
  .map(fields => buildEntry({ ...fields, syrupPumps: fields.syrupId ? fields.syrupPumps : 0 }));

export const drinkArbitrary = fc
  .record({ brand: nameArbitrary, name: nameArbitrary, aliases: fc.array(nameArbitrary) })
  .map(buildDrink);

export const preferencesArbitrary = fc.record({
  monthlyBudgetCents: fc.option(fc.integer({ min: 1, max: 999_999 })),
  weeklyCups: fc.option(fc.integer({ min: 1, max: 99 })),
  dailyKcal: fc.option(fc.integer({ min: 1, max: 9999 })),
  reminderTime: fc.constantFrom(null, '00:00', '20:30'),
  currency: fc.constantFrom(null, '¥', 'HK$'),
  language: fc.constantFrom(null, 'system', 'en', 'zh'),
  appearance: fc.constantFrom(null, 'system', 'light', 'dark'),
});

import { toDateKey } from '../src/domain/dates';
import { MAX_ADD_ON_COUNT, MAX_KCAL, MAX_PRICE_CENTS } from '../src/domain/limits';
import { listOptions } from '../src/domain/options';
import { toDrinkDefaults } from '../src/domain/serving';
import type { Drink, Entry, Serving } from '../src/domain/types';
import type { Batch } from '../src/domain/userData';
import { createSampleEntries } from './sampleEntries';

const CUP_COUNT = 12;

const FULL_SERVING: Serving = {
  size: 'xl',
  sweetness: 'full',
  ice: 'less',
  milkBase: 'coconut',
  syrupId: 'vanilla',
  syrupPumps: 5,
  addOnIds: listOptions('addon', 'milk_tea')
    .slice(0, MAX_ADD_ON_COUNT)
    .map(option => option.id),
};

/** Each brand and name is 40 characters long. */
const LONG_NAMES = [
  {
    brand: 'The Extraordinarily Long-Named Tea House',
    name: 'Brown Sugar Boba Crème Brûlée Oolong Tea',
  },
  { brand: '巷子尽头那家茶饮铺子'.repeat(4), name: '黑糖波波芋泥厚乳奶茶'.repeat(4) },
];

/** The largest values that the app accepts, and twelve drinks today. */
export function createCrowdedBatch(now: Date): Batch {
  const dateKey = toDateKey(now);
  const timestamp = now.toISOString();
  const drinks = LONG_NAMES.map((names, index): Drink => ({
    ...names,
    ...toDrinkDefaults(FULL_SERVING),
    id: `crowded-drink-${index}`,
    aliases: [],
    type: 'milk_tea',
    imageKey: 'cup/taro',
    defaultPriceCents: MAX_PRICE_CENTS,
    baseKcal: 900,
    source: 'custom',
    createdAt: timestamp,
    updatedAt: timestamp,
  }));
  const entries = createSampleEntries(CUP_COUNT, now).map((sample, index): Entry => {
    const consumedAt = `${dateKey}T${23 - index}:30:00`;
    const entry = { ...sample, id: `crowded-entry-${index}`, dateKey, consumedAt };
    const drink = drinks[index % 3];
    if (!drink) {
      return entry;
    }
    const { id: drinkId, brand, name, type, imageKey } = drink;
    return {
      ...entry,
      ...FULL_SERVING,
      drinkId,
      brand,
      name,
      type,
      imageKey,
      priceCents: MAX_PRICE_CENTS,
      kcal: MAX_KCAL,
      kcalOverridden: true,
      rating: 5,
      note: 'Queued for forty minutes, and worth it. 排了四十分钟的队，值得。'.repeat(3),
    };
  });
  return {
    entries,
    drinks,
    preferences: { monthlyBudgetCents: 123_456, weeklyCups: 3, dailyKcal: 1500 },
  };
}

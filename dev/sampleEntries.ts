import { estimateCalories } from '../src/domain/calories';
import { CATALOG, localizeCatalogDrink, type CatalogDrink } from '../src/domain/catalog';
import { parseLocalTime, shiftDateKey, toDateKey, toWallClockTime } from '../src/domain/dates';
import { RATINGS } from '../src/domain/limits';
import { listOptions } from '../src/domain/options';
import { pickServing, sumAddedPriceCents, toggleAddOn } from '../src/domain/serving';
import { ICE_LEVELS, SWEETNESS_LEVELS, type DateKey, type Entry } from '../src/domain/types';

const NOTES = [
  'With a coupon',
  'Too sweet this time',
  'After the gym',
  '好喝，下次还点',
  '加班续命',
];
const POPULAR_DRINKS = CATALOG.filter(drink => drink.isPopular);

/** Returns numbers from 0 up to 1. */
type Random = () => number;

/** The Park–Miller generator, so that one seed always gives the same log. */
function createRandom(seed: number): Random {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

function pickItem<Item>(items: readonly Item[], fraction: number): Item {
  return items[Math.floor(fraction * items.length)]!;
}

/** Mostly a few usual drinks, with a long tail from the whole catalog. */
function pickDrink(random: Random): CatalogDrink {
  return random() < 0.7 ? pickItem(POPULAR_DRINKS, random() ** 2) : pickItem(CATALOG, random());
}

function createEntry(index: number, dateKey: DateKey, random: Random): Entry {
  const catalogDrink = pickDrink(random);
  const { brand, name } = localizeCatalogDrink(catalogDrink, random() < 0.5 ? 'en' : 'zh');
  const { type, imageKey, baseKcal } = catalogDrink;
  let serving = pickServing(catalogDrink);
  if (type !== 'coffee' && random() < 0.5) {
    serving.sweetness = pickItem(SWEETNESS_LEVELS, random());
  }
  if (random() < 0.3) {
    serving.ice = pickItem(ICE_LEVELS, random());
  }
  if (type === 'milk_tea' && random() < 0.3) {
    serving = toggleAddOn(serving, pickItem(listOptions('addon', type), random()).id);
  }
  const menuPriceCents =
    catalogDrink.priceCents + sumAddedPriceCents(serving) - sumAddedPriceCents(catalogDrink);
  const hour = (type === 'coffee' ? 8 : 12) + Math.floor(random() * 8);
  const minute = Math.floor(random() * 60);
  const timeOfDay = [hour, minute, 0].map(part => String(part).padStart(2, '0')).join(':');
  const timestamp = parseLocalTime(dateKey, timeOfDay).toISOString();
  return {
    ...serving,
    id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
    drinkId: catalogDrink.id,
    brand,
    name,
    type,
    imageKey,
    baseKcal,
    consumedAt: `${dateKey}T${timeOfDay}`,
    dateKey,
    priceCents: random() < 0.25 ? Math.min(990, menuPriceCents) : menuPriceCents,
    kcal: estimateCalories(baseKcal, serving),
    kcalOverridden: false,
    rating: random() < 0.3 ? pickItem(RATINGS, Math.sqrt(random())) : null,
    note: random() < 0.1 ? pickItem(NOTES, random()) : '',
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

function getMeanCupsPerDay(entryCount: number): number {
  if (entryCount >= 10_000) {
    return 5;
  }
  return entryCount >= 700 ? 2 : 1;
}

/** Generates a realistic log of `entryCount` entries that ends at `now`. */
export function createSampleEntries(entryCount: number, now: Date, seed = 20_270_110): Entry[] {
  const random = createRandom(seed);
  const meanCupsPerDay = getMeanCupsPerDay(entryCount);
  const latestTime = toWallClockTime(now);
  const entries: Entry[] = [];
  for (
    let dateKey = toDateKey(now);
    entries.length < entryCount;
    dateKey = shiftDateKey(dateKey, -1)
  ) {
    const cupCount = Math.round(random() * meanCupsPerDay * 2);
    for (let cup = 0; cup < cupCount && entries.length < entryCount; cup += 1) {
      const entry = createEntry(entries.length, dateKey, random);
      if (entry.consumedAt <= latestTime) {
        entries.push(entry);
      }
    }
  }
  return entries;
}

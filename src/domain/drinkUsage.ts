// What the log says about each drink: when it was last drunk, at which prices, and its rating.
import { getBrandKey } from './brands';
import { groupByKey } from './groupByKey';
import { listMonths, NO_ENTRIES, sortNewestFirst } from './log';
import { memoizeByReference } from './memoize';
import { normalizeName } from './text';
import type { EntriesByMonth, Entry } from './types';

const RECENT_PRICE_COUNT = 3;

/** A drink's id, or its normalized brand and name when an entry has no `drinkId`. */
export type DrinkKey = string;

export function getDrinkKey(entry: Pick<Entry, 'drinkId' | 'brand' | 'name'>): DrinkKey {
  return entry.drinkId ?? `${getBrandKey(entry.brand)}\n${normalizeName(entry.name)}`;
}

/** Both the drinks and their entries are ordered newest first. */
const groupByDrink = memoizeByReference((monthEntries: readonly Entry[]) =>
  groupByKey(sortNewestFirst(monthEntries), getDrinkKey),
);

/** The latest entry of each distinct drink, newest first. */
export function listLatestEntries(log: EntriesByMonth, maxCount: number): Entry[] {
  const latestEntries = new Map<DrinkKey, Entry>();
  for (const monthEntries of listMonths(log)) {
    groupByDrink(monthEntries).forEach((entries, drinkKey) => {
      if (entries[0] && !latestEntries.has(drinkKey)) {
        latestEntries.set(drinkKey, entries[0]);
      }
    });
    if (latestEntries.size >= maxCount) {
      break;
    }
  }
  return [...latestEntries.values()].slice(0, maxCount);
}

export function findLatestEntry(
  log: EntriesByMonth,
  drinkKey: DrinkKey,
  isMatch: (entry: Entry) => boolean = () => true,
): Entry | undefined {
  for (const monthEntries of listMonths(log)) {
    const entry = (groupByDrink(monthEntries).get(drinkKey) ?? NO_ENTRIES).find(isMatch);
    if (entry) {
      return entry;
    }
  }
  return undefined;
}

/** The drink's latest distinct prices above zero, newest first. */
export function listRecentPrices(log: EntriesByMonth, drinkKey: DrinkKey): number[] {
  const prices: number[] = [];
  const hasNewPrice = ({ priceCents }: Entry): boolean =>
    priceCents > 0 && !prices.includes(priceCents);
  while (prices.length < RECENT_PRICE_COUNT) {
    const entry = findLatestEntry(log, drinkKey, hasNewPrice);
    if (!entry) {
      break;
    }
    prices.push(entry.priceCents);
  }
  return prices;
}

export function findLatestRating(log: EntriesByMonth, drinkKey: DrinkKey): number | null {
  return findLatestEntry(log, drinkKey, entry => entry.rating !== null)?.rating ?? null;
}

import { computeBreakdown } from './breakdown';
import { getTimeOfDay } from './dates';
import { getDrinkKey } from './drinkUsage';
import { groupByKey } from './groupByKey';
import { listEntryGroups, sortNewestFirst } from './log';
import type { DateRange } from './periods';
import { sumEntries, type Totals } from './totals';
import type { EntriesByMonth, Entry, Sweetness } from './types';

/** More cups than this would be too small to tell apart. */
const MAX_DRAWN_CUP_COUNT = 48;

export type Recap = {
  totals: Totals;
  /** Oldest first: every entry, or an evenly spaced sample of them. */
  drawnEntries: Entry[];
  /** How many cups each drawn cup stands for. */
  sampleInterval: number;
  usualEntry: Entry;
  topBrand: string;
  usualSweetness: Sweetness;
  usualHour: number;
};

function getHour(entry: Entry): number {
  return Number(getTimeOfDay(entry.consumedAt).slice(0, 2));
}

/** Returns null when `range` has no entries. */
export function buildRecap(log: EntriesByMonth, range: DateRange): Recap | null {
  const entries = sortNewestFirst(listEntryGroups(log, range).flat());
  const [newestEntry] = entries;
  if (!newestEntry) {
    return null;
  }
  /** The newest entry with the most frequent key. On a tie the more recent key wins. */
  const findUsualEntry = (getKey: (entry: Entry) => unknown): Entry =>
    [...groupByKey(entries, getKey).values()].reduce((largest, group) =>
      group.length > largest.length ? group : largest,
    )[0] ?? newestEntry;

  const sampleInterval = Math.ceil(entries.length / MAX_DRAWN_CUP_COUNT);
  return {
    totals: sumEntries(entries),
    drawnEntries: entries.filter((_, index) => index % sampleInterval === 0).reverse(),
    sampleInterval,
    usualEntry: findUsualEntry(getDrinkKey),
    topBrand: computeBreakdown(log, range).topBrands[0]?.brand ?? newestEntry.brand,
    usualSweetness: findUsualEntry(entry => entry.sweetness).sweetness,
    usualHour: getHour(findUsualEntry(getHour)),
  };
}

import { findBrand, getBrandKey, listBrandNames } from './brands';
import { findCatalogDrink } from './catalog';
import { listMonths, sortNewestFirst } from './log';
import { memoizeByReference, memoizeByText } from './memoize';
import { isInRange, type Period } from './periods';
import { normalizeName, normalizeText, splitTerms } from './text';
import type { DrinkType, EntriesByMonth, Entry } from './types';

/** An undefined criterion matches every entry. */
export type HistoryFilter = {
  query: string;
  type?: DrinkType;
  rating?: number;
  brand?: string;
  period?: Period;
};

const getBrandText = memoizeByText(brandName => {
  const brand = findBrand(brandName);
  return (brand ? listBrandNames(brand) : [brandName]).map(normalizeText).join('\n');
});

const getCatalogNameText = memoizeByText(drinkId =>
  Object.values(findCatalogDrink(drinkId)?.name ?? {})
    .map(normalizeText)
    .join('\n'),
);

/** Brand, name and note, with a catalog brand or name in both languages. */
function createSearchText({ brand, name, drinkId, note }: Entry): string {
  const catalogNames = getCatalogNameText(drinkId ?? '');
  const noteText = note && normalizeText(note);
  return [getBrandText(brand), normalizeName(name), catalogNames, noteText].join('\n');
}

/** The search texts of a month, in the order of `sortNewestFirst`. */
const listSearchTexts = memoizeByReference((monthEntries: readonly Entry[]): string[] =>
  sortNewestFirst(monthEntries).map(createSearchText),
);

function filterByTerms(monthEntries: readonly Entry[], terms: string[]): readonly Entry[] {
  const entries = sortNewestFirst(monthEntries);
  // Read even without terms, so that opening the screen builds the index, not the first keystroke.
  const texts = listSearchTexts(monthEntries);
  if (terms.length === 0) {
    return entries;
  }
  return entries.filter((_, index) => {
    for (const term of terms) {
      if (!texts[index]?.includes(term)) {
        return false;
      }
    }
    return true;
  });
}

/** The entries that match `filter`, newest first. Every term of the query must match. */
export function filterHistory(log: EntriesByMonth, filter: HistoryFilter): Entry[] {
  const { type, rating, brand, period } = filter;
  const terms = splitTerms(filter.query);
  const brandKey = brand === undefined ? undefined : getBrandKey(brand);
  const matches = ([] as Entry[]).concat(
    ...listMonths(log).map(monthEntries => filterByTerms(monthEntries, terms)),
  );
  return matches.filter(
    entry =>
      (type === undefined || entry.type === type) &&
      (rating === undefined || entry.rating === rating) &&
      (period === undefined || isInRange(entry.dateKey, period)) &&
      (brandKey === undefined || getBrandKey(entry.brand) === brandKey),
  );
}

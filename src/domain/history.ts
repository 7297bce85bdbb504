import { getBrandKey } from './brands';
import { findCatalogDrink } from './catalog';
import { listMonths, sortNewestFirst } from './log';
import { memoizeByReference, memoizeByText } from './memoize';
import { isInRange, type Period } from './periods';
import { getTypedBrandSpellings, listPinyinSpellings } from './spellings';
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
  const { names, pinyin } = getTypedBrandSpellings(brandName);
  return [...names, ...pinyin].join('\n');
});

const getCatalogNameText = memoizeByText(drinkId => {
  const drink = findCatalogDrink(drinkId);
  return drink
    ? [drink.name.en, drink.name.zh, ...drink.aliases, ...listPinyinSpellings(drink.pinyin)]
        .map(normalizeText)
        .join('\n')
    : '';
});

/** Returns one instance of equal texts, which saves memory and makes comparing them cheap. */
const internText = memoizeByText(text => text);

/** Brand, name and note, with every spelling that finds a catalog brand or drink in Add Drink. */
function createSearchText({ brand, name, drinkId, note }: Entry): string {
  const catalogNames = getCatalogNameText(drinkId ?? '');
  const noteText = note && normalizeText(note);
  return internText([getBrandText(brand), normalizeName(name), catalogNames, noteText].join('\n'));
}

/** The search texts of a month, in the order of `sortNewestFirst`. */
const listSearchTexts = memoizeByReference((monthEntries: readonly Entry[]): string[] =>
  sortNewestFirst(monthEntries).map(createSearchText),
);

function filterByTerms(log: EntriesByMonth, terms: string[]): Entry[] {
  // Most entries repeat a search text, so each distinct text is searched once.
  const hasAllTerms = memoizeByText(text => terms.every(term => text.includes(term)));
  const monthMatches = listMonths(log).map(monthEntries => {
    const entries = sortNewestFirst(monthEntries);
    // Read even without terms, so that opening the screen builds the index, not the first keystroke.
    const texts = listSearchTexts(monthEntries);
    return terms.length === 0
      ? entries
      : entries.filter((_, index) => hasAllTerms(texts[index] ?? ''));
  });
  return ([] as Entry[]).concat(...monthMatches);
}

/** The entries that match `filter`, newest first. Every term of the query must match. */
export function filterHistory(log: EntriesByMonth, filter: HistoryFilter): Entry[] {
  const { query, type, rating, brand, period } = filter;
  let entries = filterByTerms(log, splitTerms(query));
  if (period !== undefined) {
    entries = entries.filter(entry => isInRange(entry.dateKey, period));
  }
  if (rating !== undefined) {
    entries = entries.filter(entry => entry.rating === rating);
  }
  if (type !== undefined) {
    entries = entries.filter(entry => entry.type === type);
  }
  if (brand !== undefined) {
    const brandKey = getBrandKey(brand);
    entries = entries.filter(entry => getBrandKey(entry.brand) === brandKey);
  }
  return entries;
}

import { getBrand } from './brands';
import { CATALOG, type CatalogDrink } from './catalog';
import { getDrinkKey, type DrinkKey } from './drinkUsage';
import { memoizeByReference } from './memoize';
import { TYPE_LABELS } from './servingLabels';
import {
  getBrandSpellings,
  getTypedBrandSpellings,
  listPinyinSpellings,
  type BrandSpellings,
} from './spellings';
import { normalizeText } from './text';
import type { Drink, Entry } from './types';

/** All strings are normalized. */
export type SearchDocument = {
  drinkKey: DrinkKey;
  /** Spellings between line breaks, by decreasing weight: names; aliases and brands; pinyin. */
  text: string;
  /** The offsets in `text` of the line breaks that start the second and the third field. */
  aliasOffset: number;
  pinyinOffset: number;
  /** The spellings of the brand that can precede a name without a space, as in 瑞幸生椰. */
  brandPrefixes: string[];
};

/** Each list is in the order in which equally good matches rank. */
export type SearchIndex = { logged: SearchDocument[]; unlogged: SearchDocument[] };

function createDocument(
  drinkKey: DrinkKey,
  brand: BrandSpellings,
  drink: { names: string[]; aliases: string[]; pinyin: string[] },
): SearchDocument {
  const joinField = (spellings: string[]): string => spellings.map(text => `\n${text}`).join('');
  const names = joinField(drink.names.map(normalizeText));
  const aliases = joinField([...drink.aliases.map(normalizeText), ...brand.names]);
  const pinyin = joinField([...drink.pinyin, ...brand.pinyin]);
  return {
    drinkKey,
    text: [names, aliases, pinyin, '\n'].join(''),
    aliasOffset: names.length,
    pinyinOffset: names.length + aliases.length,
    brandPrefixes: brand.prefixes,
  };
}

function createCatalogDocument(drink: CatalogDrink): SearchDocument {
  // 伯牙绝弦 is a milk tea although its name does not say so.
  const typeNames = drink.type === 'other' ? [] : Object.values(TYPE_LABELS[drink.type]);
  return createDocument(drink.id, getBrandSpellings(getBrand(drink.brandId)), {
    names: [drink.name.en, drink.name.zh],
    aliases: [...drink.aliases, ...typeNames],
    pinyin: listPinyinSpellings(drink.pinyin),
  });
}

function createUserDocument(drinkKey: DrinkKey, source: Drink | Entry): SearchDocument {
  return createDocument(drinkKey, getTypedBrandSpellings(source.brand), {
    names: [source.name],
    aliases: 'aliases' in source ? source.aliases : [],
    pinyin: [],
  });
}

/** Built at the first search rather than at start. */
const listCatalogDocuments = memoizeByReference((catalog: readonly CatalogDrink[]) =>
  [...catalog.filter(drink => drink.isPopular), ...catalog.filter(drink => !drink.isPopular)].map(
    createCatalogDocument,
  ),
);

/** `latestEntries` holds one entry for each logged drink, newest first. */
export function buildSearchIndex(
  customDrinks: readonly Drink[],
  latestEntries: readonly Entry[],
): SearchIndex {
  const documents = [
    ...customDrinks.map(drink => createUserDocument(drink.id, drink)),
    ...listCatalogDocuments(CATALOG),
  ];
  const unlogged = new Map(documents.map(document => [document.drinkKey, document]));
  const logged = latestEntries.map(entry => {
    const drinkKey = getDrinkKey(entry);
    const document = unlogged.get(drinkKey) ?? createUserDocument(drinkKey, entry);
    unlogged.delete(drinkKey);
    return document;
  });
  return { logged, unlogged: [...unlogged.values()] };
}

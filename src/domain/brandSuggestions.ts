import {
  BRANDS,
  findBrand,
  getBrand,
  getBrandKey,
  getBrandLabel,
  HOMEMADE_ID,
  listBrandNames,
} from './brands';
import { groupByKey } from './groupByKey';
import { normalizeName, normalizeText } from './text';
import type { Drink, Language } from './types';

const MAX_SUGGESTION_COUNT = 12;

function listSpellings(name: string): string[] {
  const brand = findBrand(name);
  return brand ? [...listBrandNames(brand), brand.pinyin] : [name];
}

/** The brands that match `typedText`: "Homemade", then the user's own, then the catalog's. */
export function suggestBrands(
  typedText: string,
  customDrinks: readonly Drink[],
  language: Language,
): string[] {
  const query = normalizeText(typedText);
  const names = [
    getBrand(HOMEMADE_ID).name[language],
    ...customDrinks.map(drink => getBrandLabel(drink.brand, language)),
    ...BRANDS.map(brand => brand.name[language]),
  ];
  return [...groupByKey(names, getBrandKey).values()]
    .flatMap(equivalentNames => equivalentNames.slice(0, 1))
    .filter(name => listSpellings(name).some(spelling => normalizeName(spelling).includes(query)))
    .slice(0, MAX_SUGGESTION_COUNT);
}

import brandRecords from '../assets/catalog/brands.json';
import { memoizeByText } from './memoize';
import { normalizeText } from './text';
import type { Language, LocalizedText } from './types';

export type Brand = {
  id: string;
  name: LocalizedText;
  aliases: string[];
  /** Toneless syllables of the Chinese name, separated by spaces. */
  pinyin: string;
};

export const BRANDS: readonly Brand[] = brandRecords;
export const UNBRANDED_ID = 'unbranded';
export const HOMEMADE_ID = 'homemade';

const BRANDS_BY_ID = new Map(BRANDS.map(brand => [brand.id, brand]));

export function listBrandNames(brand: Brand): string[] {
  return [brand.name.en, brand.name.zh, ...brand.aliases];
}

const BRANDS_BY_NAME = new Map(
  BRANDS.flatMap(brand => listBrandNames(brand).map(name => [normalizeText(name), brand] as const)),
);

export function getBrand(id: string): Brand {
  const brand = BRANDS_BY_ID.get(id);
  if (!brand) {
    throw new Error(`brands.json has no brand with id "${id}"`);
  }
  return brand;
}

/** Finds a catalog brand by its name in either language or by an alias. */
export function findBrand(name: string): Brand | undefined {
  return BRANDS_BY_NAME.get(normalizeText(name));
}

/** Equal for every spelling of one brand: 喜茶, HEYTEA and heytea. */
export const getBrandKey = memoizeByText((name): string =>
  normalizeText(findBrand(name)?.name.en ?? name),
);

/** A catalog brand's name in `language`; any other brand as it was typed. */
export function getBrandLabel(name: string, language: Language): string {
  return findBrand(name)?.name[language] ?? name;
}

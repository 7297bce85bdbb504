import drinkRecords from '../assets/catalog/drinks.json';
import type { ImageKey } from './artwork';
import { BRANDS, getBrand } from './brands';
import { toDrinkDefaults } from './serving';
import type { Drink, DrinkType, Language, LocalizedText, Serving } from './types';

export type CatalogDrink = Serving & {
  id: string;
  brandId: string;
  name: LocalizedText;
  aliases: string[];
  /** Toneless syllables of the Chinese name, separated by spaces. */
  pinyin: string;
  type: DrinkType;
  imageKey: ImageKey;
  /** In yuan cents, default add-ons included. */
  priceCents: number;
  baseKcal: number;
  /** The published calories of the default serving, or null when `baseKcal` is an estimate. */
  publishedKcal: number | null;
  isPopular: boolean;
};

export const CATALOG = drinkRecords as readonly CatalogDrink[];

const CATALOG_BRAND_IDS = new Set(CATALOG.map(drink => drink.brandId));

/** The brands that have drinks in the catalog. */
export const CATALOG_BRANDS = BRANDS.filter(brand => CATALOG_BRAND_IDS.has(brand.id));

const CATALOG_BY_ID = new Map(CATALOG.map(drink => [drink.id, drink]));
const CATALOG_TIMESTAMP = new Date(0).toISOString();

export function findCatalogDrink(id: string | null): CatalogDrink | undefined {
  return id === null ? undefined : CATALOG_BY_ID.get(id);
}

export function localizeCatalogDrink(drink: CatalogDrink, language: Language): Drink {
  return {
    id: drink.id,
    brand: getBrand(drink.brandId).name[language],
    name: drink.name[language],
    aliases: drink.aliases,
    type: drink.type,
    imageKey: drink.imageKey,
    ...toDrinkDefaults(drink),
    defaultPriceCents: drink.priceCents,
    baseKcal: drink.baseKcal,
    source: 'catalog',
    createdAt: CATALOG_TIMESTAMP,
    updatedAt: CATALOG_TIMESTAMP,
  };
}

/** The name to show for an entry: a catalog name follows `language`, any other stays as saved. */
export function getNameLabel(
  { drinkId, name }: { drinkId: string | null; name: string },
  language: Language,
): string {
  const catalogName = findCatalogDrink(drinkId)?.name;
  return catalogName && Object.values(catalogName).includes(name) ? catalogName[language] : name;
}

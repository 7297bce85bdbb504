import { getBrandKey } from '../../brands';
import { CATALOG, localizeCatalogDrink } from '../../catalog';
import { memoizeByText } from '../../memoize';
import { normalizeText } from '../../text';
import { LANGUAGES, type Drink } from '../../types';

export type DrinkFinder = (brand: string, name: string) => Drink | undefined;

/** Matches a catalog name in either language. A custom drink takes precedence over the catalog. */
export function createDrinkFinder(customDrinks: readonly Drink[]): DrinkFinder {
  const getNameKey = memoizeByText(normalizeText);
  const getKey = (brand: string, name: string): string =>
    `${getBrandKey(brand)} ${getNameKey(name)}`;
  const catalogDrinks = LANGUAGES.flatMap(language =>
    CATALOG.map(drink => localizeCatalogDrink(drink, language)),
  );
  const drinksByKey = new Map(
    [...catalogDrinks, ...customDrinks].map(drink => [getKey(drink.brand, drink.name), drink]),
  );
  return (brand, name) => drinksByKey.get(getKey(brand, name));
}

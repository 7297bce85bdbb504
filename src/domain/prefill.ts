// What a new entry for a drink starts with: the last serving if it was logged, else its defaults.
import { UNBRANDED_ID } from './brands';
import { estimateCalories } from './calories';
import { findCatalogDrink, localizeCatalogDrink } from './catalog';
import { findLatestEntry, type DrinkKey } from './drinkUsage';
import { pickDrinkSnapshot, type DrinkSnapshot, type EntryDraft } from './entryDraft';
import { formatDecimalCents } from './numbers';
import { getDefaultServing, pickServing, sumAddedPriceCents } from './serving';
import { YUAN_SYMBOL } from './settings';
import type {
  Drink,
  DrinkType,
  EntriesByMonth,
  Entry,
  Language,
  Serving,
  WallClockTime,
} from './types';

export type PrefillContext = {
  log: EntriesByMonth;
  customDrinks: readonly Drink[];
  currency: string;
  language: Language;
};

export type Prefill = {
  drink: DrinkSnapshot;
  type: DrinkType;
  serving: Serving;
  /** Null when the only known price is the catalog's and the currency is not yuan. */
  priceCents: number | null;
  kcal: number;
  isKcalOverridden: boolean;
};

function findDrink(context: PrefillContext, drinkKey: DrinkKey): Drink | undefined {
  const catalogDrink = findCatalogDrink(drinkKey);
  return catalogDrink
    ? localizeCatalogDrink(catalogDrink, context.language)
    : context.customDrinks.find(drink => drink.id === drinkKey);
}

function toSnapshot({ id, brand, name, type, imageKey, baseKcal }: Drink): DrinkSnapshot {
  return { drinkId: id, brand, name, type, imageKey, baseKcal };
}

export function createDefaultPrefill(drink: Drink, currency: string): Prefill {
  const serving = getDefaultServing(drink);
  const hasPrice = drink.source === 'custom' || currency === YUAN_SYMBOL;
  return {
    drink: toSnapshot(drink),
    type: drink.type,
    serving,
    priceCents: hasPrice ? drink.defaultPriceCents : null,
    kcal: estimateCalories(drink.baseKcal, serving),
    isKcalOverridden: false,
  };
}

/** Editing a custom drink replaces its last serving with the defaults that the user just chose. */
function isEditedSince(drink: Drink, entry: Entry): boolean {
  return drink.updatedAt > drink.createdAt && drink.updatedAt > entry.createdAt;
}

/** A free cup from a shop was a treat, whereas an unbranded drink may always be free. */
function getPriceAfterFreeCups(drink: Drink | undefined, currency: string): number | null {
  if (!drink || findCatalogDrink(drink.id)?.brandId === UNBRANDED_ID) {
    return 0;
  }
  return createDefaultPrefill(drink, currency).priceCents;
}

/** Returns undefined when `drinkKey` is neither a known drink nor in the log. */
export function findPrefill(context: PrefillContext, drinkKey: DrinkKey): Prefill | undefined {
  const drink = findDrink(context, drinkKey);
  const lastEntry = findLatestEntry(context.log, drinkKey);
  if (!lastEntry || (drink && isEditedSince(drink, lastEntry))) {
    return drink && createDefaultPrefill(drink, context.currency);
  }
  const snapshot = drink ? toSnapshot(drink) : pickDrinkSnapshot(lastEntry);
  const lastPaidEntry = findLatestEntry(context.log, drinkKey, entry => entry.priceCents > 0);
  return {
    drink: snapshot,
    type: lastEntry.type,
    serving: pickServing(lastEntry),
    priceCents: lastPaidEntry?.priceCents ?? getPriceAfterFreeCups(drink, context.currency),
    kcal: lastEntry.kcalOverridden
      ? lastEntry.kcal
      : estimateCalories(snapshot.baseKcal, lastEntry),
    isKcalOverridden: lastEntry.kcalOverridden,
  };
}

export function createNewDraft(
  prefill: Prefill,
  consumedAt: WallClockTime,
  currency: string,
): EntryDraft {
  const { drink, type, serving, priceCents } = prefill;
  const doOptionsMovePrice = priceCents !== null && currency === YUAN_SYMBOL;
  return {
    drink,
    type,
    consumedAt,
    serving,
    priceText: priceCents === null ? '' : formatDecimalCents(priceCents),
    basePriceCents: doOptionsMovePrice ? priceCents - sumAddedPriceCents(serving) : null,
    kcalText: String(prefill.kcal),
    kcalSource: prefill.isKcalOverridden ? 'copied' : 'estimate',
    rating: null,
    note: '',
  };
}

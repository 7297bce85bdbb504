// The state of the Custom Drink editor.
import type { ImageKey } from './artwork';
import { getBrand, UNBRANDED_ID } from './brands';
import { deriveBaseKcal, estimateCalories } from './calories';
import { formatDecimalCents, parseKcal, parsePriceCents } from './numbers';
import { createInvalid, createValid, getError, type Result } from './result';
import {
  getDefaultServing,
  restrictServingToType,
  toDrinkDefaults,
  TYPICAL_SERVINGS,
} from './serving';
import type { Drink, DrinkType, Language, Serving } from './types';
import { parseAliases, parseName, type FieldError } from './validation';

/** Calories of a medium, unsweetened cup. */
const TYPICAL_KCAL: Record<DrinkType, number> = { milk_tea: 200, coffee: 150, other: 80 };

export type DrinkDraft = {
  brand: string;
  name: string;
  aliasesText: string;
  type: DrinkType;
  imageKey: ImageKey | null;
  serving: Serving;
  priceText: string;
  /** Calories of a medium, unsweetened cup with the default milk. */
  kcalText: string;
};

export type DrinkValues = Omit<Drink, 'id' | 'source' | 'createdAt' | 'updatedAt'>;
export type DrinkErrors = Partial<
  Record<'brand' | 'name' | 'aliases' | 'price' | 'kcal', FieldError>
>;

/** The cup that `kcalText` describes. */
function getReferenceServing({ milkBase }: Serving): Serving {
  return { ...TYPICAL_SERVINGS.other, milkBase };
}

export function createEmptyDrinkDraft(name: string): DrinkDraft {
  return {
    brand: '',
    name,
    aliasesText: '',
    type: 'milk_tea',
    imageKey: null,
    serving: TYPICAL_SERVINGS.milk_tea,
    priceText: '',
    kcalText: String(TYPICAL_KCAL.milk_tea),
  };
}

export function createDrinkDraft(drink: Drink): DrinkDraft {
  const serving = getDefaultServing(drink);
  return {
    brand: drink.brand,
    name: drink.name,
    aliasesText: drink.aliases.join(', '),
    type: drink.type,
    imageKey: drink.imageKey,
    serving,
    priceText: formatDecimalCents(drink.defaultPriceCents),
    kcalText: String(estimateCalories(drink.baseKcal, getReferenceServing(serving))),
  };
}

/** The serving and the calories follow the type until the user changes them. */
export function changeDrinkType(draft: DrinkDraft, type: DrinkType): DrinkDraft {
  const hasTypicalServing = draft.serving === TYPICAL_SERVINGS[draft.type];
  const hasTypicalKcal = draft.kcalText === String(TYPICAL_KCAL[draft.type]);
  return {
    ...draft,
    type,
    serving: hasTypicalServing
      ? TYPICAL_SERVINGS[type]
      : restrictServingToType(draft.serving, type),
    kcalText: hasTypicalKcal ? String(TYPICAL_KCAL[type]) : draft.kcalText,
  };
}

function toBaseKcal(kcal: number, serving: Serving): number {
  return deriveBaseKcal(kcal, getReferenceServing(serving));
}

/** The calories of the default serving, or null while `kcalText` is invalid. */
export function estimateDrinkDraftCalories({ kcalText, serving }: DrinkDraft): number | null {
  const kcal = parseKcal(kcalText);
  return kcal.isValid ? estimateCalories(toBaseKcal(kcal.value, serving), serving) : null;
}

/** An empty brand is "Unbranded" in `language`. */
export function parseDrinkDraft(
  draft: DrinkDraft,
  language: Language,
): Result<DrinkValues, DrinkErrors> {
  const brand = parseName(draft.brand.trim() || getBrand(UNBRANDED_ID).name[language]);
  const name = parseName(draft.name);
  const aliases = parseAliases(draft.aliasesText);
  const price = parsePriceCents(draft.priceText);
  const kcal = parseKcal(draft.kcalText);
  if (!brand.isValid || !name.isValid || !aliases.isValid || !price.isValid || !kcal.isValid) {
    return createInvalid({
      brand: getError(brand),
      name: getError(name),
      aliases: getError(aliases),
      price: getError(price),
      kcal: getError(kcal),
    });
  }
  return createValid({
    brand: brand.value,
    name: name.value,
    aliases: aliases.value,
    type: draft.type,
    imageKey: draft.imageKey,
    ...toDrinkDefaults(draft.serving),
    defaultPriceCents: price.value,
    baseKcal: toBaseKcal(kcal.value, draft.serving),
  });
}

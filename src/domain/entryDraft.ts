// The state of the Entry Form, and the rules for how one change affects the price and calories.
import { estimateCalories } from './calories';
import { getDateKey } from './dates';
import { MAX_PRICE_CENTS } from './limits';
import { clampNumber, formatDecimalCents, parseKcal, parsePriceCents } from './numbers';
import { createInvalid, createValid, getError, type Result } from './result';
import { pickServing, restrictServingToType, sumAddedPriceCents } from './serving';
import type { DateKey, DrinkType, Entry, Serving, WallClockTime } from './types';
import { parseNote, type FieldError } from './validation';

export type DrinkSnapshot = Pick<
  Entry,
  'drinkId' | 'brand' | 'name' | 'type' | 'imageKey' | 'baseKcal'
>;

export type EntryDraft = {
  drink: DrinkSnapshot;
  type: DrinkType;
  consumedAt: WallClockTime;
  serving: Serving;
  priceText: string;
  /** The price without add-ons and syrup while those move the price, otherwise null. */
  basePriceCents: number | null;
  kcalText: string;
  /** A `copied` override yields to the estimate when the serving changes; a `typed` one stays. */
  kcalSource: 'estimate' | 'copied' | 'typed';
  rating: number | null;
  note: string;
};

export type EntryValues = Omit<Entry, 'id' | 'createdAt' | 'updatedAt'>;
export type EntryErrors = Partial<Record<'date' | 'price' | 'kcal' | 'note', FieldError>>;

export function pickDrinkSnapshot(entry: Entry): DrinkSnapshot {
  const { drinkId, brand, name, type, imageKey, baseKcal } = entry;
  return { drinkId, brand, name, type, imageKey, baseKcal };
}

export function createEditDraft(entry: Entry): EntryDraft {
  return {
    drink: pickDrinkSnapshot(entry),
    type: entry.type,
    consumedAt: entry.consumedAt,
    serving: pickServing(entry),
    priceText: formatDecimalCents(entry.priceCents),
    basePriceCents: null,
    kcalText: String(entry.kcal),
    kcalSource: entry.kcalOverridden ? 'typed' : 'estimate',
    rating: entry.rating,
    note: entry.note,
  };
}

export function estimateDraftCalories(draft: EntryDraft): number {
  return estimateCalories(draft.drink.baseKcal, draft.serving);
}

/** The drink's own artwork does not suit another type, which then gets that type's default. */
export function getDrawnDrink({
  drink,
  type,
  serving,
}: Pick<EntryDraft, 'drink' | 'type' | 'serving'>): Pick<Entry, 'type' | 'imageKey'> & Serving {
  return { ...serving, type, imageKey: type === drink.type ? drink.imageKey : null };
}

export function resetCalories(draft: EntryDraft): EntryDraft {
  return { ...draft, kcalText: String(estimateDraftCalories(draft)), kcalSource: 'estimate' };
}

/** Compares everything but the ice, which the estimate does not use. */
function hasSameCalorieInputs(left: Serving, right: Serving): boolean {
  return (
    left.size === right.size &&
    left.sweetness === right.sweetness &&
    left.milkBase === right.milkBase &&
    left.syrupId === right.syrupId &&
    left.syrupPumps === right.syrupPumps &&
    left.addOnIds.join() === right.addOnIds.join()
  );
}

export function changeServing(draft: EntryDraft, serving: Serving): EntryDraft {
  const nextDraft = { ...draft, serving };
  if (draft.basePriceCents !== null) {
    const priceCents = draft.basePriceCents + sumAddedPriceCents(serving);
    nextDraft.priceText = formatDecimalCents(clampNumber(priceCents, 0, MAX_PRICE_CENTS));
  }
  const shouldKeepCalories =
    draft.kcalSource === 'typed' || hasSameCalorieInputs(draft.serving, serving);
  return shouldKeepCalories ? nextDraft : resetCalories(nextDraft);
}

export function changeType(draft: EntryDraft, type: DrinkType): EntryDraft {
  return changeServing({ ...draft, type }, restrictServingToType(draft.serving, type));
}

export function changePrice(draft: EntryDraft, priceText: string): EntryDraft {
  return { ...draft, priceText, basePriceCents: null };
}

export function changeCalories(draft: EntryDraft, kcalText: string): EntryDraft {
  return { ...draft, kcalText, kcalSource: 'typed' };
}

/** Empty calories save as the estimate. `maxDateKey` is the latest date allowed. */
export function parseEntryDraft(
  draft: EntryDraft,
  maxDateKey: DateKey,
): Result<EntryValues, EntryErrors> {
  const { kcalText, kcalSource } = draft.kcalText.trim() === '' ? resetCalories(draft) : draft;
  const dateKey = getDateKey(draft.consumedAt);
  const isFuture = dateKey > maxDateKey;
  const price = parsePriceCents(draft.priceText);
  const kcal = parseKcal(kcalText);
  const note = parseNote(draft.note);
  if (isFuture || !price.isValid || !kcal.isValid || !note.isValid) {
    return createInvalid({
      date: isFuture ? 'future_date' : undefined,
      price: getError(price),
      kcal: getError(kcal),
      note: getError(note),
    });
  }
  return createValid({
    ...draft.drink,
    ...getDrawnDrink(draft),
    consumedAt: draft.consumedAt,
    dateKey,
    priceCents: price.value,
    kcal: kcal.value,
    kcalOverridden: kcalSource !== 'estimate',
    rating: draft.rating,
    note: note.value,
  });
}

import { MAX_ADD_ON_COUNT } from './limits';
import { findOption, isOptionAllowed } from './options';
import type { Drink, DrinkType, Serving } from './types';

type DrinkDefaults = Pick<Drink, `default${Capitalize<keyof Serving>}`>;

const PLAIN_SERVING: Serving = {
  size: 'medium',
  sweetness: 'none',
  ice: 'normal',
  milkBase: 'none',
  syrupId: null,
  syrupPumps: 0,
  addOnIds: [],
};

/** The serving of a drink that has no defaults of its own. */
export const TYPICAL_SERVINGS: Record<DrinkType, Serving> = {
  milk_tea: { ...PLAIN_SERVING, sweetness: '50', milkBase: 'whole' },
  coffee: { ...PLAIN_SERVING, ice: 'hot', milkBase: 'whole' },
  other: PLAIN_SERVING,
};

/** Copies the serving fields out of a larger record. */
export function pickServing(source: Serving): Serving {
  const { size, sweetness, ice, milkBase, syrupId, syrupPumps, addOnIds } = source;
  return { size, sweetness, ice, milkBase, syrupId, syrupPumps, addOnIds };
}

export function getDefaultServing(drink: DrinkDefaults): Serving {
  return {
    size: drink.defaultSize,
    sweetness: drink.defaultSweetness,
    ice: drink.defaultIce,
    milkBase: drink.defaultMilkBase,
    syrupId: drink.defaultSyrupId,
    syrupPumps: drink.defaultSyrupPumps,
    addOnIds: drink.defaultAddOnIds,
  };
}

export function toDrinkDefaults(serving: Serving): DrinkDefaults {
  return {
    defaultSize: serving.size,
    defaultSweetness: serving.sweetness,
    defaultIce: serving.ice,
    defaultMilkBase: serving.milkBase,
    defaultSyrupId: serving.syrupId,
    defaultSyrupPumps: serving.syrupPumps,
    defaultAddOnIds: serving.addOnIds,
  };
}

/** Choosing a syrup sets 1 pump; clearing it sets 0. */
export function replaceSyrup(serving: Serving, syrupId: string | null): Serving {
  if (syrupId === serving.syrupId) {
    return serving;
  }
  return { ...serving, syrupId, syrupPumps: syrupId === null ? 0 : 1 };
}

/** Adding beyond `MAX_ADD_ON_COUNT` changes nothing. */
export function toggleAddOn(serving: Serving, addOnId: string): Serving {
  const { addOnIds } = serving;
  if (addOnIds.includes(addOnId)) {
    return { ...serving, addOnIds: addOnIds.filter(id => id !== addOnId) };
  }
  return addOnIds.length < MAX_ADD_ON_COUNT
    ? { ...serving, addOnIds: [...addOnIds, addOnId] }
    : serving;
}

/** Removes the add-ons and the syrup that do not apply to `type`. */
export function restrictServingToType(serving: Serving, type: DrinkType): Serving {
  const isAllowed = (id: string | null): boolean => isOptionAllowed(findOption(id), type);
  return {
    ...replaceSyrup(serving, isAllowed(serving.syrupId) ? serving.syrupId : null),
    addOnIds: serving.addOnIds.filter(isAllowed),
  };
}

/** The charge for the add-ons and the syrup. A syrup is charged once, whatever the pumps. */
export function sumAddedPriceCents(serving: Serving): number {
  return [...serving.addOnIds, serving.syrupId].reduce(
    (sum, id) => sum + (findOption(id)?.addedPriceCents ?? 0),
    0,
  );
}

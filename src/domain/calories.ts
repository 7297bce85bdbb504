import { MAX_KCAL } from './limits';
import { findOption } from './options';
import type { MilkBase, Serving, Size, Sweetness } from './types';

const SIZE_FACTORS: Record<Size, number> = { small: 0.75, medium: 1, large: 1.25, xl: 1.5 };

const MILK_FACTORS: Record<MilkBase, number> = {
  none: 0.6,
  skim: 0.85,
  whole: 1,
  oat: 1.05,
  creamer: 1.15,
  coconut: 1.1,
};

const SUGAR_KCAL: Record<Sweetness, number> = { none: 0, 30: 30, 50: 50, 70: 70, full: 100 };

/** Binary fractions can put an exact half just below .5: 50 × 1.15 is 57.49999999999999. */
const ROUNDING_TOLERANCE = 1e-9;

function getBaseFactor(serving: Serving): number {
  return SIZE_FACTORS[serving.size] * MILK_FACTORS[serving.milkBase];
}

/** Calories from sugar, add-ons and syrup. */
function sumAddedKcal(serving: Serving): number {
  const sugarKcal = SUGAR_KCAL[serving.sweetness] * SIZE_FACTORS[serving.size];
  const addOnKcal = serving.addOnIds.reduce((sum, id) => sum + (findOption(id)?.kcal ?? 0), 0);
  const syrupKcal = serving.syrupPumps * (findOption(serving.syrupId)?.kcal ?? 0);
  return sugarKcal + addOnKcal + syrupKcal;
}

export function estimateCalories(baseKcal: number, serving: Serving): number {
  const kcal = baseKcal * getBaseFactor(serving) + sumAddedKcal(serving);
  return Math.min(Math.round(kcal + ROUNDING_TOLERANCE), MAX_KCAL);
}

/** The inverse of `estimateCalories`: the base at which `serving` has `kcal`, at least 0. */
export function deriveBaseKcal(kcal: number, serving: Serving): number {
  const baseKcal = (kcal - sumAddedKcal(serving)) / getBaseFactor(serving);
  return Math.max(Math.round(baseKcal * 100) / 100, 0);
}

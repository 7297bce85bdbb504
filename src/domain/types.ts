import type { ImageKey } from './artwork';

export const DRINK_TYPES = ['milk_tea', 'coffee', 'other'] as const;
export const SIZES = ['small', 'medium', 'large', 'xl'] as const;
export const SWEETNESS_LEVELS = ['none', '30', '50', '70', 'full'] as const;
export const ICE_LEVELS = ['hot', 'warm', 'no_ice', 'less', 'normal'] as const;
export const MILK_BASES = ['none', 'whole', 'skim', 'oat', 'creamer', 'coconut'] as const;
export const LANGUAGES = ['en', 'zh'] as const;

export type DrinkType = (typeof DRINK_TYPES)[number];
export type Size = (typeof SIZES)[number];
export type Sweetness = (typeof SWEETNESS_LEVELS)[number];
export type Ice = (typeof ICE_LEVELS)[number];
export type MilkBase = (typeof MILK_BASES)[number];
export type Language = (typeof LANGUAGES)[number];
export type LocalizedText = Record<Language, string>;

/** `YYYY-MM`. */
export type MonthKey = string;
/** `YYYY-MM-DD`, in local time. */
export type DateKey = string;
/** `YYYY-MM-DDTHH:mm:ss` with no time zone, so that travel moves no entry. */
export type WallClockTime = string;
/** The output of `Date.prototype.toISOString`. */
export type Timestamp = string;

/** How one cup is prepared. */
export type Serving = {
  size: Size;
  sweetness: Sweetness;
  ice: Ice;
  milkBase: MilkBase;
  syrupId: string | null;
  syrupPumps: number;
  addOnIds: string[];
};

export type Drink = {
  id: string;
  brand: string;
  name: string;
  aliases: string[];
  type: DrinkType;
  imageKey: ImageKey | null;
  defaultSize: Size;
  defaultSweetness: Sweetness;
  defaultIce: Ice;
  defaultMilkBase: MilkBase;
  defaultSyrupId: string | null;
  defaultSyrupPumps: number;
  defaultAddOnIds: string[];
  defaultPriceCents: number;
  /** Calories of a medium, unsweetened cup, before the milk factor and without add-ons. */
  baseKcal: number;
  source: 'catalog' | 'custom';
  createdAt: Timestamp;
  updatedAt: Timestamp;
};

/** One logged cup. `brand`, `name`, `imageKey` and `baseKcal` are snapshots of the drink. */
export type Entry = Serving & {
  id: string;
  drinkId: string | null;
  brand: string;
  name: string;
  type: DrinkType;
  imageKey: ImageKey | null;
  baseKcal: number;
  consumedAt: WallClockTime;
  dateKey: DateKey;
  priceCents: number;
  kcal: number;
  kcalOverridden: boolean;
  /** 1 to 5, or null when unrated. */
  rating: number | null;
  note: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
};

/** The whole log. The entries of one month are in no particular order. */
export type EntriesByMonth = Readonly<Record<MonthKey, readonly Entry[]>>;

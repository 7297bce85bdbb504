import { getBrandKey } from './brands';
import { listEntryGroups } from './log';
import { memoizeByReference } from './memoize';
import type { DateRange } from './periods';
import { compareText } from './text';
import { DRINK_TYPES, type DrinkType, type EntriesByMonth, type Entry } from './types';

const RANKED_BRAND_COUNT = 10;

export type TypeShare = { type: DrinkType; cupCount: number; percent: number };

/** `brand` is one of the spellings under which the brand was saved. */
export type BrandTotals = { brand: string; cupCount: number; spendCents: number };

export type Breakdown = { cupCount: number; typeShares: TypeShare[]; topBrands: BrandTotals[] };

type CupsByType = Record<DrinkType, number>;

/** `spellings` has the totals of each distinct `brand` text, so a brand can occur repeatedly. */
type Counts = { cupsByType: CupsByType; spellings: Map<string, BrandTotals> };

const NO_CUPS: CupsByType = { milk_tea: 0, coffee: 0, other: 0 };

const countGroup = memoizeByReference((entries: readonly Entry[]): Counts => {
  const cupsByType = { ...NO_CUPS };
  const spellings = new Map<string, BrandTotals>();
  for (const { type, brand, priceCents } of entries) {
    cupsByType[type] += 1;
    const totals = spellings.get(brand);
    if (totals) {
      totals.cupCount += 1;
      totals.spendCents += priceCents;
    } else {
      spellings.set(brand, { brand, cupCount: 1, spendCents: priceCents });
    }
  }
  return { cupsByType, spellings };
});

/** Whole percentages that add up to 100, by the largest remainder method. */
function computeTypeShares(cupsByType: CupsByType, totalCount: number): TypeShare[] {
  const shares = DRINK_TYPES.map(type => ({
    type,
    cupCount: cupsByType[type],
    percent: totalCount === 0 ? 0 : Math.floor((cupsByType[type] * 100) / totalCount),
  }));
  if (totalCount > 0) {
    const getRemainder = (share: TypeShare): number => (share.cupCount * 100) % totalCount;
    const missingPercent = shares.reduce((rest, share) => rest - share.percent, 100);
    const byRemainder = [...shares].sort((left, right) => getRemainder(right) - getRemainder(left));
    for (const share of byRemainder.slice(0, missingPercent)) {
      share.percent += 1;
    }
  }
  return shares;
}

function compareBrands(left: BrandTotals, right: BrandTotals): number {
  return (
    right.cupCount - left.cupCount ||
    right.spendCents - left.spendCents ||
    compareText(getBrandKey(left.brand), getBrandKey(right.brand))
  );
}

/** Adds up the spellings of each brand. The cached totals in `groups` stay unchanged. */
function mergeBrands(groups: Counts[]): BrandTotals[] {
  const brands = new Map<string, BrandTotals>();
  for (const { spellings } of groups) {
    spellings.forEach(({ brand, cupCount, spendCents }) => {
      const brandKey = getBrandKey(brand);
      const totals = brands.get(brandKey) ?? { brand, cupCount: 0, spendCents: 0 };
      totals.cupCount += cupCount;
      totals.spendCents += spendCents;
      brands.set(brandKey, totals);
    });
  }
  return [...brands.values()];
}

export function computeBreakdown(log: EntriesByMonth, range: DateRange): Breakdown {
  const groups = listEntryGroups(log, range).map(countGroup);
  const cupsByType = { ...NO_CUPS };
  let cupCount = 0;
  for (const type of DRINK_TYPES) {
    cupsByType[type] = groups.reduce((sum, counts) => sum + counts.cupsByType[type], 0);
    cupCount += cupsByType[type];
  }
  return {
    cupCount,
    typeShares: computeTypeShares(cupsByType, cupCount),
    topBrands: mergeBrands(groups).sort(compareBrands).slice(0, RANKED_BRAND_COUNT),
  };
}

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

type Counts = { cupsByType: Record<DrinkType, number>; brands: Map<string, BrandTotals> };

function createCounts(): Counts {
  return { cupsByType: { milk_tea: 0, coffee: 0, other: 0 }, brands: new Map() };
}

function addToBrand(counts: Counts, brand: string, cupCount: number, spendCents: number): void {
  const key = getBrandKey(brand);
  const totals = counts.brands.get(key);
  if (totals) {
    totals.cupCount += cupCount;
    totals.spendCents += spendCents;
  } else {
    counts.brands.set(key, { brand, cupCount, spendCents });
  }
}

const countGroup = memoizeByReference((entries: readonly Entry[]): Counts => {
  const counts = createCounts();
  for (const entry of entries) {
    counts.cupsByType[entry.type] += 1;
    addToBrand(counts, entry.brand, 1, entry.priceCents);
  }
  return counts;
});

/** Whole percentages that add up to 100, by the largest remainder method. */
function computeTypeShares(cupsByType: Counts['cupsByType'], totalCount: number): TypeShare[] {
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

export function computeBreakdown(log: EntriesByMonth, range: DateRange): Breakdown {
  const counts = createCounts();
  let cupCount = 0;
  for (const entries of listEntryGroups(log, range)) {
    const groupCounts = countGroup(entries);
    cupCount += entries.length;
    for (const type of DRINK_TYPES) {
      counts.cupsByType[type] += groupCounts.cupsByType[type];
    }
    for (const totals of groupCounts.brands.values()) {
      addToBrand(counts, totals.brand, totals.cupCount, totals.spendCents);
    }
  }
  return {
    cupCount,
    typeShares: computeTypeShares(counts.cupsByType, cupCount),
    topBrands: [...counts.brands.values()].sort(compareBrands).slice(0, RANKED_BRAND_COUNT),
  };
}

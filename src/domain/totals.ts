import type { Entry } from './types';

export const METRICS = ['spendCents', 'kcal', 'cupCount'] as const;

export type Metric = (typeof METRICS)[number];
export type Totals = Record<Metric, number>;

export const ZERO_TOTALS: Totals = { spendCents: 0, kcal: 0, cupCount: 0 };

export function sumEntries(entries: readonly Entry[]): Totals {
  let spendCents = 0;
  let kcal = 0;
  for (const entry of entries) {
    spendCents += entry.priceCents;
    kcal += entry.kcal;
  }
  return { spendCents, kcal, cupCount: entries.length };
}

export function addTotals(left: Totals, right: Totals): Totals {
  return {
    spendCents: left.spendCents + right.spendCents,
    kcal: left.kcal + right.kcal,
    cupCount: left.cupCount + right.cupCount,
  };
}

export function divideTotals(totals: Totals, divisor: number): Totals {
  return {
    spendCents: totals.spendCents / divisor,
    kcal: totals.kcal / divisor,
    cupCount: totals.cupCount / divisor,
  };
}

import { buildEntry, groupByMonth } from '../support/factories';

export const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 100 };

/** A log with one entry for each argument: a `consumedAt` text, or the entry's overrides. */
export function buildLog(...entries) {
  return groupByMonth(
    entries.map(entry => buildEntry(typeof entry === 'string' ? { consumedAt: entry } : entry)),
  );
}

export function buildServing(overrides = {}) {
  return {
    size: 'medium',
    sweetness: 'none',
    ice: 'normal',
    milkBase: 'whole',
    syrupId: null,
    syrupPumps: 0,
    addOnIds: [],
    ...overrides,
  };
}

/** Counts days in UTC, so that it depends neither on the time zone nor on the code under test. */
export function addUtcDays(dateKey, dayCount) {
  return new Date(Date.parse(dateKey) + dayCount * 86_400_000).toISOString().slice(0, 10);
}

import { getDateKey, getMonthKey } from '../../src/domain/dates';
import { INITIAL_SETTINGS } from '../../src/domain/settings';

const TIMESTAMP = '2027-01-01T00:00:00.000Z';
let recordCount = 0;

/** A valid entry with a unique id. `dateKey` follows `consumedAt`. */
export function buildEntry(overrides = {}) {
  recordCount += 1;
  const entry = {
    id: `entry-${recordCount}`,
    drinkId: null,
    brand: 'Corner Cafe',
    name: 'House Latte',
    type: 'coffee',
    imageKey: null,
    baseKcal: 200,
    consumedAt: '2027-01-08T09:00:00',
    size: 'medium',
    sweetness: 'none',
    ice: 'hot',
    milkBase: 'whole',
    syrupId: null,
    syrupPumps: 0,
    addOnIds: [],
    priceCents: 2000,
    kcal: 200,
    kcalOverridden: false,
    rating: null,
    note: '',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
  return { ...entry, dateKey: getDateKey(entry.consumedAt) };
}

/** A valid custom drink with a unique id. */
export function buildDrink(overrides = {}) {
  recordCount += 1;
  return {
    id: `drink-${recordCount}`,
    brand: 'Homemade',
    name: 'Ginger Brew',
    aliases: [],
    type: 'milk_tea',
    imageKey: 'cup/milk_tea',
    defaultSize: 'medium',
    defaultSweetness: '50',
    defaultIce: 'normal',
    defaultMilkBase: 'whole',
    defaultSyrupId: null,
    defaultSyrupPumps: 0,
    defaultAddOnIds: [],
    defaultPriceCents: 800,
    baseKcal: 150,
    source: 'custom',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildSettings(overrides = {}) {
  return { ...INITIAL_SETTINGS, ...overrides };
}

export function groupByMonth(entries) {
  const entriesByMonth = {};
  for (const entry of entries) {
    (entriesByMonth[getMonthKey(entry.dateKey)] ??= []).push(entry);
  }
  return entriesByMonth;
}

export function buildUserData({ entries = [], drinks = [], settings = {} } = {}) {
  return { entriesByMonth: groupByMonth(entries), drinks, settings: buildSettings(settings) };
}

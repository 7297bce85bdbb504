// Type guards for records read from storage or from a backup. They ignore unknown fields and
// accept unknown option ids and image keys, which a later version may have written.
import { isWallClockTime } from './dates';
import { MAX_KCAL, MAX_PRICE_CENTS, MAX_RATING, MAX_SYRUP_PUMPS } from './limits';
import {
  APPEARANCE_PREFERENCES,
  GOAL_KINDS,
  LANGUAGE_PREFERENCES,
  type Preferences,
  type Settings,
} from './settings';
import {
  DRINK_TYPES,
  ICE_LEVELS,
  MILK_BASES,
  SIZES,
  SWEETNESS_LEVELS,
  type Drink,
  type Entry,
} from './types';

type UnknownRecord = Record<string, unknown>;

const TYPE_SET = new Set<unknown>(DRINK_TYPES);
const SIZE_SET = new Set<unknown>(SIZES);
const SWEETNESS_SET = new Set<unknown>(SWEETNESS_LEVELS);
const ICE_SET = new Set<unknown>(ICE_LEVELS);
const MILK_SET = new Set<unknown>(MILK_BASES);
const LANGUAGE_SET = new Set<unknown>([null, ...LANGUAGE_PREFERENCES]);
const APPEARANCE_SET = new Set<unknown>([null, ...APPEARANCE_PREFERENCES]);
const TIME_OF_DAY_PATTERN = /^(?:[01]\d|2[0-3]):[0-5]\d$/;

export function isRecord(value: unknown): value is UnknownRecord {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isString(value: unknown): value is string {
  return typeof value === 'string';
}

function isNullableString(value: unknown): boolean {
  return value === null || typeof value === 'string';
}

function isStringArray(value: unknown): boolean {
  return Array.isArray(value) && value.every(isString);
}

function isIntegerUpTo(value: unknown, maxValue: number): boolean {
  return typeof value === 'number' && value % 1 === 0 && value >= 0 && value <= maxValue;
}

/** Checks the fields that entries and drinks have in common. */
function hasDrinkFields(record: UnknownRecord): boolean {
  return (
    typeof record.id === 'string' &&
    typeof record.brand === 'string' &&
    typeof record.name === 'string' &&
    TYPE_SET.has(record.type) &&
    isNullableString(record.imageKey) &&
    typeof record.baseKcal === 'number' &&
    record.baseKcal >= 0 &&
    record.baseKcal < Infinity &&
    typeof record.createdAt === 'string' &&
    typeof record.updatedAt === 'string'
  );
}

export function isEntry(value: unknown): value is Entry {
  return (
    isRecord(value) &&
    hasDrinkFields(value) &&
    isNullableString(value.drinkId) &&
    typeof value.consumedAt === 'string' &&
    isWallClockTime(value.consumedAt) &&
    value.dateKey === value.consumedAt.slice(0, 10) &&
    SIZE_SET.has(value.size) &&
    SWEETNESS_SET.has(value.sweetness) &&
    ICE_SET.has(value.ice) &&
    MILK_SET.has(value.milkBase) &&
    isNullableString(value.syrupId) &&
    isIntegerUpTo(value.syrupPumps, MAX_SYRUP_PUMPS) &&
    isStringArray(value.addOnIds) &&
    isIntegerUpTo(value.priceCents, MAX_PRICE_CENTS) &&
    isIntegerUpTo(value.kcal, MAX_KCAL) &&
    typeof value.kcalOverridden === 'boolean' &&
    (value.rating === null || (value.rating !== 0 && isIntegerUpTo(value.rating, MAX_RATING))) &&
    typeof value.note === 'string'
  );
}

export function isCustomDrink(value: unknown): value is Drink {
  return (
    isRecord(value) &&
    hasDrinkFields(value) &&
    value.source === 'custom' &&
    isStringArray(value.aliases) &&
    SIZE_SET.has(value.defaultSize) &&
    SWEETNESS_SET.has(value.defaultSweetness) &&
    ICE_SET.has(value.defaultIce) &&
    MILK_SET.has(value.defaultMilkBase) &&
    isNullableString(value.defaultSyrupId) &&
    isIntegerUpTo(value.defaultSyrupPumps, MAX_SYRUP_PUMPS) &&
    isStringArray(value.defaultAddOnIds) &&
    isIntegerUpTo(value.defaultPriceCents, MAX_PRICE_CENTS)
  );
}

export function isPreferences(value: unknown): value is Preferences & UnknownRecord {
  return (
    isRecord(value) &&
    GOAL_KINDS.every(
      kind => value[kind] === null || isIntegerUpTo(value[kind], Number.MAX_SAFE_INTEGER),
    ) &&
    (value.reminderTime === null ||
      (isString(value.reminderTime) && TIME_OF_DAY_PATTERN.test(value.reminderTime))) &&
    isNullableString(value.currency) &&
    LANGUAGE_SET.has(value.language) &&
    APPEARANCE_SET.has(value.appearance)
  );
}

export function isSettings(value: unknown): value is Settings {
  return (
    isPreferences(value) &&
    typeof value.notLoggedReminder === 'boolean' &&
    typeof value.goalAlerts === 'boolean' &&
    typeof value.notificationsGranted === 'boolean' &&
    isRecord(value.alertedPeriods) &&
    isNullableString(value.lastBackupAt) &&
    isStringArray(value.dismissedProblemIds)
  );
}

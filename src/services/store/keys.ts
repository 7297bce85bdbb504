import type { MonthKey } from '../../domain/types';
import type { StorageProblem } from './types';

export const DRINKS_KEY = 'drinks';
export const GOALS_KEY = 'goals';

const ENTRIES_KEY_PATTERN = /^entries\/(\d{4}-(?:0[1-9]|1[0-2]))$/;
const QUARANTINE_KEY_PATTERN = /^corrupt\/(.+)\/[^/]+$/;

export function getEntriesKey(monthKey: MonthKey): string {
  return `entries/${monthKey}`;
}

/** Returns undefined for a key that does not hold entries. */
export function parseEntriesKey(key: string): MonthKey | undefined {
  return ENTRIES_KEY_PATTERN.exec(key)?.[1];
}

export function isDataKey(key: string): boolean {
  return key === DRINKS_KEY || key === GOALS_KEY || ENTRIES_KEY_PATTERN.test(key);
}

/** `timestamp` is in milliseconds since the epoch. */
export function getQuarantineKey(key: string, timestamp: number): string {
  return `corrupt/${key}/${new Date(timestamp).toISOString()}`;
}

export function isQuarantineKey(key: string): boolean {
  return QUARANTINE_KEY_PATTERN.test(key);
}

export function getSubject(key: string): StorageProblem['subject'] {
  const dataKey = QUARANTINE_KEY_PATTERN.exec(key)?.[1] ?? key;
  const monthKey = parseEntriesKey(dataKey);
  if (monthKey) {
    return { collection: 'entries', monthKey };
  }
  return { collection: dataKey === DRINKS_KEY || dataKey === GOALS_KEY ? dataKey : 'all' };
}

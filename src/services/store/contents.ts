import { INITIAL_SETTINGS, type Settings } from '../../domain/settings';
import type { Drink, Entry, MonthKey } from '../../domain/types';
import type { UserData } from '../../domain/userData';
import { DRINKS_KEY, getSubject, GOALS_KEY, parseEntriesKey } from './keys';
import type { StoredValue } from './storedValue';
import type { StorageProblem, StorageProblemKind, StoreContents } from './types';

export function createProblem(kind: StorageProblemKind, key: string): StorageProblem {
  return { id: `${kind}:${key}`, kind, key, subject: getSubject(key) };
}

/** True when the key's records are unknown, so that a merge by id could duplicate them. */
export function isUnreadable({ kind }: StorageProblem): boolean {
  return kind === 'read_failed' || kind === 'corrupt' || kind === 'newer_version';
}

function listProblems({ key, status, hiddenItems }: StoredValue): StorageProblem[] {
  if (status !== 'readable') {
    return [createProblem(status, key)];
  }
  if (hiddenItems.length === 0) {
    return [];
  }
  // The count is part of the id, so that a dismissed warning returns when more records are hidden.
  const problem = createProblem('hidden_records', key);
  return [{ ...problem, id: `${problem.id}:${hiddenItems.length}` }];
}

export function getSettingsRow(goalsValue: StoredValue): Settings {
  return (goalsValue.items[0] as Settings | undefined) ?? INITIAL_SETTINGS;
}

/** The casts hold because `parseStoredValue` applied each key's type guard to its items. */
export function toContents(values: StoredValue[], otherProblems: StorageProblem[]): StoreContents {
  const entriesByMonth: Record<MonthKey, readonly Entry[]> = {};
  const contents: StoreContents = {
    entriesByMonth,
    keys: values.map(value => value.key),
    problems: [...values.flatMap(listProblems), ...otherProblems],
  };
  for (const value of values) {
    const monthKey = parseEntriesKey(value.key);
    if (monthKey) {
      entriesByMonth[monthKey] = value.items as readonly Entry[];
    } else if (value.key === DRINKS_KEY) {
      contents.drinks = value.items as readonly Drink[];
    } else if (value.key === GOALS_KEY) {
      contents.settings = getSettingsRow(value);
    }
  }
  return contents;
}

export function toUserData(contents: StoreContents): UserData {
  const { entriesByMonth = {}, drinks = [], settings = INITIAL_SETTINGS } = contents;
  return { entriesByMonth, drinks, settings };
}

// Pure changes to parsed values. Each function returns the values that must be written.
import { getMonthKey } from '../../domain/dates';
import { isCustomDrink, isEntry, isSettings } from '../../domain/records';
import type { Settings } from '../../domain/settings';
import type { Drink, Entry } from '../../domain/types';
import { getSettingsRow } from './contents';
import { getEntriesKey } from './keys';
import { parseStoredValue, type StoredValue } from './storedValue';

type Identified = { id: string };
type RecordGuard = (record: unknown) => boolean;

/** An invalid record would be acknowledged now and hidden after the next read. */
function checkRecord(key: string, record: object, isValid: RecordGuard): void {
  if (!isValid(record)) {
    throw new TypeError(`Key "${key}" would hold an invalid record`);
  }
}

/**
 * Puts each record under `getKey(record)`, and removes its id from all other `values`. A replaced
 * record keeps the fields that this version does not know. `values` must include every destination
 * key that exists in storage.
 */
function upsertRecords<Item extends Identified>(
  values: StoredValue[],
  records: readonly Item[],
  getKey: (record: Item) => string,
  isValid: RecordGuard,
): StoredValue[] {
  const recordsById = new Map(records.map(record => [record.id, record]));
  const changedItems = new Map<string, object[]>();
  const valuesByKey = new Map(values.map(value => [value.key, value]));
  const getValue = (key: string): StoredValue =>
    valuesByKey.get(key) ?? parseStoredValue(key, null);

  for (const value of values) {
    const keptItems: object[] = [];
    for (const item of value.items as readonly Item[]) {
      const record = recordsById.get(item.id);
      if (record) {
        recordsById.set(item.id, { ...item, ...record });
      } else {
        keptItems.push(item);
      }
    }
    if (keptItems.length < value.items.length) {
      changedItems.set(value.key, keptItems);
    }
  }
  for (const record of recordsById.values()) {
    const key = getKey(record);
    checkRecord(key, record, isValid);
    const items = changedItems.get(key) ?? [...getValue(key).items];
    items.push(record);
    changedItems.set(key, items);
  }
  return Array.from(changedItems, ([key, items]) => ({ ...getValue(key), items }));
}

export function getKeyOfEntry(entry: Entry): string {
  return getEntriesKey(getMonthKey(entry.dateKey));
}

export function upsertEntries(
  monthValues: StoredValue[],
  entries: readonly Entry[],
): StoredValue[] {
  return upsertRecords(monthValues, entries, getKeyOfEntry, isEntry);
}

export function upsertDrinks(drinksValue: StoredValue, drinks: readonly Drink[]): StoredValue[] {
  return upsertRecords([drinksValue], drinks, () => drinksValue.key, isCustomDrink);
}

export function removeRecord(value: StoredValue, id: string): StoredValue[] {
  return [{ ...value, items: value.items.filter(item => (item as Identified).id !== id) }];
}

export function patchSettings(goalsValue: StoredValue, patch: Partial<Settings>): StoredValue[] {
  if (Object.keys(patch).length === 0) {
    return [];
  }
  const row = { ...getSettingsRow(goalsValue), ...patch };
  checkRecord(goalsValue.key, row, isSettings);
  return [{ ...goalsValue, items: [row, ...goalsValue.items.slice(1)] }];
}

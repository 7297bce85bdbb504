import { isCustomDrink, isEntry, isRecord, isSettings } from '../../domain/records';
import { parseJson } from '../../domain/transfer/json';
import { DRINKS_KEY, GOALS_KEY, parseEntriesKey } from './keys';
import { StoreError } from './types';

const FORMAT_VERSION = 1;
/** Android cannot read back a value above about 2 MB. */
const MAX_VALUE_BYTES = 1_500_000;
/** In UTF-8, for one UTF-16 code unit. */
const MAX_BYTES_PER_CODE_UNIT = 3;

/** The parsed value of one key. */
export type StoredValue = {
  key: string;
  status: 'readable' | 'corrupt' | 'newer_version';
  /** The records that passed the key's type guard. */
  items: readonly object[];
  /** The other records. They are written back unchanged. */
  hiddenItems: readonly unknown[];
  /** The object around the items, kept for the fields that this version does not know. */
  envelope: object;
  /** The raw text, when `status` is `corrupt`. */
  corruptText?: string;
};

function getItemGuard(key: string): (item: unknown) => item is object {
  if (key === DRINKS_KEY) {
    return isCustomDrink;
  }
  if (key === GOALS_KEY) {
    return isSettings;
  }
  const dateKeyPrefix = `${parseEntriesKey(key)}-`;
  return (item): item is object => isEntry(item) && item.dateKey.startsWith(dateKeyPrefix);
}

export function parseStoredValue(key: string, text: string | null): StoredValue {
  const emptyValue = { key, items: [], hiddenItems: [], envelope: {} };
  if (text === null) {
    return { ...emptyValue, status: 'readable' };
  }
  const envelope = parseJson(text);
  if (isRecord(envelope) && Number(envelope.version) > FORMAT_VERSION) {
    return { ...emptyValue, status: 'newer_version' };
  }
  if (
    !isRecord(envelope) ||
    envelope.version !== FORMAT_VERSION ||
    !Array.isArray(envelope.items)
  ) {
    return { ...emptyValue, status: 'corrupt', corruptText: text };
  }
  const isValidItem = getItemGuard(key);
  const allItems: unknown[] = envelope.items;
  const items = allItems.filter(isValidItem);
  const hiddenItems =
    items.length === allItems.length ? [] : allItems.filter(item => !isValidItem(item));
  return { key, status: 'readable', items, hiddenItems, envelope };
}

function checkValueSize(key: string, text: string): void {
  if (text.length * MAX_BYTES_PER_CODE_UNIT <= MAX_VALUE_BYTES) {
    return;
  }
  const byteCount = new TextEncoder().encode(text).length;
  if (byteCount > MAX_VALUE_BYTES) {
    throw new StoreError(
      'value_too_large',
      `Key "${key}" would hold ${byteCount} bytes; the limit is ${MAX_VALUE_BYTES}`,
    );
  }
}

export function serializeStoredValue(value: StoredValue): string {
  if (value.status === 'newer_version') {
    throw new StoreError(
      'newer_version',
      `Key "${value.key}" has a version above ${FORMAT_VERSION}`,
    );
  }
  const text = JSON.stringify({
    ...value.envelope,
    version: FORMAT_VERSION,
    items: [...value.items, ...value.hiddenItems],
  });
  checkValueSize(value.key, text);
  return text;
}

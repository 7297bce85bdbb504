import { createStore } from '../../../src/services/store/createStore';
import { MemoryStorage } from '../../fakes/memoryStorage';

export const JANUARY_KEY = 'entries/2027-01';
export const DECEMBER_KEY = 'entries/2026-12';
export const DECEMBER_TIME = '2026-12-20T09:00:00';

/** An array in `values` is stored as the items of a version 1 value; a string is stored as it is. */
export function openStore(values = {}) {
  const texts = Object.entries(values).map(([key, value]) => [
    key,
    typeof value === 'string' ? value : JSON.stringify({ version: 1, items: value }),
  ]);
  const storage = new MemoryStorage(Object.fromEntries(texts));
  return { storage, store: createStore(storage) };
}

export function putEntry(store, entry, previousMonthKey) {
  return store.put({ collection: 'entries', entry, previousMonthKey });
}

export function putBatch(store, batch) {
  return store.putBatch(() => ({ entries: [], drinks: [], preferences: {}, ...batch }));
}

export function readItems(storage, key) {
  return JSON.parse(storage.values.get(key)).items;
}

export function listQuarantinedTexts(storage) {
  return [...storage.values].filter(([key]) => key.startsWith('corrupt/')).map(([, text]) => text);
}

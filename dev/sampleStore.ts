import { getMonthKey, shiftMonthKey, toDateKey } from '../src/domain/dates';
import { createStore } from '../src/services/store/createStore';
import { getEntriesKey } from '../src/services/store/keys';
import type { Store } from '../src/services/store/types';
import { MemoryStorage } from '../test/fakes/memoryStorage';
import { createCrowdedBatch } from './crowdedData';
import { createSampleEntries } from './sampleEntries';

const SAMPLE_GOALS = { monthlyBudgetCents: 60_000, weeklyCups: 7, dailyKcal: 600 };

/** The real Store over memory, holding generated entries. `scenario` adds a state that is rare. */
export async function createSampleStore(
  entryCount: number,
  scenario: string | null,
): Promise<Store> {
  const now = new Date();
  const storage = new MemoryStorage();
  const store = createStore(storage);
  const entries = createSampleEntries(entryCount, now);
  await store.putBatch(() => ({ entries, drinks: [], preferences: SAMPLE_GOALS }));

  const monthKey = getMonthKey(toDateKey(now));
  switch (scenario) {
    case null:
      return store;
    case 'crowded':
      await store.putBatch(() => createCrowdedBatch(now));
      return store;
    case 'damaged':
      storage.corruptValue(getEntriesKey(shiftMonthKey(monthKey, -1)));
      storage.unreadableKeys.add(getEntriesKey(shiftMonthKey(monthKey, -2)));
      return store;
    case 'failing-write':
      storage.failNextWrite();
      return store;
    case 'loading':
      return { ...store, list: () => new Promise(() => undefined) };
    default:
      throw new Error(`scenario "${scenario}" is not crowded, damaged, failing-write or loading`);
  }
}

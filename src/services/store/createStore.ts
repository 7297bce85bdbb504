import { createSerialQueue } from '../serialQueue';
import { getKeyOfEntry, patchSettings, removeRecord, upsertDrinks, upsertEntries } from './changes';
import { createProblem, getSettingsRow, isUnreadable, toContents, toUserData } from './contents';
import {
  DRINKS_KEY,
  getEntriesKey,
  getQuarantineKey,
  GOALS_KEY,
  isDataKey,
  isQuarantineKey,
  parseEntriesKey,
} from './keys';
import { parseStoredValue, serializeStoredValue, type StoredValue } from './storedValue';
import {
  StoreError,
  type DeleteRequest,
  type KeyValueStorage,
  type PutRequest,
  type StorageProblem,
  type Store,
  type StoreContents,
} from './types';

type AllValues = { values: StoredValue[]; problems: StorageProblem[] };

async function readValue(storage: KeyValueStorage, key: string): Promise<StoredValue> {
  return parseStoredValue(key, await storage.getItem(key));
}

/** Reads each key separately, so that one failure does not hide the other keys. */
async function readAllValues(storage: KeyValueStorage): Promise<AllValues> {
  let keys: string[];
  try {
    keys = await storage.getAllKeys();
  } catch {
    return { values: [], problems: [createProblem('read_failed', '*')] };
  }
  const values: StoredValue[] = [];
  const problems = keys.filter(isQuarantineKey).map(key => createProblem('quarantined', key));
  await Promise.all(
    keys.filter(isDataKey).map(key =>
      readValue(storage, key).then(
        value => values.push(value),
        () => problems.push(createProblem('read_failed', key)),
      ),
    ),
  );
  return { values, problems };
}

/** The clock can repeat a timestamp, and an earlier copy must not be overwritten. */
async function findUnusedQuarantineKey(storage: KeyValueStorage, key: string): Promise<string> {
  let timestamp = Date.now();
  while ((await storage.getItem(getQuarantineKey(key, timestamp))) !== null) {
    timestamp += 1;
  }
  return getQuarantineKey(key, timestamp);
}

/** Writes `values` atomically, together with a copy of any corrupt text that they replace. */
async function writeValues(
  storage: KeyValueStorage,
  values: StoredValue[],
): Promise<StoreContents> {
  const texts: Record<string, string> = {};
  const problems: StorageProblem[] = [];
  for (const value of values) {
    texts[value.key] = serializeStoredValue(value);
    if (value.corruptText !== undefined) {
      const quarantineKey = await findUnusedQuarantineKey(storage, value.key);
      texts[quarantineKey] = value.corruptText;
      problems.push(createProblem('quarantined', quarantineKey));
    }
  }
  if (values.length > 0) {
    await storage.setMany(texts);
  }
  return toContents(
    values.map(value => ({ ...value, status: 'readable' })),
    problems,
  );
}

async function preparePut(storage: KeyValueStorage, request: PutRequest): Promise<StoredValue[]> {
  switch (request.collection) {
    case 'entries': {
      const { entry, previousMonthKey } = request;
      const keys = new Set([getKeyOfEntry(entry)]);
      if (previousMonthKey) {
        keys.add(getEntriesKey(previousMonthKey));
      }
      const values = await Promise.all(Array.from(keys, key => readValue(storage, key)));
      const changedValues = upsertEntries(values, [entry]);
      // A previous month that has become unreadable is written too, or the caller would keep its
      // copy of the entry in both months.
      const unchangedValues = values.filter(({ key }) =>
        changedValues.every(value => value.key !== key),
      );
      return [...changedValues, ...unchangedValues];
    }
    case 'drinks':
      return upsertDrinks(await readValue(storage, DRINKS_KEY), [request.drink]);
    case 'goals': {
      const value = await readValue(storage, GOALS_KEY);
      return patchSettings(value, request.createPatch(getSettingsRow(value)));
    }
  }
}

async function prepareDelete(
  storage: KeyValueStorage,
  request: DeleteRequest,
): Promise<StoredValue[]> {
  const key = request.collection === 'entries' ? getEntriesKey(request.monthKey) : DRINKS_KEY;
  return removeRecord(await readValue(storage, key), request.id);
}

async function prepareBatch(
  storage: KeyValueStorage,
  createBatch: Parameters<Store['putBatch']>[0],
): Promise<StoredValue[]> {
  const { values, problems } = await readAllValues(storage);
  const contents = toContents(values, problems);
  const unreadableProblem = contents.problems.find(isUnreadable);
  if (unreadableProblem) {
    const { key, kind } = unreadableProblem;
    throw new StoreError('unreadable', `putBatch requires readable keys; "${key}" is ${kind}`);
  }
  const batch = await createBatch(toUserData(contents));
  const getValue = (key: string): StoredValue =>
    values.find(value => value.key === key) ?? parseStoredValue(key, null);
  const monthValues = values.filter(value => parseEntriesKey(value.key));
  return [
    ...upsertEntries(monthValues, batch.entries),
    ...upsertDrinks(getValue(DRINKS_KEY), batch.drinks),
    ...patchSettings(getValue(GOALS_KEY), batch.preferences),
  ];
}

export function createStore(storage: KeyValueStorage): Store {
  const enqueue = createSerialQueue();
  const enqueueWrite = (prepare: () => Promise<StoredValue[]>): Promise<StoreContents> =>
    enqueue(async () => writeValues(storage, await prepare()));

  return {
    list: () =>
      enqueue(async () => {
        const { values, problems } = await readAllValues(storage);
        return toContents(values, problems);
      }),
    get: key => enqueue(() => storage.getItem(key)),
    put: request => enqueueWrite(() => preparePut(storage, request)),
    delete: request => enqueueWrite(() => prepareDelete(storage, request)),
    putBatch: createBatch => enqueueWrite(() => prepareBatch(storage, createBatch)),
    quarantineCorruptValues: () =>
      enqueueWrite(async () => {
        const { values } = await readAllValues(storage);
        return values.filter(value => value.status === 'corrupt');
      }),
  };
}

import { INITIAL_SETTINGS } from '../../../src/domain/settings';
import { listEntries } from '../../domain/transfer/support';
import { buildDrink, buildEntry, buildSettings } from '../../support/factories';
import {
  DECEMBER_KEY,
  DECEMBER_TIME,
  JANUARY_KEY,
  openStore,
  putBatch,
  putEntry,
  readItems,
} from './support';

describe('entries', () => {
  it('resolves to the contents of the written key only', async () => {
    const [stored, added] = [buildEntry(), buildEntry()];
    const { store } = openStore({ [JANUARY_KEY]: [stored], drinks: [buildDrink()] });
    expect(await putEntry(store, added)).toEqual({
      entriesByMonth: { '2027-01': [stored, added] },
      keys: [JANUARY_KEY],
      problems: [],
    });
  });

  it('replaces the entry with the same id', async () => {
    const entry = buildEntry();
    const { storage, store } = openStore({ [JANUARY_KEY]: [entry] });
    await putEntry(store, { ...entry, note: 'edited' }, '2027-01');
    expect(readItems(storage, JANUARY_KEY)).toEqual([{ ...entry, note: 'edited' }]);
  });

  it('moves an entry between months in one write', async () => {
    const entry = buildEntry();
    const moved = buildEntry({ id: entry.id, consumedAt: DECEMBER_TIME });
    const { storage, store } = openStore({ [JANUARY_KEY]: [entry] });
    const { entriesByMonth } = await putEntry(store, moved, '2027-01');
    expect(entriesByMonth).toEqual({ '2026-12': [moved], '2027-01': [] });
    expect(storage.writtenKeys).toEqual([[JANUARY_KEY, DECEMBER_KEY]]);
  });

  it('deletes only the entry with the id', async () => {
    const [deleted, kept] = [buildEntry(), buildEntry()];
    const { storage, store } = openStore({ [JANUARY_KEY]: [deleted, kept] });
    await store.delete({ collection: 'entries', id: deleted.id, monthKey: '2027-01' });
    expect(readItems(storage, JANUARY_KEY)).toEqual([kept]);
  });

  it('keeps hidden records and unknown fields on a rewrite', async () => {
    const entry = buildEntry();
    const envelope = { version: 1, deviceName: 'A', items: [{ ...entry, mood: 'calm' }, 42] };
    const { storage, store } = openStore({ [JANUARY_KEY]: JSON.stringify(envelope) });
    await putEntry(store, { ...entry, note: 'edited' }, '2027-01');
    expect(JSON.parse(storage.values.get(JANUARY_KEY))).toEqual({
      ...envelope,
      items: [{ ...entry, mood: 'calm', note: 'edited' }, 42],
    });
  });
});

it('puts and deletes custom drinks', async () => {
  const [deleted, kept] = [buildDrink(), buildDrink()];
  const { store } = openStore({ drinks: [deleted] });
  await store.put({ collection: 'drinks', drink: kept });
  expect((await store.delete({ collection: 'drinks', id: deleted.id })).drinks).toEqual([kept]);
});

describe('settings', () => {
  it('starts from the initial row', async () => {
    const createPatch = () => ({ weeklyCups: 4 });
    const { settings } = await openStore().store.put({ collection: 'goals', createPatch });
    expect(settings).toEqual({ ...INITIAL_SETTINGS, weeklyCups: 4 });
  });

  it('patches the freshly read row', async () => {
    const row = buildSettings({ weeklyCups: 4, currency: '$', laterField: true });
    const { store } = openStore({ goals: [row] });
    const createPatch = stored => ({ weeklyCups: stored.weeklyCups + 1 });
    store.put({ collection: 'goals', createPatch });
    const { settings } = await store.put({ collection: 'goals', createPatch });
    expect(settings).toEqual({ ...row, weeklyCups: 6 });
  });
});

describe('ordering', () => {
  it('loses no write that starts while another is pending', async () => {
    const { storage, store } = openStore();
    const entries = [buildEntry(), buildEntry(), buildEntry()];
    const resumeWrites = storage.pauseWrites();
    const writes = entries.map(entry => putEntry(store, entry));
    resumeWrites();
    await Promise.all(writes);
    expect(readItems(storage, JANUARY_KEY)).toEqual(entries);
  });

  it('continues after a failed write, which leaves no trace', async () => {
    const { storage, store } = openStore();
    const entry = buildEntry();
    storage.failNextWrite();
    await expect(putEntry(store, buildEntry())).rejects.toThrow('setMany');
    await putEntry(store, entry);
    expect(readItems(storage, JANUARY_KEY)).toEqual([entry]);
  });
});

describe('putBatch', () => {
  it('writes entries, drinks and preferences in one call', async () => {
    const { storage, store } = openStore();
    await putBatch(store, {
      entries: [buildEntry(), buildEntry({ consumedAt: DECEMBER_TIME })],
      drinks: [buildDrink()],
      preferences: { weeklyCups: 4 },
    });
    expect(storage.writtenKeys).toEqual([[JANUARY_KEY, DECEMBER_KEY, 'drinks', 'goals']]);
  });

  it('replaces an entry in whichever month holds its id', async () => {
    const entry = buildEntry();
    const moved = buildEntry({ id: entry.id, consumedAt: DECEMBER_TIME });
    const { store } = openStore({ [JANUARY_KEY]: [entry] });
    await putBatch(store, { entries: [moved] });
    expect(listEntries(await store.list())).toEqual([moved]);
  });

  it('writes nothing for an empty batch', async () => {
    const { storage, store } = openStore({ [JANUARY_KEY]: [buildEntry()] });
    await putBatch(store, {});
    expect(storage.writtenKeys).toEqual([]);
  });
});

describe('refused writes', () => {
  it('counts bytes of UTF-8 against the 1.5 MB limit, and writes no key', async () => {
    const { storage, store } = openStore();
    const entries = Array.from({ length: 800 }, () => buildEntry({ note: '茶'.repeat(500) }));
    await expect(putBatch(store, { entries, drinks: [buildDrink()] })).rejects.toMatchObject({
      code: 'value_too_large',
    });
    expect(storage.values.size).toBe(0);
  });

  it('refuses an entry that the next read would hide', async () => {
    const { storage, store } = openStore();
    await expect(putEntry(store, buildEntry({ priceCents: NaN }))).rejects.toThrow(
      'invalid record',
    );
    expect(storage.values.size).toBe(0);
  });

  it('refuses a patch that would hide all settings', async () => {
    const { store } = openStore({ goals: [buildSettings({ weeklyCups: 4 })] });
    const createPatch = () => ({ currency: undefined });
    await expect(store.put({ collection: 'goals', createPatch })).rejects.toThrow('invalid record');
  });
});

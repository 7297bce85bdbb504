import { buildDrink, buildEntry } from '../../support/factories';
import {
  DECEMBER_KEY,
  DECEMBER_TIME,
  JANUARY_KEY,
  listQuarantinedTexts,
  openStore,
  putBatch,
  putEntry,
  readItems,
} from './support';

const CORRUPT_TEXT = '{"version":1,"items":[{"id":';
const NEWER_TEXT = '{"version":2,"items":[]}';

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['saving an entry', JANUARY_KEY, store => putEntry(store, buildEntry())],
  [
    'moving an entry out',
    JANUARY_KEY,
    store => putEntry(store, buildEntry({ consumedAt: DECEMBER_TIME }), '2027-01'),
  ],
  [
    'deleting an entry',
    JANUARY_KEY,
    store => store.delete({ collection: 'entries', id: 'a', monthKey: '2027-01' }),
  ],
  ['saving a drink', 'drinks', store => store.put({ collection: 'drinks', drink: buildDrink() })],
  [
    'changing a goal',
    'goals',
    store => store.put({ collection: 'goals', createPatch: () => ({ weeklyCups: 4 }) }),
  ],
])('%s', (_, key, write) => {
  it('rejects when the read fails', async () => {
    const { storage, store } = openStore({ [key]: [] });
    storage.unreadableKeys.add(key);
    await expect(write(store)).rejects.toThrow('getItem');
    expect(storage.writtenKeys).toEqual([]);
  });

  it('copies corrupt text in the same write', async () => {
    const { storage, store } = openStore({ [key]: CORRUPT_TEXT });
    const { keys, problems } = await write(store);
    expect(keys).toContain(key);
    expect(problems).toMatchObject([{ kind: 'quarantined' }]);
    expect(await store.get(problems[0].key)).toBe(CORRUPT_TEXT);
    expect(storage.writtenKeys).toHaveLength(1);
  });

  it('never writes a value of a newer version', async () => {
    const { storage, store } = openStore({ [key]: NEWER_TEXT });
    await expect(write(store)).rejects.toMatchObject({ code: 'newer_version' });
    expect(storage.writtenKeys).toEqual([]);
  });
});

it('still warns about the month after a save over corrupt text', async () => {
  const { store } = openStore({ [JANUARY_KEY]: CORRUPT_TEXT });
  await putEntry(store, buildEntry());
  expect((await store.list()).problems).toMatchObject([
    { kind: 'quarantined', subject: { collection: 'entries', monthKey: '2027-01' } },
  ]);
});

it('keeps both copies when a key is corrupt twice at one timestamp', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(1_800_000_000_000);
  const { storage, store } = openStore({ [JANUARY_KEY]: CORRUPT_TEXT });
  await putEntry(store, buildEntry());
  const secondText = storage.corruptValue(JANUARY_KEY);
  await putEntry(store, buildEntry());
  expect(listQuarantinedTexts(storage)).toEqual([CORRUPT_TEXT, secondText]);
});

describe('putBatch', () => {
  it.each([
    ['a value is corrupt', storage => storage.corruptValue(DECEMBER_KEY)],
    ['a value is newer', storage => storage.values.set(DECEMBER_KEY, NEWER_TEXT)],
    ['a read fails', storage => storage.unreadableKeys.add(DECEMBER_KEY)],
    ['the keys cannot be listed', storage => (storage.shouldFailKeyListing = true)],
  ])('is refused while %s', async (_, injectFault) => {
    const { storage, store } = openStore({ [DECEMBER_KEY]: [] });
    injectFault(storage);
    await expect(putBatch(store, { entries: [buildEntry()] })).rejects.toMatchObject({
      code: 'unreadable',
    });
    expect(storage.writtenKeys).toEqual([]);
  });

  it('restores a month after its corrupt text is quarantined', async () => {
    const entry = buildEntry();
    const { storage, store } = openStore({ [JANUARY_KEY]: CORRUPT_TEXT, drinks: [] });
    expect((await store.quarantineCorruptValues()).keys).toEqual([JANUARY_KEY]);
    await putBatch(store, { entries: [entry] });
    expect(readItems(storage, JANUARY_KEY)).toEqual([entry]);
    expect(listQuarantinedTexts(storage)).toEqual([CORRUPT_TEXT]);
  });

  it('restores a valid copy of a hidden record, and keeps the hidden one', async () => {
    const entry = buildEntry();
    const hiddenRecord = { ...entry, kcal: null };
    const { storage, store } = openStore({ [JANUARY_KEY]: [hiddenRecord] });
    await putBatch(store, { entries: [entry] });
    expect(readItems(storage, JANUARY_KEY)).toEqual([entry, hiddenRecord]);
  });
});

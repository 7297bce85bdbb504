import { shiftDateKey } from '../../../src/domain/dates';
import { listEntries, readFixture } from '../../domain/transfer/support';
import { buildDrink, buildEntry } from '../../support/factories';
import { DECEMBER_KEY, DECEMBER_TIME, JANUARY_KEY, openStore, putBatch, putEntry } from './support';

const JANUARY_SUBJECT = { collection: 'entries', monthKey: '2027-01' };

it('lists nothing on a fresh install', async () => {
  expect(await openStore().store.list()).toEqual({ entriesByMonth: {}, keys: [], problems: [] });
});

it('opens the version 1 fixture whole', async () => {
  const texts = JSON.parse(readFixture('v1/storage.json'));
  const parseItems = key => JSON.parse(texts[key]).items;
  const contents = await openStore(texts).store.list();
  expect(listEntries(contents)).toHaveLength(3);
  expect(contents).toEqual({
    entriesByMonth: { '2026-12': parseItems(DECEMBER_KEY), '2027-01': parseItems(JANUARY_KEY) },
    drinks: parseItems('drinks'),
    settings: parseItems('goals')[0],
    keys: Object.keys(texts),
    problems: [],
  });
});

describe('with 10,000 entries, on storage that cannot read a value above 2 MB', () => {
  const entries = Array.from({ length: 10_000 }, (_, index) =>
    buildEntry({ consumedAt: `${shiftDateKey('2027-01-08', -Math.floor(index / 5))}T09:00:00` }),
  );

  it('loads them all', async () => {
    const { store } = openStore();
    await putBatch(store, { entries });
    expect(listEntries(await store.list())).toHaveLength(10_000);
  });

  it("reads and writes one month's key for a save", async () => {
    const { storage, store } = openStore();
    await putBatch(store, { entries });
    const getItem = jest.spyOn(storage, 'getItem');
    await putEntry(store, buildEntry());
    expect(getItem.mock.calls).toEqual([[JANUARY_KEY]]);
    expect(storage.writtenKeys.at(-1)).toEqual([JANUARY_KEY]);
  });
});

describe('unreadable data', () => {
  it('loads the other keys when one read fails', async () => {
    const [entry, drink] = [buildEntry({ consumedAt: DECEMBER_TIME }), buildDrink()];
    const { storage, store } = openStore({
      [JANUARY_KEY]: [buildEntry()],
      [DECEMBER_KEY]: [entry],
      drinks: [drink],
    });
    storage.unreadableKeys.add(JANUARY_KEY);
    const contents = await store.list();
    expect([listEntries(contents), contents.drinks]).toEqual([[entry], [drink]]);
    expect(contents.problems).toMatchObject([{ kind: 'read_failed', subject: JANUARY_SUBJECT }]);
  });

  it('reports a failure to list the keys', async () => {
    const { storage, store } = openStore();
    storage.shouldFailKeyListing = true;
    expect((await store.list()).problems).toMatchObject([
      { kind: 'read_failed', subject: { collection: 'all' } },
    ]);
  });

  it.each([
    ['', 'corrupt'],
    ['{"version":1,"items":[', 'corrupt'],
    ['null', 'corrupt'],
    ['[]', 'corrupt'],
    ['{"items":[]}', 'corrupt'],
    ['{"version":1,"items":{}}', 'corrupt'],
    ['{"version":2,"rows":{}}', 'newer_version'],
  ])('reports %j as %s and leaves it untouched', async (text, kind) => {
    const { storage, store } = openStore({ [JANUARY_KEY]: text });
    expect((await store.list()).problems).toMatchObject([{ kind, subject: JANUARY_SUBJECT }]);
    expect(await store.get(JANUARY_KEY)).toBe(text);
    expect(storage.writtenKeys).toEqual([]);
  });

  it.each([
    ['an invalid record', buildEntry({ kcal: 'many' })],
    ["another month's record", buildEntry({ consumedAt: DECEMBER_TIME })],
  ])('hides only %s', async (_, hiddenRecord) => {
    const entry = buildEntry();
    const contents = await openStore({ [JANUARY_KEY]: [hiddenRecord, entry] }).store.list();
    expect(listEntries(contents)).toEqual([entry]);
    expect(contents.problems).toMatchObject([{ kind: 'hidden_records', key: JANUARY_KEY }]);
  });

  it('changes the id of the problem when more records are hidden', async () => {
    const getProblemId = async items =>
      (await openStore({ [JANUARY_KEY]: items }).store.list()).problems[0].id;
    expect(await getProblemId([null])).not.toBe(await getProblemId([null, null]));
  });
});

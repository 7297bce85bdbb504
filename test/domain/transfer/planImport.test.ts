import fc from 'fast-check';

import { planImport } from '../../../src/domain/transfer/planImport';
import { createEmptyFile } from '../../../src/domain/transfer/results';
import { createStore } from '../../../src/services/store/createStore';
import { MemoryStorage } from '../../fakes/memoryStorage';
import { buildDrink, buildEntry, buildUserData } from '../../support/factories';
import { PROPERTY_OPTIONS } from './arbitraries';
import {
  backUpData,
  exportEntries,
  ignoreProgress,
  importText,
  listEntries,
  readReadyFile,
} from './support';

const EARLIER = '2026-01-01T00:00:00.000Z';
const LATER = '2027-01-09T00:00:00.000Z';

function planMerge(fileFields, storedFields) {
  const file = { ...createEmptyFile('backup'), ...fileFields };
  return planImport(file, buildUserData(storedFields), ignoreProgress);
}

describe.each([
  ['entries', buildEntry],
  ['drinks', buildDrink],
])('merging %s by id', (collection, buildRecord) => {
  it('adds unknown records, updates older ones and keeps the others', async () => {
    const [older, same, newer, absent] = ['a', 'b', 'c', 'd'].map(name => buildRecord({ name }));
    const added = buildRecord({ name: 'e' });
    const updated = { ...older, updatedAt: LATER };
    const { batch, summary } = await planMerge(
      { [collection]: [updated, same, { ...newer, updatedAt: EARLIER }, added] },
      { [collection]: [older, same, newer, absent] },
    );
    expect(batch[collection]).toEqual([updated, added]);
    expect(summary[collection]).toEqual({ addedCount: 1, updatedCount: 1, existingCount: 2 });
  });

  it('takes the newest of several records with one id', async () => {
    const record = buildRecord();
    const newest = { ...record, updatedAt: LATER };
    const { batch } = await planMerge({ [collection]: [record, newest, record] }, {});
    expect(batch[collection]).toEqual([newest]);
  });
});

describe('entries with unknown ids', () => {
  it('does not bring back an entry in the month that it was moved from', async () => {
    const entry = buildEntry();
    const moved = buildEntry({ id: entry.id, consumedAt: '2026-10-01T09:00:00', updatedAt: LATER });
    expect((await planMerge({ entries: [entry] }, { entries: [moved] })).batch.entries).toEqual([]);
  });

  it('adds only the identical cups beyond those that are stored', async () => {
    const { summary } = await planMerge(
      { entries: [buildEntry(), buildEntry(), buildEntry()] },
      { entries: [buildEntry()] },
    );
    expect(summary.entries).toEqual({ addedCount: 2, updatedCount: 0, existingCount: 1 });
  });

  it('does not match a stored entry that the file also holds by id', async () => {
    const [stored, twin] = [buildEntry(), buildEntry()];
    const { batch } = await planMerge({ entries: [twin, stored] }, { entries: [stored] });
    expect(batch.entries).toEqual([twin]);
  });

  it.each([
    [0, { consumedAt: '2027-01-08T09:00:59' }],
    [0, { brand: '瑞幸', name: 'ＨＯＵＳＥlatte', priceCents: 1 }],
    [1, { consumedAt: '2027-01-08T09:01:00' }],
    [1, { brand: 'CoCo' }],
    [1, { name: 'Mocha' }],
  ])('adds %i for a difference of %j', async (addedCount, fields) => {
    const { summary } = await planMerge(
      { entries: [buildEntry({ brand: 'Luckin', ...fields })] },
      { entries: [buildEntry({ brand: 'Luckin' })] },
    );
    expect(summary.entries.addedCount).toBe(addedCount);
  });

  it('matches a name with half a surrogate pair with its exported row', async () => {
    const entries = [buildEntry({ name: 'Latte \ud83e' })];
    const file = await readReadyFile(await exportEntries(entries));
    expect((await planMerge(file, { entries })).batch.entries).toEqual([]);
  });

  it('does not double the log when a CSV file is followed by a backup', async () => {
    const entries = [buildEntry(), buildEntry(), buildEntry({ consumedAt: '2026-05-01T10:11:12' })];
    const store = createStore(new MemoryStorage());
    await importText(store, await exportEntries(entries));
    await importText(store, await backUpData(buildUserData({ entries })));
    expect(listEntries(await store.list())).toHaveLength(3);
  });
});

it('restores a preference only where none is set', async () => {
  const { batch, summary } = await planMerge(
    { preferences: { weeklyCups: 4, currency: '$', language: 'zh' } },
    { settings: { currency: '€', language: 'system' } },
  );
  expect(batch.preferences).toEqual({ weeklyCups: 4 });
  expect(summary.restoredPreferenceCount).toBe(1);
});

it('writes nothing the second time, however ids and duplicate keys overlap', async () => {
  const logArbitrary = fc.uniqueArray(
    fc
      .record({
        id: fc.constantFrom(...'abcdefgh'),
        consumedAt: fc.constantFrom('2026-12-31T09:00:00', '2027-01-01T09:00:00'),
        updatedAt: fc.constantFrom(EARLIER, LATER),
      })
      .map(buildEntry),
    { selector: entry => entry.id },
  );
  const property = fc.asyncProperty(logArbitrary, logArbitrary, async (stored, entries) => {
    const store = createStore(new MemoryStorage());
    await store.putBatch(() => ({ entries: stored, drinks: [], preferences: {} }));
    const text = await backUpData(buildUserData({ entries, settings: { weeklyCups: 4 } }));
    await importText(store, text);
    expect((await importText(store, text)).keys).toEqual([]);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

describe('a backup restored after a CSV of the same log', () => {
  it('adds the rating and the custom drink that the CSV lacked', async () => {
    const imported = buildEntry({ note: 'Edited since' });
    const original = buildEntry({ rating: 5, drinkId: 'drink-a', imageKey: 'cup/taro' });
    const { batch } = await planMerge({ entries: [original] }, { entries: [imported] });
    expect(batch.entries).toEqual([
      { ...imported, rating: 5, drinkId: 'drink-a', imageKey: 'cup/taro' },
    ]);
  });

  it('keeps a rating given since', async () => {
    const { batch } = await planMerge(
      { entries: [buildEntry({ rating: 5 })] },
      { entries: [buildEntry({ rating: 2 })] },
    );
    expect(batch.entries).toEqual([]);
  });

  it('changes nothing the second time when one of two identical cups is rated', async () => {
    const imported = [buildEntry(), buildEntry()];
    const entries = [buildEntry({ rating: 5 }), buildEntry()];
    const [rated] = (await planMerge({ entries }, { entries: imported })).batch.entries;
    const unrated = imported.find(({ id }) => id !== rated.id);

    const { batch } = await planMerge({ entries }, { entries: [rated, unrated] });

    expect(batch.entries).toEqual([]);
  });
});

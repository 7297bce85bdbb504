import fc from 'fast-check';

import { shiftDateKey } from '../../../src/domain/dates';
import { MAX_IMPORT_ENTRY_COUNT } from '../../../src/domain/limits';
import { toUserData } from '../../../src/services/store/contents';
import { createStore } from '../../../src/services/store/createStore';
import { MemoryStorage } from '../../fakes/memoryStorage';
import { buildDrink, buildEntry, buildUserData } from '../../support/factories';
import {
  drinkArbitrary,
  entryArbitrary,
  preferencesArbitrary,
  PROPERTY_OPTIONS,
} from './arbitraries';
import {
  backUpData,
  importText,
  listEntries,
  passThroughUtf8,
  readFixture,
  readReadyFile,
  readText,
  sortById,
} from './support';

async function restoreOnFreshInstall(userData) {
  const store = createStore(new MemoryStorage());
  await importText(store, passThroughUtf8(await backUpData(userData)));
  return toUserData(await store.list());
}

async function createEditedBackup(fields) {
  return JSON.stringify({ ...JSON.parse(await backUpData(buildUserData())), ...fields });
}

describe('backup, then restore', () => {
  it('is the identity', async () => {
    const property = fc.asyncProperty(
      fc.array(entryArbitrary),
      fc.array(drinkArbitrary),
      preferencesArbitrary,
      async (entries, drinks, settings) => {
        const userData = buildUserData({ entries, drinks, settings });
        const restored = await restoreOnFreshInstall(userData);
        expect(listEntries(restored)).toEqual(sortById(entries));
        expect(restored.drinks).toEqual(drinks);
        expect(restored.settings).toEqual(userData.settings);
      },
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each([
    ['half a surrogate pair', { note: 'cut \ud83e' }],
    ['a date after today', { consumedAt: '2027-03-01T08:00:00' }],
    ['a field and an add-on of a later version', { mood: 'calm', addOnIds: ['gold-leaf'] }],
  ])('keeps an entry with %s', async (_, fields) => {
    const entries = [buildEntry(fields)];
    expect(listEntries(await restoreOnFreshInstall(buildUserData({ entries })))).toEqual(entries);
  });

  it('restores 50,000 entries', async () => {
    const dateKeys = Array.from({ length: 5000 }, (_, index) => shiftDateKey('2010-01-01', index));
    const entries = Array.from({ length: MAX_IMPORT_ENTRY_COUNT }, (_, index) =>
      buildEntry({ consumedAt: `${dateKeys[index % dateKeys.length]}T09:00:00` }),
    );
    const restored = await restoreOnFreshInstall(buildUserData({ entries }));
    expect(JSON.stringify(listEntries(restored)) === JSON.stringify(sortById(entries))).toBe(true);
  });

  it('leaves exactly A and B after backing up A, adding B and restoring twice', async () => {
    const [entryA, entryB] = [buildEntry(), buildEntry()];
    const store = createStore(new MemoryStorage());
    await store.put({ collection: 'entries', entry: entryA });
    const text = await backUpData(toUserData(await store.list()));
    await store.put({ collection: 'entries', entry: entryB });
    await importText(store, text);
    await importText(store, text);
    expect(listEntries(await store.list())).toEqual(sortById([entryA, entryB]));
  });
});

describe('reading a backup', () => {
  it('opens the version 1 fixture whole', async () => {
    const text = readFixture('v1/backup.json');
    const { entries, drinks, preferences } = JSON.parse(text);
    const file = await readReadyFile(text);
    expect([entries.length, drinks.length]).toEqual([3, 1]);
    expect(file).toMatchObject({ kind: 'backup', entries, drinks, preferences, rowErrors: [] });
  });

  it.each([true, false])('reports that isComplete was %s', async isComplete => {
    const file = await readReadyFile(await backUpData(buildUserData(), isComplete));
    expect(file.isComplete).toBe(isComplete);
  });

  it('accepts a byte order mark that an editor added', async () => {
    expect((await readReadyFile(`\ufeff${readFixture('v1/backup.json')}`)).kind).toBe('backup');
  });

  it('never takes a reminder toggle from the file', async () => {
    const { settings } = buildUserData({ settings: { notLoggedReminder: true, weeklyCups: 4 } });
    const file = await readReadyFile(await createEditedBackup({ preferences: settings }));
    expect(file.preferences).toEqual({ weeklyCups: 4 });
  });

  it('lists malformed records by position and keeps the others', async () => {
    const entry = buildEntry();
    const file = await readReadyFile(
      await createEditedBackup({
        entries: [entry, buildEntry({ name: 'Mocha', priceCents: -1 }), null],
        drinks: [buildDrink({ type: 'soup' })],
        preferences: { weeklyCups: 'four' },
      }),
    );
    expect(file.entries).toEqual([entry]);
    expect(file.rowErrors.map(({ code, rowNumber, value }) => [code, rowNumber, value])).toEqual([
      ['invalid_entry', 2, 'Mocha'],
      ['invalid_entry', 3, ''],
      ['invalid_drink', 1, 'Ginger Brew'],
      ['invalid_preferences', 1, ''],
    ]);
  });

  it.each([
    ['newer_version', { version: 2, entries: 'another shape' }],
    ['damaged_backup', { version: 'one' }],
    ['damaged_backup', { entries: null }],
    ['not_a_backup', { format: 'other-app' }],
    ['too_many_entries', { entries: Array(MAX_IMPORT_ENTRY_COUNT + 1).fill(0) }],
  ])('refuses with %s', async (code, fields) => {
    expect(await readText(await createEditedBackup(fields))).toMatchObject({ refusal: { code } });
  });

  it('refuses a truncated backup as damaged', async () => {
    const result = await readText(readFixture('v1/backup.json').slice(0, -20));
    expect(result).toEqual({ status: 'refused', refusal: { code: 'damaged_backup' } });
  });
});

import fc from 'fast-check';

import { pickServing } from '../../../src/domain/serving';
import { createCsv } from '../../../src/domain/transfer/exportCsv';
import { createStore } from '../../../src/services/store/createStore';
import { MemoryStorage } from '../../fakes/memoryStorage';
import { buildEntry, groupByMonth } from '../../support/factories';
import { entryArbitrary, PROPERTY_OPTIONS } from './arbitraries';
import { exportEntries, importText, listEntries, passThroughUtf8, readReadyFile } from './support';

const HEADER =
  '"date","time","type","brand","name","size","sweetness","ice","milk","syrup","addons","price","kcal","note"';

const MILK_TEA = buildEntry({
  type: 'milk_tea',
  name: 'Oolong',
  consumedAt: '2026-12-31T15:20:45',
  syrupId: 'vanilla',
  syrupPumps: 2,
  addOnIds: ['tapioca-pearls', 'pudding'],
  priceCents: 990,
});

function listExportedFields(entries) {
  return entries
    .map(entry => {
      const { consumedAt, type, brand, name, priceCents, kcal, note } = entry;
      const minute = consumedAt.slice(0, 16);
      return JSON.stringify([
        minute,
        type,
        brand,
        name,
        pickServing(entry),
        priceCents,
        kcal,
        note,
      ]);
    })
    .sort();
}

describe('createCsv', () => {
  it('writes a byte order mark, the header and quoted cells', async () => {
    expect(await exportEntries([MILK_TEA])).toBe(
      `\ufeff${HEADER}\r\n` +
        '"2026-12-31","15:20","milk_tea","Corner Cafe","Oolong","medium","none","hot","whole",' +
        '"Vanilla x2","Tapioca pearls|Pudding","9.90","200",""\r\n',
    );
  });

  it("labels syrups and add-ons in the app's language", async () => {
    expect(await exportEntries([MILK_TEA], 'zh')).toContain('"香草 x2","珍珠|布丁"');
  });

  it('writes the id of an option that it does not know', async () => {
    expect(await exportEntries([buildEntry({ addOnIds: ['gold-leaf'] })])).toContain('"gold-leaf"');
  });

  it('orders rows oldest first, and breaks ties by creation time', async () => {
    const text = await exportEntries([
      buildEntry({ name: 'third', createdAt: '2027-01-09T00:00:00.000Z' }),
      buildEntry({ name: 'first', consumedAt: '2026-03-01T23:00:00' }),
      buildEntry({ name: 'second' }),
    ]);
    expect(text.match(/first|second|third/g)).toEqual(['first', 'second', 'third']);
  });

  it('keeps a note with a comma, quotes, an emoji and a line break in one cell', async () => {
    const text = await exportEntries([buildEntry({ note: '好喝,"赞"🧋\n再来' })]);
    expect(text).toContain(',"好喝,""赞""🧋\n再来"\r\n');
  });

  it.each(['=1+1', '+1', '-1', '@a', '\ta', '=a\nb', "'=1"])(
    'puts an apostrophe before the formula %j',
    async note => {
      expect(await exportEntries([buildEntry({ note })])).toContain(`,"'${note}"\r\n`);
    },
  );

  it('replaces half a surrogate pair, which UTF-8 cannot encode', async () => {
    expect(await exportEntries([buildEntry({ note: '🧋\ud83e' })])).toContain('"🧋\ufffd"');
  });

  it('reports progress after every 1,000 entries', async () => {
    const onProgress = jest.fn();
    const entries = Array.from({ length: 2500 }, () => buildEntry());
    await createCsv(groupByMonth(entries), 'en', onProgress);
    expect(onProgress.mock.calls).toEqual([[0.4], [0.8], [1]]);
  });
});

describe('export, then import', () => {
  it('keeps every exported field for any text', async () => {
    const property = fc.asyncProperty(
      fc.array(entryArbitrary, { minLength: 1 }),
      fc.constantFrom('en', 'zh'),
      async (entries, language) => {
        const file = await readReadyFile(passThroughUtf8(await exportEntries(entries, language)));
        expect(listExportedFields(file.entries)).toEqual(listExportedFields(entries));
      },
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('adds nothing to the log that it came from', async () => {
    const property = fc.asyncProperty(fc.array(entryArbitrary, { minLength: 1 }), async entries => {
      const store = createStore(new MemoryStorage());
      await store.putBatch(() => ({ entries, drinks: [], preferences: {} }));
      expect((await importText(store, await exportEntries(entries))).keys).toEqual([]);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('stores every row on a fresh install', async () => {
    const entries = [MILK_TEA, buildEntry(), buildEntry()];
    const store = createStore(new MemoryStorage());
    await importText(store, await exportEntries(entries));
    expect(listExportedFields(listEntries(await store.list()))).toEqual(
      listExportedFields(entries),
    );
  });

  it('keeps an entry that lies in tomorrow after a flight west', async () => {
    const text = await exportEntries([buildEntry({ consumedAt: '2027-01-11T08:00:00' })]);
    expect((await readReadyFile(text)).entries).toMatchObject([{ dateKey: '2027-01-11' }]);
  });

  it('reads an unquoted row that was appended to an export', async () => {
    const text = `${await exportEntries([MILK_TEA])}2027-01-02,,,, Mocha ,,,,,,,18,,\r\n`;
    expect((await readReadyFile(text)).entries[1]).toMatchObject({ name: 'Mocha', note: '' });
  });
});

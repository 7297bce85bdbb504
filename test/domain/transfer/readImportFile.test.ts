import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { MAX_IMPORT_ENTRY_COUNT } from '../../../src/domain/limits';
import { isEntry } from '../../../src/domain/records';
import { FIXTURE_DIRECTORY, readFixture, readReadyFile, readText } from './support';

const CORTADO = {
  consumedAt: '2026-11-23T08:40:00',
  type: 'coffee',
  brand: '街角咖啡',
  name: 'Cortado',
  size: 'small',
  milkBase: 'oat',
  syrupId: 'vanilla',
  syrupPumps: 3,
  priceCents: 2250,
  kcal: 140,
  note: '-2 for the queue',
};
const OOLONG = {
  consumedAt: '2026-12-04T16:05:00',
  type: 'milk_tea',
  name: '桂花乌龙',
  sweetness: '30',
  ice: 'no_ice',
  addOnIds: ['pudding', 'tapioca-pearls'],
  priceCents: 1400,
  kcal: 455,
  note: 'sweet, "very";\nagain',
};

describe('CSV fixtures', () => {
  it.each(['export.csv', 'spreadsheet.csv', 'semicolons.csv'])('reads %s', async filename => {
    const file = await readReadyFile(readFixture(`csv/${filename}`));
    expect(file).toMatchObject({
      kind: 'csv',
      entries: [CORTADO, OOLONG],
      rowErrors: [],
      unknownColumns: [],
      defaultedColumns: [],
    });
    expect(file.entries.every(isEntry)).toBe(true);
  });

  it('reads a sheet kept by hand, and names what it filled in and left out', async () => {
    expect(await readReadyFile(readFixture('csv/handwritten.csv'))).toMatchObject({
      entries: [
        { consumedAt: '2026-11-23T12:00:00', size: 'small', sweetness: 'none', priceCents: 2250 },
        { consumedAt: '2026-12-04T12:00:00', size: 'large', sweetness: '50', priceCents: 1400 },
      ],
      rowErrors: [],
      unknownColumns: ['心情'],
      defaultedColumns: ['time', 'type', 'ice', 'milk', 'syrup', 'addons', 'kcal'],
    });
  });

  it('lists each bad row with its number and cause', async () => {
    const file = await readReadyFile(readFixture('csv/row-errors.csv'));
    expect(file.entries).toMatchObject([{ name: 'Cortado' }]);
    expect(file.rowErrors).toEqual([
      { rowNumber: 3, column: 'date', code: 'invalid_date', value: '2026-11-31' },
      { rowNumber: 5, column: 'price', code: 'negative_number', value: '-8' },
      { rowNumber: 6, column: 'date', code: 'future_date', value: '2027-01-12' },
      { rowNumber: 7, column: 'name', code: 'missing_value', value: '' },
    ]);
  });

  it('asks for the order of ambiguous dates', async () => {
    expect(await readText(readFixture('csv/ambiguous.csv'))).toEqual({
      status: 'ambiguous_dates',
      exampleText: '02/11/2026',
      dayFirstKey: '2026-11-02',
      monthFirstKey: '2026-02-11',
    });
  });

  it('refuses UTF-16 text that was decoded as UTF-8', async () => {
    const text = readFileSync(join(FIXTURE_DIRECTORY, 'csv/utf16.csv'), 'utf8');
    expect(await readText(text)).toEqual({ status: 'refused', refusal: { code: 'not_utf8' } });
  });
});

describe('refusals', () => {
  it.each([
    ['\ufeff \r\n', { code: 'empty' }],
    ['date,name\n,\n', { code: 'empty' }],
    ['PK\u0003\u0004\u0014\0\u0006\0', { code: 'not_utf8' }],
    ['2026-11-05,Mocha,18', { code: 'no_header' }],
    ['name,price\nMocha,18', { code: 'missing_column', column: 'date' }],
    ['date,price\n2026-11-05,18', { code: 'missing_column', column: 'name' }],
    [
      'date,name\n2026-11-05,A\n2026-11-06,"B\n2026-11-07,C',
      { code: 'broken_quotes', rowNumber: 3 },
    ],
    ['[{"date":"2026-11-05"}]', { code: 'not_a_backup' }],
  ])('refuses %j', async (text, refusal) => {
    expect(await readText(text)).toEqual({ status: 'refused', refusal });
  });

  it('reads a CSV file whose title starts like JSON', async () => {
    const file = await readReadyFile('[2026] drinks\ndate,name\n2026-11-05,Mocha');
    expect(file.entries).toHaveLength(1);
  });
});

describe('the entry limit', () => {
  const refusal = { code: 'too_many_entries', maxCount: MAX_IMPORT_ENTRY_COUNT };
  const createRows = count => `date,name\n${'2026-11-05,Mocha\n'.repeat(count)}`;

  it('admits a file at the limit, with a totals row', async () => {
    const file = await readReadyFile(`${createRows(MAX_IMPORT_ENTRY_COUNT)}Total,\n`);
    expect(file.entries).toHaveLength(MAX_IMPORT_ENTRY_COUNT);
  });

  it('refuses one row more before it builds any entry', async () => {
    const createId = jest.fn();
    const result = await readText(createRows(MAX_IMPORT_ENTRY_COUNT + 1), { createId });
    expect(result).toEqual({ status: 'refused', refusal });
    expect(createId).not.toHaveBeenCalled();
  });

  it('counts the cups of a quantity column', async () => {
    const result = await readText(`date,name,qty\n${'2026-11-05,Mocha,99\n'.repeat(600)}`);
    expect(result).toEqual({ status: 'refused', refusal });
  });
});

it('reports rising progress that ends at 1', async () => {
  const fractions = [];
  const text = `date,name\n${'2026-11-05,Mocha\n'.repeat(3000)}`;
  await readText(text, {}, async fraction => fractions.push(fraction));
  expect(fractions.length).toBeGreaterThanOrEqual(9);
  expect(fractions).toEqual([...fractions].sort());
  expect(fractions.at(-1)).toBe(1);
});

import { readLines, readReadyFile, readRow, readText } from '../support';

const MOCHA = { dateKey: '2026-11-05', name: 'Mocha', priceCents: 1800 };

describe('layout', () => {
  it.each([
    ['tabs', 'date\tname\tprice\n2026-11-05\tMocha\t18'],
    ['bars', 'date|name|price\n2026-11-05|Mocha|18'],
    ['full-width commas', '日期，名称，价格\n2026-11-05，Mocha，18'],
    ['a separator hint', 'sep=;\r\ndate;name;price\r\n2026-11-05;Mocha;18,00'],
    ['CR line ends', 'date,name,price\r2026-11-05,Mocha,18\r'],
    ['mixed line ends', 'date,name,price\r\n\n2026-11-05,Mocha,18\r\n'],
    ['spaces around cells', ' date , name , price \n 2026-11-05 , Mocha , 18 '],
    ['spaces before quotes', 'date, name, price\n2026-11-05, "Mocha", "18,00"'],
    ['reordered titles in capitals', 'COST,Drink,DATE\n18,Mocha,2026-11-05'],
    ['units in titles', 'Date *,Drink name:,价格（元）\n2026-11-05,Mocha,18'],
    ['rows above the header', 'My log\nDate:,2027-01-01\n\ndate,name,price\n2026-11-05,Mocha,18'],
    ['a totals row', 'date,name,price\n2026-11-05,Mocha,18\n合计,,18\n,Total:,18'],
    ['a repeated header', 'date,name,price\ndate,name,price\n2026-11-05,Mocha,18'],
    ['a short row', 'date,name,price,note\n2026-11-05,Mocha,18'],
    ['dates under 时间', '时间,名称,价格\n2026-11-05 09:30,Mocha,18'],
  ])('reads a file with %s', async (_, text) => {
    expect(await readReadyFile(text)).toMatchObject({ entries: [MOCHA], rowErrors: [] });
  });

  it('keeps a drink that is named Total', async () => {
    expect((await readLines('name,date', 'Total,2026-11-05')).entries).toHaveLength(1);
  });

  it('numbers rows as a spreadsheet does', async () => {
    const file = await readLines('sep=,', 'Title', '', 'date,name', '2026-11-05,"A', 'B"', 'x,C');
    expect(file.rowErrors).toMatchObject([{ rowNumber: 5, value: 'x' }]);
  });
});

describe('a file of several thousand rows', () => {
  const notes = Array.from({ length: 2500 }, (_, index) => `${index}\n,${'x'.repeat(index % 400)}`);
  const rows = notes.map(note => `2026-11-05,Mocha,"${note}"`);

  it('keeps every multi-line cell whole', async () => {
    const { entries } = await readLines('date,name,note', ...rows);
    expect(entries.map(entry => entry.note)).toEqual(notes);
  });

  it('numbers a late row, even if rows start with a byte order mark', async () => {
    const file = await readLines('date,name,note', ...rows.map(row => `\ufeff${row}`), 'x,Mocha');
    expect(file.rowErrors).toMatchObject([{ rowNumber: 2502 }]);
  });

  it('numbers a late row with broken quotes', async () => {
    const result = await readText(['date,name,note', ...rows, '2026-11-05,"Mocha'].join('\n'));
    expect(result.refusal).toEqual({ code: 'broken_quotes', rowNumber: 2502 });
  });
});

describe('surplus cells', () => {
  it.each([
    ['date,name,price', '2026-11-05,Mocha,9,90'],
    ['date,name,price,note', '2026-11-05,Mocha,9,90,'],
  ])('rejects a row that an unquoted comma shifted under %s', async (header, row) => {
    const file = await readLines(header, '2026-11-04,Latte,15', row);
    expect(file.entries).toHaveLength(1);
    expect(file.rowErrors).toEqual([
      { rowNumber: 3, column: null, code: 'extra_cells', value: row },
    ]);
  });

  it('accepts a trailing delimiter on every row', async () => {
    const file = await readLines('date,name', '2026-11-04,Latte,', '2026-11-05,Mocha,');
    expect(file.entries).toHaveLength(2);
  });
});

describe('unknown columns', () => {
  it('names an untitled column by its letter, if it has content', async () => {
    const file = await readLines(',date,name,,Mood', '1,2026-11-05,Mocha,,good');
    expect(file.unknownColumns).toEqual(['A', 'Mood']);
  });

  it('reads the more specific of two titles with one meaning', async () => {
    const { file, entry } = await readRow({ Total: '250', Price: '18' });
    expect([entry.priceCents, file.unknownColumns]).toEqual([1800, ['Total']]);
  });

  it.each(['Calories (kJ)', 'Energy', 'Price (cents)', 'Sugar (g)'])(
    'does not read %s, whose unit differs',
    async title => {
      expect((await readRow({ [title]: '30' })).file.unknownColumns).toEqual([title]);
    },
  );
});

import { readLines, readRow } from '../support';

describe('prices', () => {
  it.each([
    ['9.9', 990],
    ['9,9', 990],
    ['９．９', 990],
    ['￥9.90', 990],
    ['9.9元', 990],
    ['9块9', 990],
    ['HK$ 9.90', 990],
    ['9,90 €', 990],
    ['9.9 RMB', 990],
    ['9.9e+00', 990],
    ['9.899999999999', 990],
    ['1,234.50', 123450],
    ['1.234,50', 123450],
    ['1\u00a0234,50', 123450],
    ['4,500', 450000],
    ['免费', 0],
    [' ¥-   ', 0],
    ['-', 0],
  ])('reads %j as %i cents', async (price, priceCents) => {
    expect((await readRow({ price })).entry?.priceCents).toBe(priceCents);
  });

  it.each([
    ['1.234', 'invalid_number'],
    ['15-18', 'invalid_number'],
    ['15 18', 'invalid_number'],
    ['#VALUE!', 'invalid_number'],
    ['-¥3', 'negative_number'],
    ['¥-3', 'negative_number'],
    ['(3.00)', 'negative_number'],
    ['10000', 'too_large'],
  ])('rejects %j as %s', async (price, code) => {
    expect((await readRow({ price })).error).toMatchObject({ column: 'price', code, value: price });
  });

  it('rejects 4,500 in a file whose comma may be a decimal mark', async () => {
    const file = await readLines('date;name;price', '2026-11-05;Mocha;4,500');
    expect(file.rowErrors).toMatchObject([{ code: 'invalid_number' }]);
  });
});

describe('calories', () => {
  it.each(['220', '220.0', '219.5', '220 kcal', '约220大卡'])('reads %s', async kcal => {
    expect((await readRow({ kcal })).entry?.kcal).toBe(220);
  });

  it.each([
    ['1.200', 'invalid_number'],
    ['900 kJ', 'invalid_number'],
    ['3001', 'too_large'],
  ])('rejects %s as %s', async (kcal, code) => {
    expect((await readRow({ kcal })).error).toMatchObject({ column: 'kcal', code });
  });
});

describe('quantities', () => {
  const listPrices = file => file.entries.map(entry => entry.priceCents);

  it('makes one entry a cup, each at the price of a cup', async () => {
    const { file } = await readRow({ 数量: '2杯', 单价: '15' });
    expect(listPrices(file)).toEqual([1500, 1500]);
    expect(file.entries[0].id).not.toBe(file.entries[1].id);
    expect(file.multiCupRowCount).toBe(1);
  });

  it("splits a row's total without losing a cent", async () => {
    expect(listPrices((await readRow({ Qty: '3', Total: '10' })).file)).toEqual([333, 333, 334]);
  });

  it.each([
    ['0', 'invalid_number'],
    ['1.5', 'invalid_number'],
    ['-1', 'negative_number'],
    ['500', 'too_large'],
  ])('rejects %s as %s', async (quantity, code) => {
    expect((await readRow({ quantity })).error).toMatchObject({ column: 'quantity', code });
  });
});

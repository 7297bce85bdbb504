import { listOptions } from '../../../../src/domain/options';
import {
  ICE_LABELS,
  MILK_LABELS,
  SIZE_LABELS,
  SWEETNESS_LABELS,
  TYPE_LABELS,
} from '../../../../src/domain/servingLabels';
import { readRow } from '../support';

describe('choices', () => {
  it.each([
    ['type', 'type', TYPE_LABELS],
    ['size', 'size', SIZE_LABELS],
    ['sweetness', 'sweetness', SWEETNESS_LABELS],
    ['ice', 'ice', ICE_LABELS],
    ['milk', 'milkBase', MILK_LABELS],
  ])('reads every code and label of %s', async (column, field, labels) => {
    for (const [code, { en, zh }] of Object.entries(labels)) {
      for (const cell of [code, en, zh, en.toUpperCase()]) {
        const { entry } = await readRow({ [column]: cell });
        expect([cell, entry[field], entry.note]).toEqual([cell, code, '']);
      }
    }
  });

  it.each([
    [{ type: 'Bubble tea' }, { type: 'milk_tea' }],
    [{ type: '果茶' }, { type: 'other' }],
    [{ size: 'L' }, { size: 'large' }],
    [{ size: '大' }, { size: 'large' }],
    [{ sweetness: '半糖' }, { sweetness: '50' }],
    [{ sweetness: '70%' }, { sweetness: '70' }],
    [{ sweetness: '100%' }, { sweetness: 'full' }],
    [{ ice: '热饮' }, { ice: 'hot' }],
    [{ ice: 'Light ice' }, { ice: 'less' }],
    [{ ice: 'Iced' }, { ice: 'normal' }],
    [{ milk: '燕麦' }, { milkBase: 'oat' }],
    [{ milk: 'Non-fat milk' }, { milkBase: 'skim' }],
  ])('reads the shop wording %j', async (cells, fields) => {
    expect((await readRow(cells)).entry).toMatchObject({ ...fields, note: '' });
  });

  it('keeps an unknown choice in the note, and takes the default', async () => {
    const { file, entry } = await readRow({ type: 'coffee', Milk: 'Soy', note: 'good' });
    expect(entry).toMatchObject({ milkBase: 'whole', note: 'good\nMilk: Soy' });
    expect(file.unknownOptionRowCount).toBe(1);
  });
});

describe('syrups', () => {
  it.each([
    ['Vanilla', 1],
    ['vanilla X3', 3],
    ['香草×2', 2],
    ['Vanilla (2 pumps)', 2],
    ['2 pumps of vanilla', 2],
  ])('reads %s as %i pumps', async (syrup, syrupPumps) => {
    expect((await readRow({ syrup })).entry).toMatchObject({ syrupId: 'vanilla', syrupPumps });
  });

  it.each(['Lavender x2', 'Vanilla x6'])('keeps %s in the note', async syrup => {
    const { entry } = await readRow({ syrup });
    expect(entry).toMatchObject({ syrupId: null, syrupPumps: 0, note: `syrup: ${syrup}` });
  });
});

describe('add-ons', () => {
  const readToppings = async (toppings, type = 'milk_tea') =>
    (await readRow({ type, toppings })).entry;

  it.each(['Pearls|Pudding', 'pearls, pudding', 'Pearls and Pudding', '珍珠、布丁', '珍珠 布丁'])(
    'reads the list %s',
    async toppings => {
      expect((await readToppings(toppings)).addOnIds).toEqual(['tapioca-pearls', 'pudding']);
    },
  );

  it.each(['', 'None', '无', '-'])('reads %j as no add-on', async toppings => {
    expect(await readToppings(toppings)).toMatchObject({ addOnIds: [], note: '' });
  });

  it.each([
    ['an unknown add-on', 'Pudding|Gold leaf', 'milk_tea', ['pudding'], 'Gold leaf'],
    ['a repeated add-on', 'Pudding|布丁', 'milk_tea', ['pudding'], '布丁'],
    ['an add-on of another type', 'Tapioca pearls', 'coffee', [], 'Tapioca pearls'],
  ])('keeps %s in the note', async (_, toppings, type, addOnIds, text) => {
    expect(await readToppings(toppings, type)).toMatchObject({
      addOnIds,
      note: `toppings: ${text}`,
    });
  });

  it('keeps a seventh add-on in the note', async () => {
    const ids = listOptions('addon', 'milk_tea').map(option => option.id);
    const entry = await readToppings(ids.slice(0, 7).join('|'));
    expect(entry).toMatchObject({ addOnIds: ids.slice(0, 6), note: `toppings: ${ids[6]}` });
  });
});

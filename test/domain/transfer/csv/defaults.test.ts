import { estimateCalories } from '../../../../src/domain/calories';
import { findCatalogDrink } from '../../../../src/domain/catalog';
import { pickServing } from '../../../../src/domain/serving';
import { buildDrink } from '../../../support/factories';
import { NOW, readLines, readRow } from '../support';

const PEARL_MILK_TEA = findCatalogDrink('coco-pearl-milk-tea');
const PEARL_CELLS = { brand: '都可', name: 'pearl milk tea' };

describe('a row with only a date and a name', () => {
  it('takes the defaults', async () => {
    expect((await readRow({})).entry).toMatchObject({
      consumedAt: '2026-11-05T12:00:00',
      brand: 'Unbranded',
      drinkId: null,
      type: 'other',
      priceCents: 0,
      kcal: 0,
      rating: null,
    });
  });

  it("takes the default brand in the app's language", async () => {
    expect((await readRow({}, { language: 'zh' })).entry.brand).toBe('无品牌');
  });
});

describe('a row with the brand and name of a known drink', () => {
  it('takes its options, type and calories, but not its price', async () => {
    expect((await readRow(PEARL_CELLS)).entry).toMatchObject({
      ...pickServing(PEARL_MILK_TEA),
      ...PEARL_CELLS,
      drinkId: PEARL_MILK_TEA.id,
      type: 'milk_tea',
      imageKey: PEARL_MILK_TEA.imageKey,
      kcal: estimateCalories(PEARL_MILK_TEA.baseKcal, PEARL_MILK_TEA),
      kcalOverridden: false,
      priceCents: 0,
    });
  });

  it('takes no default add-ons when its add-on cell is empty', async () => {
    expect((await readRow({ ...PEARL_CELLS, addons: '' })).entry.addOnIds).toEqual([]);
  });

  it("drops default add-ons that do not fit the row's type", async () => {
    expect((await readRow({ ...PEARL_CELLS, type: 'coffee' })).entry.addOnIds).toEqual([]);
  });

  it("keeps given calories as an override of the drink's base", async () => {
    expect((await readRow({ ...PEARL_CELLS, kcal: '123' })).entry).toMatchObject({
      kcal: 123,
      kcalOverridden: true,
      baseKcal: PEARL_MILK_TEA.baseKcal,
    });
  });

  it('prefers a custom drink to the catalog', async () => {
    const drink = buildDrink({ brand: 'CoCo', name: 'Pearl Milk Tea' });
    expect((await readRow(PEARL_CELLS, { customDrinks: [drink] })).entry.drinkId).toBe(drink.id);
  });
});

it('derives the base calories of an unknown drink', async () => {
  const { entry } = await readRow({ type: 'coffee', size: 'large', kcal: '250' });
  expect(entry.baseKcal).toBe(200);
});

it.each([
  ['name', 40],
  ['brand', 40],
  ['note', 500],
])('limits the %s to %i code points', async (column, maxLength) => {
  expect((await readRow({ [column]: '🧋'.repeat(maxLength) })).error).toBeUndefined();
  expect((await readRow({ [column]: '🧋'.repeat(maxLength + 1) })).error).toMatchObject({
    column,
    code: 'too_long',
    value: `${'🧋'.repeat(40)}…`,
  });
});

it("keeps the file's order for cups of one minute", async () => {
  const { entries } = await readLines('date,name', '2026-11-05,First', '2026-11-05,Second');
  const timestamps = [...entries.map(entry => entry.createdAt), NOW.toISOString()];
  expect(timestamps).toEqual([...new Set(timestamps)].sort());
});

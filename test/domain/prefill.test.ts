import { findCatalogDrink } from '../../src/domain/catalog';
import { getDrinkKey } from '../../src/domain/drinkUsage';
import { changeServing } from '../../src/domain/entryDraft';
import { createNewDraft, findPrefill } from '../../src/domain/prefill';
import { buildDrink } from '../support/factories';
import { buildLog, buildServing } from './support';

const NOW = '2027-01-10T15:00:00';
const drinkId = 'luckin-coconut-latte';
const catalogDrink = findCatalogDrink(drinkId);

function openDraft(drinkKey, overrides = {}) {
  const context = { log: {}, customDrinks: [], currency: '¥', language: 'en', ...overrides };
  const prefill = findPrefill(context, drinkKey);
  return prefill && createNewDraft(prefill, NOW, context.currency);
}

describe('a drink that has not been logged', () => {
  test("starts with the catalog's serving, price and calories", () => {
    const draft = openDraft(drinkId);
    expect(catalogDrink).toMatchObject(draft.serving);
    expect(draft).toMatchObject({ priceText: '16.00', kcalText: '179', kcalSource: 'estimate' });
  });

  test("takes its brand and name in the app's language", () => {
    expect(openDraft(drinkId, { language: 'zh' }).drink).toMatchObject({
      brand: '瑞幸咖啡',
      name: '生椰拿铁',
    });
  });

  test('has no catalog price in another currency, even after adding an add-on', () => {
    const draft = openDraft(drinkId, { currency: '$' });
    expect(draft.priceText).toBe('');
    expect(changeServing(draft, buildServing({ addOnIds: ['extra-shot'] })).priceText).toBe('');
  });

  test("keeps a custom drink's price in any currency", () => {
    const drink = buildDrink({ defaultPriceCents: 450 });
    expect(openDraft(drink.id, { customDrinks: [drink], currency: '$' }).priceText).toBe('4.50');
  });

  test('has no prefill when its key is unknown', () => {
    expect(openDraft('deleted-drink')).toBeUndefined();
  });
});

describe('a reused drink', () => {
  test('copies the options and the price of its latest entry', () => {
    const serving = buildServing({
      size: 'large',
      ice: 'less',
      syrupId: 'vanilla',
      syrupPumps: 2,
      addOnIds: ['extra-shot'],
    });
    const log = buildLog(
      { drinkId, ...serving, priceCents: 990 },
      { drinkId, consumedAt: '2027-01-01T09:00:00' },
    );
    expect(openDraft(drinkId, { log })).toMatchObject({ serving, priceText: '9.90' });
  });

  test('never copies the time, the note or the rating', () => {
    const log = buildLog({ drinkId, note: 'With a coupon', rating: 5 });
    expect(openDraft(drinkId, { log })).toMatchObject({ consumedAt: NOW, note: '', rating: null });
  });

  test('copies a calorie override', () => {
    const log = buildLog({ drinkId, kcal: 400, kcalOverridden: true });
    expect(openDraft(drinkId, { log })).toMatchObject({ kcalText: '400', kcalSource: 'copied' });
  });

  test('offers the last price above zero after a free drink', () => {
    const log = buildLog(
      { drinkId, priceCents: 0 },
      { drinkId, priceCents: 1200, consumedAt: '2026-11-02T09:00:00' },
      { drinkId, priceCents: 1500, consumedAt: '2026-11-01T09:00:00' },
    );
    expect(openDraft(drinkId, { log }).priceText).toBe('12.00');
  });

  test("offers a shop's price when every cup so far was free", () => {
    const log = buildLog({ drinkId, priceCents: 0 });
    expect(Number(openDraft(drinkId, { log }).priceText) * 100).toBe(catalogDrink.priceCents);
  });

  test('keeps an unbranded drink free when every cup so far was', () => {
    const log = buildLog({ drinkId: 'unbranded-latte', priceCents: 0 });
    expect(openDraft('unbranded-latte', { log }).priceText).toBe('0.00');
  });

  test("takes a custom drink's defaults when it was edited after its last entry", () => {
    const drink = buildDrink({ defaultSize: 'xl', updatedAt: '2027-01-09T00:00:00.000Z' });
    const log = buildLog({ drinkId: drink.id, size: 'small' });
    const draft = openDraft(drink.id, { log, customDrinks: [drink] });
    expect(draft).toMatchObject({ serving: { size: 'xl' }, priceText: '8.00' });
  });

  test('keeps the price that the user paid in another currency', () => {
    const log = buildLog({ drinkId, priceCents: 450 });
    expect(openDraft(drinkId, { log, currency: '$' }).priceText).toBe('4.50');
  });

  test("takes a custom drink's current name and calories", () => {
    const drink = buildDrink({ name: 'Renamed', baseKcal: 90 });
    const draft = openDraft(drink.id, {
      log: buildLog({ drinkId: drink.id }),
      customDrinks: [drink],
    });
    expect(draft).toMatchObject({ drink: { name: 'Renamed' }, kcalText: '90' });
  });

  test("uses the entry's snapshot after its drink is deleted", () => {
    const snapshot = { drinkId: 'deleted-drink', name: 'Ginger Brew', baseKcal: 120 };
    expect(openDraft('deleted-drink', { log: buildLog(snapshot) })).toMatchObject({
      drink: snapshot,
      kcalText: '120',
    });
  });

  test('needs no drink id', () => {
    const drink = { drinkId: null, brand: 'Corner Cafe', name: 'Cortado' };
    expect(openDraft(getDrinkKey(drink), { log: buildLog(drink) }).drink).toMatchObject(drink);
  });
});

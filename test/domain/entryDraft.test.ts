import {
  changeCalories,
  changePrice,
  changeServing,
  changeType,
  createEditDraft,
  parseEntryDraft,
  resetCalories,
} from '../../src/domain/entryDraft';
import { createDefaultPrefill, createNewDraft } from '../../src/domain/prefill';
import { buildDrink, buildEntry } from '../support/factories';

const TODAY_KEY = '2027-01-10';
const PEARLS = { addOnIds: ['tapioca-pearls'] };

/** By default ¥8 and 200 kcal: a base of 150 at 50% sugar. */
function buildNewDraft(drinkOverrides = {}, currency = '¥') {
  const prefill = createDefaultPrefill(buildDrink(drinkOverrides), currency);
  return createNewDraft(prefill, `${TODAY_KEY}T09:00:00`, currency);
}

function changeOptions(draft, options) {
  return changeServing(draft, { ...draft.serving, ...options });
}

describe('the price of a new entry', () => {
  test('rises by the price of an add-on', () => {
    expect(changeOptions(buildNewDraft(), PEARLS).priceText).toBe('10.00');
  });

  test('rises once for a syrup, whatever the pumps', () => {
    expect(changeOptions(buildNewDraft(), { syrupId: 'vanilla', syrupPumps: 4 }).priceText).toBe(
      '11.00',
    );
  });

  test('already includes a default add-on, and falls without it', () => {
    const draft = buildNewDraft({ defaultAddOnIds: PEARLS.addOnIds });
    expect(draft.priceText).toBe('8.00');
    expect(changeOptions(draft, { addOnIds: [] }).priceText).toBe('6.00');
  });

  test('does not fall below 0, and returns to its first value', () => {
    const draft = buildNewDraft({ defaultAddOnIds: PEARLS.addOnIds, defaultPriceCents: 100 });
    const plainDraft = changeOptions(draft, { addOnIds: [] });
    expect(plainDraft.priceText).toBe('0.00');
    expect(changeOptions(plainDraft, PEARLS).priceText).toBe('1.00');
  });

  test('does not rise above 9,999.99', () => {
    expect(changeOptions(buildNewDraft({ defaultPriceCents: 999_900 }), PEARLS).priceText).toBe(
      '9999.99',
    );
  });

  test('does not depend on the size', () => {
    expect(changeOptions(buildNewDraft(), { size: 'xl' }).priceText).toBe('8.00');
  });

  test('stays once it has been typed', () => {
    expect(changeOptions(changePrice(buildNewDraft(), '9,9'), PEARLS).priceText).toBe('9,9');
  });

  test('is not moved by add-ons in a currency other than yuan', () => {
    expect(changeOptions(buildNewDraft({}, '$'), PEARLS).priceText).toBe('8.00');
  });
});

describe('the calories of a new entry', () => {
  test('follow the options', () => {
    expect(changeOptions(buildNewDraft(), { size: 'large' }).kcalText).toBe('250');
  });

  test('stay once they have been typed, and save as an override', () => {
    const draft = changeOptions(changeCalories(buildNewDraft(), '400'), { size: 'large' });
    expect(parseEntryDraft(draft, TODAY_KEY).value).toMatchObject({
      kcal: 400,
      kcalOverridden: true,
    });
  });

  test('follow the options again after a reset', () => {
    const draft = changeOptions(resetCalories(changeCalories(buildNewDraft(), '400')), PEARLS);
    expect(parseEntryDraft(draft, TODAY_KEY).value).toMatchObject({
      kcal: 350,
      kcalOverridden: false,
    });
  });

  test('save as the estimate when the field is empty', () => {
    const { value } = parseEntryDraft(changeCalories(buildNewDraft(), ' '), TODAY_KEY);
    expect(value).toMatchObject({ kcal: 200, kcalOverridden: false });
  });
});

describe('a copied override', () => {
  const copiedDraft = { ...buildNewDraft(), kcalText: '400', kcalSource: 'copied' };

  test.each([
    [{ size: 'large' }, 250],
    [{ sweetness: 'full' }, 250],
    [{ milkBase: 'none' }, 140],
    [{ syrupId: 'vanilla', syrupPumps: 1 }, 220],
    [PEARLS, 350],
  ])('gives way to the estimate after %j', (options, kcal) => {
    const { value } = parseEntryDraft(changeOptions(copiedDraft, options), TODAY_KEY);
    expect(value).toMatchObject({ kcal, kcalOverridden: false });
  });

  test('stays when only the ice changes', () => {
    const { value } = parseEntryDraft(changeOptions(copiedDraft, { ice: 'hot' }), TODAY_KEY);
    expect(value).toMatchObject({ kcal: 400, kcalOverridden: true });
  });
});

describe('a type change', () => {
  test('removes add-ons that do not fit, with their price and calories', () => {
    const draft = changeType(changeOptions(buildNewDraft(), PEARLS), 'coffee');
    expect(parseEntryDraft(draft, TODAY_KEY).value).toMatchObject({
      type: 'coffee',
      addOnIds: [],
      priceCents: 800,
      kcal: 200,
    });
  });

  test("drops the drink's artwork until the type changes back", () => {
    const draft = changeType(buildNewDraft(), 'coffee');
    expect(parseEntryDraft(draft, TODAY_KEY).value.imageKey).toBeNull();
    expect(parseEntryDraft(changeType(draft, 'milk_tea'), TODAY_KEY).value.imageKey).toBe(
      'cup/milk_tea',
    );
  });
});

describe('editing an entry', () => {
  const entry = buildEntry({ type: 'milk_tea', baseKcal: 200, kcal: 187, rating: 4, note: '好喝' });

  test('saves every value unchanged when nothing is changed', () => {
    const { id, createdAt, updatedAt } = entry;
    const { value } = parseEntryDraft(createEditDraft(entry), TODAY_KEY);
    expect({ ...value, id, createdAt, updatedAt }).toEqual(entry);
  });

  test('never moves the price', () => {
    expect(changeOptions(createEditDraft(entry), PEARLS).priceText).toBe('20.00');
  });

  test("moves estimated calories when an option changes, from the entry's own base", () => {
    expect(changeOptions(createEditDraft(entry), PEARLS).kcalText).toBe('350');
  });

  test('keeps overridden calories when an option changes', () => {
    const draft = createEditDraft({ ...entry, kcalOverridden: true });
    expect(changeOptions(draft, PEARLS).kcalText).toBe('187');
  });
});

describe('parseEntryDraft', () => {
  test('saves an empty price as 0', () => {
    expect(parseEntryDraft(changePrice(buildNewDraft(), ''), TODAY_KEY).value.priceCents).toBe(0);
  });

  test.each(['2027-01-10T23:59:59', '1999-12-31T00:00:00'])(
    'accepts %s and takes its date',
    consumedAt => {
      const { value } = parseEntryDraft({ ...buildNewDraft(), consumedAt }, TODAY_KEY);
      expect(value).toMatchObject({ consumedAt, dateKey: consumedAt.slice(0, 10) });
    },
  );

  test('refuses tomorrow', () => {
    const draft = { ...buildNewDraft(), consumedAt: '2027-01-11T00:00:00' };
    expect(parseEntryDraft(draft, TODAY_KEY).error).toEqual({ date: 'future_date' });
  });

  test('reports each invalid field', () => {
    const draft = {
      ...buildNewDraft(),
      priceText: '1.234',
      kcalText: '3001',
      note: 'a'.repeat(501),
    };
    expect(parseEntryDraft(draft, TODAY_KEY).error).toEqual({
      price: 'too_many_decimals',
      kcal: 'too_large',
      note: 'too_long',
    });
  });
});

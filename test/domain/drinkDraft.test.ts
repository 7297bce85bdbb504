import {
  changeDrinkType,
  createDrinkDraft,
  createEmptyDrinkDraft,
  estimateDrinkDraftCalories,
  parseDrinkDraft,
} from '../../src/domain/drinkDraft';
import { MILK_BASES } from '../../src/domain/types';
import { buildDrink } from '../support/factories';
import { buildServing } from './support';

function buildDraft(overrides = {}) {
  return { ...createEmptyDrinkDraft('Ginger Brew'), ...overrides };
}

test.each([
  ['en', 'Unbranded'],
  ['zh', '无品牌'],
])('an empty brand in language %s is %s', (language, brand) => {
  expect(parseDrinkDraft(buildDraft({ brand: ' ' }), language).value.brand).toBe(brand);
});

test('the typed calories are converted to a base without the milk factor', () => {
  const draft = buildDraft({ kcalText: '15', serving: buildServing({ milkBase: 'none' }) });
  expect(parseDrinkDraft(draft, 'en').value.baseKcal).toBe(25);
});

test('the default size, sugar and add-ons are in the estimate, not in the base', () => {
  const serving = buildServing({ size: 'xl', sweetness: 'full', addOnIds: ['tapioca-pearls'] });
  const draft = buildDraft({ kcalText: '200', serving });
  expect(parseDrinkDraft(draft, 'en').value.baseKcal).toBe(200);
  expect(estimateDrinkDraftCalories(draft)).toBe(300 + 150 + 150);
});

test('there is no estimate while the calories are invalid', () => {
  expect(estimateDrinkDraftCalories(buildDraft({ kcalText: 'many' }))).toBeNull();
});

test.each(MILK_BASES)(
  'reopening a drink with milk %s shows the calories that were typed',
  milkBase => {
    const draft = buildDraft({ kcalText: '173', serving: buildServing({ milkBase }) });
    expect(createDrinkDraft(parseDrinkDraft(draft, 'en').value).kcalText).toBe('173');
  },
);

test('saving an unchanged drink keeps its values', () => {
  const drink = buildDrink({
    aliases: ['姜茶', 'ginger tea'],
    defaultSyrupId: 'honey',
    defaultSyrupPumps: 2,
  });
  expect({ ...drink, ...parseDrinkDraft(createDrinkDraft(drink), 'en').value }).toEqual(drink);
  expect(parseDrinkDraft(createDrinkDraft(drink), 'en').isValid).toBe(true);
});

test('untouched calories and options follow the type', () => {
  const draft = changeDrinkType(buildDraft(), 'other');
  expect(draft.serving).toMatchObject({ milkBase: 'none', sweetness: 'none' });
  expect(Number(draft.kcalText)).toBeLessThan(Number(buildDraft().kcalText));
});

test('a type change keeps typed calories and the chosen options that fit', () => {
  const draft = buildDraft({
    kcalText: '321',
    serving: buildServing({ size: 'xl', addOnIds: ['tapioca-pearls'] }),
  });
  expect(changeDrinkType(draft, 'coffee')).toMatchObject({
    kcalText: '321',
    serving: { size: 'xl', addOnIds: [] },
  });
});

test('each invalid field is reported', () => {
  const longText = 'a'.repeat(41);
  const draft = buildDraft({
    name: '',
    brand: longText,
    aliasesText: longText,
    priceText: '-1',
    kcalText: '1.5',
  });
  expect(parseDrinkDraft(draft, 'en').error).toEqual({
    name: 'required',
    brand: 'too_long',
    aliases: 'too_long',
    price: 'not_a_number',
    kcal: 'not_an_integer',
  });
});

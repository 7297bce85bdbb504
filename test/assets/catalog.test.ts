import { LIQUID_COLORS, parseImageKey } from '../../src/domain/artwork';
import { BRANDS, HOMEMADE_ID, listBrandNames, UNBRANDED_ID } from '../../src/domain/brands';
import { estimateCalories } from '../../src/domain/calories';
import { CATALOG, type CatalogDrink } from '../../src/domain/catalog';
import {
  MAX_ADD_ON_COUNT,
  MAX_ALIAS_COUNT,
  MAX_NAME_LENGTH,
  MAX_SYRUP_PUMPS,
} from '../../src/domain/limits';
import { listOptions, OPTIONS } from '../../src/domain/options';
import { sumAddedPriceCents } from '../../src/domain/serving';
import { countCodePoints, normalizeText } from '../../src/domain/text';
import {
  DRINK_TYPES,
  ICE_LEVELS,
  LANGUAGES,
  MILK_BASES,
  SIZES,
  SWEETNESS_LEVELS,
} from '../../src/domain/types';

const ID_PATTERN = /^[a-z0-9]+(-[a-z0-9]+)*$/;
const HAN_PATTERN = /\p{Script=Han}/u;
const SYLLABLE_PATTERN = /^([zcs]h|[bpmfdtnlgkhjqxrzcsyw])?[aeiouv]{1,3}(ng?|r)?$/;
const NAME_TOKEN_PATTERN = /\p{Script=Han}|[a-z0-9]+/gu;
const MAX_OPTION_LABEL_LENGTH = 20;

function findDuplicates(values: readonly string[]) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

/** Returns ids, so that a failed assertion names the records to fix. */
function listInvalidIds<T extends { id: string }>(
  records: readonly T[],
  isValid: (record: T) => boolean,
) {
  return records.filter(record => !isValid(record)).map(record => record.id);
}

function isIntegerInRange(value: number, min: number, max: number) {
  return Number.isInteger(value) && value >= min && value <= max;
}

function isValidText(text: string, maxLength = MAX_NAME_LENGTH) {
  return text === text.trim() && isIntegerInRange(countCodePoints(text), 1, maxLength);
}

function listDrinkNames(drink: CatalogDrink) {
  return [drink.name.en, drink.name.zh, ...drink.aliases];
}

function estimateDefaultKcal(drink: CatalogDrink) {
  return estimateCalories(drink.baseKcal, drink);
}

describe.each([
  ['drinks', CATALOG],
  ['brands', BRANDS],
  ['options', OPTIONS],
])('ids of %s', (_, records) => {
  const ids = records.map(record => record.id);

  it('are unique', () => {
    expect(findDuplicates(ids)).toEqual([]);
  });

  it('are in kebab case', () => {
    expect(ids.filter(id => !ID_PATTERN.test(id))).toEqual([]);
  });
});

describe.each([
  ['drinks', CATALOG],
  ['brands', BRANDS],
])('names of %s', (_, records) => {
  it('are within the length limit in both languages', () => {
    expect(
      listInvalidIds(records, ({ name, aliases }) =>
        [name.en, name.zh, ...aliases].every(text => isValidText(text)),
      ),
    ).toEqual([]);
  });

  it('have no Chinese characters in English', () => {
    expect(listInvalidIds(records, ({ name }) => !HAN_PATTERN.test(name.en))).toEqual([]);
  });

  it('have Chinese characters in Chinese, unless China uses the Latin name', () => {
    const latinNames = ['Dirty', 'M Stand'];
    expect(
      listInvalidIds(
        records,
        ({ name }) => HAN_PATTERN.test(name.zh) || latinNames.includes(name.zh),
      ),
    ).toEqual([]);
  });

  it('have one pinyin token for each Chinese character or Latin word', () => {
    expect(
      listInvalidIds(records, ({ name, pinyin }) => {
        const nameTokens = name.zh.toLowerCase().match(NAME_TOKEN_PATTERN) ?? [];
        const pinyinTokens = pinyin.split(' ');
        return (
          pinyinTokens.length === nameTokens.length &&
          nameTokens.every((token, index) =>
            HAN_PATTERN.test(token)
              ? SYLLABLE_PATTERN.test(pinyinTokens[index] ?? '')
              : token === pinyinTokens[index],
          )
        );
      }),
    ).toEqual([]);
  });
});

describe('brands', () => {
  const chains = BRANDS.filter(({ id }) => id !== UNBRANDED_ID && id !== HOMEMADE_ID);

  it('include at least 28 chains', () => {
    expect(chains.length).toBeGreaterThanOrEqual(28);
  });

  it('have at least 5 drinks for each chain', () => {
    expect(
      listInvalidIds(chains, ({ id }) => CATALOG.filter(drink => drink.brandId === id).length >= 5),
    ).toEqual([]);
  });

  it('end with Unbranded and Homemade', () => {
    expect(BRANDS.slice(-2).map(brand => brand.id)).toEqual([UNBRANDED_ID, HOMEMADE_ID]);
  });

  it('share no normalized name or alias', () => {
    const names = BRANDS.flatMap(brand => [...new Set(listBrandNames(brand).map(normalizeText))]);
    expect(findDuplicates(names)).toEqual([]);
  });
});

describe('options', () => {
  it.each([
    ['addon', 'milk_tea', 16],
    ['addon', 'coffee', 8],
    ['addon', 'other', 4],
    ['syrup', 'coffee', 8],
  ] as const)('of kind %s for type %s number at least %i', (kind, type, minCount) => {
    expect(listOptions(kind, type).length).toBeGreaterThanOrEqual(minCount);
  });

  it('have a valid kind, appliesTo and shape', () => {
    expect(
      listInvalidIds(
        OPTIONS,
        ({ kind, appliesTo, shape }) =>
          ['addon', 'syrup'].includes(kind) &&
          ['milk_tea', 'coffee', 'both'].includes(appliesTo) &&
          ['pearls', 'jelly', 'foam', null].includes(shape),
      ),
    ).toEqual([]);
  });

  it('have a short label in both languages', () => {
    expect(
      listInvalidIds(
        OPTIONS,
        ({ label }) =>
          LANGUAGES.every(language => isValidText(label[language], MAX_OPTION_LABEL_LENGTH)) &&
          HAN_PATTERN.test(label.zh) &&
          !HAN_PATTERN.test(label.en),
      ),
    ).toEqual([]);
  });

  it.each(['addon', 'syrup'])('of kind %s share no normalized label or alias', kind => {
    const labels = OPTIONS.filter(option => option.kind === kind).flatMap(({ label, aliases }) =>
      [label.en, label.zh, ...aliases].map(normalizeText),
    );
    expect(findDuplicates(labels)).toEqual([]);
  });

  it('have no CSV add-on separator in a label or alias', () => {
    expect(
      listInvalidIds(OPTIONS, ({ label, aliases }) =>
        [label.en, label.zh, ...aliases].every(text => !text.includes('|')),
      ),
    ).toEqual([]);
  });

  it('have at most 200 kcal', () => {
    expect(listInvalidIds(OPTIONS, ({ kcal }) => isIntegerInRange(kcal, 0, 200))).toEqual([]);
  });

  it('cost at most ¥6', () => {
    expect(
      listInvalidIds(OPTIONS, ({ addedPriceCents }) => isIntegerInRange(addedPriceCents, 0, 600)),
    ).toEqual([]);
  });

  it('list the coffee-only add-ons first for coffee', () => {
    const scopes = listOptions('addon', 'coffee').map(option => option.appliesTo);
    expect(scopes.lastIndexOf('coffee')).toBeLessThan(scopes.indexOf('both'));
  });
});

describe('drinks', () => {
  it('number at least 380', () => {
    expect(CATALOG.length).toBeGreaterThanOrEqual(380);
  });

  it('include at least 40 unbranded drinks', () => {
    const unbrandedDrinks = CATALOG.filter(drink => drink.brandId === UNBRANDED_ID);
    expect(unbrandedDrinks.length).toBeGreaterThanOrEqual(40);
  });

  it('belong to a listed brand', () => {
    expect(listInvalidIds(CATALOG, drink => BRANDS.some(({ id }) => id === drink.brandId))).toEqual(
      [],
    );
  });

  it('have an id that starts with the brand id', () => {
    expect(listInvalidIds(CATALOG, ({ id, brandId }) => id.startsWith(`${brandId}-`))).toEqual([]);
  });

  it.each(LANGUAGES)('have a unique brand and name in language %s', language => {
    const keys = CATALOG.map(drink => `${drink.brandId}/${normalizeText(drink.name[language])}`);
    expect(findDuplicates(keys)).toEqual([]);
  });

  it('have at most MAX_ALIAS_COUNT aliases', () => {
    expect(listInvalidIds(CATALOG, ({ aliases }) => aliases.length <= MAX_ALIAS_COUNT)).toEqual([]);
  });

  it('have no alias that repeats their name or another of their aliases', () => {
    expect(
      listInvalidIds(CATALOG, drink => {
        const duplicates = findDuplicates(listDrinkNames(drink).map(normalizeText));
        return drink.aliases.every(alias => !duplicates.includes(normalizeText(alias)));
      }),
    ).toEqual([]);
  });

  it.each([
    ['type', DRINK_TYPES],
    ['size', SIZES],
    ['sweetness', SWEETNESS_LEVELS],
    ['ice', ICE_LEVELS],
    ['milkBase', MILK_BASES],
    ['isPopular', [true, false]],
  ] as const)('have a valid %s', (field, values) => {
    expect(listInvalidIds(CATALOG, drink => values.some(value => value === drink[field]))).toEqual(
      [],
    );
  });

  it('have a valid image key', () => {
    expect(listInvalidIds(CATALOG, ({ imageKey }) => parseImageKey(imageKey) !== null)).toEqual([]);
  });

  it('use every liquid color', () => {
    const liquids = new Set(CATALOG.map(drink => parseImageKey(drink.imageKey)?.liquid));
    expect(liquids).toEqual(new Set(Object.keys(LIQUID_COLORS)));
  });

  it('have only add-ons that fit their type', () => {
    expect(
      listInvalidIds(CATALOG, ({ addOnIds, type }) =>
        addOnIds.every(id => listOptions('addon', type).some(option => option.id === id)),
      ),
    ).toEqual([]);
  });

  it('have at most MAX_ADD_ON_COUNT add-ons, none repeated', () => {
    expect(
      listInvalidIds(
        CATALOG,
        ({ addOnIds }) =>
          addOnIds.length <= MAX_ADD_ON_COUNT && findDuplicates(addOnIds).length === 0,
      ),
    ).toEqual([]);
  });

  it('have only a syrup that fits their type', () => {
    expect(
      listInvalidIds(
        CATALOG,
        ({ syrupId, type }) =>
          syrupId === null || listOptions('syrup', type).some(option => option.id === syrupId),
      ),
    ).toEqual([]);
  });

  it('have pumps if and only if they have a syrup', () => {
    expect(
      listInvalidIds(CATALOG, ({ syrupId, syrupPumps }) =>
        syrupId === null ? syrupPumps === 0 : isIntegerInRange(syrupPumps, 1, MAX_SYRUP_PUMPS),
      ),
    ).toEqual([]);
  });

  it('cost between ¥2 and ¥50', () => {
    expect(
      listInvalidIds(CATALOG, ({ priceCents }) => isIntegerInRange(priceCents, 200, 5000)),
    ).toEqual([]);
  });

  it('cost more than their default add-ons and syrup', () => {
    expect(listInvalidIds(CATALOG, drink => drink.priceCents > sumAddedPriceCents(drink))).toEqual(
      [],
    );
  });

  it('have a baseKcal between 0 and 600', () => {
    expect(listInvalidIds(CATALOG, ({ baseKcal }) => baseKcal >= 0 && baseKcal <= 600)).toEqual([]);
  });

  it.each([
    ['milk_tea', 80, 700],
    ['coffee', 1, 600],
    ['other', 0, 500],
  ])('of type %s have between %i and %i kcal as served', (type, minKcal, maxKcal) => {
    expect(
      listInvalidIds(
        CATALOG.filter(drink => drink.type === type),
        drink => isIntegerInRange(estimateDefaultKcal(drink), minKcal, maxKcal),
      ),
    ).toEqual([]);
  });

  it('include at least 60 with published calories', () => {
    expect(CATALOG.filter(drink => drink.publishedKcal !== null).length).toBeGreaterThanOrEqual(60);
  });

  it('have an estimate within 10% of their published calories', () => {
    expect(
      listInvalidIds(
        CATALOG,
        drink =>
          drink.publishedKcal === null ||
          Math.abs(estimateDefaultKcal(drink) - drink.publishedKcal) <= drink.publishedKcal * 0.1,
      ),
    ).toEqual([]);
  });
});

describe('popular drinks', () => {
  const popularDrinks = CATALOG.filter(drink => drink.isPopular);

  it('number between 15 and 25', () => {
    expect(popularDrinks.length).toBeGreaterThanOrEqual(15);
    expect(popularDrinks.length).toBeLessThanOrEqual(25);
  });

  it('cover every type', () => {
    expect(new Set(popularDrinks.map(drink => drink.type))).toEqual(new Set(DRINK_TYPES));
  });

  it('cover at least 10 brands', () => {
    expect(new Set(popularDrinks.map(drink => drink.brandId)).size).toBeGreaterThanOrEqual(10);
  });

  it('include the unbranded latte as a coffee', () => {
    expect(popularDrinks).toContainEqual(
      expect.objectContaining({ id: 'unbranded-latte', type: 'coffee' }),
    );
  });
});

import { findCatalogDrink } from '../../src/domain/catalog';
import { getDrinkKey } from '../../src/domain/drinkUsage';
import { searchDrinks } from '../../src/domain/search';
import { buildSearchIndex } from '../../src/domain/searchIndex';
import { buildDrink, buildEntry } from '../support/factories';

const COCONUT_LATTE_ID = 'luckin-coconut-latte';

function runSearch(query, { drinks = [], latestEntries = [] } = {}) {
  return searchDrinks(buildSearchIndex(drinks, latestEntries), query);
}

describe('matching', () => {
  const drink = buildDrink({ brand: 'Café Zinnia', name: 'Quince Fizz', aliases: ['榅桲汽水'] });

  test.each([
    ['a part of the name', 'ince fi'],
    ['the brand', 'zinnia'],
    ['an alias', '榅桲'],
    ['upper case', 'QUINCE'],
    ['full-width letters', 'ｑｕｉｎｃｅ'],
    ['missing spaces', 'quincefizz'],
    ['extra spaces', ' qui nce\u3000fizz '],
    ['a missing accent', 'cafe zinnia'],
    ['terms in any order', 'fizz zinnia'],
    ['the brand and name without a space', 'cafezinniaquince'],
  ])('finds a custom drink by %s', (_, query) => {
    expect(runSearch(query, { drinks: [drink] })).toEqual([drink.id]);
  });

  test('requires every term to match', () => {
    expect(runSearch('quince latte', { drinks: [drink] })).toEqual([]);
  });

  test.each(['shengye', 'synt', 'ruixing', "sheng'ye", 'ruixingshengye', '瑞幸 拿铁', 'coconut'])(
    'finds 瑞幸 生椰拿铁 by "%s"',
    query => {
      expect(runSearch(query)).toContain(COCONUT_LATTE_ID);
    },
  );

  test('finds a catalog drink by its type', () => {
    expect(runSearch('霸王茶姬 奶茶')).toContain('chagee-jasmine-green-milk-tea');
  });

  test('finds a custom drink by another name of its catalog brand', () => {
    const brandedDrink = buildDrink({ brand: 'HEYTEA', name: 'Quince Fizz' });
    expect(runSearch('喜茶 quince', { drinks: [brandedDrink] })).toEqual([brandedDrink.id]);
  });

  test('finds a logged drink that is neither in the catalog nor a custom drink', () => {
    const entry = buildEntry({ name: 'Quince Fizz' });
    expect(runSearch('quince', { latestEntries: [entry] })).toEqual([getDrinkKey(entry)]);
  });

  test.each(['', '  ', '.*', '['])('finds nothing for "%s"', query => {
    expect(runSearch(query)).toEqual([]);
  });
});

describe('ranking', () => {
  test('puts exact before prefix before substring matches', () => {
    const drinks = ['Iced Quince', 'Quince Fizz', 'Quince'].map(name =>
      buildDrink({ id: name, name }),
    );
    expect(runSearch('quince', { drinks })).toEqual(['Quince', 'Quince Fizz', 'Iced Quince']);
  });

  test('puts a logged drink before an exact match', () => {
    const latestEntries = [buildEntry({ drinkId: COCONUT_LATTE_ID })];
    expect(runSearch('latte', { latestEntries })[0]).toBe(COCONUT_LATTE_ID);
  });

  test('lists a logged catalog drink once', () => {
    const latestEntries = [buildEntry({ drinkId: COCONUT_LATTE_ID })];
    const results = runSearch('latte', { latestEntries });
    expect(results.filter(id => id === COCONUT_LATTE_ID)).toHaveLength(1);
  });

  test('gives a coffee first for "latte" on a fresh install', () => {
    expect(findCatalogDrink(runSearch('latte')[0]).type).toBe('coffee');
  });
});

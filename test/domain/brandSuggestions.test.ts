import { suggestBrands } from '../../src/domain/brandSuggestions';
import { buildDrink } from '../support/factories';

test('an empty field offers "Homemade", then the user\'s brands, then the catalog\'s', () => {
  const suggestions = suggestBrands('', [buildDrink({ brand: 'Corner Cafe' })], 'en');
  expect(suggestions.slice(0, 3)).toEqual(['Homemade', 'Corner Cafe', 'Luckin']);
  expect(suggestions).toHaveLength(12);
});

test.each(['ＬＵＣＫＩＮ', '瑞幸', '小蓝杯', 'ruixing'])(
  '"%s" suggests Luckin in the app\'s language',
  text => {
    expect(suggestBrands(text, [], 'zh')).toEqual(['瑞幸咖啡']);
  },
);

test('a catalog brand saved in the other language is suggested once', () => {
  expect(suggestBrands('hey', [buildDrink({ brand: '喜茶' })], 'en')).toEqual(['HEYTEA']);
});

test("two spellings of the user's own brand are suggested once", () => {
  const drinks = [buildDrink({ brand: 'Corner Cafe' }), buildDrink({ brand: 'corner café' })];
  expect(suggestBrands('corner', drinks, 'en')).toEqual(['Corner Cafe']);
});

test('an unknown brand has no suggestion', () => {
  expect(suggestBrands('zzz', [], 'en')).toEqual([]);
});

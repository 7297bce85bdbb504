import { parseImageKey } from '../../src/domain/artwork';
import { getBrandLabel } from '../../src/domain/brands';
import { getNameLabel } from '../../src/domain/catalog';

const drinkId = 'luckin-coconut-latte';

test("a catalog brand and name follow the app's language", () => {
  expect(getBrandLabel('luckin coffee', 'zh')).toBe('瑞幸咖啡');
  expect(getNameLabel({ drinkId, name: 'Coconut Latte' }, 'zh')).toBe('生椰拿铁');
});

test('any other brand or name stays as it was saved', () => {
  expect(getBrandLabel('Corner Cafe', 'zh')).toBe('Corner Cafe');
  expect(getNameLabel({ drinkId, name: 'Former Name' }, 'zh')).toBe('Former Name');
});

test.each([
  ['mug/latte', { silhouette: 'mug', liquid: 'latte' }],
  ['bottle/latte', null],
  ['mug/constructor', null],
  ['mug', null],
])('the image key "%s" parses to %j', (imageKey, expected) => {
  expect(parseImageKey(imageKey)).toEqual(expected);
});

import { filterHistory } from '../../src/domain/history';
import { getPeriod } from '../../src/domain/periods';
import { buildLog } from './support';

const LOG = buildLog(
  {
    id: 'grape',
    consumedAt: '2026-12-30T15:00:00',
    brand: '喜茶',
    name: '多肉葡萄',
    type: 'other',
    rating: 5,
  },
  { id: 'house', consumedAt: '2027-01-02T09:00:00', note: 'After the Gym' },
  {
    id: 'coconut',
    consumedAt: '2027-01-08T09:00:00',
    drinkId: 'luckin-coconut-latte',
    brand: 'Luckin',
    name: 'Coconut Latte',
    rating: 5,
  },
  {
    id: 'boba',
    consumedAt: '2027-01-05T15:00:00',
    brand: 'HEYTEA',
    name: 'Boba',
    type: 'milk_tea',
    rating: 3,
  },
);

function listIds(filter, log = LOG) {
  return filterHistory(log, { query: '', ...filter }).map(entry => entry.id);
}

test('without criteria, all entries are listed newest first', () => {
  expect(listIds({ query: ' ' })).toEqual(['coconut', 'boba', 'house', 'grape']);
});

test.each([
  ['a name, in any case and width', 'ＬＡＴＴＥ', ['coconut', 'house']],
  ['a brand', 'corner', ['house']],
  ['a note', 'gym', ['house']],
  ['a brand in the other language', '喜茶', ['boba', 'grape']],
  ['a catalog name in the other language', '生椰', ['coconut']],
  ['every term, in any order', '拿铁 瑞幸', ['coconut']],
  ['nothing when one term is missing', 'luckin gym', []],
  ['punctuation literally', '.*', []],
])('a query matches %s', (_, query, ids) => {
  expect(listIds({ query })).toEqual(ids);
});

test.each([
  [{ type: 'coffee' }, ['coconut', 'house']],
  [{ rating: 5 }, ['coconut', 'grape']],
  [{ brand: 'heytea' }, ['boba', 'grape']],
  [{ period: getPeriod('week', '2027-01-01') }, ['house', 'grape']],
  [{ query: 'latte', rating: 5 }, ['coconut']],
  [{ brand: '喜茶', period: getPeriod('month', '2027-01-01') }, ['boba']],
])('the filter %j keeps %j', (filter, ids) => {
  expect(listIds(filter)).toEqual(ids);
});

test('an edited note is found by the next search', () => {
  expect(listIds({ query: 'coupon' })).toEqual([]);
  const log = { ...LOG, '2026-12': [{ ...LOG['2026-12'][0], note: 'With a coupon' }] };
  expect(listIds({ query: 'coupon' }, log)).toEqual(['grape']);
});

test.each(['synt', 'shengye', 'ruixing'])('finds a catalog drink by the pinyin "%s"', query => {
  expect(filterHistory(LOG, { query }).map(entry => entry.id)).toEqual(['coconut']);
});

import { getPeriod } from '../../src/domain/periods';
import { formatHour } from '../../src/i18n/dateFormats';
import { createFormatter } from '../../src/i18n/formatter';
import { describeExceededGoal, describeGoalProgress } from '../../src/i18n/goalTexts';

const TODAY_KEY = '2027-01-10';
const english = createFormatter('en', '¥', TODAY_KEY);
const chinese = createFormatter('zh', '¥', TODAY_KEY);

test.each([
  [0, '¥0'],
  [1500, '¥15'],
  [990, '¥9.90'],
  [123_450, '¥1,234.50'],
  [6000 / 7, '¥8.57'],
  [99.6, '¥1'],
])('%d cents are %s in both languages', (cents, expected) => {
  expect([english.formatMoney(cents), chinese.formatMoney(cents)]).toEqual([expected, expected]);
});

test('another currency symbol converts nothing', () => {
  expect(createFormatter('en', 'HK$', TODAY_KEY).formatMoney(990)).toBe('HK$9.90');
});

test.each([
  [0, '0 cups'],
  [1, '1 cup'],
  [2, '2 cups'],
  [3 / 7, '0.43 cups'],
  [1200, '1,200 cups'],
])('a count of %d is "%s"', (cupCount, expected) => {
  expect(english.formatCups(cupCount)).toBe(expected);
});

test('Chinese uses one form for any number of cups', () => {
  expect([1, 2].map(chinese.formatCups)).toEqual(['1 杯', '2 杯']);
});

test('calories are whole and grouped', () => {
  expect(english.formatKcal(1234.5)).toBe('1,235 kcal');
});

test.each([
  ['day', '2027-01-10', 'Sunday, January 10', '1月10日 星期日'],
  ['day', '2026-12-31', 'Thu, Dec 31, 2026', '2026年12月31日 周四'],
  ['week', '2027-01-10', 'January 4 – 10', '1月4日 – 10日'],
  ['week', '2027-03-31', 'Mar 29 – Apr 4', '3月29日 – 4月4日'],
  ['week', '2026-12-08', 'Dec 7 – Dec 13, 2026', '2026年12月7日 – 12月13日'],
  ['week', '2027-01-01', 'Dec 28, 2026 – Jan 3, 2027', '2026年12月28日 – 2027年1月3日'],
  ['month', '2027-01-10', 'January 2027', '2027年1月'],
  ['year', '2027-01-10', '2027', '2027年'],
])('the %s of %s is "%s" and "%s"', (unit, dateKey, ...expected) => {
  expect(
    [english, chinese].map(formatter => formatter.formatPeriod(getPeriod(unit, dateKey))),
  ).toEqual(expected);
});

test.each([
  [0, '12 am', '0点左右'],
  [9, '9 am', '9点左右'],
  [15, '3 pm', '15点左右'],
])('hour %i is "%s" and "%s"', (hour, ...expected) => {
  expect([formatHour(hour, 'en'), formatHour(hour, 'zh')]).toEqual(expected);
});

describe('goal texts', () => {
  const budget = {
    kind: 'monthlyBudgetCents',
    limit: 10_000,
    period: getPeriod('month', TODAY_KEY),
  };

  test('an exceeded budget names the excess, the total and the month', () => {
    expect(describeExceededGoal({ ...budget, total: 10_500 }, english)).toEqual({
      title: "You're ¥5 over budget",
      body: '¥105 of ¥100 in January',
    });
  });

  test.each([
    [9000, false, '¥10 left of ¥100'],
    [10_500, true, '¥5 over ¥100'],
  ])('the caption for %i cents has no sign', (total, isExceeded, expected) => {
    const caption = describeGoalProgress({ ...budget, total, isExceeded }, english);
    expect(caption.replaceAll('\u00a0', ' ')).toBe(expected);
  });
});

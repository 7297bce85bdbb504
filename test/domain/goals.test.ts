import { listExceededGoals, listGoalProgress, parseGoalLimit } from '../../src/domain/goals';
import { buildSettings } from '../support/factories';
import { buildLog } from './support';

const SUNDAY_KEY = '2027-01-10';
const ZERO_LIMITS = buildSettings({ monthlyBudgetCents: 0, weeklyCups: 0, dailyKcal: 0 });

test('an empty goal is off', () => {
  expect(listGoalProgress(buildLog(`${SUNDAY_KEY}T09:00:00`), buildSettings(), SUNDAY_KEY)).toEqual(
    [],
  );
});

test("the goals count this month's spend, this week's cups and today's calories", () => {
  const log = buildLog(
    '2026-12-31T23:59:59',
    '2027-01-03T23:59:59',
    '2027-01-04T00:00:00',
    '2027-01-10T23:59:59',
  );
  expect(listGoalProgress(log, ZERO_LIMITS, SUNDAY_KEY)).toMatchObject([
    { kind: 'monthlyBudgetCents', total: 6000 },
    { kind: 'weeklyCups', total: 2, period: { startKey: '2027-01-04', endKey: SUNDAY_KEY } },
    { kind: 'dailyKcal', total: 200 },
  ]);
});

test('the weekly goal counts across a year end', () => {
  const log = buildLog('2026-12-27T09:00:00', '2026-12-28T09:00:00', '2027-01-01T09:00:00');
  expect(listGoalProgress(log, buildSettings({ weeklyCups: 5 }), '2027-01-01')).toMatchObject([
    { total: 2 },
  ]);
});

test.each([
  [2000, false],
  [1999, true],
])('¥20 against a budget of %i cents is exceeded: %s', (monthlyBudgetCents, isExceeded) => {
  const log = buildLog(`${SUNDAY_KEY}T09:00:00`);
  expect(listGoalProgress(log, buildSettings({ monthlyBudgetCents }), SUNDAY_KEY)).toMatchObject([
    { isExceeded },
  ]);
});

test.each([
  [SUNDAY_KEY, ['monthlyBudgetCents', 'weeklyCups', 'dailyKcal']],
  ['2027-01-04', ['monthlyBudgetCents', 'weeklyCups']],
  ['2027-01-03', ['monthlyBudgetCents']],
  ['2026-12-31', []],
])('a save dated %s reports only the current periods that contain it', (dateKey, kinds) => {
  const progress = listGoalProgress(buildLog(`${SUNDAY_KEY}T09:00:00`), ZERO_LIMITS, SUNDAY_KEY);
  expect(listExceededGoals(progress, dateKey).map(goal => goal.kind)).toEqual(kinds);
});

test.each([
  ['monthlyBudgetCents', '12,000.5', { value: 1_200_050 }],
  ['monthlyBudgetCents', ' ', { value: null }],
  ['weeklyCups', '0', { value: 0 }],
  ['weeklyCups', '2.5', { error: 'not_an_integer' }],
  ['dailyKcal', '-1', { error: 'not_a_number' }],
  ['dailyKcal', '99999', { error: 'too_large' }],
])('the %s limit "%s" parses to %j', (kind, text, expected) => {
  expect(parseGoalLimit(kind, text)).toMatchObject(expected);
});

import { getPeriod } from '../../src/domain/periods';
import { createFormatter } from '../../src/i18n/formatter';
import { describeExceededGoal } from '../../src/i18n/goalTexts';
import { TRANSLATORS } from '../../src/i18n/translators';

const USER_TEXTS = [
  '{{price}}',
  '{{name}}',
  '{{- name}}',
  '$t(app.name)',
  '$&',
  "$' $` $1 $$",
  "<b>Tom & Jerry's</b>",
];

test.each([
  [0, '0 stars'],
  [1, '1 star'],
  [2, '2 stars'],
])('English has a plural form for %i', (count, expected) => {
  expect(TRANSLATORS.en.t('units.stars', { count })).toBe(expected);
});

test('English plurals work without a built-in Intl.PluralRules, as on Hermes', () => {
  const descriptor = Object.getOwnPropertyDescriptor(Intl, 'PluralRules');
  delete Intl.PluralRules;
  try {
    jest.isolateModules(() => {
      const { t } = require('../../src/i18n/translators').TRANSLATORS.en;
      expect(new Intl.PluralRules('en').select(1)).toBe('one');
      expect([1, 2].map(count => t('units.stars', { count }))).toEqual(['1 star', '2 stars']);
    });
  } finally {
    Object.defineProperty(Intl, 'PluralRules', descriptor);
  }
});

describe.each(['en', 'zh'])('in language %s', language => {
  const { t } = TRANSLATORS[language];

  test.each(USER_TEXTS)('the drink name %s stays text', name => {
    const [prefix, suffix] = t('undo.created', { name: 'NAME' }).split('NAME');
    expect(t('undo.created', { name, price: '¥9.90' })).toBe(prefix + name + suffix);
  });

  test.each(['$&', '$$', '{{', '$t('])('the currency symbol %s stays text', currency => {
    const goal = {
      kind: 'monthlyBudgetCents',
      total: 10_500,
      limit: 10_000,
      period: getPeriod('month', '2027-01-10'),
    };
    const describeGoal = symbol =>
      describeExceededGoal(goal, createFormatter(language, symbol, '2027-01-10')).body;
    expect(describeGoal(currency)).toBe(describeGoal('¥').split('¥').join(currency));
  });
});

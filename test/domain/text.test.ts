import { normalizeText, splitTerms } from '../../src/domain/text';
import {
  parseAliases,
  parseCurrencySymbol,
  parseName,
  parseNote,
} from '../../src/domain/validation';

describe('normalizeText', () => {
  test.each([
    ['case', 'LATTE', 'latte'],
    ['width', 'ＬＡＴＴＥ', 'latte'],
    ['spaces', ' 生椰\u3000拿 铁', '生椰拿铁'],
    ['accents', 'McCafé', 'mccafe'],
    ['separators', 'Peet’s', "Peet's"],
  ])('ignores %s', (_, left, right) => {
    expect(normalizeText(left)).toBe(normalizeText(right));
  });
});

test('splitTerms splits at half-width and full-width spaces', () => {
  expect(splitTerms(' 瑞幸\u3000Oat  拿铁 ')).toEqual(['瑞幸', 'oat', '拿铁']);
});

describe('parseName', () => {
  test('trims the name', () => {
    expect(parseName('  奶茶 ').value).toBe('奶茶');
  });

  test('requires a character other than white space', () => {
    expect(parseName(' \u3000').error).toBe('required');
  });

  test('allows 40 code points, whatever their UTF-16 length', () => {
    expect(parseName('🧋'.repeat(40)).isValid).toBe(true);
    expect(parseName('a'.repeat(41)).error).toBe('too_long');
  });
});

test('parseNote allows 500 code points', () => {
  expect(parseNote('🧋'.repeat(500)).isValid).toBe(true);
  expect(parseNote('a'.repeat(501)).error).toBe('too_long');
});

describe('parseAliases', () => {
  test('splits at English and Chinese separators, and drops blanks and repeats', () => {
    expect(parseAliases('boba, 珍奶，波霸、boba; ;tea').value).toEqual([
      'boba',
      '珍奶',
      '波霸',
      'tea',
    ]);
  });

  test('refuses more than 10 aliases', () => {
    expect(parseAliases([...'abcdefghij'].join()).isValid).toBe(true);
    expect(parseAliases([...'abcdefghijk'].join()).error).toBe('too_many');
  });

  test('refuses an alias that is longer than a name', () => {
    expect(parseAliases('a'.repeat(41)).error).toBe('too_long');
  });
});

describe('parseCurrencySymbol', () => {
  test('the full-width ￥ is the yuan symbol', () => {
    expect(parseCurrencySymbol('￥').value).toBe('¥');
  });

  test.each([
    [' ', 'required'],
    ['money', 'too_long'],
  ])('"%s" is refused as %s', (text, error) => {
    expect(parseCurrencySymbol(text).error).toBe(error);
  });
});

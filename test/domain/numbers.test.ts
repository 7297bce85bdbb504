import fc from 'fast-check';

import { formatDecimalCents, parseKcal, parsePriceCents } from '../../src/domain/numbers';
import { PROPERTY_OPTIONS } from './support';

describe('parsePriceCents', () => {
  test.each([
    ['9.9', 990],
    ['9,9', 990],
    ['9。9', 990],
    ['９.９', 990],
    ['９，９', 990],
    ['¥9.9', 990],
    ['￥ 9.9', 990],
    [' 19.9 ', 1990],
    ['9,99', 999],
    ['9.', 900],
    ['.5', 50],
    ['1,234', 123_400],
    ['1,234.50', 123_450],
    ['9,999.99', 999_999],
    ['0', 0],
    ['', 0],
  ])('"%s" is %i cents', (text, value) => {
    expect(parsePriceCents(text)).toEqual({ isValid: true, value });
  });

  test.each([
    ['9.999', 'too_many_decimals'],
    ['0,500', 'too_many_decimals'],
    ['10000', 'too_large'],
    ['9'.repeat(30), 'too_large'],
    ['-1', 'not_a_number'],
    ['+1', 'not_a_number'],
    ['1e3', 'not_a_number'],
    ['0x10', 'not_a_number'],
    ['9.9元', 'not_a_number'],
    ['1.2.3', 'not_a_number'],
    ['1 2', 'not_a_number'],
    ['.', 'not_a_number'],
    ['¥', 'not_a_number'],
    ['1²', 'not_a_number'],
    ['①', 'not_a_number'],
  ])('"%s" is refused as %s', (text, error) => {
    expect(parsePriceCents(text)).toEqual({ isValid: false, error });
  });

  test('every valid price survives formatting and parsing', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 999_999 }), cents => {
        expect(parsePriceCents(formatDecimalCents(cents)).value).toBe(cents);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parseKcal', () => {
  test.each([
    ['0', 0],
    ['４００', 400],
    ['400.0', 400],
    ['3,000', 3000],
  ])('"%s" is %i', (text, value) => {
    expect(parseKcal(text)).toEqual({ isValid: true, value });
  });

  test.each([
    ['3001', 'too_large'],
    ['400.5', 'not_an_integer'],
    ['-1', 'not_a_number'],
    ['¥400', 'not_a_number'],
    ['', 'not_a_number'],
  ])('"%s" is refused as %s', (text, error) => {
    expect(parseKcal(text)).toEqual({ isValid: false, error });
  });
});

import { MAX_KCAL, MAX_PRICE_CENTS } from './limits';
import { createInvalid, createValid, type Result } from './result';

export type NumberError = 'not_a_number' | 'too_many_decimals' | 'not_an_integer' | 'too_large';

const CURRENCY_PREFIX = /^[¥$€£₩₹฿]\s*/;
const WIDTH_VARIANTS = /[\uff00-\uffef]+/g;
const GROUPED_NUMBER = /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/;
const PLAIN_NUMBER = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;

/** Converts full-width digits and punctuation, as Chinese keyboards type them, to ASCII. */
function normalizeDigits(text: string): string {
  // Normalizing all of `text` would also turn 1² into 12.
  return text
    .replace(WIDTH_VARIANTS, match => match.normalize('NFKC'))
    .replaceAll('。', '.')
    .trim();
}

/** A comma before exactly three digits groups thousands; any other comma is a decimal point. */
function splitDecimal(text: string): { integerPart: number; fractionDigits: string } | null {
  const match = GROUPED_NUMBER.exec(text) ?? PLAIN_NUMBER.exec(text);
  if (!match) {
    return null;
  }
  const [, integerDigits = '', fractionDigits = ''] = match;
  return { integerPart: Number(integerDigits.replaceAll(',', '')), fractionDigits };
}

/** Parses a non-negative amount with at most two decimals, such as `9.9`, `9,9` or `¥1,234.50`. */
export function parseCents(text: string, maxCents: number): Result<number, NumberError> {
  const decimal = splitDecimal(normalizeDigits(text).replace(CURRENCY_PREFIX, ''));
  if (!decimal) {
    return createInvalid('not_a_number');
  }
  if (decimal.fractionDigits.length > 2) {
    return createInvalid('too_many_decimals');
  }
  const cents = decimal.integerPart * 100 + Number(decimal.fractionDigits.padEnd(2, '0'));
  return cents > maxCents ? createInvalid('too_large') : createValid(cents);
}

export function parseInteger(text: string, maxValue: number): Result<number, NumberError> {
  const decimal = splitDecimal(normalizeDigits(text));
  if (!decimal) {
    return createInvalid('not_a_number');
  }
  if (Number(decimal.fractionDigits) !== 0) {
    return createInvalid('not_an_integer');
  }
  return decimal.integerPart > maxValue
    ? createInvalid('too_large')
    : createValid(decimal.integerPart);
}

/** An empty price is 0. */
export function parsePriceCents(text: string): Result<number, NumberError> {
  return text.trim() === '' ? createValid(0) : parseCents(text, MAX_PRICE_CENTS);
}

export function parseKcal(text: string): Result<number, NumberError> {
  return parseInteger(text, MAX_KCAL);
}

/** Formats 990 as `9.90`, the form that text fields and CSV files hold. */
export function formatDecimalCents(cents: number): string {
  return (cents / 100).toFixed(2);
}

export function clampNumber(value: number, minValue: number, maxValue: number): number {
  return Math.min(Math.max(value, minValue), maxValue);
}

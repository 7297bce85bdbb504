import { MAX_KCAL, MAX_PRICE_CENTS } from '../../limits';
import { parseCents, parseInteger, type NumberError } from '../../numbers';
import { createInvalid, createValid, type Result } from '../../result';

export type NumberCellResult = Result<number, 'invalid_number' | 'negative_number' | 'too_large'>;

const MAX_QUANTITY = 99;
const MAX_CELL_LENGTH = 60;

const CURRENCY =
  '(?:us|hk|nt|cn|jp|ca|au|nz|[acs])?[¥$€£₩₹฿]|rmb|cny|usd|eur|gbp|hkd|twd|ntd|sgd|cad|aud|jpy|' +
  'myr|rm|chf|yuan|dollars?|euros?|人民币|元|块钱?';
const PRICE_UNIT = new RegExp(`^(?:${CURRENCY})\\s*|\\s*(?:${CURRENCY})$`, 'g');
const KCAL_UNIT = /^(?:~|≈|约|about)\s*|\s*(?:kcals?|cal(?:s|ories)?|千卡|大卡|卡路里|卡)$/g;
const QUANTITY_UNIT = /^[x×*]\s*|\s*(?:x|cups?|杯|份)$/g;
/** The accounting format shows zero as a dash after the currency symbol. */
const FREE_PRICE = /^(?:free|免费|免单|赠送|赠品|[¥$€£]\s*-)$/;
const SPOKEN_PRICE = /^(\d+)[块元](\d)[毛角]?$/;

const NEGATIVE = /^(?:[-−]\D{0,4}\d|\(\D{0,4}[\d.,]+\)$)/;
const EXPONENT = /^\d+(?:\.\d+)?e[+-]?\d\d?$/;
const SPACE_GROUPED = /^\d{1,3}(?:[ '’]\d{3})+(?:[.,]\d+)?$/;
const DOT_GROUPED = /^\d{1,3}(?:\.\d{3})+,\d+$/;
const ONE_COMMA_GROUP = /^\d+,\d{3}$/;
/** The result of a formula. Exactly three decimals are refused, since they may be a digit group. */
const LONG_FRACTION = /^\d+[.,]\d{4,}$/;

function normalizeCell(cell: string): string {
  return cell.normalize('NFKC').toLowerCase().trim();
}

function mapNumberError(result: Result<number, NumberError>): NumberCellResult {
  return result.isValid
    ? result
    : createInvalid(result.error === 'too_large' ? 'too_large' : 'invalid_number');
}

/** Rewrites the notations of spreadsheets as those that `parseCents` accepts. */
function simplifyNotation(text: string): string {
  if (EXPONENT.test(text) || LONG_FRACTION.test(text)) {
    return Number(text.replace(',', '.')).toFixed(2);
  }
  if (SPACE_GROUPED.test(text)) {
    return text.replace(/[ '’]/g, '');
  }
  return DOT_GROUPED.test(text) ? text.replaceAll('.', '') : text;
}

function parseHundredths(text: string, max: number, hasDecimalComma: boolean): NumberCellResult {
  if (NEGATIVE.test(text)) {
    return createInvalid('negative_number');
  }
  if (text.length > MAX_CELL_LENGTH || (hasDecimalComma && ONE_COMMA_GROUP.test(text))) {
    return createInvalid('invalid_number');
  }
  return mapNumberError(parseCents(simplifyNotation(text), max));
}

function removeUnit(text: string, unit: RegExp): string {
  return text.length > MAX_CELL_LENGTH ? text : text.replace(unit, '');
}

/** Returns cents. `hasDecimalComma` is true for a file in which `1,500` may mean 1.5. */
export function parsePriceCell(cell: string, hasDecimalComma: boolean): NumberCellResult {
  const text = normalizeCell(cell).replace(SPOKEN_PRICE, '$1.$2');
  return FREE_PRICE.test(text)
    ? createValid(0)
    : parseHundredths(removeUnit(text, PRICE_UNIT), MAX_PRICE_CENTS, hasDecimalComma);
}

/** Rounds to whole kilocalories. */
export function parseKcalCell(cell: string, hasDecimalComma: boolean): NumberCellResult {
  const text = removeUnit(normalizeCell(cell), KCAL_UNIT);
  const hundredths = parseHundredths(text, MAX_KCAL * 100, hasDecimalComma);
  return hundredths.isValid ? createValid(Math.round(hundredths.value / 100)) : hundredths;
}

export function parseQuantityCell(cell: string): NumberCellResult {
  const text = removeUnit(normalizeCell(cell), QUANTITY_UNIT);
  if (NEGATIVE.test(text)) {
    return createInvalid('negative_number');
  }
  const quantity = mapNumberError(parseInteger(text, MAX_QUANTITY));
  return quantity.isValid && quantity.value === 0 ? createInvalid('invalid_number') : quantity;
}

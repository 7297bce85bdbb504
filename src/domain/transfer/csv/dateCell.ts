import { isWallClockTime, toWallClockTime } from '../../dates';
import { createInvalid, createValid, type Result } from '../../result';
import type { DateKey } from '../../types';
import type { DateOrder } from '../types';

export type DateCell = {
  /** The date under each order, or null where it does not exist. At least one is not null. */
  keys: Record<DateOrder, DateKey | null>;
  /** The text after the date, which should be a time of day or empty. */
  timeText: string;
};

export type DateCellResult = Result<DateCell, 'invalid_date' | 'missing_year'>;

const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH =
  '(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|' +
  'sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const DAY = '(\\d\\d?)(?:st|nd|rd|th)?';
const GAP = '[-/.,\\s]*';
const YEAR = '(\\d{4}|\\d\\d)(?![\\d:])';

/** The forms with one reading, and the capture groups of their year, month and day. */
const UNAMBIGUOUS_FORMS: [pattern: RegExp, groups: number[]][] = [
  [/^(\d{4})[-/.\s]+(\d\d?)[-/.\s]+(\d\d?)(?![\d:])\.?/, [1, 2, 3]],
  [/^(\d{4}|\d\d)\s*年\s*(\d\d?)\s*月\s*(\d\d?)(?![\d:])\s*[日号]?/, [1, 2, 3]],
  [/^(\d{4})(\d\d)(\d\d)(?!\d)/, [1, 2, 3]],
  [new RegExp(`^(\\d{4})${GAP}${MONTH}${GAP}${DAY}(?![\\d:])`), [1, 2, 3]],
  [new RegExp(`^${DAY}${GAP}(?:of )?${MONTH}${GAP}${YEAR}`), [3, 2, 1]],
  [new RegExp(`^${MONTH}${GAP}${DAY}[-/.,\\s]+${YEAR}`), [3, 1, 2]],
];
const NUMERIC_FORM = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d?)(?![\d:])/;
const YEARLESS_FORM = new RegExp(
  `^(?:\\d\\d?[-/.月]\\d\\d?[日号]?|${DAY}${GAP}${MONTH}|${MONTH}${GAP}${DAY})(?:\\s|$)`,
);
const SERIAL_FORM = /^(\d{5})([.,]\d+)?$/;
/** A time of exactly midnight is a date without a time, which must not move to another day. */
const UTC_FORM = /^\d{4}-\d\d-\d\dt(?!00:00(?::00(?:\.0+)?)?z)[\d:.]+z$/;
const WEEKDAY =
  /\(?(?:\b(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?\b\.?|(?:星期|周|礼拜)[一二三四五六日天])\)?,?/;
const TIME_PREFIX = /^(?:t|[\s,]*(?:at )?)/;

/** Spreadsheets count days from this date. */
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const DAY_MS = 86_400_000;
const MAX_CELL_LENGTH = 80;

function createDateKey(year = '', month = '', day = ''): DateKey | null {
  const monthNumber = MONTH_PREFIXES.indexOf(month.slice(0, 3)) + 1 || month;
  const dateKey = [
    year.length === 2 ? `20${year}` : year,
    String(monthNumber).padStart(2, '0'),
    day.padStart(2, '0'),
  ].join('-');
  return isWallClockTime(`${dateKey}T12:00:00`) ? dateKey : null;
}

/**
 * A first number above 12 before a short last one may be a year, as in `26/12/30`. That reading has
 * the month before the day, so it counts as `month_first`. A year after `maxYear` rules one out.
 */
function readNumericDate(
  [, first = '', second = '', third = '']: string[],
  maxYear: number,
): DateCell['keys'] {
  const dayFirstKey = createDateKey(third, second, first);
  if (Number(first) <= 12 || third.length === 4) {
    return { day_first: dayFirstKey, month_first: createDateKey(third, first, second) };
  }
  const isPossibleYear = (year: string): boolean => 2000 + Number(year) <= maxYear;
  const yearFirstKey = isPossibleYear(first) ? createDateKey(first, second, third) : null;
  return {
    day_first: yearFirstKey && !isPossibleYear(third) ? null : dayFirstKey,
    month_first: yearFirstKey,
  };
}

/** Rewrites a spreadsheet's serial number or a UTC timestamp as a local date and time. */
function expandMachineForm(text: string): string {
  const [, dayCount, fraction] = SERIAL_FORM.exec(text) ?? [];
  if (dayCount) {
    const date = new Date(SERIAL_EPOCH_MS + Number(dayCount) * DAY_MS);
    // Padding keeps a short fraction such as .25 from being read as a clock time.
    return `${date.toISOString().slice(0, 10)} ${fraction ? `0${fraction}000` : ''}`;
  }
  const timestamp = UTC_FORM.test(text) ? Date.parse(text.toUpperCase()) : NaN;
  const isExistingDate = isWallClockTime(`${text.slice(0, 10)}T12:00:00`);
  return isExistingDate && !Number.isNaN(timestamp)
    ? toWallClockTime(new Date(timestamp)).toLowerCase()
    : text;
}

function createDateCell(keys: DateCell['keys'], remainingText: string): DateCellResult {
  return keys.day_first || keys.month_first
    ? createValid({ keys, timeText: remainingText.replace(TIME_PREFIX, '').trim() })
    : createInvalid('invalid_date');
}

export function parseDateCell(cell: string, maxYear: number): DateCellResult {
  if (cell.length > MAX_CELL_LENGTH) {
    return createInvalid('invalid_date');
  }
  const text = expandMachineForm(cell.normalize('NFKC').toLowerCase().replace(WEEKDAY, ' ').trim());
  for (const [pattern, groups] of UNAMBIGUOUS_FORMS) {
    const match = pattern.exec(text);
    if (match) {
      const dateKey = createDateKey(...groups.map(group => match[group]));
      const keys = { day_first: dateKey, month_first: dateKey };
      return createDateCell(keys, text.slice(match[0].length));
    }
  }
  const match = NUMERIC_FORM.exec(text);
  if (match) {
    return createDateCell(readNumericDate(match, maxYear), text.slice(match[0].length));
  }
  return createInvalid(YEARLESS_FORM.test(text) ? 'missing_year' : 'invalid_date');
}

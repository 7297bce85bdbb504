const DAY_SECONDS = 86_400;
const MAX_CELL_LENGTH = 60;

const DAY_PERIOD = /[ap]\.? ?m\.?|凌晨|早上|早晨|上午|中午|下午|傍晚|晚上/;
/** Spreadsheets write a date, often that of their epoch, before a time. */
const DATE_PREFIX = /^\d{4}[-/]\d\d?[-/]\d\d?[t ]/;
/** The time before an offset is already the wall-clock time of the purchase. */
const OFFSET_SUFFIX = /(:\d\d(?:\.\d+)?) ?(?:z|(?:gmt|utc)?[+-](?:0\d|1[0-4]):?(?:00|30|45))$/;
/** A share of a day. Two decimals would be a clock time, as in `0.30`. */
const DAY_FRACTION = /^0[.,](\d|\d{3,})$/;
const CLOCK_FORMS = [
  /^(\d\d?)[:.h](\d\d)(?:[:.](\d\d)(?:[.,]\d+)?)?$/,
  /^(\d\d?)[点时](?:(\d\d?)分?(?:(\d\d?)秒)?|钟|整)?$/,
  /^(\d\d?)(\d\d)$/,
  /^(\d\d?)h$/,
];
const BARE_HOUR = /^(\d\d?)$/;

/** Returns null where the hour contradicts the period, or would lie in the next day. */
function applyDayPeriod(hour: number, period: string): number | null {
  if (period === '中午') {
    return hour <= 2 ? hour + 12 : hour;
  }
  if (period === '晚上' && (hour < 5 || hour === 12)) {
    return null;
  }
  if (/^(?:p|下午|傍晚|晚上)/.test(period)) {
    return hour < 12 ? hour + 12 : hour;
  }
  return hour <= 12 ? hour % 12 : null;
}

function formatTime(hour: number, minute: number, second: number): string | null {
  return hour < 24 && minute < 60 && second < 60
    ? [hour, minute, second].map(part => String(part).padStart(2, '0')).join(':')
    : null;
}

function formatDayFraction(fractionDigits: string): string | null {
  const seconds = Math.round(Number(`0.${fractionDigits}`) * DAY_SECONDS);
  return formatTime(Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60);
}

/** Returns `HH:mm:ss`, or null for text that is not a time of day. */
export function parseTimeCell(cell: string): string | null {
  if (cell.length > MAX_CELL_LENGTH) {
    return null;
  }
  const text = cell.normalize('NFKC').toLowerCase().trim();
  const fractionDigits = DAY_FRACTION.exec(text)?.[1];
  if (fractionDigits) {
    return formatDayFraction(fractionDigits);
  }
  const period = DAY_PERIOD.exec(text)?.[0];
  const clockText = text
    .replace(DATE_PREFIX, '')
    .replace(OFFSET_SUFFIX, '$1')
    .replace(DAY_PERIOD, '')
    .replace('点半', '点30')
    .trim();
  const forms = period ? [...CLOCK_FORMS, BARE_HOUR] : CLOCK_FORMS;
  const match = forms.find(form => form.test(clockText))?.exec(clockText);
  if (!match) {
    return null;
  }
  const [, hourDigits, minuteDigits = '0', secondDigits = '0'] = match;
  const hour = period ? applyDayPeriod(Number(hourDigits), period) : Number(hourDigits);
  return hour === null ? null : formatTime(hour, Number(minuteDigits), Number(secondDigits));
}

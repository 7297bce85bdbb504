import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { zhCN } from 'date-fns/locale/zh-CN';

import { getMonthKey, getYear, parseDateKey, parseTimeOfDay } from '../domain/dates';
import type { Period } from '../domain/periods';
import type { DateKey, Language, LocalizedText } from '../domain/types';

const LOCALES: Record<Language, Locale> = { en: enUS, zh: zhCN };

const PATTERNS = {
  day: { en: 'd', zh: 'd日' },
  monthDay: { en: 'MMMM d', zh: 'M月d日' },
  shortMonthDay: { en: 'MMM d', zh: 'M月d日' },
  fullDate: { en: 'MMMM d, yyyy', zh: 'yyyy年M月d日' },
  shortFullDate: { en: 'MMM d, yyyy', zh: 'yyyy年M月d日' },
  weekdayMonthDay: { en: 'EEEE, MMMM d', zh: 'M月d日 EEEE' },
  weekdayFullDate: { en: 'EEE, MMM d, yyyy', zh: 'yyyy年M月d日 EEE' },
  weekday: { en: 'EEE', zh: 'EEE' },
  weekdayHeading: { en: 'EEE', zh: 'EEEEE' },
  weekdayInitial: { en: 'EEEEE', zh: 'EEEEE' },
  month: { en: 'MMMM', zh: 'M月' },
  shortMonth: { en: 'MMM', zh: 'M月' },
  monthInitial: { en: 'MMMMM', zh: 'M' },
  monthYear: { en: 'MMMM yyyy', zh: 'yyyy年M月' },
  year: { en: 'yyyy', zh: 'yyyy年' },
} satisfies Record<string, LocalizedText>;

const HOUR_PATTERNS: LocalizedText = { en: 'h aaa', zh: 'H点左右' };

export type DateStyle = keyof typeof PATTERNS;

export function formatDate(dateKey: DateKey, style: DateStyle, language: Language): string {
  return format(parseDateKey(dateKey), PATTERNS[style][language], { locale: LOCALES[language] });
}

export function formatHour(hour: number, language: Language): string {
  const date = parseTimeOfDay(`${String(hour).padStart(2, '0')}:00`);
  return format(date, HOUR_PATTERNS[language], { locale: LOCALES[language] });
}

function formatWeek({ startKey, endKey }: Period, language: Language, todayKey: DateKey): string {
  const join = (startStyle: DateStyle, endStyle: DateStyle): string =>
    `${formatDate(startKey, startStyle, language)} – ${formatDate(endKey, endStyle, language)}`;
  if (getYear(startKey) !== getYear(todayKey)) {
    const hasYearFirst = language === 'zh';
    if (getYear(startKey) !== getYear(endKey)) {
      return join('shortFullDate', 'shortFullDate');
    }
    return hasYearFirst
      ? join('shortFullDate', 'shortMonthDay')
      : join('shortMonthDay', 'shortFullDate');
  }
  return getMonthKey(startKey) === getMonthKey(endKey)
    ? join('monthDay', 'day')
    : join('shortMonthDay', 'shortMonthDay');
}

/** A day or a week names its year only when that is not the year of `todayKey`. */
export function formatPeriod(period: Period, language: Language, todayKey: DateKey): string {
  const { unit, startKey } = period;
  switch (unit) {
    case 'day': {
      const isThisYear = getYear(startKey) === getYear(todayKey);
      return formatDate(startKey, isThisYear ? 'weekdayMonthDay' : 'weekdayFullDate', language);
    }
    case 'week':
      return formatWeek(period, language, todayKey);
    case 'month':
      return formatDate(startKey, 'monthYear', language);
    case 'year':
      return formatDate(startKey, 'year', language);
  }
}

import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { memoizeByText } from './memoize';
import type { DateKey, MonthKey, WallClockTime } from './types';

const WALL_CLOCK_PATTERN =
  /^[1-9]\d\d\d-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d$/;

export function toDateKey(date: Date): DateKey {
  return createDateKey(createMonthKey(date.getFullYear(), date.getMonth()), date.getDate());
}

/** Returns `HH:mm`. */
export function toTimeOfDay(date: Date): string {
  return lightFormat(date, 'HH:mm');
}

export function toWallClockTime(date: Date): WallClockTime {
  return lightFormat(date, "yyyy-MM-dd'T'HH:mm:ss");
}

export function getYear(key: MonthKey | DateKey): number {
  return Number(key.slice(0, 4));
}

/** 0 for January. */
function getMonthIndex(key: MonthKey | DateKey): number {
  return Number(key.slice(5, 7)) - 1;
}

export function getDayOfMonth(dateKey: DateKey): number {
  return Number(dateKey.slice(8, 10));
}

/** `monthIndex` may lie outside 0 to 11: 12 is January of the next year. */
export function createMonthKey(year: number, monthIndex: number): MonthKey {
  const yearOffset = Math.floor(monthIndex / 12);
  return `${year + yearOffset}-${String(monthIndex - yearOffset * 12 + 1).padStart(2, '0')}`;
}

export function createDateKey(monthKey: MonthKey, day: number): DateKey {
  return `${monthKey}-${String(day).padStart(2, '0')}`;
}

/** Returns local noon of the date, a time that no daylight-saving change skips. */
export function parseDateKey(dateKey: DateKey): Date {
  return new Date(getYear(dateKey), getMonthIndex(dateKey), getDayOfMonth(dateKey), 12);
}

/** Returns the instant at which the local clock shows `timeOfDay` (`HH:mm`) on the date. */
export function parseLocalTime(dateKey: DateKey, timeOfDay: string): Date {
  return parseISO(`${dateKey}T${timeOfDay}`);
}

/** Returns `timeOfDay` (`HH:mm`) on a date on which no time zone skips an hour. */
export function parseTimeOfDay(timeOfDay: string): Date {
  return parseLocalTime('2025-01-15', timeOfDay);
}

export function getMonthKey(dateKey: DateKey): MonthKey {
  return dateKey.slice(0, 7);
}

export function getFirstDateKey(monthKey: MonthKey): DateKey {
  return `${monthKey}-01`;
}

export const countDaysInMonth = memoizeByText((monthKey: MonthKey): number =>
  getDaysInMonth(parseDateKey(getFirstDateKey(monthKey))),
);

export function getLastDateKey(monthKey: MonthKey): DateKey {
  return createDateKey(monthKey, countDaysInMonth(monthKey));
}

export function getDateKey(time: WallClockTime): DateKey {
  return time.slice(0, 10);
}

/** Returns `HH:mm`. */
export function getTimeOfDay(time: WallClockTime): string {
  return time.slice(11, 16);
}

export function replaceDate(time: WallClockTime, dateKey: DateKey): WallClockTime {
  return dateKey + time.slice(10);
}

export function replaceTimeOfDay(time: WallClockTime, timeOfDay: string): WallClockTime {
  return `${getDateKey(time)}T${timeOfDay}:00`;
}

export function shiftDateKey(dateKey: DateKey, dayCount: number): DateKey {
  return toDateKey(addDays(parseDateKey(dateKey), dayCount));
}

export function shiftMonthKey(monthKey: MonthKey, monthCount: number): MonthKey {
  return createMonthKey(getYear(monthKey), getMonthIndex(monthKey) + monthCount);
}

/** Positive when `endKey` is after `startKey`. */
export function countDaysBetween(startKey: DateKey, endKey: DateKey): number {
  return differenceInCalendarDays(parseDateKey(endKey), parseDateKey(startKey));
}

/** Checks the format, and that the date exists. */
export function isWallClockTime(text: string): boolean {
  if (!WALL_CLOCK_PATTERN.test(text)) {
    return false;
  }
  const day = getDayOfMonth(text);
  return day <= 28 || day <= countDaysInMonth(getMonthKey(text));
}

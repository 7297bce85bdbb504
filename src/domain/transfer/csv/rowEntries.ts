// Turns one row into entries, filling in the defaults.
import { deriveBaseKcal, estimateCalories } from '../../calories';
import { getDateKey } from '../../dates';
import { getError, type Result } from '../../result';
import type { DateKey, Drink, Entry, Serving, Timestamp, WallClockTime } from '../../types';
import { parseName, parseNote, type TextError } from '../../validation';
import type { Column, DateOrder } from '../types';
import type { CellParsers } from './cellParsers';
import type { DrinkFinder } from './knownDrinks';
import type { RowReader } from './rowReader';
import { readServing, readType } from './rowServing';

export type RowContext = {
  parsers: CellParsers;
  findDrink: DrinkFinder;
  dateOrder: DateOrder | undefined;
  maxDateKey: DateKey;
  defaultBrand: string;
  hasRowTotals: boolean;
  createId: () => string;
  createTimestamp: () => Timestamp;
};

const DEFAULT_TIME = '12:00:00';

/** The time column takes precedence over a time in the date cell. */
function readTime(reader: RowReader, parsers: CellParsers, timeInDateCell: string): string {
  const timeCell = reader.getValue('time');
  const text = timeCell || timeInDateCell;
  if (text === '') {
    return reader.applyDefault('time', DEFAULT_TIME);
  }
  const time = parsers.time(text);
  if (time === null) {
    reader.reject(timeCell ? 'time' : 'date', 'invalid_time');
  }
  return time ?? DEFAULT_TIME;
}

function readConsumedAt(reader: RowReader, context: RowContext): WallClockTime {
  const { parsers, dateOrder, maxDateKey } = context;
  const date = reader.parseValue('date', parsers.date);
  if (!date) {
    reader.reject('date', 'missing_value');
    return '';
  }
  const dateKey = dateOrder ? date.keys[dateOrder] : (date.keys.day_first ?? date.keys.month_first);
  if (dateKey === null || dateKey > maxDateKey) {
    reader.reject('date', dateKey === null ? 'invalid_date' : 'future_date');
  }
  return `${dateKey}T${readTime(reader, parsers, date.timeText)}`;
}

function checkLength(reader: RowReader, column: Column, text: Result<string, TextError>): void {
  if (getError(text) === 'too_long') {
    reader.reject(column, 'too_long');
  }
}

function readNames(reader: RowReader, defaultBrand: string): Pick<Entry, 'brand' | 'name'> {
  const brand = reader.getText('brand') || reader.applyDefault('brand', defaultBrand);
  const name = reader.getText('name');
  checkLength(reader, 'brand', parseName(brand));
  checkLength(reader, 'name', parseName(name));
  if (name === '') {
    reader.reject('name', 'missing_value');
  }
  return { brand, name };
}

function readCalories(
  reader: RowReader,
  parsers: CellParsers,
  serving: Serving,
  drink: Drink | undefined,
): Pick<Entry, 'kcal' | 'kcalOverridden' | 'baseKcal'> {
  const givenKcal = reader.parseValue('kcal', parsers.kcal);
  const kcal =
    givenKcal ?? reader.applyDefault('kcal', drink ? estimateCalories(drink.baseKcal, serving) : 0);
  return {
    kcal,
    kcalOverridden: givenKcal !== undefined || !drink,
    baseKcal: drink?.baseKcal ?? deriveBaseKcal(kcal, serving),
  };
}

/** Returns one price for each cup. A row's total is split so that the cents add up. */
function readCupPrices(reader: RowReader, { parsers, hasRowTotals }: RowContext): number[] {
  const cents = reader.parseValue('price', parsers.price) ?? reader.applyDefault('price', 0);
  const quantity = reader.parseValue('quantity', parsers.quantity) ?? 1;
  return Array.from({ length: quantity }, (_, index) =>
    hasRowTotals ? Math.floor((cents + index) / quantity) : cents,
  );
}

function readNote(reader: RowReader): string {
  const lines = [reader.getText('note'), ...reader.unknownOptionLines];
  const note = lines.filter(line => line !== '').join('\n');
  checkLength(reader, 'note', parseNote(note));
  return note;
}

/** Returns one entry for each cup, or none if the row has a fault, which `reader.error` names. */
export function readRowEntries(reader: RowReader, context: RowContext): Entry[] {
  const { parsers } = context;
  const consumedAt = readConsumedAt(reader, context);
  const { brand, name } = readNames(reader, context.defaultBrand);
  if (reader.error) {
    return [];
  }
  const drink = context.findDrink(brand, name);
  const type = readType(reader, parsers, drink);
  const serving = readServing(reader, parsers, type, drink);
  const cupPrices = readCupPrices(reader, context);
  const calories = readCalories(reader, parsers, serving, drink);
  const note = readNote(reader);
  if (reader.error) {
    return [];
  }
  return cupPrices.map(priceCents => {
    const createdAt = context.createTimestamp();
    return {
      id: context.createId(),
      drinkId: drink?.id ?? null,
      brand,
      name,
      type,
      imageKey: drink?.type === type ? drink.imageKey : null,
      consumedAt,
      dateKey: getDateKey(consumedAt),
      ...serving,
      priceCents,
      ...calories,
      rating: null,
      note,
      createdAt,
      updatedAt: createdAt,
    };
  });
}

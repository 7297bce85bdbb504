import type { Preferences } from '../settings';
import type { DateKey, Drink, Entry, Language } from '../types';
import type { Batch } from '../userData';

/** Receives the completed share, from 0 to 1. Long work awaits it, so the caller can repaint. */
export type ProgressCallback = (fraction: number) => Promise<void>;

/** The header of an exported file. */
export const EXPORT_COLUMNS = [
  'date',
  'time',
  'type',
  'brand',
  'name',
  'size',
  'sweetness',
  'ice',
  'milk',
  'syrup',
  'addons',
  'price',
  'kcal',
  'note',
] as const;

export type ExportColumn = (typeof EXPORT_COLUMNS)[number];
/** The import also reads a number of cups. */
export type Column = ExportColumn | 'quantity';

export type DateOrder = 'day_first' | 'month_first';

export type ImportOptions = {
  customDrinks: readonly Drink[];
  /** The language of a filled-in brand. */
  language: Language;
  now: Date;
  /** The user's answer to an `ambiguous_dates` result. */
  dateOrder?: DateOrder;
  createId: () => string;
};

/** Why nothing in a file can be imported. */
export type ImportRefusal =
  /** The file has no content, or a header and no rows. */
  | { code: 'empty' }
  /** The file is a workbook, UTF-16 text or other binary data. */
  | { code: 'not_utf8' }
  /** No row near the top holds column titles. */
  | { code: 'no_header' }
  /** The header lacks a required column. */
  | { code: 'missing_column'; column: 'date' | 'name' }
  /** A quoted cell is not closed properly, so the rows after it cannot be told apart. */
  | { code: 'broken_quotes'; rowNumber: number }
  /** The file starts as a backup, but is truncated or malformed. */
  | { code: 'damaged_backup' }
  /** The file is JSON, but not a backup of this app. */
  | { code: 'not_a_backup' }
  /** A later version of the app wrote the backup. */
  | { code: 'newer_version' }
  /** The file holds more than `maxCount` entries. */
  | { code: 'too_many_entries'; maxCount: number };

export type RowErrorCode =
  /** The date or name cell is empty. */
  | 'missing_value'
  /** The text is not a date, or the date does not exist. */
  | 'invalid_date'
  /** The date has a day and a month only. */
  | 'missing_year'
  /** The date is later than tomorrow. */
  | 'future_date'
  /** The text is not a time of day. */
  | 'invalid_time'
  /** The text is not one unambiguous number; for a quantity, not a whole number of cups. */
  | 'invalid_number'
  /** The number is below 0. */
  | 'negative_number'
  /** The price, calories or quantity is above the app's limit. */
  | 'too_large'
  /** The brand, name or note is longer than the app's limit. */
  | 'too_long'
  /** The row has more cells than the header, so its cells may be shifted. */
  | 'extra_cells'
  /** A backup's entry is malformed. */
  | 'invalid_entry'
  /** A backup's custom drink is malformed. */
  | 'invalid_drink'
  /** A backup's preferences are malformed. */
  | 'invalid_preferences';

/** The first fault of a row or record that is left out. */
export type RowError = {
  /** The row as a spreadsheet numbers it, or the record's position in its backup list, from 1. */
  rowNumber: number;
  /** Null for `extra_cells` and for a backup's records. */
  column: Column | null;
  code: RowErrorCode;
  /** The offending text, shortened for display; for a backup's record, its name. May be empty. */
  value: string;
};

export type ImportFile = {
  kind: 'backup' | 'csv';
  entries: Entry[];
  drinks: Drink[];
  /** Only the preferences that the file sets. */
  preferences: Partial<Preferences>;
  /** False for a backup that was made while some stored data was unreadable. */
  isComplete: boolean;
  rowErrors: RowError[];
  /** The titles of the columns that were not read; a column without a title has its letter. */
  unknownColumns: string[];
  /** The columns in which at least one entry took a default. */
  defaultedColumns: ExportColumn[];
  /** Rows with an unknown topping, syrup or other option (soy milk), which was kept in the note. */
  unknownOptionRowCount: number;
  /** Rows with a quantity above 1, which became one entry a cup. */
  multiCupRowCount: number;
};

export type ImportReadResult =
  | { status: 'refused'; refusal: ImportRefusal }
  /** `exampleText` is a date in the file; the keys are its two readings. */
  | { status: 'ambiguous_dates'; exampleText: string; dayFirstKey: DateKey; monthFirstKey: DateKey }
  | { status: 'ready'; file: ImportFile };

export type MergeCounts = { addedCount: number; updatedCount: number; existingCount: number };

export type ImportSummary = {
  entries: MergeCounts;
  drinks: MergeCounts;
  restoredPreferenceCount: number;
};

export type ImportPlan = { batch: Batch; summary: ImportSummary };

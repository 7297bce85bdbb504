// Prints what the app would import from a backup or CSV file.
import { randomUUID } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { MAX_IMPORT_BYTES } from '../src/domain/limits';
import { readImportFile } from '../src/domain/transfer/readImportFile';
import { createRefusal } from '../src/domain/transfer/results';
import type {
  DateOrder,
  ImportFile,
  ImportReadResult,
  ImportRefusal,
  RowError,
  RowErrorCode,
} from '../src/domain/transfer/types';

const USAGE = 'Usage: npm run -s inspect-import -- FILE [--date-order day_first|month_first]';
const DATE_ORDERS: DateOrder[] = ['day_first', 'month_first'];
/** These fields are generated when a CSV file is read, and so differ between runs. */
const OMITTED_FIELDS = new Set(['id', 'createdAt', 'updatedAt']);

const ROW_ERROR_CAUSES: Record<RowErrorCode, string> = {
  missing_value: 'is empty, but required',
  invalid_date: 'is not an existing date',
  missing_year: 'has no year',
  future_date: 'is in the future',
  invalid_time: 'does not hold a valid time of day',
  invalid_number: 'is not a valid, unambiguous number',
  negative_number: 'is negative',
  too_large: 'is above the limit',
  too_long: 'is too long',
  extra_cells: 'has more cells than the header; quote any cell that contains the separator',
  invalid_entry: 'is not a valid entry',
  invalid_drink: 'is not a valid custom drink',
  invalid_preferences: 'is not a valid set of preferences',
};

function describeRefusal(refusal: ImportRefusal): string {
  switch (refusal.code) {
    case 'empty':
      return 'The file has no rows to import.';
    case 'not_utf8':
      return 'The file is not UTF-8 text. Save it as "CSV UTF-8".';
    case 'no_header':
      return 'No header row was found. Add a row with the column titles "date" and "name".';
    case 'missing_column':
      return `The header has no "${refusal.column}" column.`;
    case 'broken_quotes':
      return `Row ${refusal.rowNumber} has a quoted cell that is not closed properly.`;
    case 'damaged_backup':
      return 'The backup is truncated or malformed.';
    case 'not_a_backup':
      return 'The file is JSON, but not a Cupful backup.';
    case 'newer_version':
      return 'A newer version of the app wrote the backup. Update the app.';
    case 'too_many_entries':
      return `The file holds more than ${refusal.maxCount} entries.`;
  }
}

function describeRowError({ rowNumber, column, code, value }: RowError, file: ImportFile): string {
  const subject = `${column ? `${column} ` : ''}"${value}"`;
  const location = `${file.kind === 'csv' ? 'Row' : 'Record'} ${rowNumber}`;
  return `${location}: ${subject} ${ROW_ERROR_CAUSES[code]}.`;
}

function listNotices(file: ImportFile): string[] {
  const notices: [label: string, detail: string | number][] = [
    ['Columns not read', file.unknownColumns.join(', ')],
    ['Columns with defaults', file.defaultedColumns.join(', ')],
    ['Rows with an unknown option kept in the note', file.unknownOptionRowCount],
    ['Rows split into one entry a cup', file.multiCupRowCount],
    ['Custom drinks', file.drinks.length],
    ['Incomplete backup', file.isComplete ? '' : 'some stored data was unreadable'],
  ];
  return notices.filter(([, detail]) => detail).map(([label, detail]) => `${label}: ${detail}`);
}

function printReport(entries: ImportFile['entries'], errors: string[]): void {
  const omitFields = (key: string, value: unknown): unknown =>
    OMITTED_FIELDS.has(key) ? undefined : value;
  console.log(JSON.stringify({ entries, errors }, omitFields, 2));
}

function printFailure(message: string): void {
  printReport([], [message]);
  process.exitCode = 1;
}

async function readFile(path: string, dateOrder?: DateOrder): Promise<ImportReadResult> {
  if (statSync(path).size > MAX_IMPORT_BYTES) {
    throw new Error(`The file is larger than ${MAX_IMPORT_BYTES} bytes.`);
  }
  const bytes = readFileSync(path);
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return createRefusal({ code: 'not_utf8' });
  }
  return readImportFile(
    text,
    { customDrinks: [], language: 'en', now: new Date(), dateOrder, createId: randomUUID },
    async () => undefined,
  );
}

async function inspectImport(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { 'date-order': { type: 'string' } },
    allowPositionals: true,
  });
  const [path] = positionals;
  const dateOrder = DATE_ORDERS.find(order => order === values['date-order']);
  if (!path || positionals.length > 1 || dateOrder !== values['date-order']) {
    throw new Error(USAGE);
  }
  const result = await readFile(path, dateOrder);
  if (result.status === 'refused') {
    printFailure(describeRefusal(result.refusal));
  } else if (result.status === 'ambiguous_dates') {
    printFailure(
      `The date "${result.exampleText}" is ambiguous. Pass --date-order day_first for ` +
        `${result.dayFirstKey}, or --date-order month_first for ${result.monthFirstKey}.`,
    );
  } else {
    const { file } = result;
    printReport(
      file.entries,
      file.rowErrors.map(error => describeRowError(error, file)),
    );
    listNotices(file).forEach(notice => console.error(notice));
  }
}

inspectImport().catch((error: Error) => printFailure(error.message));

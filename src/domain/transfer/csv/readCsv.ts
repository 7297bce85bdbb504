import { getBrand, UNBRANDED_ID } from '../../brands';
import { shiftDateKey, toDateKey } from '../../dates';
import { MAX_IMPORT_ENTRY_COUNT } from '../../limits';
import { createValid } from '../../result';
import type { Timestamp } from '../../types';
import { scaleProgress, visitItems } from '../progress';
import { createEmptyFile, createRefusal, TOO_MANY_ENTRIES, truncateValue } from '../results';
import {
  EXPORT_COLUMNS,
  type ExportColumn,
  type ImportOptions,
  type ImportReadResult,
  type ProgressCallback,
} from '../types';
import { createCellParsers } from './cellParsers';
import { inferDateOrder } from './dateOrder';
import { createDrinkFinder } from './knownDrinks';
import { readRowEntries, type RowContext } from './rowEntries';
import { RowReader } from './rowReader';
import { readTable, type Row, type Table } from './table';
import { createExtraCellCheck, listUnknownColumns } from './tableShape';

const TABLE_PHASE_END = 0.25;
const DATE_PHASE_END = 0.4;

/** Timestamps ascend and end before `now`, so that cups of one minute keep the file's order. */
function createTimestampSequence(now: Date): () => Timestamp {
  let milliseconds = now.getTime() - MAX_IMPORT_ENTRY_COUNT;
  return () => new Date(milliseconds++).toISOString();
}

async function readEntries(
  table: Table,
  context: RowContext,
  onProgress: ProgressCallback,
): Promise<ImportReadResult> {
  const file = createEmptyFile('csv');
  const defaultedColumns = new Set<ExportColumn>();
  const hasExtraCells = createExtraCellCheck(table);
  const isOverLimit = (): boolean => file.entries.length > MAX_IMPORT_ENTRY_COUNT;
  const readRow = (row: Row): void => {
    if (isOverLimit()) {
      return;
    }
    if (hasExtraCells(row)) {
      const value = truncateValue(row.cells.join(table.delimiter).trim());
      file.rowErrors.push({ rowNumber: row.rowNumber, column: null, code: 'extra_cells', value });
      return;
    }
    const reader = new RowReader(table, row);
    const entries = readRowEntries(reader, context);
    if (reader.error) {
      file.rowErrors.push(reader.error);
      return;
    }
    file.entries.push(...entries);
    file.multiCupRowCount += entries.length > 1 ? 1 : 0;
    file.unknownOptionRowCount += reader.unknownOptionLines.length > 0 ? 1 : 0;
    reader.defaultedColumns.forEach(column => defaultedColumns.add(column));
  };
  await visitItems(table.rows, readRow, onProgress);
  if (isOverLimit()) {
    return createRefusal(TOO_MANY_ENTRIES);
  }
  file.unknownColumns = listUnknownColumns(table);
  file.defaultedColumns = EXPORT_COLUMNS.filter(column => defaultedColumns.has(column));
  return { status: 'ready', file };
}

export async function readCsv(
  text: string,
  options: ImportOptions,
  onProgress: ProgressCallback,
): Promise<ImportReadResult> {
  const tableResult = await readTable(text, scaleProgress(onProgress, 0, TABLE_PHASE_END));
  if (!tableResult.isValid) {
    return createRefusal(tableResult.error);
  }
  const table = tableResult.value;
  // After a flight west, the log can hold an entry that lies in the device's tomorrow.
  const maxDateKey = shiftDateKey(toDateKey(options.now), 1);
  const parsers = createCellParsers(table.delimiter, Number(maxDateKey.slice(0, 4)));
  const dateOrder = options.dateOrder
    ? createValid(options.dateOrder)
    : await inferDateOrder(
        table.rows.map(row => new RowReader(table, row).getValue('date')),
        parsers.date,
        scaleProgress(onProgress, TABLE_PHASE_END, DATE_PHASE_END),
      );
  if (!dateOrder.isValid) {
    return { status: 'ambiguous_dates', ...dateOrder.error };
  }
  const context: RowContext = {
    parsers,
    findDrink: createDrinkFinder(options.customDrinks),
    dateOrder: dateOrder.value,
    maxDateKey,
    defaultBrand: getBrand(UNBRANDED_ID).name[options.language],
    hasRowTotals: table.header.hasRowTotals,
    createId: options.createId,
    createTimestamp: createTimestampSequence(options.now),
  };
  return readEntries(table, context, scaleProgress(onProgress, DATE_PHASE_END, 1));
}

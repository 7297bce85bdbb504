import type { Result } from '../../result';
import { truncateValue } from '../results';
import type { Column, ExportColumn, RowError, RowErrorCode } from '../types';
import { unescapeFormula } from './format';
import type { Row, Table } from './table';
import { isPlaceholder } from './vocabulary';

/** Gives access to one row's cells, and records what reading them found. */
export class RowReader {
  /** The first fault. Once it is set, the values read from the row are not used. */
  error: RowError | undefined;
  readonly defaultedColumns: ExportColumn[] = [];
  /** One `title: text` line for each cell with an unknown option. */
  readonly unknownOptionLines: string[] = [];
  private readonly table: Table;
  private readonly row: Row;

  constructor(table: Table, row: Row) {
    this.table = table;
    this.row = row;
  }

  hasColumn(column: Column): boolean {
    return this.table.header.indexes[column] !== undefined;
  }

  private getCell(column: Column): string {
    const index = this.table.header.indexes[column];
    return index === undefined ? '' : (this.row.cells[index] ?? '');
  }

  /** Returns a cell that is to be parsed; a placeholder such as `-` is returned as empty. */
  getValue(column: Column): string {
    const cell = this.getCell(column).trim();
    return isPlaceholder(cell) ? '' : cell;
  }

  /** Returns a cell of free text. */
  getText(column: Column): string {
    return unescapeFormula(
      this.table.isVerbatim ? this.getCell(column) : this.getValue(column).replaceAll('\r\n', '\n'),
    );
  }

  reject(column: Column, code: RowErrorCode): void {
    const value = truncateValue(this.getCell(column).trim());
    this.error ??= { rowNumber: this.row.rowNumber, column, code, value };
  }

  /** Records that `column` takes a default, and returns `value`. */
  applyDefault<Value>(column: ExportColumn, value: Value): Value {
    this.defaultedColumns.push(column);
    return value;
  }

  /** Returns undefined for an empty cell, and for one that `parse` rejects. */
  parseValue<Value>(
    column: Column,
    parse: (cell: string) => Result<Value, RowErrorCode>,
  ): Value | undefined {
    const cell = this.getValue(column);
    if (cell === '') {
      return undefined;
    }
    const result = parse(cell);
    if (result.isValid) {
      return result.value;
    }
    this.reject(column, result.error);
    return undefined;
  }

  keepUnknownOption(column: Column, text: string): void {
    const { titles, indexes } = this.table.header;
    if (text !== '') {
      this.unknownOptionLines.push(`${titles[indexes[column] ?? -1]}: ${text}`);
    }
  }
}

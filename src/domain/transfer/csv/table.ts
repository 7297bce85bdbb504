// Splits CSV text into a header and rows of cells.
import Papa from 'papaparse';

import { MAX_IMPORT_ENTRY_COUNT } from '../../limits';
import { createInvalid, createValid, type Result } from '../../result';
import { TOO_MANY_ENTRIES } from '../results';
import type { ImportRefusal, ProgressCallback } from '../types';
import { BYTE_ORDER_MARK, EXPORT_HEADER } from './format';
import { countKnownColumns, findMissingColumn, parseHeader, type Header } from './header';
import { parseRowChunk } from './rowChunks';

export type Row = { rowNumber: number; cells: string[] };

export type Table = {
  header: Header;
  /** The rows below the header, without empty rows, totals and repeats of the header. */
  rows: Row[];
  delimiter: string;
  /** True for a file as the app exported it, in which white space around text is content. */
  isVerbatim: boolean;
};

type Layout = { header: Header; headerRowNumber: number; delimiter: string };

const DELIMITERS = [',', ';', '\t', '|', '，'];
const HEADER_SEARCH_LENGTH = 20_000;
const HEADER_SEARCH_ROW_COUNT = 50;
/** Excel's separator hint, which a spreadsheet does not show as a row. */
const SEPARATOR_HINT = /^"?sep=(.)"?\r?\n/i;
const TOTAL_LABEL =
  /^\s*(?:(?:grand |sub-?)?totals?|sum|合计|总计|小计|总和|共计|汇总)\s*[:：]?\s*$/i;
const EXPORT_START = new RegExp(`^${EXPORT_HEADER}\\r?\\n`);

export function hasText(cell: string): boolean {
  return cell.trim() !== '';
}

/** Papa Parse takes a quote as literal text unless it is the first character of its cell. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(' "')) {
    return text;
  }
  const escapedDelimiter = delimiter.replace(/[\\\]^]/, '\\$&');
  const quotedCell = new RegExp(`(^|[${escapedDelimiter}]) *("[^"]*(?:""[^"]*)*")`, 'gm');
  return text.replace(quotedCell, '$1$2');
}

/** A header with both required columns outranks any header that lacks one. */
function scoreHeader(header: Header): number {
  return countKnownColumns(header) + (findMissingColumn(header) ? 0 : 100);
}

/** Finds the delimiter and the row that give the best header. */
function findLayout(text: string, delimiters: string[]): Layout | undefined {
  const start = text.slice(0, HEADER_SEARCH_LENGTH);
  let bestLayout: Layout | undefined;
  for (const delimiter of delimiters) {
    const { data } = Papa.parse<string[]>(removeSpacesBeforeQuotes(start, delimiter), {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    data.forEach((cells, index) => {
      const header = parseHeader(cells);
      if (scoreHeader(header) > (bestLayout ? scoreHeader(bestLayout.header) : 0)) {
        bestLayout = { header, headerRowNumber: index + 1, delimiter };
      }
    });
  }
  return bestLayout;
}

function isDataRow(cells: string[], { titles, indexes }: Header): boolean {
  if (/\d/.test(cells[indexes.date ?? -1] ?? '')) {
    return true;
  }
  const firstText = cells.find(hasText);
  if (firstText === undefined || TOTAL_LABEL.test(firstText)) {
    return false;
  }
  // A header in the middle of a file starts a second file that was appended to it.
  return !titles.every((title, index) => cells[index]?.trim() === title);
}

async function readRows(
  text: string,
  { header, headerRowNumber, delimiter }: Layout,
  onProgress: ProgressCallback,
): Promise<Result<Row[], ImportRefusal>> {
  const rows: Row[] = [];
  let rowNumber = 0;
  let offset = 0;
  while (offset < text.length) {
    const chunk = parseRowChunk(text, offset, delimiter);
    if (chunk.brokenRowIndex !== undefined) {
      return createInvalid({
        code: 'broken_quotes',
        rowNumber: rowNumber + chunk.brokenRowIndex + 1,
      });
    }
    for (const cells of chunk.rows) {
      rowNumber += 1;
      if (rowNumber > headerRowNumber && isDataRow(cells, header)) {
        rows.push({ rowNumber, cells });
      }
    }
    if (rows.length > MAX_IMPORT_ENTRY_COUNT) {
      return createInvalid(TOO_MANY_ENTRIES);
    }
    offset = chunk.endOffset;
    await onProgress(offset / text.length);
  }
  return rows.length > 0 ? createValid(rows) : createInvalid({ code: 'empty' });
}

export async function readTable(
  fileText: string,
  onProgress: ProgressCallback,
): Promise<Result<Table, ImportRefusal>> {
  const content = fileText.startsWith(BYTE_ORDER_MARK) ? fileText.slice(1) : fileText;
  const isVerbatim = EXPORT_START.test(content) && content.trimEnd().endsWith('"');
  // Rows are split at \n. Papa Parse skips a \r after a closing quote, and other cells are trimmed.
  const lines = isVerbatim ? content : content.replace(/\r(?!\n)/g, '\n');
  const [hintLine = '', hintedDelimiter] = SEPARATOR_HINT.exec(lines) ?? [];
  const text = lines.slice(hintLine.length);

  const layout = findLayout(text, hintedDelimiter ? [hintedDelimiter] : DELIMITERS);
  if (!layout) {
    return createInvalid({ code: 'no_header' });
  }
  const { header, delimiter } = layout;
  const column = findMissingColumn(header);
  if (column) {
    return createInvalid({ code: 'missing_column', column });
  }
  const tableText = isVerbatim ? text : removeSpacesBeforeQuotes(text, delimiter);
  const rows = await readRows(tableText, layout, onProgress);
  return rows.isValid ? createValid({ header, rows: rows.value, delimiter, isVerbatim }) : rows;
}

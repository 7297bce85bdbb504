// Splits CSV text into a header and rows of cells.
import Papa from 'papaparse';

import { MAX_IMPORT_ENTRY_COUNT } from '../../limits';
import { createInvalid, createValid, type Result } from '../../result';
import { TOO_MANY_ENTRIES } from '../results';
import type { ImportRefusal } from '../types';
import { BYTE_ORDER_MARK, EXPORT_HEADER } from './format';
import { countKnownColumns, findMissingColumn, parseHeader, type Header } from './header';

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
const SEPARATOR_HINT = /^"?sep=(.)"?\n/i;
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
  // A header in the middle of a file starts a second file that was appended to it.
  const isRepeatedHeader = titles.every((title, index) => cells[index]?.trim() === title);
  return firstText !== undefined && !TOTAL_LABEL.test(firstText) && !isRepeatedHeader;
}

function readRows(text: string, layout: Layout): Result<Row[], ImportRefusal> {
  const rows: Row[] = [];
  let rowNumber = 0;
  let refusal: ImportRefusal | undefined;
  Papa.parse<string[]>(text, {
    delimiter: layout.delimiter,
    newline: '\n',
    // The fast mode splits the whole text before the first step, which delays a refusal.
    fastMode: false,
    step: ({ data: cells, errors }, parser) => {
      rowNumber += 1;
      if (errors.length > 0) {
        refusal = { code: 'broken_quotes', rowNumber };
      } else if (rowNumber > layout.headerRowNumber && isDataRow(cells, layout.header)) {
        rows.push({ rowNumber, cells });
        refusal = rows.length > MAX_IMPORT_ENTRY_COUNT ? TOO_MANY_ENTRIES : undefined;
      }
      if (refusal) {
        parser.abort();
      }
    },
  });
  if (refusal) {
    return createInvalid(refusal);
  }
  return rows.length > 0 ? createValid(rows) : createInvalid({ code: 'empty' });
}

export function readTable(fileText: string): Result<Table, ImportRefusal> {
  const content = fileText.startsWith(BYTE_ORDER_MARK) ? fileText.slice(1) : fileText;
  const isVerbatim = EXPORT_START.test(content) && content.trimEnd().endsWith('"');
  // In an export every row ends with a quote, and Papa Parse skips the \r between it and the \n.
  const lines = isVerbatim ? content : content.replace(/\r\n?/g, '\n');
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
  const rows = readRows(isVerbatim ? text : removeSpacesBeforeQuotes(text, delimiter), layout);
  return rows.isValid ? createValid({ header, rows: rows.value, delimiter, isVerbatim }) : rows;
}

// The parts of the exported format that the export and the import share.
import Papa from 'papaparse';

import { EXPORT_COLUMNS } from '../types';

export const BYTE_ORDER_MARK = '\ufeff';
export const ROW_SEPARATOR = '\r\n';
export const ADD_ON_SEPARATOR = '|';

/** Also matches after apostrophes, so that text such as `'=1` survives `unescapeFormula`. */
const FORMULA_START = /^'*[=+\-@\t\r]/;

/** Quotes every cell, and puts an apostrophe before text that a spreadsheet would evaluate. */
export function formatRows(rows: string[][]): string {
  return Papa.unparse(rows, {
    quotes: true,
    newline: ROW_SEPARATOR,
    escapeFormulae: FORMULA_START,
  });
}

export const EXPORT_HEADER = formatRows([[...EXPORT_COLUMNS]]);

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}

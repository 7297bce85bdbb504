// Finds the cells of a table that no known column accounts for.
import { hasText, type Row, type Table } from './table';

const LETTER_COUNT = 26;

/** Returns `A` for index 0 and `AA` for index 26. */
function formatColumnLetters(index: number): string {
  const prefix =
    index < LETTER_COUNT ? '' : formatColumnLetters(Math.floor(index / LETTER_COUNT) - 1);
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (index % LETTER_COUNT));
}

/** A column without a title is listed only if it has content. */
export function listUnknownColumns({ header, rows }: Table): string[] {
  const knownIndexes = new Set(Object.values(header.indexes));
  const filledIndexes = new Set<number>();
  if (header.titles.includes('')) {
    for (const { cells } of rows) {
      cells.forEach((cell, index) => hasText(cell) && filledIndexes.add(index));
    }
  }
  return header.titles.flatMap((title, index) => {
    const isUnknown = title === '' ? filledIndexes.has(index) : !knownIndexes.has(index);
    return isUnknown ? [title || formatColumnLetters(index)] : [];
  });
}

/**
 * An unquoted delimiter, as in the price `9,90`, shifts the cells after it. The surplus cell may
 * then be empty, so empty surplus cells pass only when every row of several has them.
 */
export function createExtraCellCheck({ header, rows }: Table): (row: Row) => boolean {
  const titleCount = header.titles.length;
  const narrowestWidth = rows.reduce((width, row) => Math.min(width, row.cells.length), Infinity);
  const maxWidth = rows.length > 1 ? Math.max(titleCount, narrowestWidth) : titleCount;
  return ({ cells }) => cells.length > maxWidth || cells.slice(titleCount).some(hasText);
}

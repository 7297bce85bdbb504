import Papa from 'papaparse';

import { CHUNK_SIZE } from '../progress';
import { BYTE_ORDER_MARK } from './format';

export type RowChunk = {
  rows: string[][];
  /** The index in `rows` of the first row with malformed quotes. */
  brokenRowIndex: number | undefined;
  /** The offset in the text at which the next chunk starts. */
  endOffset: number;
};

const INITIAL_WINDOW_LENGTH = 128 * 1024;

/**
 * Parses up to `CHUNK_SIZE` rows from `offset`. Only a window of the text is passed to the parser:
 * copying all the remaining text for each chunk would take quadratic time.
 */
export function parseRowChunk(text: string, offset: number, delimiter: string): RowChunk {
  // Papa Parse drops a leading byte order mark, and does not count it in `cursor`.
  const startOffset = text[offset] === BYTE_ORDER_MARK ? offset + 1 : offset;
  for (let windowLength = INITIAL_WINDOW_LENGTH; ; windowLength *= 2) {
    const windowEnd = startOffset + windowLength;
    const { data, errors, meta } = Papa.parse<string[]>(text.slice(offset, windowEnd), {
      delimiter,
      newline: '\n',
      preview: CHUNK_SIZE,
      // The fast mode would return a row that the window cuts short as if it were whole.
      fastMode: false,
    });
    if (meta.truncated || windowEnd >= text.length) {
      const endOffset = meta.truncated ? startOffset + meta.cursor : text.length;
      return { rows: data, brokenRowIndex: errors[0]?.row, endOffset };
    }
  }
}

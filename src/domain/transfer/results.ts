import { MAX_IMPORT_ENTRY_COUNT, MAX_NAME_LENGTH } from '../limits';
import type { ImportFile, ImportReadResult, ImportRefusal } from './types';

export const TOO_MANY_ENTRIES: ImportRefusal = {
  code: 'too_many_entries',
  maxCount: MAX_IMPORT_ENTRY_COUNT,
};

export function createRefusal(refusal: ImportRefusal): ImportReadResult {
  return { status: 'refused', refusal };
}

export function createEmptyFile(kind: ImportFile['kind']): ImportFile {
  return {
    kind,
    entries: [],
    drinks: [],
    preferences: {},
    isComplete: true,
    rowErrors: [],
    unknownColumns: [],
    defaultedColumns: [],
    unknownOptionRowCount: 0,
    multiCupRowCount: 0,
  };
}

/** Limits an offending value to the length of a name, for display. */
export function truncateValue(text: string): string {
  // A code point has at most two code units; the slice bounds the work for a very long text.
  const codePoints = Array.from(text.slice(0, 2 * MAX_NAME_LENGTH + 1));
  return codePoints.length > MAX_NAME_LENGTH
    ? `${codePoints.slice(0, MAX_NAME_LENGTH).join('')}…`
    : text;
}

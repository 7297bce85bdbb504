import { BACKUP_FORMAT } from './backup';
import { readCsv } from './csv/readCsv';
import { parseJson } from './json';
import { readBackup } from './readBackup';
import { createRefusal } from './results';
import type { ImportOptions, ImportReadResult, ProgressCallback } from './types';

const SNIFF_LENGTH = 1000;
/** Workbooks and UTF-16 text have a NUL in their first line. In a later line it may be a note's. */
const BINARY_START = /^[^\n]*\0/;
const JSON_START = /^[{[]/;

/** Reads a backup or a CSV file, whichever the content is. Writes nothing. */
export async function readImportFile(
  text: string,
  options: ImportOptions,
  onProgress: ProgressCallback,
): Promise<ImportReadResult> {
  // `trimStart` also removes a byte order mark.
  const content = text.trimStart();
  if (content === '') {
    return createRefusal({ code: 'empty' });
  }
  const start = content.slice(0, SNIFF_LENGTH);
  if (BINARY_START.test(start)) {
    return createRefusal({ code: 'not_utf8' });
  }
  if (JSON_START.test(start)) {
    const json = parseJson(content);
    if (json !== undefined) {
      return readBackup(json, onProgress);
    }
    if (start.includes(BACKUP_FORMAT)) {
      return createRefusal({ code: 'damaged_backup' });
    }
  }
  return readCsv(text, options, onProgress);
}

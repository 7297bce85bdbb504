import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createBackup } from '../../../src/domain/transfer/backup';
import { createCsv } from '../../../src/domain/transfer/exportCsv';
import { planImport } from '../../../src/domain/transfer/planImport';
import { readImportFile } from '../../../src/domain/transfer/readImportFile';
import { groupByMonth } from '../../support/factories';

export const NOW = new Date(2027, 0, 10, 10);
export const FIXTURE_DIRECTORY = join(__dirname, '../../fixtures');
export const ignoreProgress = async () => undefined;

let idCount = 0;

export function readFixture(path) {
  return readFileSync(join(FIXTURE_DIRECTORY, path), 'utf8');
}

export function readText(text, options = {}, onProgress = ignoreProgress) {
  const createId = () => `imported-${++idCount}`;
  return readImportFile(
    text,
    { customDrinks: [], language: 'en', now: NOW, createId, ...options },
    onProgress,
  );
}

/** Throws unless the file is ready to import. */
export async function readReadyFile(text, options = {}) {
  const result = await readText(text, options);
  if (result.status !== 'ready') {
    throw new Error(`Expected status "ready", got ${JSON.stringify(result)}`);
  }
  return result.file;
}

export function readLines(...lines) {
  return readReadyFile(lines.join('\n'));
}

/** Reads one row given as `{title: cell}`, with a default date and name. */
export async function readRow(cells, options = {}) {
  const row = { date: '2026-11-05', name: 'House Blend', ...cells };
  const quotedCells = Object.values(row).map(cell => `"${cell.replaceAll('"', '""')}"`);
  const file = await readReadyFile(`${Object.keys(row).join()}\n${quotedCells.join()}`, options);
  return { file, entry: file.entries[0], error: file.rowErrors[0] };
}

export function exportEntries(entries, language = 'en') {
  return createCsv(groupByMonth(entries), language, ignoreProgress);
}

export function backUpData(userData, isComplete = true) {
  return createBackup(userData, { now: NOW, isComplete }, ignoreProgress);
}

/** Imports `text` into `store` as the app does. */
export async function importText(store, text) {
  const file = await readReadyFile(text);
  return store.putBatch(async stored => (await planImport(file, stored, ignoreProgress)).batch);
}

/** The result of writing `text` to a UTF-8 file and reading it back. */
export function passThroughUtf8(text) {
  return Buffer.from(text, 'utf8').toString('utf8');
}

export function sortById(records) {
  return [...records].sort((left, right) => (left.id < right.id ? -1 : 1));
}

export function listEntries({ entriesByMonth }) {
  return sortById(Object.values(entriesByMonth).flat());
}

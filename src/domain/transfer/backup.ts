import type { UserData } from '../userData';
import { listEntriesOldestFirst } from './chronology';
import { pickPreferences } from './preferences';
import { mapChunks } from './progress';
import type { ProgressCallback } from './types';

export const BACKUP_FORMAT = 'cupful-backup';
export const BACKUP_VERSION = 1;

type BackupOptions = {
  now: Date;
  /** False when some stored data could not be read, and so is missing from `userData`. */
  isComplete: boolean;
};

export async function createBackup(
  userData: UserData,
  { now, isComplete }: BackupOptions,
  onProgress: ProgressCallback,
): Promise<string> {
  // `format` comes first, so that a truncated file is still recognized as a backup.
  const fieldsJson = JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: now.toISOString(),
    isComplete,
    preferences: pickPreferences(userData.settings),
    drinks: userData.drinks,
  }).slice(1, -1);
  const entryChunks = await mapChunks(
    listEntriesOldestFirst(userData.entriesByMonth),
    entries => JSON.stringify(entries).slice(1, -1),
    onProgress,
  );
  return `{${fieldsJson},"entries":[${entryChunks.join(',')}]}\n`;
}

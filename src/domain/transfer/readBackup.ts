import { MAX_IMPORT_ENTRY_COUNT } from '../limits';
import { isCustomDrink, isEntry, isPreferences, isRecord } from '../records';
import { BACKUP_FORMAT, BACKUP_VERSION } from './backup';
import { pickPreferences } from './preferences';
import { visitItems } from './progress';
import { createEmptyFile, createRefusal, TOO_MANY_ENTRIES, truncateValue } from './results';
import type { ImportReadResult, ProgressCallback, RowError, RowErrorCode } from './types';

function createRecordError(code: RowErrorCode, rowNumber: number, record: unknown): RowError {
  const name = isRecord(record) && typeof record.name === 'string' ? record.name : '';
  return { rowNumber, column: null, code, value: truncateValue(name) };
}

/** Returns a visitor that appends each record to `validRecords`, or an error to `rowErrors`. */
function createRecordCollector<Item>(
  isValid: (record: unknown) => record is Item,
  code: RowErrorCode,
  validRecords: Item[],
  rowErrors: RowError[],
): (record: unknown) => void {
  let rowNumber = 0;
  return record => {
    rowNumber += 1;
    if (isValid(record)) {
      validRecords.push(record);
    } else {
      rowErrors.push(createRecordError(code, rowNumber, record));
    }
  };
}

/** Dates are not compared with the clock: a backup restores whatever the log held. */
export async function readBackup(
  json: unknown,
  onProgress: ProgressCallback,
): Promise<ImportReadResult> {
  if (!isRecord(json) || json.format !== BACKUP_FORMAT) {
    return createRefusal({ code: 'not_a_backup' });
  }
  const { version, entries, drinks, preferences } = json;
  if (typeof version === 'number' && version > BACKUP_VERSION) {
    return createRefusal({ code: 'newer_version' });
  }
  if (version !== BACKUP_VERSION || !Array.isArray(entries) || !Array.isArray(drinks)) {
    return createRefusal({ code: 'damaged_backup' });
  }
  if (Math.max(entries.length, drinks.length) > MAX_IMPORT_ENTRY_COUNT) {
    return createRefusal(TOO_MANY_ENTRIES);
  }

  const file = { ...createEmptyFile('backup'), isComplete: json.isComplete !== false };
  const collectEntry = createRecordCollector(
    isEntry,
    'invalid_entry',
    file.entries,
    file.rowErrors,
  );
  await visitItems(entries, collectEntry, onProgress);
  drinks.forEach(
    createRecordCollector(isCustomDrink, 'invalid_drink', file.drinks, file.rowErrors),
  );
  if (isPreferences(preferences)) {
    file.preferences = pickPreferences(preferences, name => preferences[name] !== null);
  } else {
    file.rowErrors.push(createRecordError('invalid_preferences', 1, preferences));
  }
  return { status: 'ready', file };
}

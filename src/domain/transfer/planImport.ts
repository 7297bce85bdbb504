import { getBrandKey } from '../brands';
import { memoizeByText } from '../memoize';
import { normalizeText } from '../text';
import type { Drink, Entry } from '../types';
import type { UserData } from '../userData';
import { replaceLoneSurrogates } from './csv/format';
import { pickPreferences } from './preferences';
import { scaleProgress, visitItems } from './progress';
import type { ImportFile, ImportPlan, MergeCounts, ProgressCallback } from './types';

type Merge<Item> = { records: Item[]; counts: MergeCounts };

const MINUTE_PREFIX_LENGTH = 'YYYY-MM-DDTHH:mm'.length;

/** Of several records with one id, the most recently updated is kept. */
function indexById<Item extends Entry | Drink>(records: readonly Item[]): Map<string, Item> {
  const recordsById = new Map<string, Item>();
  for (const record of records) {
    const other = recordsById.get(record.id);
    if (!other || record.updatedAt > other.updatedAt) {
      recordsById.set(record.id, record);
    }
  }
  return recordsById;
}

function createMerge<Item>(): Merge<Item> {
  return { records: [], counts: { addedCount: 0, updatedCount: 0, existingCount: 0 } };
}

function mergeRecord<Item extends Entry | Drink>(
  merge: Merge<Item>,
  record: Item,
  storedRecord: Item | undefined,
): void {
  if (storedRecord && record.updatedAt <= storedRecord.updatedAt) {
    merge.counts.existingCount += 1;
  } else {
    merge.counts[storedRecord ? 'updatedCount' : 'addedCount'] += 1;
    merge.records.push(record);
  }
}

function mergeDrinks(fileDrinks: readonly Drink[], storedDrinks: readonly Drink[]): Merge<Drink> {
  const merge = createMerge<Drink>();
  const storedById = indexById(storedDrinks);
  indexById(fileDrinks).forEach(drink => mergeRecord(merge, drink, storedById.get(drink.id)));
  return merge;
}

/** The key is equal for an entry and for its own row in an exported file. */
function createDuplicateKeyGetter(): (entry: Entry) => string {
  const getBrandPart = memoizeByText(brand => getBrandKey(replaceLoneSurrogates(brand)));
  const getNamePart = memoizeByText(name => normalizeText(replaceLoneSurrogates(name)));
  // Normalized text has no spaces, so the parts cannot run into each other.
  return ({ consumedAt, brand, name }) =>
    `${consumedAt.slice(0, MINUTE_PREFIX_LENGTH)} ${getBrandPart(brand)} ${getNamePart(name)}`;
}

/**
 * An entry is matched by its id or, failing that, with one stored entry that has its duplicate key.
 * Each stored entry is matched at most once, so two identical cups stay two.
 */
async function mergeEntries(
  fileEntries: readonly Entry[],
  storedEntries: readonly Entry[],
  onProgress: ProgressCallback,
): Promise<Merge<Entry>> {
  const fileById = indexById(fileEntries);
  const storedById = indexById(storedEntries);
  const getDuplicateKey = createDuplicateKeyGetter();
  const unmatchedCounts = new Map<string, number>();
  const countUnmatchedEntry = (entry: Entry): void => {
    if (!fileById.has(entry.id)) {
      const key = getDuplicateKey(entry);
      unmatchedCounts.set(key, (unmatchedCounts.get(key) ?? 0) + 1);
    }
  };
  const claimDuplicate = (entry: Entry): boolean => {
    const key = getDuplicateKey(entry);
    const count = unmatchedCounts.get(key) ?? 0;
    if (count > 0) {
      unmatchedCounts.set(key, count - 1);
    }
    return count > 0;
  };
  const merge = createMerge<Entry>();
  const mergeEntry = (entry: Entry): void => {
    const storedEntry = storedById.get(entry.id);
    if (!storedEntry && claimDuplicate(entry)) {
      merge.counts.existingCount += 1;
    } else {
      mergeRecord(merge, entry, storedEntry);
    }
  };
  await visitItems(storedEntries, countUnmatchedEntry, scaleProgress(onProgress, 0, 0.5));
  await visitItems([...fileById.values()], mergeEntry, scaleProgress(onProgress, 0.5, 1));
  return merge;
}

/** Derives what to write. The batch deletes nothing, and is empty once it has been written. */
export async function planImport(
  file: ImportFile,
  stored: UserData,
  onProgress: ProgressCallback,
): Promise<ImportPlan> {
  const storedEntries = Object.values(stored.entriesByMonth).flat();
  const entries = await mergeEntries(file.entries, storedEntries, onProgress);
  const drinks = mergeDrinks(file.drinks, stored.drinks);
  const preferences = pickPreferences(file.preferences, name => stored.settings[name] === null);
  return {
    batch: { entries: entries.records, drinks: drinks.records, preferences },
    summary: {
      entries: entries.counts,
      drinks: drinks.counts,
      restoredPreferenceCount: Object.keys(preferences).length,
    },
  };
}

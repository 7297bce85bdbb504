import { getBrandKey } from '../brands';
import { memoizeByText } from '../memoize';
import { compareText, normalizeText, replaceLoneSurrogates } from '../text';
import type { Drink, Entry } from '../types';
import type { UserData } from '../userData';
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
 * Gives an entry that came from a CSV the rating and the drink that only its backup has. Returns
 * undefined when the backup has nothing to add.
 */
function completeEntry(stored: Entry, backup: Entry): Entry | undefined {
  const lacksRating = stored.rating === null && backup.rating !== null;
  const lacksDrink = stored.drinkId === null && backup.drinkId !== null;
  if (!lacksRating && !lacksDrink) {
    return undefined;
  }
  const { drinkId, imageKey, baseKcal } = lacksDrink ? backup : stored;
  return { ...stored, drinkId, imageKey, baseKcal, rating: stored.rating ?? backup.rating };
}

/**
 * An entry is matched by its id or, failing that, with one stored entry that has its duplicate key.
 * Each stored entry is matched at most once, so two identical cups stay two.
 */
async function mergeEntries(
  file: ImportFile,
  storedEntries: readonly Entry[],
  onProgress: ProgressCallback,
): Promise<Merge<Entry>> {
  const fileById = indexById(file.entries);
  const storedById = indexById(storedEntries);
  const getDuplicateKey = createDuplicateKeyGetter();
  const unmatchedByKey = new Map<string, Entry[]>();
  const collectUnmatchedEntry = (entry: Entry): void => {
    if (!fileById.has(entry.id)) {
      const key = getDuplicateKey(entry);
      const duplicates = unmatchedByKey.get(key) ?? [];
      duplicates.push(entry);
      unmatchedByKey.set(key, duplicates);
    }
  };
  const merge = createMerge<Entry>();
  const mergeEntry = (entry: Entry): void => {
    const storedEntry = storedById.get(entry.id);
    const duplicate = storedEntry ? undefined : unmatchedByKey.get(getDuplicateKey(entry))?.pop();
    const completedEntry = duplicate && file.kind === 'backup' && completeEntry(duplicate, entry);
    if (completedEntry) {
      merge.counts.updatedCount += 1;
      merge.records.push(completedEntry);
    } else if (duplicate) {
      merge.counts.existingCount += 1;
    } else {
      mergeRecord(merge, entry, storedEntry);
    }
  };
  await visitItems(storedEntries, collectUnmatchedEntry, scaleProgress(onProgress, 0, 0.5));
  // A fixed order pairs the same entries when a file is restored again.
  unmatchedByKey.forEach(duplicates =>
    duplicates.sort((left, right) => compareText(left.id, right.id)),
  );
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
  const entries = await mergeEntries(file, storedEntries, onProgress);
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

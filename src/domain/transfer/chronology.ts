import { compareText } from '../text';
import type { EntriesByMonth, Entry } from '../types';

function compareOldestFirst(left: Entry, right: Entry): number {
  return (
    compareText(left.consumedAt, right.consumedAt) || compareText(left.createdAt, right.createdAt)
  );
}

/** Sorts each month separately, so that the cost grows linearly with the number of months. */
export function listEntriesOldestFirst(entriesByMonth: EntriesByMonth): Entry[] {
  return Object.entries(entriesByMonth)
    .sort(([leftKey], [rightKey]) => compareText(leftKey, rightKey))
    .flatMap(([, entries]) => [...entries].sort(compareOldestFirst));
}

import { listMonths, sortNewestFirst } from '../log';
import type { EntriesByMonth, Entry } from '../types';

/** Sorts each month separately, so that the cost grows linearly with the number of months. */
export function listEntriesOldestFirst(entriesByMonth: EntriesByMonth): Entry[] {
  return listMonths(entriesByMonth).flatMap(sortNewestFirst).reverse();
}

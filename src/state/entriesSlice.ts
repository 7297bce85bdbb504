import type { UnknownAction } from '@reduxjs/toolkit';

import type { EntriesByMonth } from '../domain/types';
import { contentsLoaded, contentsWritten } from './storeActions';

/** Without Immer, which would visit and freeze every entry. Frozen arrays also iterate slowly. */
export function entriesReducer(state: EntriesByMonth = {}, action: UnknownAction): EntriesByMonth {
  if (contentsLoaded.match(action)) {
    return action.payload.entriesByMonth ?? {};
  }
  const writtenMonths = contentsWritten.match(action) ? action.payload.entriesByMonth : undefined;
  // A write of settings or drinks must keep the log's identity, on which the selectors memoize.
  return writtenMonths && Object.keys(writtenMonths).length > 0
    ? { ...state, ...writtenMonths }
    : state;
}

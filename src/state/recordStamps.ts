import { v4 as createUuid } from 'uuid';

import type { Timestamp } from '../domain/types';

type RecordStamps = { id: string; createdAt: Timestamp; updatedAt: Timestamp };

export function createRecordStamps(): RecordStamps {
  const timestamp = new Date().toISOString();
  return { id: createUuid(), createdAt: timestamp, updatedAt: timestamp };
}

/** Later than `previous` even if the clock was set back, because restore keeps the later record. */
export function createUpdateTimestamp(previous: Timestamp): Timestamp {
  const earliestTime = Date.parse(previous) + 1;
  return new Date(earliestTime > Date.now() ? earliestTime : Date.now()).toISOString();
}

import type { Settings } from '../../domain/settings';
import type { Drink, Entry, MonthKey } from '../../domain/types';
import type { Batch, UserData } from '../../domain/userData';

/** The subset of AsyncStorage that the Store uses. `setMany` must be atomic. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getItem(key: string): Promise<string | null>;
  setMany(values: Record<string, string>): Promise<void>;
}

export type StorageProblemKind =
  'read_failed' | 'corrupt' | 'newer_version' | 'hidden_records' | 'quarantined';

export type StorageProblem = {
  id: string;
  kind: StorageProblemKind;
  /** The key that has the problem; for `quarantined`, the `corrupt/` key that holds the copy. */
  key: string;
  /** What the user is missing. `all` means that the keys could not be listed. */
  subject:
    { collection: 'entries'; monthKey: MonthKey } | { collection: 'drinks' | 'goals' | 'all' };
};

/** The contents of the keys that one operation read or wrote. */
export type StoreContents = Partial<UserData> & {
  keys: string[];
  problems: StorageProblem[];
};

export type PutRequest =
  /** `previousMonthKey` is the month that holds the entry now, if it is already stored. */
  | { collection: 'entries'; entry: Entry; previousMonthKey?: MonthKey }
  | { collection: 'drinks'; drink: Drink }
  /** `createPatch` receives the freshly read row. */
  | { collection: 'goals'; createPatch: (stored: Settings) => Partial<Settings> };

export type DeleteRequest =
  { collection: 'entries'; id: string; monthKey: MonthKey } | { collection: 'drinks'; id: string };

/** Operations run one at a time. A write is atomic, and resolves to the keys that it wrote. */
export interface Store {
  /** Never rejects: whatever cannot be read is reported in `problems`. */
  list(): Promise<StoreContents>;
  /** Resolves to the raw text of one key. */
  get(key: string): Promise<string | null>;
  put(request: PutRequest): Promise<StoreContents>;
  delete(request: DeleteRequest): Promise<StoreContents>;
  /** Writes the batch that `createBatch` derives from all stored data, which must be readable. */
  putBatch(createBatch: (stored: UserData) => Batch | Promise<Batch>): Promise<StoreContents>;
  /** Moves the text of every corrupt value to a `corrupt/` key, and leaves its key empty. */
  quarantineCorruptValues(): Promise<StoreContents>;
}

export type StoreErrorCode = 'unreadable' | 'newer_version' | 'value_too_large';

/** A write that the Store refused. */
export class StoreError extends Error {
  readonly code: StoreErrorCode;

  constructor(code: StoreErrorCode, message: string) {
    super(message);
    this.name = 'StoreError';
    this.code = code;
  }
}

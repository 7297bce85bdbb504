import type { KeyValueStorage } from '../../src/services/store/types';

/** Android rejects a read of a value above this size. */
const MAX_READABLE_LENGTH = 2 * 1024 * 1024;

/** In-memory storage for the real Store that fails, stalls or corrupts on demand. */
export class MemoryStorage implements KeyValueStorage {
  readonly values: Map<string, string>;
  /** Reads of these keys reject. */
  readonly unreadableKeys = new Set<string>();
  /** The keys of each successful `setMany` call. */
  readonly writtenKeys: string[][] = [];
  shouldFailKeyListing = false;
  private shouldFailNextWrite = false;
  private pendingWriteGate: Promise<void> | undefined;

  constructor(initialValues: Record<string, string> = {}) {
    this.values = new Map(Object.entries(initialValues));
  }

  failNextWrite(): void {
    this.shouldFailNextWrite = true;
  }

  /** Holds every write until the returned function is called. */
  pauseWrites(): () => void {
    let resumeWrites = (): void => undefined;
    this.pendingWriteGate = new Promise(resolve => {
      resumeWrites = resolve;
    });
    return resumeWrites;
  }

  /** Truncates the value of `key`, and returns the resulting text. */
  corruptValue(key: string): string {
    const text = (this.values.get(key) ?? '{"version":1,"items":[]}').slice(0, -2);
    this.values.set(key, text);
    return text;
  }

  async getAllKeys(): Promise<string[]> {
    if (this.shouldFailKeyListing) {
      throw new Error('Injected failure in getAllKeys');
    }
    return [...this.values.keys()];
  }

  async getItem(key: string): Promise<string | null> {
    const text = this.values.get(key) ?? null;
    if (this.unreadableKeys.has(key) || (text?.length ?? 0) > MAX_READABLE_LENGTH) {
      throw new Error(`Injected failure in getItem for key "${key}"`);
    }
    return text;
  }

  async setMany(values: Record<string, string>): Promise<void> {
    await this.pendingWriteGate;
    if (this.shouldFailNextWrite) {
      this.shouldFailNextWrite = false;
      throw new Error('Injected failure in setMany');
    }
    Object.entries(values).forEach(([key, text]) => this.values.set(key, text));
    this.writtenKeys.push(Object.keys(values));
  }
}

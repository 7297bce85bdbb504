import type { FilePicker, PickedFile } from '../../src/services/types';

export class FakeFilePicker implements FilePicker {
  /** Null cancels the picker; an error rejects. */
  result: PickedFile | Error | null = null;

  async pickTextFile() {
    if (this.result instanceof Error) {
      throw this.result;
    }
    return this.result;
  }
}

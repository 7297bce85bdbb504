import type { Exporter, ShareOutcome } from '../../src/services/types';

/** Stores each file that reaches the share sheet. */
export class FakeExporter implements Exporter {
  outcome: ShareOutcome | 'failed' = 'shared';
  readonly files: { filename: string; text: string }[] = [];

  async share(filename: string, text: string) {
    if (this.outcome === 'failed') {
      throw new Error(`Injected failure in share for filename "${filename}"`);
    }
    this.files.push({ filename, text });
    return this.outcome;
  }

  shareImage(filename: string, base64Png: string) {
    return this.share(filename, base64Png);
  }
}

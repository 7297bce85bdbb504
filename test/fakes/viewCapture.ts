import type { ViewCapture } from '../../src/services/types';

export const CAPTURED_PNG = 'iVBORw0KGgo=';

export class FakeViewCapture implements ViewCapture {
  shouldFail = false;

  async capturePng() {
    if (this.shouldFail) {
      throw new Error('Injected failure in capturePng');
    }
    return CAPTURED_PNG;
  }
}

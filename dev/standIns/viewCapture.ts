import html2canvas from 'html2canvas-pro';

import type { ViewCapture } from '../../src/services/types';

/** The pixel density of a current phone. */
const CAPTURE_SCALE = 3;

export const viewCapture: ViewCapture = {
  async capturePng(view) {
    // In react-native-web, a view's ref is its DOM element.
    const element = view as unknown as HTMLElement;
    const canvas = await html2canvas(element, { scale: CAPTURE_SCALE, logging: false });
    return canvas.toDataURL('image/png').replace('data:image/png;base64,', '');
  },
};

import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '../types';

export const viewCapture: ViewCapture = {
  // On Android a `tmpfile` result can be in the external cache, which the share sheet cannot read.
  capturePng: view => captureRef(view, { format: 'png', result: 'base64' }),
};

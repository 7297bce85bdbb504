import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { TEXT_VARIANTS, type TextVariant } from '../theme/typography';

type TextOverflow = { hasOverflowed: boolean; checkLayout: (event: LayoutChangeEvent) => void };

/**
 * Reports that a text given `checkLayout` outgrew one line, because it wrapped or the system font
 * is large, so that the caller can use a roomier layout. A new `contentKey` measures again.
 */
export function useTextOverflow(variant: TextVariant, contentKey: string): TextOverflow {
  const [overflowedKey, setOverflowedKey] = useState<string | null>(null);
  return {
    hasOverflowed: overflowedKey === contentKey,
    checkLayout: event => {
      if (event.nativeEvent.layout.height > TEXT_VARIANTS[variant].lineHeight * 1.45) {
        setOverflowedKey(contentKey);
      }
    },
  };
}

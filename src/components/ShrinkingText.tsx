import type { ComponentProps, ReactNode } from 'react';

import { useTextOverflow } from '../hooks/useTextOverflow';
import type { TextVariant } from '../theme/typography';
import { Text } from './Text';

type Props = ComponentProps<typeof Text> & {
  variant: TextVariant;
  smallerVariant: TextVariant;
  children: string;
};

/** Large text that steps down to `smallerVariant` when it outgrows one line. */
export function ShrinkingText({ variant, smallerVariant, ...textProps }: Props): ReactNode {
  const { hasOverflowed, checkLayout } = useTextOverflow(variant, textProps.children);
  return (
    <Text
      {...textProps}
      // Remounts for new content, since an unchanged size would not be reported again.
      key={textProps.children}
      variant={hasOverflowed ? smallerVariant : variant}
      onLayout={checkLayout}
    />
  );
}

import type { ReactNode } from 'react';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { Text } from './Text';

type Props = { message: string | undefined; isCentered?: boolean };

export function ErrorText({ message, isCentered }: Props): ReactNode {
  useAnnouncement(message);
  if (message === undefined) {
    return null;
  }
  return (
    <Text role="alert" variant="label" color="error" isCentered={isCentered}>
      {message}
    </Text>
  );
}

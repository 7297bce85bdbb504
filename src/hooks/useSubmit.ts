import { useRef, useState } from 'react';

import { getSaveFailureCode, type MessageCode } from '../state/noticesSlice';

type Submit = {
  isSubmitting: boolean;
  /** Why the last write failed. */
  failureCode: MessageCode | null;
  /** `fixedFailureCode` replaces the message for a failed save. */
  submitWrite: (write: () => Promise<void>, fixedFailureCode?: MessageCode) => Promise<void>;
};

/** For a form that closes after its write: only a failure unlocks it, so a double tap saves once. */
export function useSubmit(): Submit {
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [failureCode, setFailureCode] = useState<MessageCode | null>(null);
  const isLocked = useRef(false);

  async function submitWrite(
    write: () => Promise<void>,
    fixedFailureCode?: MessageCode,
  ): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsSubmitting(true);
    setFailureCode(null);
    try {
      await write();
    } catch (error) {
      isLocked.current = false;
      setIsSubmitting(false);
      setFailureCode(fixedFailureCode ?? getSaveFailureCode(error));
    }
  }

  return { isSubmitting, failureCode, submitWrite };
}

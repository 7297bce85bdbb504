import { useState } from 'react';

import type { ProgressCallback } from '../domain/transfer/types';
import { noticeDismissed } from '../state/noticesSlice';
import { useAppDispatch } from './redux';
import { useSingleFlight } from './useSingleFlight';

type LongTask = {
  /** From 0 to 1 while a task runs, otherwise null. */
  progress: number | null;
  runLongTask: (task: (onProgress: ProgressCallback) => Promise<void>) => Promise<void>;
};

/** Runs one task at a time, and lets the screen repaint whenever the task reports progress. */
export function useLongTask(): LongTask {
  const dispatch = useAppDispatch();
  const { isRunning, runTask } = useSingleFlight();
  const [fraction, setFraction] = useState(0);

  async function reportProgress(completedFraction: number): Promise<void> {
    setFraction(completedFraction);
    await new Promise<void>(resolve => setTimeout(resolve, 0));
  }

  return {
    progress: isRunning ? fraction : null,
    runLongTask: task =>
      runTask(async () => {
        // The failure notice of an earlier attempt must not outlive a successful retry.
        dispatch(noticeDismissed('message'));
        await reportProgress(0);
        await task(reportProgress);
      }),
  };
}

import { useRef, useState } from 'react';

type SingleFlight = { isRunning: boolean; runTask: (task: () => Promise<void>) => Promise<void> };

/** `runTask` ignores calls while a task is running, so that a double tap acts once. */
export function useSingleFlight(): SingleFlight {
  const [isRunning, setIsRunning] = useState(false);
  // State updates too late for a second tap in the same frame.
  const isLocked = useRef(false);

  async function runTask(task: () => Promise<void>): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsRunning(true);
    try {
      await task();
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runTask };
}

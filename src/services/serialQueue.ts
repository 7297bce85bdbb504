export type SerialQueue = <Value>(task: () => Promise<Value>) => Promise<Value>;

/** Returns a function that starts each task after all earlier tasks have settled. */
export function createSerialQueue(): SerialQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`; the queue only waits for it.
    lastTask = result.catch(() => undefined);
    return result;
  };
}

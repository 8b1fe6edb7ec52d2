type EnqueueTask = (task: () => Promise<void>) => Promise<void>;

/** Returns a function that starts each task after all earlier tasks have settled. */
export function createSerialQueue(): EnqueueTask {
  let tail: Promise<unknown> = Promise.resolve();

  return (task) => {
    const result = tail.then(task);
    tail = Promise.allSettled([result]);
    return result;
  };
}

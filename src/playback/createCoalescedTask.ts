/**
 * Returns a function that requests a run of `runTask`. Runs never overlap, and all requests made
 * before a run starts share it, so `runTask` must read the latest state. It must not reject.
 */
export function createCoalescedTask(runTask: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isQueued = false;

  return () => {
    if (!isQueued) {
      isQueued = true;
      lastRun = lastRun.then(() => {
        isQueued = false;
        return runTask();
      });
    }
    return lastRun;
  };
}

import { createSerialQueue } from "./serial-queue";

/** Returns a function that runs `job` one at a time. Calls made while a run is queued share it. */
export function coalesceRuns(job: () => Promise<void>): () => Promise<void> {
  const enqueueJob = createSerialQueue();
  let queuedRun: Promise<void> | null = null;
  return function requestRun() {
    queuedRun ??= enqueueJob(() => {
      queuedRun = null;
      return job();
    });
    return queuedRun;
  };
}

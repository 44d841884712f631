import { createSerialQueue } from "./serial-queue";

/**
 * Returns a function that runs `job` one at a time. Calls made while a run is queued share it, with
 * the arguments of the latest call.
 */
export function coalesceRuns<Args extends unknown[]>(job: (...args: Args) => Promise<unknown>) {
  const enqueueJob = createSerialQueue();
  let queuedRun: Promise<void> | null = null;
  let latestArgs: Args;
  return function requestRun(...args: Args): Promise<void> {
    latestArgs = args;
    queuedRun ??= enqueueJob(async () => {
      queuedRun = null;
      await job(...latestArgs);
    });
    return queuedRun;
  };
}

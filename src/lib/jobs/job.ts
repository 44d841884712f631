import { delay } from "es-toolkit";

/** Connects a long command to its progress dialog. */
export type JobControl = {
  /** `fraction` is from 0 to 1. */
  reportProgress(fraction: number): void;
  /** Throws `JobCancelledError` once the user has cancelled. */
  throwIfCancelled(): void;
};

export class JobCancelledError extends Error {
  override name = "JobCancelledError";
}

/** Returns a control for one phase, whose progress fills `start` to `end` of the whole job. */
export function createPhaseControl(control: JobControl, start: number, end: number): JobControl {
  return {
    reportProgress: (fraction) => control.reportProgress(start + fraction * (end - start)),
    throwIfCancelled: control.throwIfCancelled,
  };
}

/** Returns a function that adds finished units of work to the progress, or throws if cancelled. */
export function createProgressCounter(control: JobControl, totalCount: number) {
  let finishedCount = 0;
  return function addProgress(count: number) {
    control.throwIfCancelled();
    finishedCount += count;
    control.reportProgress(finishedCount / totalCount);
  };
}

/**
 * Reports progress and yields to the event loop. File access is synchronous on phones, so a loop
 * over it would otherwise block rendering and the Cancel button.
 */
export async function yieldProgress(control: JobControl, fraction: number): Promise<void> {
  control.reportProgress(fraction);
  await delay(0);
  control.throwIfCancelled();
}

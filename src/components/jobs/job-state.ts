import { createEmitter } from "@/lib/async/emitter";
import { JobCancelledError, type JobControl } from "@/lib/jobs/job";

export type JobState = ReturnType<typeof createJobState>;

export function createJobState() {
  const changes = createEmitter();
  let percent = 0;
  let isCancelled = false;

  const control: JobControl = {
    reportProgress(fraction) {
      percent = Math.floor(fraction * 100);
      changes.emit();
    },
    throwIfCancelled() {
      if (isCancelled) throw new JobCancelledError("The user cancelled the job.");
    },
  };

  return {
    control,
    subscribe: changes.subscribe,
    getPercent: () => percent,
    isCancelled: () => isCancelled,
    cancelJob() {
      isCancelled = true;
      changes.emit();
    },
  };
}

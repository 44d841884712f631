import { t } from "@lingui/core/macro";

import { DiaryLockedError } from "@/commands/diary/diary-gate";
import { OverlayStackContext, useOverlay } from "@/hooks/use-overlay";
import { useRequiredContext } from "@/hooks/use-required-context";
import { useServices } from "@/hooks/use-services";
import { JobCancelledError, type JobControl } from "@/lib/jobs/job";
import { InputError } from "@/lib/validation/input-error";
import type { Services } from "@/services";

import { createJobState } from "./job-state";
import { JobFailureDialog } from "./JobFailureDialog";
import { JobProgressDialog } from "./JobProgressDialog";

type JobOptions<Output> = {
  /** The heading of the progress dialog. */
  title: string;
  /** The heading of the alert that reports a failure. */
  failureTitle: string;
  run(services: Services, control: JobControl): Promise<Output>;
};

type JobResult<Output> = { ok: true; value: Output } | { ok: false };

/** Returns null for an unexpected error. */
function describeRefusal(error: unknown): string | null {
  if (error instanceof DiaryLockedError)
    return t`Your diary locked before this finished. Try again.`;
  return error instanceof InputError ? error.message : null;
}

/**
 * Returns a function that runs a long command behind a progress dialog. It never rejects: a failure
 * is shown in an alert that stays until dismissed, and a cancellation is silent.
 */
export function useJob() {
  const services = useServices();
  const overlays = useRequiredContext(OverlayStackContext, "OverlayProvider");
  const openOverlay = useOverlay();

  function reportFailure(error: unknown, title: string) {
    if (error instanceof JobCancelledError) return;

    const refusal = describeRefusal(error);
    if (refusal === null) void services.errorLog.recordError(error);
    const message =
      refusal ?? t`Something went wrong. Check that this device has free storage, then try again.`;
    openOverlay(<JobFailureDialog message={message} title={title} />);
  }

  return function runJob<Output>({ title, failureTitle, run }: JobOptions<Output>) {
    const job = createJobState();
    // A cancelled job can end after the next one has started, so each has its own overlay.
    const key = services.ports.createId();
    overlays.open({ key, content: <JobProgressDialog job={job} title={title} /> });
    return run(services, job.control)
      .then(
        (value): JobResult<Output> => ({ ok: true, value }),
        (error: unknown): JobResult<Output> => {
          reportFailure(error, failureTitle);
          return { ok: false };
        },
      )
      .finally(() => overlays.close(key));
  };
}

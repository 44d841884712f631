import { t } from "@lingui/core/macro";
import { noop } from "es-toolkit";
import { useEffect, useSyncExternalStore } from "react";

import { Button } from "../basics/Button";
import { ProgressBar } from "../basics/ProgressBar";
import { ThemedText } from "../basics/ThemedText";
import { DialogFrame } from "../overlays/DialogFrame";

import type { JobState } from "./job-state";

export function JobProgressDialog({ title, job }: { title: string; job: JobState }) {
  const percent = useSyncExternalStore(job.subscribe, job.getPercent);
  const isCancelled = useSyncExternalStore(job.subscribe, job.isCancelled);

  // Closing in any way, such as with Android's Back button, counts as Cancel.
  useEffect(() => job.cancelJob, [job]);

  return (
    <DialogFrame
      buttons={<Button disabled={isCancelled} label={t`Cancel`} onPress={job.cancelJob} />}
      onBackdropPress={noop}
      title={title}
    >
      <ThemedText tone="quietText">{isCancelled ? t`Cancelling…` : t`${percent}% done`}</ThemedText>
      <ProgressBar label={title} total={100} value={percent} />
    </DialogFrame>
  );
}

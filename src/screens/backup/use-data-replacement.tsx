import { t } from "@lingui/core/macro";

import { restoreSnapshot } from "@/commands/backup/snapshots";
import { useUnlockDiary } from "@/components/diary-lock/use-diary-lock";
import { useJob } from "@/components/jobs/use-job";
import { useDialog } from "@/components/overlays/use-dialog";
import { useOverlay } from "@/hooks/use-overlay";
import { useToast } from "@/hooks/use-toast";
import type { DataComparison } from "@/lib/backup/data-summary";
import type { Snapshot } from "@/lib/backup/snapshot";
import { JobCancelledError, type JobControl } from "@/lib/jobs/job";
import type { Services } from "@/services";

import { ReplacementDialog, type ReplacementSource } from "./ReplacementDialog";

const loadImporter = () => import("@/commands/backup/import-data");

/** The flows that replace all data. Each unlocks the diary, confirms, and then offers Undo. */
export function useDataReplacement() {
  const runJob = useJob();
  const openOverlay = useOverlay();
  const showDialog = useDialog();
  const showToast = useToast();
  const unlockDiary = useUnlockDiary();

  function createConfirmation(source: ReplacementSource) {
    return async (comparison: DataComparison) => {
      const isConfirmed = await new Promise<boolean>((resolve) =>
        openOverlay(<ReplacementDialog {...comparison} onResult={resolve} source={source} />),
      );
      // The diary can lock again while the dialog is open.
      return isConfirmed && unlockDiary();
    };
  }

  function runRestore(
    snapshot: Snapshot,
    confirm: (comparison: DataComparison) => Promise<boolean>,
  ) {
    return runJob({
      title: t`Restoring`,
      failureTitle: t`Nothing was restored`,
      run: (services, control) => restoreSnapshot(services, snapshot, { control, confirm }),
    });
  }

  async function offerUndo(title: string, undoSnapshot: Snapshot | null) {
    if (!undoSnapshot) return showToast({ message: title });
    const choice = await showDialog({
      title,
      message: t`What was here before is kept under Snapshots, so you can also undo this later.`,
      choices: [{ value: "undo", label: t`Undo`, variant: "plain" }],
      cancelLabel: t`Done`,
    });
    if (choice === null || !(await unlockDiary())) return;
    const { ok } = await runRestore(undoSnapshot, async () => true);
    if (ok) showToast({ message: t`Your earlier data is back` });
  }

  async function pickAndImport(services: Services, control: JobControl) {
    // The picker copies the file before it resolves, which the progress dialog has to cover.
    const file = await services.ports.documents.pickFile();
    if (!file) throw new JobCancelledError("No file was picked.");
    // On Android, time in the picker counts as time in the background.
    return unlockDiary()
      .then(loadImporter)
      .then(({ importData }) =>
        importData(services, file, { control, confirm: createConfirmation("file") }),
      )
      .finally(() => file.release().catch(services.errorLog.recordError));
  }

  return {
    async startImport() {
      if (!(await unlockDiary())) return;
      const result = await runJob({
        title: t`Importing`,
        failureTitle: t`Nothing was imported`,
        run: pickAndImport,
      });
      if (result.ok) await offerUndo(t`Data imported`, result.value);
    },

    async startRestore(snapshot: Snapshot) {
      if (!(await unlockDiary())) return;
      const result = await runRestore(snapshot, createConfirmation("snapshot"));
      if (result.ok) await offerUndo(t`Snapshot restored`, result.value);
    },
  };
}

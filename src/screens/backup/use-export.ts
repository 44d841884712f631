import { t } from "@lingui/core/macro";

import { useUnlockDiary } from "@/components/diary-lock/use-diary-lock";
import { useJob } from "@/components/jobs/use-job";
import { useDialog } from "@/components/overlays/use-dialog";
import { useServices } from "@/hooks/use-services";
import { JobCancelledError, type JobControl } from "@/lib/jobs/job";
import type { StoredFile } from "@/ports/files";
import type { Services } from "@/services";

export type Exporter = {
  exportData(services: Services, control: JobControl): Promise<StoredFile>;
  shareExport(services: Services, file: StoredFile): Promise<void>;
};

const loadJsonExporter = () => import("@/commands/backup/export-data");

/** Returns a function that writes an export that holds the diary, and opens the share sheet. */
export function useExport(loadExporter: () => Promise<Exporter> = loadJsonExporter) {
  const { diaryGate } = useServices();
  const runJob = useJob();
  const showDialog = useDialog();
  const unlockDiary = useUnlockDiary();

  async function confirmDiaryExport(): Promise<boolean> {
    if (!(await unlockDiary())) return false;
    if (diaryGate.getState() === "off") return true;
    const choice = await showDialog({
      title: t`The export isn't locked`,
      message: t`Anyone who gets the file can read your diary. Keep it somewhere private.`,
      choices: [{ value: "export", label: t`Export`, variant: "filled" }],
    });
    return choice !== null;
  }

  async function exportAndShare(services: Services, control: JobControl) {
    const { exportData, shareExport } = await loadExporter();
    const file = await exportData(services, control);
    // The diary locks again if the app was left during a long export.
    if (!(await unlockDiary())) throw new JobCancelledError("The diary stayed locked.");
    await shareExport(services, file);
  }

  return async () => {
    if (!(await confirmDiaryExport())) return;
    await runJob({ title: t`Exporting`, failureTitle: t`Couldn't export`, run: exportAndShare });
  };
}

import { t } from "@lingui/core/macro";
import { useEffect, useState } from "react";

import type { ImportOutcome, ImportRequest } from "@/commands/other-apps/commit-import";
import { useUnlockDiary } from "@/components/diary-lock/use-diary-lock";
import { useJob } from "@/components/jobs/use-job";
import { useServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import type { ImportPlan } from "@/lib/import/plan";
import type { PickedFile } from "@/ports/files";

import { loadCommands } from "./load-commands";

type ImportStep =
  | { name: "start" }
  | { name: "preview"; plan: ImportPlan; file: PickedFile }
  | { name: "done"; plan: ImportPlan; outcome: ImportOutcome };

export function useImportFlow() {
  const { ports, errorLog } = useServices();
  const runJob = useJob();
  const showToast = useToast();
  const unlockDiary = useUnlockDiary();
  const [step, setStep] = useState<ImportStep>({ name: "start" });

  // The app's copy of the file can hold a diary, so it lasts only as long as its preview.
  const previewedFile = step.name === "preview" ? step.file : null;
  useEffect(
    () => () => void previewedFile?.release().catch(errorLog.recordError),
    [previewedFile, errorLog],
  );

  function handlePickFailure(error: unknown): null {
    void errorLog.recordError(error);
    showToast({ message: t`Couldn't open that file — try again`, isError: true });
    return null;
  }

  async function readPlan(file: PickedFile): Promise<ImportPlan | null> {
    // After the picker, because the diary can lock while the picker is open.
    if (!(await unlockDiary())) return null;
    const result = await runJob({
      title: t`Reading the file`,
      failureTitle: t`Couldn't read this file`,
      run: async (services, control) =>
        (await loadCommands()).previewImport(services, file, control),
    });
    return result.ok ? result.value : null;
  }

  async function chooseFile() {
    const file = await ports.documents.pickFile().catch(handlePickFailure);
    if (!file) return;
    const plan = await readPlan(file);
    if (plan) setStep({ name: "preview", plan, file });
    else await file.release().catch(errorLog.recordError);
  }

  async function confirmImport(request: ImportRequest) {
    if (!(await unlockDiary())) return;
    const result = await runJob({
      title: t`Importing`,
      failureTitle: t`Nothing was imported`,
      run: async (services, control) =>
        (await loadCommands()).commitImport(services, request, control),
    });
    if (result.ok) setStep({ name: "done", plan: request.plan, outcome: result.value });
  }

  return { step, chooseFile, confirmImport, resetFlow: () => setStep({ name: "start" }) };
}

import { plural, t } from "@lingui/core/macro";

import { useUnlockDiary } from "@/components/diary-lock/use-diary-lock";
import { useJob } from "@/components/jobs/use-job";
import { useDialog } from "@/components/overlays/use-dialog";
import { useToast } from "@/hooks/use-toast";

import { loadCommands } from "./load-commands";

function describeUndo(keptCount: number): string {
  return plural(keptCount, {
    0: "Import undone",
    one: "Import undone. # item that you changed was kept.",
    other: "Import undone. # items that you changed were kept.",
  });
}

/** Returns a function that asks for confirmation, undoes the last import and calls `onUndone`. */
export function useUndoImport(onUndone: () => void) {
  const runJob = useJob();
  const showDialog = useDialog();
  const showToast = useToast();
  const unlockDiary = useUnlockDiary();

  return async () => {
    const choice = await showDialog({
      title: t`Undo this import?`,
      message: t`What it added is removed. Items that you have edited since then stay.`,
      choices: [{ value: "remove", label: t`Remove imported items`, variant: "danger" }],
    });
    if (choice === null || !(await unlockDiary())) return;

    const result = await runJob({
      title: t`Undoing the import`,
      failureTitle: t`Couldn't undo the import`,
      run: async (services, control) => (await loadCommands()).undoImport(services, control),
    });
    if (!result.ok) return;
    showToast({ message: describeUndo(result.value.keptCount) });
    onUndone();
  };
}

import { t } from "@lingui/core/macro";

import { useScreenExit } from "@/hooks/use-screen-exit";

import { useDialog } from "../overlays/use-dialog";

/** Asks before a changed form closes. Returns a function that leaves without asking. */
export function useDiscardGuard(isDirty: boolean) {
  const showDialog = useDialog();
  return useScreenExit(isDirty, async () => {
    const choice = await showDialog({
      title: t`Discard changes?`,
      message: t`Your changes have not been saved.`,
      choices: [{ value: "discard", label: t`Discard`, variant: "danger" }],
      cancelLabel: t`Keep editing`,
    });
    return choice === "discard";
  });
}

import { t } from "@lingui/core/macro";

import { useDialog } from "./use-dialog";

/** Returns a function that resolves to whether the user discards their changes. */
export function useDiscardDialog() {
  const showDialog = useDialog();
  return async () => {
    const choice = await showDialog({
      title: t`Discard changes?`,
      message: t`Your changes have not been saved.`,
      choices: [{ value: "discard", label: t`Discard`, variant: "danger" }],
      cancelLabel: t`Keep editing`,
    });
    return choice === "discard";
  };
}

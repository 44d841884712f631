import { t } from "@lingui/core/macro";
import { useNavigationContainerRef } from "expo-router";

import { listOpenScreens } from "@/components/diary-lock/open-screens";
import { useDialog } from "@/components/overlays/use-dialog";
import { useCommand } from "@/hooks/use-command";
import { interactiveCommands } from "@/store/interactive-commands";
import { writingCommands } from "@/store/writing-api";

/** Returns a function that offers the diary lock, unless it has been offered before. */
export function useLockOffer() {
  const claimLockOffer = useCommand(writingCommands.claimLockOffer);
  const setDiaryLock = useCommand(interactiveCommands.setDiaryLock);
  const showDialog = useDialog();

  const navigation = useNavigationContainerRef();

  return async () => {
    const claim = await claimLockOffer();
    if (!claim.ok || !claim.value) return;
    const choice = await showDialog({
      title: t`Lock your diary?`,
      message: t`It will open only with your fingerprint, face or device passcode. You can change this in Settings.`,
      choices: [{ value: "lock", label: t`Turn on the lock`, variant: "filled" }],
      cancelLabel: t`Not now`,
    });
    if (!choice) return;

    // An unlock ends with the screen that is open when it is granted. Closing the editor first
    // grants it to the Diary tab, which would otherwise prompt again.
    const returnsToDiaryTab = listOpenScreens(navigation.getRootState()).at(-2)?.name === "diary";
    const pendingLock = setDiaryLock(true);
    if (!returnsToDiaryTab) await pendingLock;
  };
}

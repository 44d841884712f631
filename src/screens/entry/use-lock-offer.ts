import { t } from "@lingui/core/macro";
import { useNavigationContainerRef } from "expo-router";

import { listOpenScreens } from "@/components/diary-lock/open-screens";
import { useDialog } from "@/components/overlays/use-dialog";
import { useCommand } from "@/hooks/use-command";
import { useServices } from "@/hooks/use-services";
import { interactiveCommands } from "@/store/interactive-commands";
import { writingCommands } from "@/store/writing-api";

/** Returns a function that offers the diary lock, unless it has been offered before. */
export function useLockOffer() {
  const claimLockOffer = useCommand(writingCommands.claimLockOffer);
  const setDiaryLock = useCommand(interactiveCommands.setDiaryLock);
  const showDialog = useDialog();

  const { diaryGate } = useServices();
  const navigation = useNavigationContainerRef();

  /** The editor closes during the prompt. Only the Diary tab keeps the unlock that it gives. */
  async function enableLock() {
    const previousScreen = listOpenScreens(navigation.getRootState()).at(-2);
    await setDiaryLock(true);
    if (previousScreen?.name !== "diary") diaryGate.lockDiary();
  }

  return async () => {
    const claim = await claimLockOffer();
    if (!claim.ok || !claim.value) return;
    const choice = await showDialog({
      title: t`Lock your diary?`,
      message: t`It will open only with your fingerprint, face or device passcode. You can change this in Settings.`,
      choices: [{ value: "lock", label: t`Turn on the lock`, variant: "filled" }],
      cancelLabel: t`Not now`,
    });
    if (choice) void enableLock();
  };
}

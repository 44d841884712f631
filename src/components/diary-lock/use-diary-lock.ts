import { t } from "@lingui/core/macro";
import { useSyncExternalStore } from "react";

import { useServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";

export function getNoPasscodeMessage(): string {
  return t`Set a device passcode to open your diary.`;
}

export function useDiaryLockState() {
  const { diaryGate } = useServices();
  return useSyncExternalStore(diaryGate.subscribe, diaryGate.getState);
}

export function useIsDiaryOpen() {
  const { diaryGate } = useServices();
  return useSyncExternalStore(diaryGate.subscribe, diaryGate.isOpen);
}

/** Returns a function that prompts if the diary is locked, and resolves to whether it is open. */
export function useUnlockDiary() {
  const { diaryGate } = useServices();
  const showToast = useToast();
  return async () => {
    const result = await diaryGate.unlockDiary();
    if (result === "noPasscode") showToast({ message: getNoPasscodeMessage(), isError: true });
    return result === "open";
  };
}

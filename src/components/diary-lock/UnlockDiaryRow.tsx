import { t } from "@lingui/core/macro";

import { ButtonRow } from "../forms/ButtonRow";

import { useDiaryLockState, useUnlockDiary } from "./use-diary-lock";

/** Stands in for diary content outside the Diary tab, whether or not there is any. */
export function UnlockDiaryRow() {
  const unlockDiary = useUnlockDiary();
  if (useDiaryLockState() === "unknown") return null;
  return <ButtonRow icon="lock-closed-outline" label={t`Unlock diary`} onPress={unlockDiary} />;
}

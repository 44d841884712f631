import { t } from "@lingui/core/macro";

import { countEntries } from "@/db/diary/entries";
import { selectDeviceState } from "@/db/queries/settings";
import { updateDeviceState, updateSettings } from "@/db/writes/settings";
import { InputError } from "@/lib/validation/input-error";

import type { CommandContext } from "../context";

/** Prompts first in both directions, so that nobody switches on a lock that they cannot open. */
export async function setDiaryLock({ database, diaryGate }: CommandContext, diaryLock: boolean) {
  const result = await diaryGate.authenticateUser();
  if (result === "noPasscode") throw new InputError({ diaryLock: t`Set a device passcode first.` });
  if (result === "refused") return;

  try {
    await database.write(async (transaction) => {
      await updateSettings(transaction, { diaryLock });
      await updateDeviceState(transaction, { diaryLockOffered: true });
    });
  } finally {
    await diaryGate.loadSetting();
  }
}

/** Resolves to true once per installation: when there is an entry and the lock could protect it. */
export async function claimLockOffer({
  database,
  diaryGate,
  ports,
}: CommandContext): Promise<boolean> {
  if (diaryGate.getState() !== "off" || (await database.read(selectDeviceState)).diaryLockOffered)
    return false;
  if ((await diaryGate.read(countEntries)) === 0 || !(await ports.deviceLock.isAvailable()))
    return false;

  await database.write((transaction) => updateDeviceState(transaction, { diaryLockOffered: true }));
  return true;
}

import { t } from "@lingui/core/macro";

import { SwitchRow } from "@/components/forms/SwitchRow";
import { SectionHeading } from "@/components/layout/SectionHeading";
import { useCommand } from "@/hooks/use-command";
import { useAppSelector } from "@/hooks/use-store";
import { interactiveCommands } from "@/store/interactive-commands";
import { useCanAuthenticateQuery } from "@/store/writing-api";

import { EveningReminderRows } from "./EveningReminderRows";

export function DiarySection() {
  const isLockOn = useAppSelector((state) => state.settings.diaryLock);
  const { data: canAuthenticate = true } = useCanAuthenticateQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const setDiaryLock = useCommand(interactiveCommands.setDiaryLock);
  return (
    <>
      <SectionHeading title={t`Diary`} />
      <SwitchRow
        description={
          canAuthenticate
            ? t`Asks for your fingerprint, face or passcode.`
            : t`Set a passcode or biometrics on this device to use the lock.`
        }
        disabled={!canAuthenticate}
        icon="lock-closed-outline"
        label={t`Diary lock`}
        onChange={setDiaryLock}
        value={isLockOn}
      />
      <EveningReminderRows />
    </>
  );
}

import { t } from "@lingui/core/macro";
import { useTransition } from "react";

import { Button } from "@/components/basics/Button";
import { useCommand } from "@/hooks/use-command";
import { useTimeContext } from "@/hooks/use-time-context";
import type { Snapshot } from "@/lib/backup/snapshot";
import { formatInstant } from "@/lib/date/format";
import { startupCommands } from "@/store/startup-api";

import { ProblemScreen } from "./ProblemScreen";

type RecoveryScreenProps = { snapshot: Snapshot | null; onRestart(): Promise<unknown> };

export function RecoveryScreen({ snapshot, onRestart }: RecoveryScreenProps) {
  const timeContext = useTimeContext();
  const recoverDatabase = useCommand(startupCommands.recoverDatabase);
  const [isRecovering, startRecovery] = useTransition();

  async function runRecovery() {
    const { ok } = await recoverDatabase(snapshot);
    if (ok) await onRestart();
  }

  const time = snapshot ? formatInstant(snapshot.createdAt, timeContext) : "";
  const actionLabel = snapshot ? t`Restore snapshot` : t`Start empty`;
  return (
    <ProblemScreen
      message={
        snapshot
          ? t`You can go back to the last good snapshot (${time}). Later changes will be missing. The damaged file is set aside, not deleted.`
          : t`There is no snapshot to go back to. You can start empty, then import an export in Settings. The damaged file is set aside, not deleted.`
      }
      title={t`Your data is damaged`}
    >
      <Button
        disabled={isRecovering}
        label={isRecovering ? t`Working…` : actionLabel}
        onPress={() => startRecovery(runRecovery)}
        variant="filled"
      />
      <Button disabled={isRecovering} label={t`Try again`} onPress={onRestart} />
    </ProblemScreen>
  );
}

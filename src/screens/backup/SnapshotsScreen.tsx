import { t } from "@lingui/core/macro";

import { useUnlockDiary } from "@/components/diary-lock/use-diary-lock";
import { EmptyState } from "@/components/layout/EmptyState";
import { LoadFailure } from "@/components/layout/LoadFailure";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { TitleHeader } from "@/components/layout/TitleHeader";
import { TopBar } from "@/components/layout/TopBar";
import { useCommand } from "@/hooks/use-command";
import { useTimeContext } from "@/hooks/use-time-context";
import type { Snapshot } from "@/lib/backup/snapshot";
import { formatInstant } from "@/lib/date/format";
import { backupCommands, useListSnapshotsQuery } from "@/store/backup-api";
import { useStartAppQuery } from "@/store/startup-api";

import { RestorableRow } from "./RestorableRow";
import { useDataReplacement } from "./use-data-replacement";

export function SnapshotsScreen() {
  const timeContext = useTimeContext();
  // Start-up queues the day's snapshot, and the list is read after it.
  const { isLoading: isStarting } = useStartAppQuery();
  const query = useListSnapshotsQuery(undefined, {
    refetchOnMountOrArgChange: true,
    skip: isStarting,
  });
  const { startRestore } = useDataReplacement();
  const deleteSnapshot = useCommand(backupCommands.deleteSnapshot);
  const unlockDiary = useUnlockDiary();
  const reasonLabels = {
    daily: t`Daily`,
    migration: t`Before an update`,
    import: t`Before an import`,
    restore: t`Before a restore`,
    damaged: t`Damaged data, set aside`,
  };

  async function handleDelete(snapshot: Snapshot) {
    if (await unlockDiary()) await deleteSnapshot(snapshot);
  }

  return (
    <Screen>
      <TopBar />
      <TitleHeader subtitle={t`Copies kept on this device only`} title={t`Snapshots`} />
      <ScrollBody>
        <LoadFailure query={query} />
        {query.data?.length === 0 && (
          <EmptyState
            icon="time-outline"
            message={t`No snapshots yet. One is taken each day that you open the app, and the last seven are kept.`}
          />
        )}
        {query.data?.map((snapshot) => (
          <RestorableRow
            description={reasonLabels[snapshot.reason]}
            key={snapshot.sequence}
            onDelete={() => handleDelete(snapshot)}
            onRestore={snapshot.reason === "damaged" ? undefined : () => startRestore(snapshot)}
            title={formatInstant(snapshot.createdAt, timeContext)}
          />
        ))}
      </ScrollBody>
    </Screen>
  );
}

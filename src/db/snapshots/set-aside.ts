import { DEFAULT_SETTINGS } from "@/lib/settings/default-settings";
import type { Ports } from "@/ports";

import type { Database } from "../database";
import { readSettingsMirror, writeSettingsMirror } from "../settings-mirror";

import { markRecoveryStarted } from "./recovery-marker";
import { allocateSnapshot, getSnapshotFile, writeManifest } from "./snapshot-store";

/**
 * Moves a damaged database in among the snapshots. The next job opens a new, empty one. Call
 * `markRecoveryFinished` once that is filled.
 */
export async function setDatabaseAside(ports: Ports, database: Database): Promise<void> {
  const { databaseFile, deviceLock, files } = ports;
  if (!(await readSettingsMirror(files))) {
    // The lock may have been on, and an unknown setting counts as locked.
    const diaryLock = await deviceLock.isAvailable();
    await writeSettingsMirror(files, { ...DEFAULT_SETTINGS, diaryLock });
  }

  // Its rows cannot be read, so it may need any image. The manifest is written first here, because
  // pruning removes a database file that has none.
  const snapshot = await allocateSnapshot(ports, "damaged");
  await writeManifest(files, snapshot, await files.list("images"));
  await markRecoveryStarted(files);
  await database.runClosed(() => databaseFile.moveTo(getSnapshotFile(snapshot)));
}

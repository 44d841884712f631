import { noop } from "es-toolkit";

import { DATA_TABLES } from "@/db/data-tables";
import { selectDataSummary } from "@/db/queries/data-summary";
import { selectSettings } from "@/db/queries/settings";
import { markRecoveryFinished } from "@/db/snapshots/recovery-marker";
import { setDatabaseAside } from "@/db/snapshots/set-aside";
import { pruneSnapshots, runAfterSnapshot } from "@/db/snapshots/snapshot-store";
import type { Transaction } from "@/db/transaction";
import { updateDeviceState, updateSettings } from "@/db/writes/settings";
import type { DataComparison, DataSummary } from "@/lib/backup/data-summary";
import type { Snapshot } from "@/lib/backup/snapshot";
import { isKnownTimeZone } from "@/lib/date/time-zone";
import { ignoreCorruption } from "@/lib/errors/corruption";
import { JobCancelledError, type JobControl } from "@/lib/jobs/job";
import type { Settings } from "@/lib/settings/settings";

import type { CommandContext } from "../context";
import { removeImportReceipt } from "../other-apps/receipt-file";
import { moveRepeatingTasks } from "../reminders/time-zone-change";

/** Validated data from an export or a snapshot. */
export type Replacement = {
  settings: Settings;
  timeZone: string | null;
  summary: DataSummary;
  insertRows(transaction: Transaction, control: JobControl): Promise<void>;
};

export type ReplaceOptions = {
  control: JobControl;
  /** Asks the user before anything changes. Resolving to false cancels the job. */
  confirm(comparison: DataComparison): Promise<boolean>;
};

/** Replaces every row in one transaction. */
export async function writeReplacement(
  { database, ports }: CommandContext,
  { settings, timeZone, insertRows }: Replacement,
  control: JobControl,
): Promise<void> {
  const enablesLock = settings.diaryLock && (await ports.deviceLock.isAvailable());
  await database.write(async (transaction) => {
    const { diaryLock } = await selectSettings(transaction);
    for (const table of DATA_TABLES.toReversed()) await transaction.delete(table);
    await insertRows(transaction, control);
    await updateSettings(transaction, { ...settings, diaryLock: diaryLock || enablesLock });
    // Unlike after travel, no reminder has fired on this device in the other zone.
    const deviceZone = ports.clock.getRegion().timeZone;
    if (timeZone !== null && timeZone !== deviceZone && isKnownTimeZone(timeZone))
      await moveRepeatingTasks(transaction, timeZone, deviceZone);
    await updateDeviceState(transaction, { timeZone: deviceZone });
    control.throwIfCancelled();
  });
}

/**
 * Asks for confirmation, then replaces all data. Resolves to the snapshot that undoes it, or to null
 * if the previous database was damaged and has been set aside. Call it inside `runFileJob`.
 */
export async function replaceData(
  context: CommandContext,
  reason: "import" | "restore",
  replacement: Replacement,
  { control, confirm }: ReplaceOptions,
): Promise<Snapshot | null> {
  const { database, diaryGate, errorLog, ports } = context;
  const current = await database.read(selectDataSummary).catch(ignoreCorruption);
  control.throwIfCancelled();
  if (!(await confirm({ current, incoming: replacement.summary }))) {
    throw new JobCancelledError("The user declined the replacement.");
  }
  await diaryGate.assertOpen();

  const undoSnapshot = await runAfterSnapshot(ports, database.read, reason, () =>
    writeReplacement(context, replacement, control),
  ).catch(ignoreCorruption);
  if (!undoSnapshot) {
    await setDatabaseAside(ports, database);
    // Cancelling now would leave the new database empty.
    await writeReplacement(context, replacement, { ...control, throwIfCancelled: noop });
  }

  // The data has been replaced, so a failure from here on must not be reported as the command's.
  await markRecoveryFinished(ports.files).catch(errorLog.recordError);
  // Undoing an earlier import from another app would now delete rows of the new data.
  await removeImportReceipt(ports).catch(errorLog.recordError);
  await pruneSnapshots(ports.files).catch(errorLog.recordError);
  return undoSnapshot;
}

import { noop } from "es-toolkit";

import { hasData } from "@/db/queries/data-summary";
import { selectSettings } from "@/db/queries/settings";
import { readSnapshot } from "@/db/snapshots/read-snapshot";
import { markRecoveryFinished } from "@/db/snapshots/recovery-marker";
import { setDatabaseAside } from "@/db/snapshots/set-aside";
import { listSnapshots } from "@/db/snapshots/snapshot-store";
import type { Reader } from "@/db/transaction";
import type { Snapshot } from "@/lib/backup/snapshot";
import { ignoreCorruption } from "@/lib/errors/corruption";
import { InputError } from "@/lib/validation/input-error";

import type { CommandContext } from "../context";

import { writeReplacement } from "./replace-data";
import { selectReplacement } from "./snapshots";

/** Resolves to the newest snapshot that passes an integrity check, or to null. */
export function findLastGoodSnapshot({
  ports,
  runFileJob,
}: CommandContext): Promise<Snapshot | null> {
  return runFileJob(async () => {
    for (const snapshot of await listSnapshots(ports.files)) {
      if (snapshot.reason === "damaged") continue;
      try {
        return await readSnapshot(ports, snapshot, async () => snapshot);
      } catch (error) {
        if (!(error instanceof InputError)) throw error;
      }
    }
    return null;
  });
}

/**
 * Sets aside a database that will not open, and fills a new one from `snapshot`, or leaves it empty.
 * It needs no unlocking: the lock setting carries over, so nothing is revealed.
 */
export function recoverDatabase(context: CommandContext, snapshot: Snapshot | null): Promise<void> {
  const { database, ports, runFileJob } = context;

  async function setAsideIfDamaged() {
    // An earlier attempt may have set it aside already.
    const settings = await database.read(selectSettings).catch(ignoreCorruption);
    if (!settings) await setDatabaseAside(ports, database);
  }

  async function restoreRows(source: Reader) {
    const replacement = await selectReplacement(source);
    await setAsideIfDamaged();
    // A database that opens after all, with its rows, is newer than any snapshot.
    if (await database.read(hasData)) return;
    await writeReplacement(context, replacement, { reportProgress: noop, throwIfCancelled: noop });
  }

  return runFileJob(async () => {
    if (snapshot) await readSnapshot(ports, snapshot, restoreRows);
    else await setAsideIfDamaged();
    await markRecoveryFinished(ports.files);
  });
}

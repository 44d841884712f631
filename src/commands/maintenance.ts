import { removeFiles } from "@/db/files";
import { hasData, selectImageFileNames } from "@/db/queries/data-summary";
import {
  createSnapshot,
  listSnapshots,
  pruneSnapshots,
  readManifest,
} from "@/db/snapshots/snapshot-store";
import { isRecentExport } from "@/lib/backup/export-file-name";
import { readTimeContext } from "@/lib/date/time-context";
import { toWallClock } from "@/lib/date/time-zone";
import type { Ports } from "@/ports";

import type { CommandContext } from "./context";
import { purgeExpiredItems } from "./trash";

async function hasTodaysSnapshot({ files, clock }: Ports): Promise<boolean> {
  const { today, timeZone } = readTimeContext(clock);
  const latest = (await listSnapshots(files)).find(({ reason }) => reason === "daily");
  return latest !== undefined && toWallClock(latest.createdAt, timeZone).date === today;
}

async function takeDailySnapshot({ database, ports }: CommandContext) {
  // Snapshots of an empty database would displace the ones that could refill it.
  if (await database.read(hasData)) await createSnapshot(ports, database.read, "daily");
}

/** Rejects, removing nothing, if a snapshot's manifest is unreadable. */
async function removeUnusedImages({ database, ports: { files } }: CommandContext) {
  const usedNames = new Set(await database.read(selectImageFileNames));
  for (const snapshot of await listSnapshots(files)) {
    for (const name of await readManifest(files, snapshot)) usedNames.add(name);
  }
  await removeFiles(files, "images", (name) => !usedNames.has(name));
}

/** Runs on each launch and resume. The costly steps run only on the first of each day. */
export function runMaintenance(context: CommandContext): Promise<void> {
  const { errorLog, ports } = context;
  return context.runFileJob(async () => {
    const timeContext = readTimeContext(ports.clock);
    await removeFiles(ports.files, "temporary", (name) => !isRecentExport(name, timeContext)).catch(
      errorLog.recordError,
    );

    if (!(await hasTodaysSnapshot(ports))) {
      // If the disk is too full for a snapshot, the remaining steps can free some of it.
      await takeDailySnapshot(context).catch(errorLog.recordError);
      await pruneSnapshots(ports.files);
      await removeUnusedImages(context).catch(errorLog.recordError);
    }
    // After the snapshot, so that what a wrong clock expires can still be restored.
    await purgeExpiredItems(context);
  });
}

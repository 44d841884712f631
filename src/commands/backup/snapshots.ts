import { deferForeignKeys, insertRows } from "@/db/bulk";
import { DATA_TABLES, scanTable } from "@/db/data-tables";
import { countRows, selectDataSummary } from "@/db/queries/data-summary";
import { selectDeviceState, selectSettings } from "@/db/queries/settings";
import { readSnapshot } from "@/db/snapshots/read-snapshot";
import { removeSnapshot } from "@/db/snapshots/snapshot-store";
import type { Reader } from "@/db/transaction";
import type { Snapshot } from "@/lib/backup/snapshot";
import { createProgressCounter } from "@/lib/jobs/job";

import type { CommandContext } from "../context";

import { replaceData, type Replacement, type ReplaceOptions } from "./replace-data";

/** `source` must stay open until the replacement has been written. */
export async function selectReplacement(source: Reader): Promise<Replacement> {
  return {
    settings: await selectSettings(source),
    timeZone: (await selectDeviceState(source)).timeZone,
    summary: await selectDataSummary(source),
    async insertRows(transaction, control) {
      const addProgress = createProgressCounter(control, await countRows(source, DATA_TABLES));
      await deferForeignKeys(transaction);
      for (const table of DATA_TABLES) {
        await scanTable(source, table, async (rows) => {
          await insertRows(transaction, table, rows);
          addProgress(rows.length);
        });
      }
    },
  };
}

/** Replaces all data with that of `snapshot`. The result is that of `replaceData`. */
export function restoreSnapshot(
  context: CommandContext,
  snapshot: Snapshot,
  options: ReplaceOptions,
): Promise<Snapshot | null> {
  return context.runFileJob(async () => {
    await context.diaryGate.assertOpen();
    return readSnapshot(context.ports, snapshot, async (source) =>
      replaceData(context, "restore", await selectReplacement(source), options),
    );
  });
}

export async function deleteSnapshot(
  { ports, diaryGate, runFileJob }: CommandContext,
  snapshot: Snapshot,
) {
  await diaryGate.assertOpen();
  await runFileJob(() => removeSnapshot(ports.files, snapshot));
}

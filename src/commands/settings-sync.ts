import type { Database } from "@/db/database";
import { selectSettings } from "@/db/queries/settings";
import { writeSettingsMirror } from "@/db/settings-mirror";
import { coalesceRuns } from "@/lib/async/coalesce-runs";
import type { Ports } from "@/ports";

import type { ErrorLog } from "./error-log";

/**
 * Keeps the files that depend on the settings current, whether a switch, an import or a restore
 * changed them. Returns a function that does so at once and never rejects.
 */
export function createSettingsSync({ files }: Ports, database: Database, errorLog: ErrorLog) {
  async function updateFiles() {
    const settings = await database.read(selectSettings);
    if (!settings.crashReports) await errorLog.clearLog();
    await writeSettingsMirror(files, settings);
  }

  const syncSettings = coalesceRuns(() => updateFiles().catch(errorLog.recordError));
  database.subscribe((kinds) => {
    if (kinds.includes("settings")) void syncSettings();
  });
  return syncSettings;
}

import type { Database } from "@/db/database";
import { readTextFile, writeTextFile } from "@/db/files";
import { selectSettings } from "@/db/queries/settings";
import { readSettingsMirror } from "@/db/settings-mirror";
import { createSerialQueue } from "@/lib/async/serial-queue";
import { redactError } from "@/lib/errors/redact-error";
import type { Ports } from "@/ports";

const LOG_FILE = { directory: "state", name: "error-log.txt" } as const;
const MAX_RECORD_COUNT = 50;
const RECORD_SEPARATOR = "\n\n";

export type ErrorLog = ReturnType<typeof createErrorLog>;

export function createErrorLog({ files, clock, documents }: Ports, database: Database) {
  const enqueueJob = createSerialQueue();

  async function isEnabled(): Promise<boolean> {
    // The error being logged may be that the database will not open.
    const settings = await database.read(selectSettings).catch(() => readSettingsMirror(files));
    return settings?.crashReports ?? false;
  }

  async function readRecords(): Promise<string[]> {
    return (await readTextFile(files, LOG_FILE))?.split(RECORD_SEPARATOR) ?? [];
  }

  async function appendRecord(error: unknown) {
    if (!(await isEnabled())) return;
    const record = `${new Date(clock.now()).toISOString()} ${redactError(error)}`;
    const records = [...(await readRecords()), record].slice(-MAX_RECORD_COUNT);
    await writeTextFile(files, LOG_FILE, records.join(RECORD_SEPARATOR));
  }

  return {
    /** Never rejects: a failure to log has nowhere to be reported. */
    recordError: (error: unknown) => enqueueJob(() => appendRecord(error)).catch(() => undefined),

    countRecords: () => enqueueJob(async () => (await readRecords()).length),

    shareLog: () => documents.shareFile(LOG_FILE, "text/plain"),

    clearLog: () => enqueueJob(() => files.remove(LOG_FILE)),
  };
}

import type { Database } from "@/db/database";
import { readTextFile, writeTextFile } from "@/db/files";
import { selectSettings, updateSettings } from "@/db/queries/settings";
import { createSerialQueue } from "@/lib/async/serial-queue";
import { redactError } from "@/lib/errors/redact-error";
import type { Ports } from "@/ports";

const LOG_FILE = { directory: "state", name: "error-log.txt" } as const;
const MAX_RECORD_COUNT = 50;
const RECORD_SEPARATOR = "\n\n";

export type ErrorLog = ReturnType<typeof createErrorLog>;

export function createErrorLog({ files, clock, documents }: Ports, database: Database) {
  const enqueueJob = createSerialQueue();

  async function readRecords(): Promise<string[]> {
    return (await readTextFile(files, LOG_FILE))?.split(RECORD_SEPARATOR) ?? [];
  }

  async function appendRecord(error: unknown) {
    const { crashReports } = await database.read(selectSettings);
    if (!crashReports) return;
    const record = `${new Date(clock.now()).toISOString()} ${redactError(error)}`;
    const records = [...(await readRecords()), record].slice(-MAX_RECORD_COUNT);
    await writeTextFile(files, LOG_FILE, records.join(RECORD_SEPARATOR));
  }

  return {
    /** Never rejects: a failure to log has nowhere to be reported. */
    recordError: (error: unknown) => enqueueJob(() => appendRecord(error)).catch(() => undefined),

    countRecords: () => enqueueJob(async () => (await readRecords()).length),

    shareLog: () => documents.shareFile(LOG_FILE, "text/plain"),

    setEnabled: (crashReports: boolean) =>
      enqueueJob(async () => {
        await database.write((transaction) => updateSettings(transaction, { crashReports }));
        if (!crashReports) await files.remove(LOG_FILE);
      }),
  };
}

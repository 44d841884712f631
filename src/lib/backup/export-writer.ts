import type { FileWriter } from "@/ports/files";

import type { CollectionName } from "../dataset/dataset";
import type { Instant } from "../date/time-zone";
import type { Settings } from "../settings/settings";

import { EXPORT_APP_ID, EXPORT_VERSION } from "./format";
import type { Fields } from "./record-format";

export type ExportWriter = ReturnType<typeof createExportWriter>;

/** Writes one JSON object piece by piece, with a record on each line. */
export function createExportWriter(write: FileWriter["write"]) {
  const encoder = new TextEncoder();
  const writeText = (text: string) => write(encoder.encode(text));

  return {
    writeHeader(now: Instant, timeZone: string | null, settings: Settings) {
      const exportedAt = new Date(now).toISOString();
      const header = {
        app: EXPORT_APP_ID,
        version: EXPORT_VERSION,
        exportedAt,
        timeZone,
        settings,
      };
      // The closing brace comes from `writeEnd`.
      return writeText(JSON.stringify(header).slice(0, -1));
    },

    /** `produce` passes the records to its argument, in batches that are not empty. */
    async writeCollection(
      name: CollectionName,
      produce: (appendRecords: (records: Fields[]) => Promise<void>) => Promise<void>,
    ) {
      let separator = "\n";
      await writeText(`,\n"${name}":[`);
      await produce(async (records) => {
        await writeText(separator + records.map((record) => JSON.stringify(record)).join(",\n"));
        separator = ",\n";
      });
      await writeText("]");
    },

    writeEnd: () => writeText("}\n"),
  };
}

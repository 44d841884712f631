import { COLLECTION_TABLES, type Row } from "@/db/data-tables";
import type { DiaryReader } from "@/db/diary/diary-reader";
import { scanCollection } from "@/db/diary/export-rows";
import { readBytesFile, streamToFile } from "@/db/files";
import { countRows } from "@/db/queries/data-summary";
import { selectDeviceState, selectSettings } from "@/db/queries/settings";
import { updateDeviceState } from "@/db/writes/settings";
import { encodeBase64 } from "@/lib/backup/base64";
import { createExportFileName } from "@/lib/backup/export-file-name";
import { createExportWriter, type ExportWriter } from "@/lib/backup/export-writer";
import { encodeRecord } from "@/lib/backup/record-format";
import { COLLECTION_NAMES } from "@/lib/dataset/dataset";
import { readTimeContext } from "@/lib/date/time-context";
import type { Instant } from "@/lib/date/time-zone";
import {
  createPhaseControl,
  createProgressCounter,
  type JobControl,
  yieldProgress,
} from "@/lib/jobs/job";
import type { FileStore, StoredFile } from "@/ports/files";

import type { CommandContext } from "../context";

/** The share of the progress bar that the records take. The images take the rest. */
const RECORDS_FRACTION = 0.4;

/** Writes everything except the images, and resolves to their rows. */
async function writeRecords(
  reader: DiaryReader,
  writer: ExportWriter,
  now: Instant,
  control: JobControl,
): Promise<Row[]> {
  const { timeZone } = await selectDeviceState(reader);
  await writer.writeHeader(now, timeZone, await selectSettings(reader));

  const rowCount = await countRows(reader, Object.values(COLLECTION_TABLES));
  const addProgress = createProgressCounter(control, rowCount);
  for (const name of COLLECTION_NAMES) {
    if (name === "images") continue;
    await writer.writeCollection(name, (appendRecords) =>
      scanCollection(reader, name, async (rows) => {
        await appendRecords(rows.map((row) => encodeRecord(name, row)));
        addProgress(rows.length);
      }),
    );
  }

  const imageRows: Row[] = [];
  await scanCollection(reader, "images", async (rows) => void imageRows.push(...rows));
  return imageRows;
}

function writeImages(files: FileStore, writer: ExportWriter, rows: Row[], control: JobControl) {
  return writer.writeCollection("images", async (appendRecords) => {
    for (const [index, row] of rows.entries()) {
      await yieldProgress(control, index / rows.length);
      const bytes = await readBytesFile(files, { directory: "images", name: String(row.fileName) });
      await appendRecords([{ ...encodeRecord("images", row), data: bytes && encodeBase64(bytes) }]);
    }
  });
}

/** Writes all data to a temporary file. Rejects while the diary is locked. */
export function exportData(
  { ports, diaryGate, runFileJob }: CommandContext,
  control: JobControl,
): Promise<StoredFile> {
  return runFileJob(async () => {
    const timeContext = readTimeContext(ports.clock);
    const file: StoredFile = { directory: "temporary", name: createExportFileName(timeContext) };
    await streamToFile(ports.files, file, async (write) => {
      const writer = createExportWriter(write);
      // One read job sees one state of the rows, and the file job keeps their images in place.
      const imageRows = await diaryGate.read((reader) =>
        writeRecords(
          reader,
          writer,
          timeContext.now,
          createPhaseControl(control, 0, RECORDS_FRACTION),
        ),
      );
      await writeImages(
        ports.files,
        writer,
        imageRows,
        createPhaseControl(control, RECORDS_FRACTION, 1),
      );
      await writer.writeEnd();
      await yieldProgress(control, 1);
    });
    return file;
  });
}

export async function shareExport(
  { ports, database, diaryGate }: CommandContext,
  file: StoredFile,
) {
  await diaryGate.assertOpen();
  await ports.documents.shareFile(file, "application/json");
  await database.write((transaction) =>
    updateDeviceState(transaction, { lastExportAt: ports.clock.now() }),
  );
}

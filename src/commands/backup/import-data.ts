import { sumBy } from "es-toolkit";

import { readBytesFile, writeBytesFile } from "@/db/files";
import { insertDataset } from "@/db/writes/dataset";
import { summarizeDataset } from "@/lib/backup/data-summary";
import { readExport } from "@/lib/backup/read-export";
import type { Snapshot } from "@/lib/backup/snapshot";
import { createPhaseControl, createProgressCounter } from "@/lib/jobs/job";
import type { Ports } from "@/ports";
import type { ReadableFile } from "@/ports/files";

import type { CommandContext } from "../context";

import { replaceData, type Replacement, type ReplaceOptions } from "./replace-data";

/** The share of the progress bar that reading takes. Writing takes the rest. */
const READ_FRACTION = 0.6;

function hasSameBytes(first: Uint8Array, second: Uint8Array): boolean {
  if (first.length !== second.length) return false;
  // Without a JIT, a callback for each byte is several times slower than this loop.
  for (let index = first.length - 1; index >= 0; index -= 1) {
    if (first[index] !== second[index]) return false;
  }
  return true;
}

/** Adds image files and never overwrites one: current rows or a snapshot may need it. */
function createImageWriter({ files, createId }: Ports) {
  const addedNames: string[] = [];
  return {
    async saveImage(fileName: string, bytes: Uint8Array): Promise<string> {
      const existingBytes = await readBytesFile(files, { directory: "images", name: fileName });
      if (existingBytes && hasSameBytes(existingBytes, bytes)) return fileName;

      const name = existingBytes ? `${createId()}.jpg` : fileName;
      addedNames.push(name);
      await writeBytesFile(files, { directory: "images", name }, bytes);
      return name;
    },
    async removeAddedImages() {
      for (const name of addedNames) await files.remove({ directory: "images", name });
    },
  };
}

function toReplacement({
  dataset,
  settings,
  timeZone,
}: Awaited<ReturnType<typeof readExport>>): Replacement {
  const recordCount = sumBy(Object.values(dataset), (records) => records.length);
  return {
    settings,
    timeZone,
    summary: summarizeDataset(dataset),
    insertRows: (transaction, control) =>
      insertDataset(transaction, dataset, createProgressCounter(control, recordCount)),
  };
}

/** Replaces all data with the export in `file`. The result is that of `replaceData`. */
export function importData(
  context: CommandContext,
  file: ReadableFile,
  { control, confirm }: ReplaceOptions,
): Promise<Snapshot | null> {
  return context.runFileJob(async () => {
    await context.diaryGate.assertOpen();
    const { saveImage, removeAddedImages } = createImageWriter(context.ports);
    try {
      const content = await readExport(
        file,
        saveImage,
        createPhaseControl(control, 0, READ_FRACTION),
      );
      return await replaceData(context, "import", toReplacement(content), {
        control: createPhaseControl(control, READ_FRACTION, 1),
        confirm,
      });
    } catch (error) {
      await removeAddedImages().catch(context.errorLog.recordError);
      throw error;
    }
  });
}

import { t } from "@lingui/core/macro";

import type { ReadableFile } from "@/ports/files";

import { COLLECTION_NAMES, createEmptyDataset, type Dataset } from "../dataset/dataset";
import { type JobControl, yieldProgress } from "../jobs/job";
import { createFileError, GIGABYTE } from "../validation/file-input";
import { InputError } from "../validation/input-error";

import { createExportParser, type ParsedRecord } from "./export-parser";
import { MAX_FILE_GIGABYTES } from "./format";
import type { Fields } from "./record-format";
import {
  assertKnownFormat,
  type ExportHeader,
  validateHeader,
  validateImageData,
  validateRecord,
} from "./validate-record";
import { validateRelations } from "./validate-relations";

const CHUNK_SIZE = 512 * 1024;

/** Resolves to the name that the image was stored under. */
export type SaveImage = (fileName: string, bytes: Uint8Array) => Promise<string>;

async function addRecords(dataset: Dataset, records: ParsedRecord[], saveImage: SaveImage) {
  for (const { name, value } of records) {
    const collection: unknown[] = dataset[name];
    const index = collection.length;
    if (name === "images") {
      const image = validateRecord(name, index, value);
      const bytes = validateImageData(index, value as Fields);
      collection.push(
        bytes ? { ...image, fileName: await saveImage(image.fileName, bytes) } : image,
      );
    } else {
      collection.push(validateRecord(name, index, value));
    }
  }
}

/** An import replaces everything, so a missing list must not be taken for an empty one. */
function assertAllCollections(foundNames: string[]) {
  for (const name of COLLECTION_NAMES) {
    if (foundNames.filter((foundName) => foundName === name).length !== 1) {
      throw createFileError(t`This file must have exactly one “${name}” list.`);
    }
  }
}

/**
 * Reads and validates an export, or throws an `InputError` that names the cause. Each image goes to
 * `saveImage` as soon as it is read, so the caller must discard them if the file is refused.
 */
export async function readExport(
  file: ReadableFile,
  saveImage: SaveImage,
  control: JobControl,
): Promise<ExportHeader & { dataset: Dataset }> {
  if (file.size === 0) throw createFileError(t`This file is empty.`);
  if (file.size > MAX_FILE_GIGABYTES * GIGABYTE) {
    throw createFileError(t`This file is larger than ${MAX_FILE_GIGABYTES} GB.`);
  }

  const parser = createExportParser();
  const dataset = createEmptyDataset();
  let recordError: InputError | undefined;

  for (let offset = 0; offset < file.size; offset += CHUNK_SIZE) {
    await yieldProgress(control, offset / file.size);
    const records = parser.parseChunk(await file.read(offset, CHUNK_SIZE));
    try {
      if (!recordError) await addRecords(dataset, records, saveImage);
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      recordError = error;
    }
    // Keys can be in any order, and a foreign or newer format explains an invalid record better.
    if ("app" in parser.header && "version" in parser.header) {
      assertKnownFormat(parser.header);
      if (recordError) throw recordError;
    }
  }

  const lastRecords = parser.parseEnd();
  const header = validateHeader(parser.header);
  if (recordError) throw recordError;
  await addRecords(dataset, lastRecords, saveImage);
  assertAllCollections(parser.collectionNames);
  validateRelations(dataset);
  return { ...header, dataset };
}

import { t } from "@lingui/core/macro";
import { sumBy } from "es-toolkit";

import type { ReadableFile } from "@/ports/files";

import type { TimeContext } from "../date/time-context";
import { createPhaseControl, type JobControl } from "../jobs/job";
import { createFileError, GIGABYTE, MEGABYTE } from "../validation/file-input";

import { readSourceText, type SourceFile } from "./files/source-file";
import { isZipFile, listZipFiles } from "./files/zip";
import { readKnownFormat, type ReadResult } from "./formats";
import { createSkippedItem, type ReaderContext } from "./imported-item";
import { createItemIdFactory } from "./item-id";
import { mapWithProgress } from "./map-with-progress";
import { LOOP_HISTORY_FILE } from "./readers/loop";

const MAX_TEXT_MEGABYTES = 64;
const MAX_UNPACKED_GIGABYTES = 8;

const TEXT_FILE = /\.(csv|json|ics)$/i;
/** macOS adds a "._" twin of each file to a zip. */
const HIDDEN_FILE = /(^|\/)\.[^/]*$/;

async function listSourceFiles(file: ReadableFile) {
  if (await isZipFile(file)) {
    const files = await listZipFiles(file);
    const textFiles = files.filter(({ path }) => TEXT_FILE.test(path) && !HIDDEN_FILE.test(path));
    return { files, textFiles };
  }
  if (/\.t?gz$/i.test(file.name)) {
    throw createFileError(
      t`This is a .tgz archive. Export again and choose .zip as the file type.`,
    );
  }
  const files = [{ path: file.name, size: file.size, readBytes: () => file.read(0, file.size) }];
  return { files, textFiles: files };
}

function assertWithinLimits(files: SourceFile[], textFiles: SourceFile[]) {
  if (sumBy(textFiles, ({ size }) => size) > MAX_TEXT_MEGABYTES * MEGABYTE) {
    throw createFileError(
      t`This file is too large. The limit is ${MAX_TEXT_MEGABYTES} MB, not counting photos.`,
    );
  }
  if (sumBy(files, ({ size }) => size) > MAX_UNPACKED_GIGABYTES * GIGABYTE) {
    throw createFileError(
      t`This zip unpacks to more than ${MAX_UNPACKED_GIGABYTES} GB. Export less at a time.`,
    );
  }
}

function createUnknownFileError({ name, size }: ReadableFile) {
  if (size === 0) return createFileError(t`“${name}” is empty.`);
  if (/\.(xlsx|ods|numbers)$/i.test(name)) {
    return createFileError(
      t`“${name}” is a spreadsheet. Save it as CSV, or use the original export.`,
    );
  }
  return createFileError(
    t`“${name}” isn't an export from Todoist, TickTick, Google Keep, Day One, Daylio, Loop or a calendar. If you edited it, check that its columns still have their names.`,
  );
}

/** Reads a file or a zip of files. Throws an `InputError` if it is unknown, damaged or too large. */
export async function readImportFile(
  file: ReadableFile,
  timeContext: TimeContext,
  control: JobControl,
): Promise<ReadResult> {
  const { files, textFiles } = await listSourceFiles(file);
  assertWithinLimits(files, textFiles);

  const filesByPath = new Map(files.map((source) => [source.path, source]));
  const createItemId = createItemIdFactory();
  const sources = textFiles.filter(({ path }) => !LOOP_HISTORY_FILE.test(path));
  const sourceNames = new Set<string>();

  const items = await mapWithProgress(sources, control, async (source, index) => {
    const fileControl = createPhaseControl(
      control,
      index / sources.length,
      (index + 1) / sources.length,
    );
    const context: ReaderContext = {
      path: source.path,
      filesByPath,
      timeContext,
      createItemId,
      mapRecords: (records, read) => mapWithProgress(records, fileControl, read),
    };
    const result = await readKnownFormat(await readSourceText(source), context);
    if (!result) return [createSkippedItem(source.path, "unknownFile")];
    sourceNames.add(result.sourceName);
    return result.items;
  });

  if (sourceNames.size === 0) throw createUnknownFileError(file);
  return { sourceName: [...sourceNames].join(", "), items: items.flat() };
}

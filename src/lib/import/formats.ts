import { t } from "@lingui/core/macro";
import { attempt, isPlainObject } from "es-toolkit";

import { EXPORT_APP_ID } from "../backup/format";
import { createFileError } from "../validation/file-input";

import { parseCsvTable } from "./files/csv";
import { createDamagedFileError } from "./files/source-file";
import type { ReaderContext, ReadItem } from "./imported-item";
import { readDayOne } from "./readers/day-one";
import { DAYLIO_COLUMNS, readDaylio } from "./readers/daylio";
import { readKeepNote } from "./readers/google-keep";
import { readCalendar } from "./readers/icalendar/read-calendar";
import { LOOP_COLUMNS, readLoop } from "./readers/loop";
import { readTickTick, TICKTICK_COLUMNS } from "./readers/ticktick";
import { readTodoist, TODOIST_COLUMNS } from "./readers/todoist";

const CSV_FORMATS = [
  { sourceName: "Todoist", columns: TODOIST_COLUMNS, readRows: readTodoist },
  { sourceName: "TickTick", columns: TICKTICK_COLUMNS, readRows: readTickTick },
  { sourceName: "Daylio", columns: DAYLIO_COLUMNS, readRows: readDaylio },
  { sourceName: "Loop Habit Tracker", columns: LOOP_COLUMNS, readRows: readLoop },
];

/** `sourceName` is the app that the items came from. */
export type ReadResult = { sourceName: string; items: ReadItem[] };

async function readJson(text: string, context: ReaderContext): Promise<ReadResult | null> {
  const [syntaxError, json] = attempt((): unknown => JSON.parse(text));
  if (syntaxError) throw createDamagedFileError(context.path);
  if (isPlainObject(json) && json.app === EXPORT_APP_ID) {
    throw createFileError(t`This file is from Do List Diary. Use “Import data” in Settings.`);
  }

  const notes = readKeepNote(json, context);
  if (notes) return { sourceName: "Google Keep", items: notes };
  const entries = await readDayOne(json, context);
  return entries && { sourceName: "Day One", items: entries };
}

/** Picks the reader by content, because people rename files. Resolves to null if none fits. */
export async function readKnownFormat(
  text: string,
  context: ReaderContext,
): Promise<ReadResult | null> {
  if (/^\s*\{/.test(text)) return readJson(text, context);

  const calendarItems = await readCalendar(text, context);
  if (calendarItems) return { sourceName: t`Calendar file`, items: calendarItems };

  for (const { sourceName, columns, readRows } of CSV_FORMATS) {
    const rows = parseCsvTable(text, context.path, columns);
    if (rows) return { sourceName, items: await readRows(rows, context) };
  }
  return null;
}

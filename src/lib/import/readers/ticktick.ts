import { t } from "@lingui/core/macro";
import { compact, partition } from "es-toolkit";

import { isKnownTimeZone, toWallClock } from "../../date/time-zone";
import { parseDurationMinutes } from "../../icalendar/date-value";
import { createDue } from "../../tasks/due";
import type { Priority } from "../../tasks/priority";
import type { TaskDue } from "../../tasks/task";
import {
  appendDetails,
  formatDetail,
  formatFixedDue,
  joinLines,
  joinParagraphs,
  splitList,
} from "../details";
import { type CsvRow, describeRow, readCodeCell } from "../files/csv";
import {
  createDateCellParser,
  type DateCell,
  type DateCellParser,
  getCellInstant,
} from "../files/date-cell";
import {
  createImportedNote,
  createImportedTask,
  createSkippedItem,
  type ImportedNote,
  type ImportedTask,
  type ReaderContext,
  type ReadItem,
} from "../imported-item";
import { parseMarkdown } from "../markup";
import { NO_DUE, readTaskRule } from "../task-schedule";
import { linkTasks } from "../task-tree";
import { listWarnings } from "../warnings";

export const TICKTICK_COLUMNS = ["List Name", "Title", "Content", "Due Date", "Status"];

const DATE_COLUMNS = ["Start Date", "Due Date", "Created Time", "Completed Time"];
const PRIORITY_BY_LEVEL: Record<number, Priority> = { 0: "none", 1: "low", 3: "medium", 5: "high" };
const STATUS_BY_CODE = { [-1]: "abandoned", 0: "open", 1: "done", 2: "done" } as const;
const CHECKLIST_MARK = /^[▫▪]\ufe0f?/;
const TICKED_MARK = "▪";

function readInstant(row: CsvRow, column: string, parseDate: DateCellParser) {
  const cell = parseDate(row.getCell(column));
  return cell && getCellInstant(cell, "UTC");
}

/** Returns null for a blank cell, and for a word that a spreadsheet has translated. */
function readFlag(row: CsvRow, column: string): boolean | null {
  const text = row.getCell(column).toLowerCase();
  return text === "true" || text === "false" ? text === "true" : null;
}

function readDue(cell: DateCell | null, row: CsvRow, rowZone: string, deviceZone: string): TaskDue {
  if (!cell) return NO_DUE;
  if (cell.time === null) return createDue(cell.date, null, rowZone);
  // An all-day task is written as the UTC time of its local midnight.
  const { date, time } = toWallClock(getCellInstant(cell, "UTC"), rowZone);
  const isAllDay = readFlag(row, "Is All Day") ?? time === "00:00";
  return createDue(
    date,
    isAllDay ? null : time,
    readFlag(row, "Is Floating") ? deviceZone : rowZone,
  );
}

function readSchedule(row: CsvRow, parseDate: DateCellParser, { timeContext }: ReaderContext) {
  const zoneName = row.getCell("Timezone");
  const isZoneKnown = zoneName !== "" && isKnownTimeZone(zoneName);
  const rowZone = isZoneKnown ? zoneName : timeContext.timeZone;
  const startText = row.getCell("Start Date");
  const dueText = row.getCell("Due Date") || startText;
  const dueCell = parseDate(dueText);
  const due = readDue(dueCell, row, rowZone, timeContext.timeZone);
  const describeStart = () =>
    formatFixedDue(readDue(parseDate(startText), row, rowZone, timeContext.timeZone), timeContext);

  const repeat = readTaskRule(row.getCell("Repeat"), due, rowZone, timeContext);
  const alarms = splitList(row.getCell("Reminder"), /[,;\n]/).map((trigger) => {
    const minutesAfter = parseDurationMinutes(trigger.replace(/^TRIGGER:/i, ""));
    return minutesAfter === null ? null : { minutesBefore: -minutesAfter };
  });
  return {
    fields: { ...due, rule: repeat.rule, alarms: compact(alarms) },
    details: [
      formatDetail(t`Start`, startText === dueText ? "" : describeStart() || startText),
      formatDetail(t`Due`, dueCell ? "" : dueText),
      repeat.detail,
    ],
    warnings: [
      ...repeat.warnings,
      ...listWarnings({
        unreadableDate: dueText !== "" && !dueCell,
        unknownTimeZone: dueCell !== null && zoneName !== "" && !isZoneKnown,
        unsupportedAlarm: alarms.includes(null),
      }),
    ],
  };
}

/** The list comes first. Every task without a list of its own is in "Inbox". */
function listGroupNames(row: CsvRow): string[] {
  const listName = row.getCell("List Name");
  return compact([
    listName.toLowerCase() === "inbox" ? "" : listName,
    row.getCell("Folder Name"),
    ...splitList(row.getCell("Tags"), ","),
  ]);
}

/** `taskId` is not used, because it differs between exports. */
function createRowId(row: CsvRow, parseDate: DateCellParser, context: ReaderContext): string {
  const instants = ["Created Time", "Due Date"].map((column) =>
    readInstant(row, column, parseDate),
  );
  return context.createItemId("ticktick", row.getCell("Title"), ...instants);
}

function readTask(row: CsvRow, parseDate: DateCellParser, context: ReaderContext): ImportedTask {
  const schedule = readSchedule(row, parseDate, context);
  const { value: status = "open", detail: statusDetail } = readCodeCell(
    row,
    "Status",
    STATUS_BY_CODE,
  );
  const priority = readCodeCell(row, "Priority", PRIORITY_BY_LEVEL);
  const createdAt = readInstant(row, "Created Time", parseDate);
  const closedAt =
    readInstant(row, "Completed Time", parseDate) ?? createdAt ?? context.timeContext.now;
  const [itemLines, textLines] = partition(row.getCell("Content").split("\n"), (line) =>
    CHECKLIST_MARK.test(line),
  );
  return createImportedTask(createRowId(row, parseDate, context), {
    ...schedule.fields,
    title: row.getCell("Title"),
    notes: joinParagraphs([
      textLines.join("\n"),
      row.extraText,
      joinLines([
        ...schedule.details,
        statusDetail,
        priority.detail,
        formatDetail(t`Section`, row.getCell("Column Name")),
      ]),
    ]),
    priority: priority.value ?? "none",
    labelNames: listGroupNames(row),
    isChecklist: itemLines.length > 0,
    checklistItems: itemLines.map((line) => ({
      title: line.replace(CHECKLIST_MARK, ""),
      done: line.startsWith(TICKED_MARK),
    })),
    createdAt,
    // An open repeating task has the completion time of its previous occurrence.
    completedAt: status === "open" ? null : closedAt,
    warnings: [
      ...schedule.warnings,
      ...listWarnings({
        abandoned: status === "abandoned",
        unreadableValue: Boolean(statusDetail || priority.detail),
        extraCells: row.extraText !== "",
      }),
    ],
  });
}

function readNote(row: CsvRow, parseDate: DateCellParser, context: ReaderContext): ImportedNote {
  const [categoryName = "", ...labelNames] = listGroupNames(row);
  const { fields } = readSchedule(row, parseDate, context);
  return createImportedNote(createRowId(row, parseDate, context), {
    title: row.getCell("Title"),
    body: appendDetails(parseMarkdown(row.getCell("Content")), [
      row.extraText,
      formatDetail(t`Date`, formatFixedDue(fields, context.timeContext) || row.getCell("Due Date")),
      formatDetail(t`Labels`, labelNames.join(", ")),
    ]),
    categoryName,
    createdAt: readInstant(row, "Created Time", parseDate),
    warnings: listWarnings({ unsupportedAlarm: row.getCell("Reminder") !== "" }),
  });
}

export async function readTickTick(rows: CsvRow[], context: ReaderContext): Promise<ReadItem[]> {
  const parseDate = createDateCellParser(rows.flatMap((row) => DATE_COLUMNS.map(row.getCell)));
  const [itemRows, strayRows] = partition(rows, (row) =>
    ["Title", "Content", "Created Time"].some(row.getCell),
  );
  const [noteRows, taskRows] = partition(
    itemRows,
    (row) => row.getCell("Kind").toUpperCase() === "NOTE",
  );
  const nodes = await context.mapRecords(taskRows, (row) => ({
    task: readTask(row, parseDate, context),
    sourceId: row.getCell("taskId"),
    parentId: row.getCell("parentId"),
  }));
  return [
    ...linkTasks(nodes),
    ...noteRows.map((row) => readNote(row, parseDate, context)),
    ...strayRows.map((row) => createSkippedItem(describeRow(row, context.path), "unreadableItem")),
  ];
}

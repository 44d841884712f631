import { t } from "@lingui/core/macro";
import { attempt, compact } from "es-toolkit";
import * as z from "zod";

import type { Priority } from "../../tasks/priority";
import { formatDetail, joinLines, joinParagraphs } from "../details";
import { type CsvRow, describeRow, readCodeCell } from "../files/csv";
import { getFileName } from "../files/source-file";
import {
  createImportedNote,
  createImportedTask,
  createSkippedItem,
  type ImportedAlarm,
  type ImportedTask,
  type ReaderContext,
  type ReadItem,
} from "../imported-item";
import { parseMarkdown } from "../markup";
import { listWarnings } from "../warnings";

import { createTodoistDateReader, type TodoistDateReader } from "./todoist-date";

export const TODOIST_COLUMNS = ["TYPE", "CONTENT", "PRIORITY", "INDENT"];

const PRIORITY_BY_LEVEL: Record<number, Priority> = { 1: "high", 2: "medium", 3: "low", 4: "none" };
const INLINE_LABEL = /(?:^|\s)@([\p{L}\p{N}_]\S*)/gu;
const ATTACHMENT_START = "[[file ";
/** A backup adds " [id]" to the project's name, and a second download " (1)" or " - Copy". */
const FILE_NAME_SUFFIX = /( \[\w+\])?( ?\(\d\d?\)| - Copy| copy)?\.\w+$/;

const attachmentSchema = z
  .object({ file_name: z.string(), file_url: z.string(), title: z.string(), url: z.string() })
  .partial();

/** An attachment is JSON at the end of its comment, and holds only a link. */
function readComment(row: CsvRow): string {
  const content = row.getCell("CONTENT");
  const start = content.indexOf(ATTACHMENT_START);
  if (start < 0) return content;
  const [, attachment] = attempt(() =>
    attachmentSchema.parse(
      JSON.parse(content.slice(start + ATTACHMENT_START.length, -"]]".length)),
    ),
  );
  if (!attachment) return content;
  const text = content.slice(0, start).trim();
  const parts = compact([
    attachment.file_name ?? attachment.title,
    attachment.file_url ?? attachment.url,
  ]);
  return joinLines([text, ...parts.filter((part) => !text.includes(part))]);
}

function readAlarm(row: CsvRow, readDate: TodoistDateReader): ImportedAlarm | null {
  const date = readDate(row, "REMINDER_DATE");
  if (date?.due.dueAt && !date.rule) return { fireAt: date.due.dueAt };
  const offsetText = row.getCell("REMINDER_OFFSET");
  return /^\d+$/.test(offsetText) ? { minutesBefore: Number(offsetText) } : null;
}

function addAlarm(task: ImportedTask, row: CsvRow, readDate: TodoistDateReader) {
  const alarm = readAlarm(row, readDate);
  if (alarm) task.alarms.push(alarm);
  else if (row.getCell("REMINDER_TYPE")) task.warnings.push("unsupportedAlarm");
}

type Project = { name: string; sectionName: string; readDate: TodoistDateReader };

function readTask(row: CsvRow, { name, sectionName, readDate }: Project, context: ReaderContext) {
  const [content = "", description = "", dateText] = ["CONTENT", "DESCRIPTION", "DATE"].map(
    row.getCell,
  );
  const date = readDate(row, dateText ? "DATE" : "DEADLINE");
  const labelNames = [...content.matchAll(INLINE_LABEL)].map(([, labelName]) => labelName);
  const priority = readCodeCell(row, "Priority", PRIORITY_BY_LEVEL);
  // The file has no task ids.
  return createImportedTask(context.createItemId("todoist", name, content, description, dateText), {
    ...date?.due,
    rule: date?.rule ?? null,
    title: content.replace(/^\* /, "").replace(INLINE_LABEL, "").trim() || content,
    notes: joinParagraphs([
      description,
      row.extraText,
      joinLines([
        formatDetail(t`Section`, sectionName),
        priority.detail,
        formatDetail(t`Due`, date && !date.isYearGuessed ? "" : dateText),
        formatDetail(t`Deadline`, row.getCell("DEADLINE")),
        formatDetail(
          t`Duration`,
          row.getCell("DURATION") && `${row.getCell("DURATION")} ${row.getCell("DURATION_UNIT")}`,
        ),
      ]),
    ]),
    priority: priority.value ?? "none",
    labelNames: compact([name.toLowerCase() === "inbox" ? "" : name, ...labelNames]),
    assigneeName: row.getCell("RESPONSIBLE").replace(/ \(\w+\)$/, ""),
    warnings: listWarnings({
      unreadableDate: dateText !== "" && !date,
      unreadableValue: priority.detail !== "",
      guessedDate: date?.isYearGuessed,
      extraCells: row.extraText !== "",
    }),
  });
}

export async function readTodoist(rows: CsvRow[], context: ReaderContext): Promise<ReadItem[]> {
  const project: Project = {
    name: getFileName(context.path).replace(FILE_NAME_SUFFIX, ""),
    sectionName: "",
    readDate: createTodoistDateReader(rows, context.timeContext),
  };
  const items: ReadItem[] = [];
  const projectTexts: string[] = [];
  /** The latest task and its ancestors, outermost first. */
  let lineage: { task: ImportedTask; indent: number }[] = [];

  function addTask(row: CsvRow): ImportedTask {
    const task = readTask(row, project, context);
    const indent = Number(row.getCell("INDENT")) || 1;
    lineage.length = lineage.findLastIndex((ancestor) => ancestor.indent < indent) + 1;
    (lineage.at(-1)?.task.children ?? items).push(task);
    lineage.push({ task, indent });
    return task;
  }

  await context.mapRecords(rows, (row) => {
    const rowType = row.getCell("TYPE").toLowerCase();
    const latestTask = lineage.at(-1)?.task;
    if (rowType === "task") {
      addAlarm(addTask(row), row, project.readDate);
    } else if (rowType === "reminder" && latestTask) {
      addAlarm(latestTask, row, project.readDate);
    } else if (rowType === "note" && latestTask) {
      latestTask.notes = joinParagraphs([latestTask.notes, readComment(row)]);
    } else if (rowType === "note" || rowType === "project_note") {
      projectTexts.push(readComment(row));
    } else if (rowType === "section") {
      project.sectionName = row.getCell("CONTENT");
      projectTexts.push(formatDetail(project.sectionName, row.getCell("DESCRIPTION")));
      lineage = [];
    } else if (rowType === "meta") {
      projectTexts.push(row.getCell("DESCRIPTION"));
    } else if (rowType || row.getCell("CONTENT")) {
      items.push(createSkippedItem(describeRow(row, context.path), "unreadableItem"));
    }
  });

  // A label has no text field, so the project's description and comments go to a note.
  const projectText = joinParagraphs(projectTexts);
  if (projectText === "") return items;
  const noteId = context.createItemId("todoist-project", project.name, projectText);
  return [
    ...items,
    createImportedNote(noteId, { title: project.name, body: parseMarkdown(projectText) }),
  ];
}

import { t } from "@lingui/core/macro";
import { compact, uniqBy } from "es-toolkit";

import type { CalendarDate } from "../../date/calendar-date";
import { createFileError } from "../../validation/file-input";
import { formatDetail, joinLines } from "../details";
import { type CsvRow, describeRow, parseCsvTable } from "../files/csv";
import { createDateCellParser } from "../files/date-cell";
import { getDirectoryPath, readSourceText, type SourceFile } from "../files/source-file";
import {
  createSkippedItem,
  type ImportedHabit,
  type ReaderContext,
  type ReadItem,
} from "../imported-item";
import { listWarnings } from "../warnings";

export const LOOP_COLUMNS = ["Position", "Name", "Description", "Color"];
/** Files that are read through Habits.csv, or that hold only values derived from the others. */
export const LOOP_HISTORY_FILE = /(^|\/)(Checkmarks|Scores)\.csv$/i;

const HABIT_CHECKMARKS_PATH = /^(\d+)[^/]*\/Checkmarks\.csv$/i;
const CHECKMARK_COLUMNS = ["Date", "Value", "Notes"];
const UNKNOWN = -1;
const YES_AUTO = 1;
const YES_MANUAL = 2;
const SKIP = 3;
const VALUE_BY_NAME = new Map(Object.entries({ UNKNOWN, NO: 0, YES_AUTO, YES_MANUAL, SKIP }));
/** A numerical habit stores thousandths. */
const AMOUNT_SCALE = 1000;

/** `date` is null, or `value` is NaN, if the cell is unreadable. */
type Checkmark = { date: CalendarDate | null; value: number; comment: string; rowText: string };

function parseValue(text: string): number {
  // Values are integers, so a separator before three digits groups thousands.
  const digits = text.replace(/[.,'\s](?=\d{3}(?!\d))/g, "");
  return VALUE_BY_NAME.get(text.toUpperCase()) ?? Number(digits || NaN);
}

/** Older exports have no header row. Their delimiter is the one that follows the first date. */
function addHeader(text: string): string {
  const delimiter = /\d"? ?([,;\t|])/.exec(text)?.[1] ?? ",";
  return `${CHECKMARK_COLUMNS.join(delimiter)}\n${text}`;
}

async function readCheckmarks(file: SourceFile): Promise<Checkmark[]> {
  const text = await readSourceText(file);
  const parseTable = (csv: string) => parseCsvTable(csv, file.path, CHECKMARK_COLUMNS);
  const rows = parseTable(text) ?? parseTable(addHeader(text)) ?? [];
  const parseDate = createDateCellParser(rows.map((row) => row.getCell("Date")));
  return rows.map(({ getCell, extraText }) => ({
    date: parseDate(getCell("Date"))?.date ?? null,
    value: parseValue(getCell("Value")),
    comment: compact([getCell("Notes"), extraText]).join(", "),
    rowText: compact([...CHECKMARK_COLUMNS.map(getCell), extraText]).join(", "),
  }));
}

/** The root Checkmarks.csv is not used: a comma in a habit's name shifts its columns. */
function indexCheckmarkFiles({ path, filesByPath }: ReaderContext): Map<number, SourceFile> {
  const root = getDirectoryPath(path);
  const fileByPosition = new Map<number, SourceFile>();
  for (const file of filesByPath.values()) {
    const position = HABIT_CHECKMARKS_PATH.exec(file.path.slice(root.length))?.[1];
    if (position && file.path.startsWith(root)) fileByPosition.set(Number(position), file);
  }
  return fileByPosition;
}

function readTarget(row: CsvRow) {
  const amount = Number(row.getCell("Target Value").replace(",", "."));
  const isMaximum = row.getCell("Target Type").toUpperCase() === "AT_MOST";
  const formatAmount = (value: number) => `${value} ${row.getCell("Unit")}`.trim();
  return {
    text: amount > 0 || isMaximum ? `${isMaximum ? "≤" : "≥"} ${formatAmount(amount)}` : "",
    formatAmount,
    isMetBy: (value: number) =>
      isMaximum ? value >= 0 && value <= amount : value > 0 && value >= amount,
  };
}

/** Returns "" for a daily habit. */
function describeFrequency(row: CsvRow): string {
  const checkCount = Number(row.getCell("FrequencyNumerator") || row.getCell("NumRepetitions"));
  const dayCount = Number(row.getCell("FrequencyDenominator") || row.getCell("Interval"));
  return checkCount < dayCount ? t`${checkCount} in ${dayCount} days` : "";
}

function readHabit(
  row: CsvRow,
  checkmarks: Checkmark[] | null,
  context: ReaderContext,
): ImportedHabit {
  const title = row.getCell("Name");
  const target = readTarget(row);
  const frequency = describeFrequency(row);
  // Older exports do not state the type.
  const isNumeric =
    row.getCell("Type").toUpperCase() === "NUMERICAL" ||
    Boolean(checkmarks?.some(({ value }) => value > SKIP));

  const checks: ImportedHabit["checks"] = [];
  const historyLines: string[] = [];
  const unreadableRows: string[] = [];
  for (const { date, value, comment, rowText } of checkmarks ?? []) {
    if (date === null || date > context.timeContext.today || Number.isNaN(value)) {
      unreadableRows.push(rowText);
      continue;
    }
    // YES_AUTO is a day that the frequency excused. Like a skip, it leaves the streak as it is.
    const skipped = value === SKIP || value === YES_AUTO;
    const isChecked = isNumeric ? target.isMetBy(value / AMOUNT_SCALE) : value === YES_MANUAL;
    if (skipped || isChecked) checks.push({ date, skipped });
    const amount = value > SKIP ? target.formatAmount(value / AMOUNT_SCALE) : "";
    historyLines.push(formatDetail(date, compact([amount, comment]).join(", ")));
  }

  const notes = joinLines([
    row.getCell("Question"),
    row.getCell("Description"),
    row.extraText,
    formatDetail(t`Frequency`, frequency),
    formatDetail(t`Target`, target.text),
    ...historyLines,
    ...unreadableRows,
  ]);
  return {
    type: "habit",
    id: context.createItemId("loop", title, row.getCell("Question")),
    title,
    notes,
    archived: row.getCell("Archived?").toLowerCase() === "true",
    checks: uniqBy(checks, (check) => check.date),
    warnings: listWarnings({
      habitFrequency: frequency !== "",
      numericHabit: isNumeric,

      unreadableDate: unreadableRows.length > 0,
      missingHistory: checkmarks === null,
    }),
  };
}

export async function readLoop(rows: CsvRow[], context: ReaderContext): Promise<ReadItem[]> {
  const fileByPosition = indexCheckmarkFiles(context);
  if (rows.length > 0 && fileByPosition.size === 0) {
    throw createFileError(t`This file has no check-ins. Choose the whole zip that Loop exported.`);
  }
  return context.mapRecords(rows, async (row) => {
    const position = Number(row.getCell("Position"));
    if (!position) return createSkippedItem(describeRow(row, context.path), "unreadableItem");
    const file = fileByPosition.get(position);
    return readHabit(row, file ? await readCheckmarks(file) : null, context);
  });
}

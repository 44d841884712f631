import { formatDate, formatInstantTime } from "../date/format";
import type { TimeContext } from "../date/time-context";
import { type Block, parsePlainText } from "../rich-text/document";
import { getDueDate } from "../tasks/due";
import type { TaskDue } from "../tasks/task";

// A value that has no field in this app is kept as a line of text on its item.

/** Returns "" if `value` is empty. */
export function formatDetail(label: string, value: string | null | undefined): string {
  return value ? `${label}: ${value}` : "";
}

export function joinLines(lines: string[]): string {
  return lines.filter(Boolean).join("\n");
}

export function joinParagraphs(paragraphs: string[]): string {
  return paragraphs
    .map((paragraph) => paragraph.trim())
    .filter(Boolean)
    .join("\n\n");
}

export function appendDetails(body: Block[], details: string[]): Block[] {
  return [...body, ...details.filter(Boolean).flatMap(parsePlainText)];
}

export function splitList(text: string, separator: string | RegExp): string[] {
  return text
    .split(separator)
    .map((part) => part.trim())
    .filter(Boolean);
}

/** Unlike "Tomorrow", this text stays true once stored. Returns "" if there is no date. */
export function formatFixedDue(due: TaskDue, timeContext: TimeContext): string {
  const date = getDueDate(due, timeContext.timeZone);
  if (date === null) return "";
  const dateText = formatDate(date, "dayMonthYear", timeContext);
  return due.dueAt === null ? dateText : `${dateText} ${formatInstantTime(due.dueAt, timeContext)}`;
}

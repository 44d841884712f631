import { t } from "@lingui/core/macro";

import { findTagByName, type Tag } from "../tags/tag";
import { isChecklistLine, parseChecklistLine } from "../tasks/checklist-text";
import { createTaskDraft } from "../tasks/task";
import { truncateText } from "../text/truncate";
import { MAX_TITLE_LENGTH } from "../validation/fields";

import type { Entry } from "./entry";
import { buildNewTask, type NewTask, type NewTaskOptions } from "./new-task";

export const MAX_PASTED_LINE_COUNT = 500;

/** An optional bullet or number, then an optional Markdown checkbox. */
const LIST_MARKER = /^(?:(?:[-*•–]|\d{1,3}[.)])(?:\s+|$))?(?:\[([ xX])\]\s*)?/;

type PastedItem = Pick<Entry, "title" | "assignee"> & { done: boolean };

export type PastedList = { heading: string | null; items: PastedItem[] };

function parseLine(line: string, members: Tag[]): PastedItem {
  const checklistLine = parseChecklistLine(line, members);
  if (checklistLine) {
    const { title, done, assigneeName: name } = checklistLine;
    const assignee = name ? { id: findTagByName(members, name)?.id ?? null, name } : null;
    return { title, done, assignee };
  }
  const [marker = "", tick = " "] = LIST_MARKER.exec(line) ?? [];
  return { title: line.slice(marker.length), done: tick !== " ", assignee: null };
}

function hasListMarker(line: string): boolean {
  return Boolean(LIST_MARKER.exec(line)?.[0]);
}

/** The first line is a heading if it ends with a colon, or lacks the marker that the rest have. */
function findHeading([firstLine = "", ...otherLines]: string[]): string | null {
  if (isChecklistLine(firstLine)) return null;
  if (otherLines.every(isChecklistLine)) return firstLine;

  const isHeading =
    !hasListMarker(firstLine) && (firstLine.endsWith(":") || otherLines.every(hasListMarker));
  return (isHeading && firstLine.replace(/\s*:$/, "")) || null;
}

export function parsePastedList(lines: string[], members: Tag[]): PastedList {
  const heading = findHeading(lines);
  const items = lines.slice(heading ? 1 : 0).map((line) => parseLine(line, members));
  return { heading, items: items.filter(({ title }) => title !== "") };
}

/** Pasted lines cannot be edited before they are saved, so a long one is kept whole in the notes. */
function shortenLongTitles({ draft, ...newTask }: NewTask): NewTask {
  const shortenTitle = <Item extends { title: string }>(item: Item) => ({
    ...item,
    title: truncateText(item.title, MAX_TITLE_LENGTH),
  });
  const notes = [draft, ...draft.subtasks]
    .map(({ title }) => title)
    .filter((title) => title.length > MAX_TITLE_LENGTH)
    .join("\n\n");
  return {
    ...newTask,
    draft: { ...shortenTitle(draft), notes, subtasks: draft.subtasks.map(shortenTitle) },
  };
}

/** Each line is parsed as if it had been typed. A line that is only a date keeps it as its title. */
export function buildSeparateTasks(
  { items }: PastedList,
  parseText: (text: string) => Entry,
  options: NewTaskOptions,
): NewTask[] {
  return items.map((item) => {
    const entry = parseText(item.title);
    const title = entry.title || item.title;
    const assignee = entry.assignee ?? item.assignee;
    return shortenLongTitles(buildNewTask({ ...entry, title, assignee }, options));
  });
}

export function buildChecklist(
  { heading, items }: PastedList,
  { defaults, createId }: NewTaskOptions,
): NewTask {
  const newAssigneeNames: NewTask["newAssigneeNames"] = {};
  const subtasks = items.map(({ title, done, assignee }) => {
    const id = createId();
    if (assignee?.id === null) newAssigneeNames[id] = assignee.name;
    return { id, title, done, assigneeId: assignee?.id ?? null };
  });
  const title = heading ?? t`Checklist`;
  const draft = createTaskDraft(createId(), { ...defaults, title, isChecklist: true, subtasks });
  return shortenLongTitles({ draft, newLabelNames: [], newAssigneeNames });
}

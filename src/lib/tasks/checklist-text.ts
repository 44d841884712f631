import { getNameKey, memberSchema, type Tag } from "../tags/tag";

import type { TaskDraft } from "./task";

const OPEN_BOX = "☐";
const TICKED_BOX = "☑";
/** Messaging apps can add a variation selector, which draws the box as an emoji. */
const ITEM_LINE = new RegExp(`^([${OPEN_BOX}${TICKED_BOX}])[\\ufe0e\\ufe0f]?\\s*(.*)`);
/** Precedes a title's own brackets, so that "Milk (Tesco)" is not read back as an assignee. */
const NO_BREAK_SPACE = "\u00a0";
/** Other apps use the same boxes, so "(2 pints)" and "(organic)" do not become members. */
const NEW_ASSIGNEE = / \(([\p{Lu}\p{Lo}][^()]*)(?<! )\)$/u;

type Checklist = Pick<TaskDraft, "title" | "assigneeId" | "subtasks">;

type ChecklistLine = { title: string; done: boolean; assigneeName: string | null };

export function formatChecklistText(
  checklist: Checklist,
  members: Tag[],
  { remainingOnly }: { remainingOnly: boolean },
): string {
  const itemLines = checklist.subtasks
    .filter((item) => !(remainingOnly && item.done))
    .map((item) => {
      const assigneeId = item.assigneeId ?? checklist.assigneeId;
      const assignee = members.find((member) => member.id === assigneeId);
      const title = item.title.replaceAll(" (", `${NO_BREAK_SPACE}(`);
      const line = `${item.done ? TICKED_BOX : OPEN_BOX} ${title}`;
      return assignee ? `${line} (${assignee.name})` : line;
    });
  return [checklist.title, ...itemLines].join("\n");
}

function findAssigneeName(text: string, members: Tag[]): string | null {
  const member = members.find(({ name }) => getNameKey(text).endsWith(` (${getNameKey(name)})`));
  return (
    member?.name ?? memberSchema.shape.name.safeParse(NEW_ASSIGNEE.exec(text)?.[1]).data ?? null
  );
}

export function isChecklistLine(line: string): boolean {
  return ITEM_LINE.test(line);
}

/** Reads one item line of `formatChecklistText`. Returns null if `line` starts with no box. */
export function parseChecklistLine(line: string, members: Tag[]): ChecklistLine | null {
  const [, box, text = ""] = ITEM_LINE.exec(line) ?? [];
  if (!box) return null;

  const assigneeName = findAssigneeName(text, members);
  const title = assigneeName ? text.slice(0, -` (${assigneeName})`.length) : text;
  return {
    title: title.replaceAll(`${NO_BREAK_SPACE}(`, " ("),
    done: box === TICKED_BOX,
    assigneeName,
  };
}

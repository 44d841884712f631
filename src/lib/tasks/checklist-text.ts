import type { TaskDraft } from "./task";
import type { Tag } from "../tags/tag";

export const OPEN_BOX = "☐";
export const TICKED_BOX = "☑";

type Checklist = Pick<TaskDraft, "title" | "assigneeId" | "subtasks">;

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
      const line = `${item.done ? TICKED_BOX : OPEN_BOX} ${item.title}`;
      return assignee ? `${line} (${assignee.name})` : line;
    });
  return [checklist.title, ...itemLines].join("\n");
}

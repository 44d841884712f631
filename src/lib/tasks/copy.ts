import type { TaskDraft } from "./task";

/** Copies the fields and the subtasks, unticked. The copy has no goal and no reminders. */
export function copyTaskDraft(draft: TaskDraft, createId: () => string): TaskDraft {
  return {
    ...draft,
    id: createId(),
    goalId: null,
    subtasks: draft.subtasks.map((subtask) => ({ ...subtask, id: createId(), done: false })),
    reminders: [],
  };
}

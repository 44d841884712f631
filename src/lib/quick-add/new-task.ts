import { createReminderDraft, type ReminderDraft } from "../reminders/reminder";
import { createTaskDraft, type TaskDraft } from "../tasks/task";

import type { Entry } from "./entry";

/** A task to add, with the names of its labels and members that do not exist yet. */
export type NewTask = {
  draft: TaskDraft;
  newLabelNames: string[];
  /** By the id of the task or subtask that the member is assigned to. */
  newAssigneeNames: Record<string, string>;
};

/** `defaults` are the values of the fields that the text leaves open. */
export type NewTaskOptions = { defaults: Partial<TaskDraft>; createId(): string };

function buildReminders({ schedule, hasReminder }: Entry, createId: () => string): ReminderDraft[] {
  // A task repeats through its reminder's rule, so a silent repeat is a disabled reminder.
  if (schedule?.rule)
    return [{ ...createReminderDraft(createId(), { rule: schedule.rule }), enabled: hasReminder }];
  return hasReminder ? [createReminderDraft(createId(), { offsetMinutes: 0 })] : [];
}

export function buildNewTask(entry: Entry, { defaults, createId }: NewTaskOptions): NewTask {
  const { title, schedule, labels, assignee, priority } = entry;
  const base = createTaskDraft(createId(), defaults);
  return {
    draft: {
      ...base,
      ...schedule?.due,
      title,
      priority: priority ?? base.priority,
      labelIds: [...base.labelIds, ...labels.flatMap(({ id }) => id ?? [])],
      assigneeId: assignee ? assignee.id : base.assigneeId,
      reminders: buildReminders(entry, createId),
    },
    newLabelNames: labels.filter(({ id }) => id === null).map(({ name }) => name),
    newAssigneeNames: assignee?.id === null ? { [base.id]: assignee.name } : {},
  };
}

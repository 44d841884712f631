import { createReminderDraft } from "@/lib/reminders/reminder";

/** An `ActiveReminder` on a task of its own. */
export function createActiveReminder(id, fields) {
  return {
    ...createReminderDraft(id, {}),
    targetType: "task",
    targetId: `target-${id}`,
    targetTitle: "Pay rent",
    silentThrough: null,
    anchor: null,
    hasOpenSubtasks: false,
    checkedDates: [],
    snooze: null,
    ...fields,
  };
}

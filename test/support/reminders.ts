import { createReminderDraft } from "@/lib/reminders/reminder";

import { createRule } from "./rules";
import { createTestId } from "./test-services";

export function createReminder(timing) {
  return createReminderDraft(createTestId(), timing);
}

export function createRepeatReminder(ruleFields) {
  return createReminder({ rule: createRule(ruleFields) });
}

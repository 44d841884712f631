import { writeReminders } from "@/db/writes/reminders";
import {
  type ReminderDraft,
  reminderListSchema,
  type ReminderTarget,
} from "@/lib/reminders/reminder";
import { parseInput } from "@/lib/validation/input-error";

import type { CommandContext } from "../context";

/** For notes and diary entries. Other items save their reminders with their form. */
export async function saveReminders(
  { database, ports }: CommandContext,
  input: { target: ReminderTarget; reminders: ReminderDraft[] },
) {
  const drafts = parseInput(reminderListSchema, input.reminders);
  await database.write((transaction) =>
    writeReminders(transaction, input.target, drafts, ports.clock.now()),
  );
}

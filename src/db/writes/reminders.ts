import { and, eq, isNotNull, not, sql } from "drizzle-orm";
import { isEqual, omit } from "es-toolkit";

import type { CalendarDate } from "@/lib/date/calendar-date";
import type { Instant } from "@/lib/date/time-zone";
import { findPastTimeError } from "@/lib/reminders/future-time";
import type { ReminderDraft, ReminderTarget } from "@/lib/reminders/reminder";
import { InputError } from "@/lib/validation/input-error";

import { isInList } from "../bulk";
import { selectReminderDrafts } from "../queries/reminder-drafts";
import { reminders } from "../schema/reminders";
import type { Transaction } from "../transaction";

export const NO_SNOOZE = { snoozedUntil: null, snoozedDate: null };

/** Call it when targets move in time: a snooze or silence belonged to the previous time. */
export function resetRelativeReminders(transaction: Transaction, targetIds: string[]) {
  return transaction
    .update(reminders)
    .set({ ...NO_SNOOZE, silentThrough: null })
    .where(and(isInList(reminders.targetId, targetIds), isNotNull(reminders.offsetMinutes)));
}

/** Call it when the occurrence on `date` becomes part of another event. */
export async function copySnoozes(
  transaction: Transaction,
  fromTargetId: string,
  toTargetId: string,
  date: CalendarDate,
): Promise<void> {
  const snoozedReminders = await transaction
    .select()
    .from(reminders)
    .where(and(eq(reminders.targetId, fromTargetId), eq(reminders.snoozedDate, date)));
  for (const { offsetMinutes, snoozedUntil, snoozedDate } of snoozedReminders) {
    if (offsetMinutes === null) continue;
    await transaction
      .update(reminders)
      .set({ snoozedUntil, snoozedDate })
      .where(and(eq(reminders.targetId, toTargetId), eq(reminders.offsetMinutes, offsetMinutes)));
  }
}

/**
 * Makes the target's reminders equal `drafts`. An unchanged reminder keeps its snooze. An edited
 * rule keeps its `silentThrough` only if that is earlier than `silenceLimit`.
 */
export async function writeReminders(
  transaction: Transaction,
  target: ReminderTarget,
  drafts: ReminderDraft[],
  now: Instant,
  silenceLimit: CalendarDate | null = null,
): Promise<void> {
  const storedDrafts = await selectReminderDrafts(transaction, target.targetId);
  const keptIds = drafts.map((draft) => draft.id);
  if (storedDrafts.some(({ id }) => !keptIds.includes(id))) {
    await transaction
      .delete(reminders)
      .where(and(eq(reminders.targetId, target.targetId), not(isInList(reminders.id, keptIds))));
  }

  // The repeating reminder is written last: the index allows one per target at every step.
  const orderedDrafts = [
    ...drafts.filter(({ rule }) => !rule),
    ...drafts.filter(({ rule }) => rule),
  ];
  for (const draft of orderedDrafts) {
    const stored = storedDrafts.find(({ id }) => id === draft.id);
    if (isEqual(stored, draft)) continue;

    const error = findPastTimeError(draft, stored, now);
    if (error) throw new InputError({ reminders: error });

    if (stored) {
      const isRescheduled = !isEqual(omit(stored, ["enabled"]), omit(draft, ["enabled"]));
      const silentThrough =
        stored.rule &&
        draft.rule &&
        sql`iif(${reminders.silentThrough} < ${silenceLimit}, ${reminders.silentThrough}, null)`;
      await transaction
        .update(reminders)
        .set({ ...draft, ...NO_SNOOZE, ...(isRescheduled && { silentThrough }) })
        .where(eq(reminders.id, draft.id));
    } else {
      // The id exists if the reminder moved to the task's next occurrence while the form was open.
      await transaction
        .insert(reminders)
        .values({ ...draft, ...target })
        .onConflictDoNothing({ target: reminders.id });
    }
  }
}

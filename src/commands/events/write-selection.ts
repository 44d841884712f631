import { eq } from "drizzle-orm";
import { isEqual } from "es-toolkit";

import { selectLiveEvent } from "@/db/queries/events";
import { selectReminderDrafts } from "@/db/queries/reminder-drafts";
import { events } from "@/db/schema/events";
import type { Transaction } from "@/db/transaction";
import { writeEvent } from "@/db/writes/events";
import { copySnoozes, resetRelativeReminders, writeReminders } from "@/db/writes/reminders";
import type { CalendarDate } from "@/lib/date/calendar-date";
import type { CalendarEvent, EventDraft } from "@/lib/events/event";
import {
  applyRelativeReminderEdit,
  copyReminders,
  endReminderBefore,
  getOriginalDate,
  inheritSeriesEdit,
  isRelativeReminder,
  startReminderOn,
} from "@/lib/events/inherit";
import { applyOccurrenceEdit, type SeriesScope, splitSeries } from "@/lib/events/series";
import type { ReminderDraft } from "@/lib/reminders/reminder";
import type { Ports } from "@/ports";

/** Which occurrences a change applies to. A one-off event takes the scope `all`. */
export type Selection = { date: CalendarDate; scope: SeriesScope };

/** `splitId` is given to the selected occurrences if they become an event of their own. */
export type SeriesSelection = Selection & { splitId: string };

type EventVersion = { event: CalendarEvent; reminders: ReminderDraft[] };

async function writeVersion(
  transaction: Transaction,
  { event, reminders }: EventVersion,
  ports: Ports,
) {
  await writeEvent(transaction, event);
  await writeReminders(
    transaction,
    { targetType: "event", targetId: event.id },
    reminders,
    ports.clock.now(),
  );
}

async function updateDetachedOccurrence(
  transaction: Transaction,
  detached: CalendarEvent,
  before: EventVersion,
  after: EventVersion,
  ports: Ports,
) {
  const ownReminders = await selectReminderDrafts(transaction, detached.id);
  const reminders = applyRelativeReminderEdit(ownReminders, { before, after }, ports.createId);
  const event = {
    ...inheritSeriesEdit(detached, before.event, after.event),
    seriesId: after.event.id,
  };
  await writeVersion(transaction, { event, reminders }, ports);
}

/** An unedited reminder at a fixed time stays with the original event. */
function splitReminders(
  stored: ReminderDraft[],
  edited: ReminderDraft[],
  { date, scope }: Selection,
) {
  const isSelected = (reminder: ReminderDraft) =>
    isRelativeReminder(reminder) || !stored.some((other) => isEqual(other, reminder));
  if (scope === "this") {
    const selected = edited
      .filter(isSelected)
      .flatMap((reminder) => startReminderOn(reminder, date))
      .map(({ rule, ...reminder }) => ({
        ...reminder,
        rule: rule && { ...rule, count: 1, untilDate: null },
      }));
    return { selected, remainder: stored };
  }
  return {
    selected: edited
      .filter((reminder) => reminder.rule || isSelected(reminder))
      .flatMap((reminder) => startReminderOn(reminder, date)),
    remainder: stored.map((reminder) => endReminderBefore(reminder, date)),
  };
}

/** Applies `draft` to the selected occurrences of one segment, and returns their event's id. */
export async function writeSelection(
  transaction: Transaction,
  { id, reminders, ...draftFields }: EventDraft,
  { date, scope, splitId }: SeriesSelection,
  ports: Ports,
): Promise<string> {
  const fields = scope === "this" ? { ...draftFields, rule: null } : draftFields;
  const newEvent = {
    ...fields,
    id,
    rule: null,
    excludedDates: [],
    seriesId: null,
    originalDate: null,
    groupId: null,
    deletedAt: null,
  };
  const stored = (await selectLiveEvent(transaction, id)) ?? newEvent;
  const { selected, remainder } = splitSeries(stored, date, scope, splitId);
  const before = { event: selected, reminders: await selectReminderDrafts(transaction, id) };
  const after = {
    event: applyOccurrenceEdit(selected, { fields, date, originalRule: stored.rule }),
    reminders,
  };

  if (remainder) {
    const reminderParts = splitReminders(before.reminders, reminders, { date, scope });
    after.reminders = copyReminders(reminderParts.selected, ports.createId);
    await writeVersion(
      transaction,
      { event: remainder, reminders: reminderParts.remainder },
      ports,
    );
  }
  await writeVersion(transaction, after, ports);
  if (remainder) await copySnoozes(transaction, id, selected.id, date);
  if (!isEqual(selected.span, after.event.span))
    await resetRelativeReminders(transaction, [selected.id]);

  for (const detached of await transaction.select().from(events).where(eq(events.seriesId, id))) {
    const isSelected = !remainder || (scope === "following" && getOriginalDate(detached) >= date);
    if (isSelected) await updateDetachedOccurrence(transaction, detached, before, after, ports);
  }
  return selected.id;
}

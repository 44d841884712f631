import { t } from "@lingui/core/macro";
import { and, eq, gt, isNull, or } from "drizzle-orm";
import { isEqual } from "es-toolkit";

import { selectEventOccurrence, selectLiveEvent } from "@/db/queries/events";
import { selectReminderDrafts } from "@/db/queries/reminder-drafts";
import { events } from "@/db/schema/events";
import type { Transaction } from "@/db/transaction";
import { writeEvent } from "@/db/writes/events";
import { resetRelativeReminders, writeReminders } from "@/db/writes/reminders";
import type { CalendarDate } from "@/lib/date/calendar-date";
import { readTimeContext } from "@/lib/date/time-context";
import { rescheduleDraft } from "@/lib/events/edit-event";
import {
  type CalendarEvent,
  type EventDraft,
  eventDraftSchema,
  type EventSpan,
} from "@/lib/events/event";
import { applyOccurrenceEdit, type SeriesScope, splitSeries } from "@/lib/events/series";
import type { ReminderDraft } from "@/lib/reminders/reminder";
import { InputError, parseInput } from "@/lib/validation/input-error";
import type { Ports } from "@/ports";

import type { CommandContext } from "../context";
import { captureEventUndo, type EventUndo } from "./event-undo";

/** Which occurrences a change applies to. A one-off event takes the scope `all`. */
type Selection = { date: CalendarDate; scope: SeriesScope };

/** A split-off event takes the relative reminders and any that were just edited or added. */
async function copyReminders(
  transaction: Transaction,
  seriesId: string,
  drafts: ReminderDraft[],
  ports: Ports,
) {
  const storedDrafts = await selectReminderDrafts(transaction, seriesId);
  return drafts
    .filter(
      (draft) =>
        draft.offsetMinutes !== null || !storedDrafts.some((stored) => isEqual(stored, draft)),
    )
    .map((draft) => ({ ...draft, id: ports.createId() }));
}

/** Detached occurrences follow their series in each field that they have not changed. */
async function updateDetachedOccurrences(
  transaction: Transaction,
  before: CalendarEvent,
  after: CalendarEvent,
) {
  const detachedEvents = await transaction
    .select()
    .from(events)
    .where(eq(events.seriesId, after.id));
  for (const detached of detachedEvents) {
    const inheritField = (field: "title" | "notes" | "colour") =>
      detached[field] === before[field] ? after[field] : detached[field];
    await writeEvent(transaction, {
      ...detached,
      title: inheritField("title"),
      notes: inheritField("notes"),
      colour: inheritField("colour"),
    });
  }
}

/** Returns the id of the event that holds the selected occurrences. */
async function writeSelection(
  transaction: Transaction,
  draft: EventDraft,
  { date, scope }: Selection,
  splitId: string,
  ports: Ports,
): Promise<string> {
  const { id, reminders, ...fields } = draft;
  const stored = (await selectLiveEvent(transaction, id)) ?? {
    ...fields,
    id,
    rule: null,
    excludedDates: [],
    seriesId: null,
    deletedAt: null,
  };
  const { selected, remainder } = splitSeries(stored, date, scope, splitId);
  const edited = applyOccurrenceEdit(selected, {
    fields: scope === "this" ? { ...fields, rule: null } : fields,
    date,
    originalRule: stored.rule,
  });

  await writeEvent(transaction, edited);
  if (remainder) await writeEvent(transaction, remainder);
  if (remainder && scope === "following") {
    await transaction
      .update(events)
      .set({ seriesId: edited.id })
      .where(and(eq(events.seriesId, id), gt(events.lastDate, date)));
  }
  await updateDetachedOccurrences(transaction, stored, edited);

  const ownReminders = remainder
    ? await copyReminders(transaction, id, reminders, ports)
    : reminders;
  await writeReminders(
    transaction,
    { targetType: "event", targetId: edited.id },
    ownReminders,
    ports.clock.now(),
  );
  if (!isEqual(selected.span, edited.span)) await resetRelativeReminders(transaction, [edited.id]);
  return edited.id;
}

export async function saveEvent(
  { database, ports }: CommandContext,
  input: Selection & { draft: EventDraft },
) {
  const draft = parseInput(eventDraftSchema, input.draft);
  await database.write((transaction) =>
    writeSelection(transaction, draft, input, ports.createId(), ports),
  );
}

/** Runs `change` on an occurrence's current values, and returns what `undoEventChange` needs. */
function changeOccurrence(
  { database, ports }: CommandContext,
  occurrence: { id: string; date: CalendarDate },
  change: (transaction: Transaction, draft: EventDraft, splitId: string) => Promise<unknown>,
): Promise<EventUndo> {
  return database.write(async (transaction) => {
    const current = await selectEventOccurrence(
      transaction,
      occurrence,
      readTimeContext(ports.clock),
    );
    if (!current) throw new InputError({ id: t`This event is no longer here.` });
    const undo = await captureEventUndo(transaction, occurrence.id, ports.createId());
    await change(transaction, current.draft, undo.splitId);
    return undo;
  });
}

export function moveEvent(
  context: CommandContext,
  input: Selection & { id: string; span: EventSpan },
) {
  return changeOccurrence(context, input, (transaction, draft, splitId) =>
    writeSelection(
      transaction,
      { ...draft, ...rescheduleDraft(draft, input.span) },
      input,
      splitId,
      context.ports,
    ),
  );
}

/** The selected occurrences become one deleted event, which Recently deleted can restore. */
export function deleteEvent(context: CommandContext, input: Selection & { id: string }) {
  return changeOccurrence(context, input, async (transaction, draft, splitId) => {
    const selectedId = await writeSelection(transaction, draft, input, splitId, context.ports);
    await transaction
      .update(events)
      .set({ deletedAt: context.ports.clock.now() })
      .where(
        and(
          or(eq(events.id, selectedId), eq(events.seriesId, selectedId)),
          isNull(events.deletedAt),
        ),
      );
  });
}

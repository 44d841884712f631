import { t } from "@lingui/core/macro";

import { selectEventOccurrence } from "@/db/queries/events";
import type { Transaction } from "@/db/transaction";
import type { CalendarDate } from "@/lib/date/calendar-date";
import { readTimeContext } from "@/lib/date/time-context";
import { canSeriesFollowMove, rescheduleDraft } from "@/lib/events/edit-event";
import { type EventDraft, eventDraftSchema, type EventSpan } from "@/lib/events/event";
import { attachReminderToSeries } from "@/lib/events/series-reminder";
import { getSpanStart } from "@/lib/events/span";
import { InputError, parseInput } from "@/lib/validation/input-error";

import type { CommandContext } from "../context";

import { captureEventUndo, type EventUndo } from "./event-undo";
import type { Selection } from "./write-selection";
import { writeSeriesDeletion, writeSeriesEdit } from "./write-series";

/** The result is the argument of `undoEventChange`. */
export async function saveEvent(
  { database, ports }: CommandContext,
  input: Selection & { draft: EventDraft },
) {
  // A detached occurrence may leave the dates of its series.
  const rule = input.scope === "this" ? null : input.draft.rule;
  const draft = parseInput(eventDraftSchema, { ...input.draft, rule });
  const reminders = draft.reminders.map((reminder) =>
    attachReminderToSeries(reminder, draft, readTimeContext(ports.clock)),
  );
  return database.write(async (transaction) => {
    const undo = await captureEventUndo(transaction, draft.id, ports.createId());
    await writeSeriesEdit(transaction, { ...draft, reminders }, input, undo.splitId, ports);
    return undo;
  });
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
  return changeOccurrence(context, input, (transaction, draft, splitId) => {
    const { date, span } = input;
    const scope = canSeriesFollowMove(draft.rule, date, getSpanStart(span).date)
      ? input.scope
      : "this";
    const movedDraft = { ...draft, ...rescheduleDraft(draft, span) };
    return writeSeriesEdit(transaction, movedDraft, { date, scope }, splitId, context.ports);
  });
}

export function deleteEvent(context: CommandContext, input: Selection & { id: string }) {
  return changeOccurrence(context, input, (transaction, draft, splitId) =>
    writeSeriesDeletion(transaction, draft, input, splitId, context.ports),
  );
}

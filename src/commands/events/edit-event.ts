import { t } from "@lingui/core/macro";

import { selectLiveEvent, selectSeriesDraft } from "@/db/queries/events";
import type { Reader, Transaction } from "@/db/transaction";
import type { CalendarDate } from "@/lib/date/calendar-date";
import { readTimeContext } from "@/lib/date/time-context";
import { canSeriesFollowMove, isRuleEdited, rescheduleDraft } from "@/lib/events/edit-event";
import {
  type CalendarEvent,
  type EventDraft,
  eventDraftSchema,
  type EventSpan,
} from "@/lib/events/event";
import { attachReminderToSeries } from "@/lib/events/series-reminder";
import { getSpanStart } from "@/lib/events/span";
import { findLastOccurrence } from "@/lib/repeat/occurrences";
import { InputError, parseInput } from "@/lib/validation/input-error";

import type { CommandContext } from "../context";

import { captureEventUndo, type EventUndo } from "./event-undo";
import type { Selection } from "./write-selection";
import { writeSeriesDeletion, writeSeriesEdit } from "./write-series";

/** An unedited rule is exempt, because its end moves with the occurrence on `date`. */
async function assertRuleHasOccurrence(reader: Reader, draft: EventDraft, date: CalendarDate) {
  if (!draft.rule || findLastOccurrence(draft.rule)) return;
  const event = await selectLiveEvent(reader, draft.id);
  const saved = event && (await selectSeriesDraft(reader, event, date));
  if (saved && !isRuleEdited(saved, draft)) return;
  throw new InputError({ rule: t`The repeat ends before the event starts.` });
}

/** The result is the argument of `undoEventChange`. */
export async function saveEvent(
  { database, ports }: CommandContext,
  { date, scope, ...input }: Selection & { draft: EventDraft },
) {
  // A detached occurrence may leave the dates of its series.
  const rule = scope === "this" ? null : input.draft.rule;
  const draft = parseInput(eventDraftSchema, { ...input.draft, rule });
  const reminders = draft.reminders.map((reminder) =>
    attachReminderToSeries(reminder, draft, readTimeContext(ports.clock)),
  );
  const splitId = ports.createId();
  return database.write(async (transaction) => {
    await assertRuleHasOccurrence(transaction, draft, date);
    const undo = await captureEventUndo(transaction, draft.id, splitId);
    await writeSeriesEdit(transaction, { ...draft, reminders }, { date, scope, splitId }, ports);
    return undo;
  });
}

/** Runs `change` on the stored event `id`, and returns what `undoEventChange` needs. */
function changeEvent(
  { database, ports }: CommandContext,
  id: string,
  change: (transaction: Transaction, event: CalendarEvent, splitId: string) => Promise<void>,
): Promise<EventUndo> {
  return database.write(async (transaction) => {
    const event = await selectLiveEvent(transaction, id);
    if (!event) throw new InputError({ id: t`This event is no longer here.` });
    const undo = await captureEventUndo(transaction, id, ports.createId());
    await change(transaction, event, undo.splitId);
    return undo;
  });
}

/** If the series cannot follow the move, only the occurrence on `date` moves. */
export function moveEvent(
  context: CommandContext,
  { id, date, scope, span }: Selection & { id: string; span: EventSpan },
) {
  return changeEvent(context, id, async (transaction, event, splitId) => {
    const draft = await selectSeriesDraft(transaction, event, date);
    const movedDraft = { ...draft, ...rescheduleDraft(draft, span) };
    const canFollow = canSeriesFollowMove(draft.rule, date, getSpanStart(span).date);
    const selection = { date, scope: canFollow ? scope : "this", splitId };
    await writeSeriesEdit(transaction, movedDraft, selection, context.ports);
  });
}

export function deleteEvent(
  context: CommandContext,
  { id, date, scope }: Selection & { id: string },
) {
  return changeEvent(context, id, (transaction, event, splitId) =>
    writeSeriesDeletion(transaction, event, { date, scope, splitId }, context.ports),
  );
}

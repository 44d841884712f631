import { t } from "@lingui/core/macro";
import { and, eq, isNull, or } from "drizzle-orm";

import { selectEventOccurrence } from "@/db/queries/events";
import { events } from "@/db/schema/events";
import type { Transaction } from "@/db/transaction";
import type { CalendarDate } from "@/lib/date/calendar-date";
import { readTimeContext } from "@/lib/date/time-context";
import { isOtherRuleWeekday, rescheduleDraft } from "@/lib/events/edit-event";
import { type EventDraft, eventDraftSchema, type EventSpan } from "@/lib/events/event";
import { getSpanStart } from "@/lib/events/span";
import { InputError, parseInput } from "@/lib/validation/input-error";

import type { CommandContext } from "../context";

import { captureEventUndo, type EventUndo } from "./event-undo";
import { type Selection, writeSelection } from "./write-selection";

/** The result is the argument of `undoEventChange`. */
export async function saveEvent(
  { database, ports }: CommandContext,
  input: Selection & { draft: EventDraft },
) {
  // A detached occurrence may leave the dates of its series.
  const rule = input.scope === "this" ? null : input.draft.rule;
  const draft = parseInput(eventDraftSchema, { ...input.draft, rule });
  return database.write(async (transaction) => {
    const undo = await captureEventUndo(transaction, draft.id, ports.createId());
    await writeSelection(transaction, draft, input, undo.splitId, ports);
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
    const scope = isOtherRuleWeekday(draft.rule, date, getSpanStart(span).date)
      ? "this"
      : input.scope;
    const movedDraft = { ...draft, ...rescheduleDraft(draft, span) };
    return writeSelection(transaction, movedDraft, { date, scope }, splitId, context.ports);
  });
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

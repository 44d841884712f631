import { t } from "@lingui/core/macro";
import { pick } from "es-toolkit";

import { SWATCHES } from "@/theme/palette";

import { getEarlierDate } from "../../date/calendar-date";
import { getDayStart } from "../../date/time-zone";
import { MAX_HABIT_NAME_LENGTH } from "../../habits/habit";
import { parsePlainText } from "../../rich-text/document";
import { joinLines, joinParagraphs } from "../details";
import {
  createImportedNote,
  type ImportedEvent,
  type ImportedHabit,
  type ImportedItem,
} from "../imported-item";
import { listWarnings } from "../warnings";

import { fitTitle } from "./fit-text";
import type { ItemRecords, RecordContext } from "./record-context";
import { buildReminders } from "./reminder-records";
import { buildTaskRecords } from "./task-records";
import { buildEntryRecords, buildNoteRecords, fitNotes } from "./writing-records";

function buildEventRecords(item: ImportedEvent, context: RecordContext): ItemRecords {
  const { title, overflow } = fitTitle(item.title);
  const notes = fitNotes(joinParagraphs([overflow, item.notes]), title, context);
  const anchor = item.span.allDay ? "allDay" : "timed";
  const { reminders, warnings } = buildReminders(
    { targetType: "event", targetId: item.id, alarms: item.alarms, anchor, rule: null },
    context,
  );
  const event = {
    ...pick(item, ["id", "span", "rule", "excludedDates", "seriesId", "originalDate"]),
    title,
    notes: notes.text,
    colour: SWATCHES.blue,
    groupId: null,
    deletedAt: null,
  };
  return {
    records: { ...notes.records, events: [event], reminders },
    warnings: [...warnings, ...notes.warnings, ...listWarnings({ longTitle: overflow !== "" })],
  };
}

function buildHabitRecords(item: ImportedHabit, context: RecordContext): ItemRecords {
  const { today, timeZone } = context.timeContext;
  const { title, overflow } = fitTitle(item.title, { maxLength: MAX_HABIT_NAME_LENGTH });
  const firstDate = item.checks.map(({ date }) => date).reduce(getEarlierDate, today);
  const habit = {
    id: item.id,
    name: title,
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    pastSchedules: [],
    archived: item.archived,
    createdAt: getDayStart(firstDate, timeZone),
    deletedAt: null,
  };
  const records = {
    habits: [habit],
    habitChecks: item.checks.map((check) => ({ ...check, habitId: item.id })),
  };
  const text = joinLines([overflow, item.notes]);
  if (text === "") return { records, warnings: [] };

  // A habit has no text field, so its text goes to a note.
  const note = createImportedNote(context.createId(), {
    title,
    body: parsePlainText(text),
    categoryName: t`Habits`,
  });
  return {
    records: { ...records, ...buildNoteRecords(note, context).records },
    warnings: listWarnings({ habitDetails: true, longTitle: overflow !== "" }),
  };
}

/** Fits `item` to the app's fields and limits. */
export function buildItemRecords(item: ImportedItem, context: RecordContext): ItemRecords {
  switch (item.type) {
    case "task":
      return buildTaskRecords(item, context);
    case "event":
      return buildEventRecords(item, context);
    case "note":
      return buildNoteRecords(item, context);
    case "diary":
      return buildEntryRecords(item, context);
    case "habit":
      return buildHabitRecords(item, context);
  }
}

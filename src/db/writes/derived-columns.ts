import type { DiaryEntryDraft } from "@/lib/diary/entry";
import type { CalendarEvent } from "@/lib/events/event";
import { alignRuleToSpan, getEventBounds } from "@/lib/events/occurrences";
import type { NoteDraft } from "@/lib/notes/note";
import { deriveBody } from "@/lib/rich-text/body";
import { buildSearchText } from "@/lib/text/fold";

/** For tasks, subtasks and goals. */
export function addTitleColumns<Fields extends { title: string; notes?: string }>(fields: Fields) {
  return { ...fields, searchText: buildSearchText(fields.title, fields.notes ?? "") };
}

export function addHabitColumns<Fields extends { name: string }>(habit: Fields) {
  return { ...habit, searchText: buildSearchText(habit.name) };
}

export function addEventColumns(event: CalendarEvent) {
  const alignedEvent = { ...event, rule: event.rule && alignRuleToSpan(event.rule, event.span) };
  return { ...addTitleColumns(alignedEvent), ...getEventBounds(alignedEvent) };
}

export function addNoteColumns<Fields extends NoteDraft>(note: Fields) {
  const body = deriveBody(note.bodyHtml);
  return { ...note, ...body, searchText: buildSearchText(note.title, body.bodyText) };
}

export function addEntryColumns<Fields extends DiaryEntryDraft>(entry: Fields) {
  const body = deriveBody(entry.bodyHtml);
  return { ...entry, ...body, searchText: buildSearchText(body.bodyText) };
}

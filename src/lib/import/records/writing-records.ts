import { t } from "@lingui/core/macro";

import type { Instant } from "../../date/time-zone";
import { parsePlainText } from "../../rich-text/document";
import { toHtml } from "../../rich-text/to-html";
import { MAX_NOTES_LENGTH } from "../../tasks/task";
import { replaceNullCharacters } from "../../text/null-characters";
import { truncateText } from "../../text/truncate";
import { appendDetails, formatDetail } from "../details";
import { createImportedNote, type ImportedEntry, type ImportedNote } from "../imported-item";
import { listWarnings } from "../warnings";

import { fitTitle } from "./fit-text";
import type { ItemRecords, RecordContext } from "./record-context";
import { fitTagName } from "./tag-resolver";

function resolveTimestamps({ createdAt, updatedAt }: ImportedNote | ImportedEntry, now: Instant) {
  return { createdAt: createdAt ?? now, updatedAt: updatedAt ?? createdAt ?? now, deletedAt: null };
}

/** `imageIds` is filled when the import is committed. */
export function buildNoteRecords(item: ImportedNote, context: RecordContext): ItemRecords {
  const { title, overflow } = fitTitle(item.title, { isRequired: false });
  const categoryOverflow = fitTagName(item.categoryName).overflow;
  const body = [...(overflow ? parsePlainText(overflow) : []), ...item.body];
  const note = {
    id: item.id,
    title,
    bodyHtml: toHtml(appendDetails(body, [formatDetail(t`Category`, categoryOverflow)])),
    colour: item.colour,
    categoryId: context.resolveTag("category", item.categoryName),
    pinned: item.pinned,
    imageIds: [],
    ...resolveTimestamps(item, context.timeContext.now),
  };
  return {
    records: { notes: [note] },
    warnings: listWarnings({ longTitle: Boolean(overflow || categoryOverflow) }),
  };
}

/** `imageIds` and a custom mood are filled when the import is committed. */
export function buildEntryRecords(
  item: ImportedEntry,
  { timeContext }: RecordContext,
): ItemRecords {
  const { id, date, mood, body } = item;
  const entry = {
    id,
    date,
    mood,
    bodyHtml: toHtml(body),
    imageIds: [],
    ...resolveTimestamps(item, timeContext.now),
  };
  return { records: { diaryEntries: [entry] }, warnings: [] };
}

/** Fits `text` to a task's or an event's notes field. Longer text is also kept whole in a note. */
export function fitNotes(
  notes: string,
  title: string,
  context: RecordContext,
): ItemRecords & { text: string } {
  const text = replaceNullCharacters(notes);
  if (text.length <= MAX_NOTES_LENGTH) return { text, records: {}, warnings: [] };
  const note = createImportedNote(context.createId(), { title, body: parsePlainText(text) });
  return {
    text: truncateText(text, MAX_NOTES_LENGTH),
    records: buildNoteRecords(note, context).records,
    warnings: ["longText"],
  };
}

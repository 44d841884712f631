import { deleteEmptyEntry, writeEntry } from "@/db/diary/write-entry";
import { deleteEmptyNote, writeNote } from "@/db/writes/notes";
import { type DiaryEntryDraft, diaryEntryDraftSchema } from "@/lib/diary/entry";
import type { ImageOwner } from "@/lib/images/image";
import { type NoteDraft, noteDraftSchema } from "@/lib/notes/note";
import { parseInput } from "@/lib/validation/input-error";

import type { CommandContext } from "./context";
import { readPickOwner } from "./images/attach-photos";

export async function saveNote({ database, ports }: CommandContext, input: NoteDraft) {
  const draft = parseInput(noteDraftSchema, input);
  await database.write((transaction) => writeNote(transaction, draft, ports.clock.now()));
}

export async function saveEntry({ database, ports }: CommandContext, input: DiaryEntryDraft) {
  const draft = parseInput(diaryEntryDraftSchema, input);
  await database.write((transaction) => writeEntry(transaction, draft, ports.clock.now()));
}

/** Removes a note or entry that has no content and no pending photo pick. */
export function discardIfEmpty(
  { database, ports, runFileJob }: CommandContext,
  { type, id }: ImageOwner,
) {
  return runFileJob(async () => {
    if ((await readPickOwner(ports.files))?.id === id) return;
    const deleteEmptyRow = type === "note" ? deleteEmptyNote : deleteEmptyEntry;
    await database.write((transaction) => deleteEmptyRow(transaction, id));
  });
}

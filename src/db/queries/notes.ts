import { and, count, desc, eq, isNull } from "drizzle-orm";

import type { NoteDraft, NotePreview } from "@/lib/notes/note";
import type { NoteFilters } from "@/lib/notes/note-view";

import { pickColumns } from "../columns";
import { createOffsetPage, type Page, PAGE_SIZE } from "../page";
import { images } from "../schema/images";
import { notes } from "../schema/notes";
import { categories } from "../schema/tags";
import { matchesSearch } from "../search";
import type { Reader } from "../transaction";

import { selectCoverFileName, selectOwnedImages } from "./images";

const IS_LIVE_NOTE = isNull(notes.deletedAt);

export async function selectNotePage(
  reader: Reader,
  { colour, categoryId, sortBy, searchQuery }: NoteFilters,
  offset: number,
): Promise<Page<NotePreview>> {
  const rows = await reader
    .select({
      ...pickColumns(notes, ["id", "title", "colour", "pinned", "previewMarkdown"]),
      sortedAt: notes[sortBy],
      categoryName: categories.name,
      coverFileName: selectCoverFileName(images.noteId, notes.id),
    })
    .from(notes)
    .leftJoin(categories, eq(categories.id, notes.categoryId))
    .where(
      and(
        IS_LIVE_NOTE,
        colour ? eq(notes.colour, colour) : undefined,
        categoryId ? eq(notes.categoryId, categoryId) : undefined,
        matchesSearch(notes.searchText, searchQuery),
      ),
    )
    .orderBy(desc(notes.pinned), desc(notes[sortBy]))
    .limit(PAGE_SIZE)
    .offset(offset);
  return createOffsetPage(rows, offset);
}

export async function countNotes(reader: Reader): Promise<number> {
  const row = await reader.select({ count: count() }).from(notes).where(IS_LIVE_NOTE).get();
  return row?.count ?? 0;
}

/** A deleted note is null. One that was never saved is `emptyDraft`. */
export async function selectNoteDraft(
  reader: Reader,
  id: string,
  emptyDraft: NoteDraft | null,
): Promise<NoteDraft | null> {
  const draft = pickColumns(notes, ["id", "title", "bodyHtml", "colour", "categoryId", "pinned"]);
  const row = await reader
    .select({ draft, deletedAt: notes.deletedAt })
    .from(notes)
    .where(eq(notes.id, id))
    .get();
  if (!row) return emptyDraft;
  return row.deletedAt === null ? row.draft : null;
}

export function selectNoteImages(reader: Reader, noteId: string) {
  return selectOwnedImages(reader, images.noteId, noteId);
}

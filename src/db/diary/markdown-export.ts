import { eq, isNull } from "drizzle-orm";
import { groupBy } from "es-toolkit";

import type { ExportedDocument } from "@/lib/markdown-export/document";

import { isInList } from "../bulk";
import { pickColumns } from "../columns";
import { diaryEntries } from "../schema/diary";
import { images } from "../schema/images";
import { notes } from "../schema/notes";
import { categories } from "../schema/tags";

import type { DiaryReader } from "./diary-reader";

/** Lists every entry and note without its body, oldest first. */
export async function selectExportedDocuments(reader: DiaryReader): Promise<ExportedDocument[]> {
  const entryRows = await reader
    .select(pickColumns(diaryEntries, ["id", "date", "mood", "createdAt", "updatedAt"]))
    .from(diaryEntries)
    .where(isNull(diaryEntries.deletedAt))
    .orderBy(diaryEntries.date, diaryEntries.createdAt);
  const noteRows = await reader
    .select({
      ...pickColumns(notes, ["id", "title", "colour", "pinned", "createdAt", "updatedAt"]),
      category: categories.name,
    })
    .from(notes)
    .leftJoin(categories, eq(categories.id, notes.categoryId))
    .where(isNull(notes.deletedAt))
    .orderBy(notes.createdAt);
  const imageRows = await reader
    .select(pickColumns(images, ["noteId", "entryId", "fileName"]))
    .from(images)
    .orderBy(images.sortOrder);

  const imagesByOwnerId = groupBy(imageRows, ({ noteId, entryId }) => noteId ?? entryId ?? "");
  return [...entryRows, ...noteRows].map((row) => ({
    ...row,
    imageFileNames: imagesByOwnerId[row.id]?.map(({ fileName }) => fileName) ?? [],
  }));
}

/** Returns the `bodyHtml` of entries and notes by id. */
export async function selectBodies(
  reader: DiaryReader,
  ids: string[],
): Promise<Map<string, string>> {
  const bodyById = new Map<string, string>();
  for (const table of [diaryEntries, notes]) {
    const rows = await reader
      .select({ id: table.id, bodyHtml: table.bodyHtml })
      .from(table)
      .where(isInList(table.id, ids));
    for (const { id, bodyHtml } of rows) bodyById.set(id, bodyHtml);
  }
  return bodyById;
}

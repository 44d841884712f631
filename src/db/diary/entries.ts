import { and, between, count, desc, eq, isNull, type SQL, sql } from "drizzle-orm";

import { type CalendarDate, type DateRange } from "@/lib/date/calendar-date";
import type { DiaryDay, DiaryEntryDraft, EntryPreview } from "@/lib/diary/entry";

import { isInList } from "../bulk";
import { pickColumns } from "../columns";
import { createOffsetPage, type Page, PAGE_SIZE } from "../page";
import { selectCoverFileName, selectOwnedImages } from "../queries/images";
import { diaryEntries } from "../schema/diary";
import { images } from "../schema/images";

import type { DiaryReader } from "./diary-reader";

export const IS_LIVE_ENTRY = isNull(diaryEntries.deletedAt);

function selectPreviews(reader: DiaryReader, where?: SQL) {
  return reader
    .select({
      ...pickColumns(diaryEntries, ["id", "date", "mood", "previewMarkdown"]),
      coverFileName: selectCoverFileName(images.entryId, diaryEntries.id),
    })
    .from(diaryEntries)
    .where(and(IS_LIVE_ENTRY, where))
    .orderBy(desc(diaryEntries.date), desc(diaryEntries.createdAt));
}

export async function selectEntryPage(
  reader: DiaryReader,
  offset: number,
): Promise<Page<EntryPreview>> {
  return createOffsetPage(await selectPreviews(reader).limit(PAGE_SIZE).offset(offset), offset);
}

export function selectEntriesOn(
  reader: DiaryReader,
  dates: CalendarDate[],
): Promise<EntryPreview[]> {
  return selectPreviews(reader, isInList(diaryEntries.date, dates));
}

export async function countEntries(reader: DiaryReader): Promise<number> {
  const row = await reader.select({ count: count() }).from(diaryEntries).where(IS_LIVE_ENTRY).get();
  return row?.count ?? 0;
}

/** The days in `range` that have entries, in date order. */
export function selectDiaryDays(
  reader: DiaryReader,
  { firstDate, lastDate }: DateRange,
): Promise<DiaryDay[]> {
  return reader
    .select({
      date: diaryEntries.date,
      entryCount: count(),
      meanMood: sql<number | null>`avg(${diaryEntries.mood})`,
    })
    .from(diaryEntries)
    .where(and(IS_LIVE_ENTRY, between(diaryEntries.date, firstDate, lastDate)))
    .groupBy(diaryEntries.date)
    .orderBy(diaryEntries.date);
}

/** A deleted entry is null. One that was never saved is `emptyDraft`. */
export async function selectEntryDraft(
  reader: DiaryReader,
  id: string,
  emptyDraft: DiaryEntryDraft | null,
): Promise<DiaryEntryDraft | null> {
  const draft = pickColumns(diaryEntries, ["id", "date", "mood", "bodyHtml"]);
  const row = await reader
    .select({ draft, deletedAt: diaryEntries.deletedAt })
    .from(diaryEntries)
    .where(eq(diaryEntries.id, id))
    .get();
  if (!row) return emptyDraft;
  return row.deletedAt === null ? row.draft : null;
}

export function selectEntryImages(reader: DiaryReader, entryId: string) {
  return selectOwnedImages(reader, images.entryId, entryId);
}

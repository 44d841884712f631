import { and, eq, isNotNull, lt, notExists, or, type SQL, sql } from "drizzle-orm";
import { alias, type SQLiteColumn } from "drizzle-orm/sqlite-core";

import type { CalendarDate } from "@/lib/date/calendar-date";
import type { Instant } from "@/lib/date/time-zone";
import { getSpanStart } from "@/lib/events/span";
import type { ItemRef, ItemType } from "@/lib/items/item";
import { MAX_TITLE_LENGTH } from "@/lib/validation/fields";

import { getItemTable } from "../item-tables";
import { createOffsetPage, type Page, PAGE_SIZE } from "../page";
import { events } from "../schema/events";
import { goals } from "../schema/goals";
import { habits } from "../schema/habits";
import { notes } from "../schema/notes";
import { tasks } from "../schema/tasks";
import type { Reader } from "../transaction";

/** `date` is a diary entry's date or an event's first date. */
export type DeletedItem = ItemRef & {
  title: string;
  date: CalendarDate | null;
  deletedAt: Instant;
};

type ItemSource = { type: ItemType; title: SQLiteColumn | SQL; date?: SQLiteColumn; where?: SQL };

function selectFromSource({ type, title, date, where }: ItemSource): SQL {
  const table = getItemTable(type);
  return sql`select ${type}, ${table.id} as id, substr(${title}, 1, ${MAX_TITLE_LENGTH}), ${date ?? null},
    ${table.deletedAt} as deleted_at from ${table} where ${and(isNotNull(table.deletedAt), where)}`;
}

/** The most recently deleted come first. Diary entries are left out unless `diarySource` is given. */
export async function selectDeletedItemPage(
  reader: Reader,
  offset: number,
  diarySource?: ItemSource,
): Promise<Page<DeletedItem>> {
  const series = alias(events, "series");
  const isEarlierSegment = and(
    eq(series.groupId, events.groupId),
    lt(series.firstDate, events.firstDate),
  );
  // An occurrence or a later segment that was deleted with its series is restored with it.
  const seriesDeletedTogether = reader
    .select({ id: series.id })
    .from(series)
    .where(
      and(
        or(eq(series.id, events.seriesId), isEarlierSegment),
        eq(series.deletedAt, events.deletedAt),
      ),
    );
  const sources: ItemSource[] = [
    { type: "task", title: tasks.title },
    {
      type: "event",
      title: events.title,
      date: events.span,
      where: notExists(seriesDeletedTogether),
    },
    { type: "goal", title: goals.title },
    { type: "habit", title: habits.name },
    { type: "note", title: sql`coalesce(nullif(${notes.title}, ''), ${notes.bodyText})` },
    ...(diarySource ? [diarySource] : []),
  ];

  const rows = await reader.values<[ItemType, string, string, string | null, Instant]>(
    sql`${sql.join(sources.map(selectFromSource), sql` union all `)}
      order by deleted_at desc, id limit ${PAGE_SIZE} offset ${offset}`,
  );
  const items = rows.map(([type, id, title, date, deletedAt]) => ({
    type,
    id,
    title,
    date: type === "event" && date ? getSpanStart(JSON.parse(date)).date : date,
    deletedAt,
  }));
  return createOffsetPage(items, offset);
}

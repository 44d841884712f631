import { and, desc, eq, isNotNull, isNull, sql } from "drizzle-orm";

import type { TimeContext } from "@/lib/date/time-context";
import { findNearestOccurrence } from "@/lib/events/series";
import { getSpanDates, moveSpanToDate } from "@/lib/events/span";
import {
  createSearchHit,
  type SearchHit,
  type SearchKind,
  type SearchRequest,
} from "@/lib/search/search-hit";
import { getDueDate } from "@/lib/tasks/due";
import { findSnippet } from "@/lib/text/snippet";

import { isInList } from "../bulk";
import { pickColumns } from "../columns";
import { events } from "../schema/events";
import { goals } from "../schema/goals";
import { habits } from "../schema/habits";
import { notes } from "../schema/notes";
import { labels } from "../schema/tags";
import { subtasks, taskLabels, tasks } from "../schema/tasks";
import { matchesSearch } from "../search";
import type { Reader } from "../transaction";

import { selectTags } from "./tags";

type SearchableTable = typeof tasks | typeof events | typeof goals | typeof habits | typeof notes;

/** The newest matches come first, so that the scan stops at `limit`. */
function selectMatches<Table extends SearchableTable>(
  reader: Reader,
  table: Table,
  { query, limit }: SearchRequest,
) {
  return reader
    .select()
    .from(table)
    .$dynamic()
    .where(and(matchesSearch(table.searchText, query), isNull(table.deletedAt)))
    .orderBy(desc(sql`rowid`))
    .limit(limit);
}

function selectSubtaskMatches(reader: Reader, { query, limit }: SearchRequest) {
  return reader
    .select({
      key: subtasks.id,
      id: tasks.id,
      title: tasks.title,
      body: subtasks.title,
      isCompleted: subtasks.done,
      dueAt: tasks.dueAt,
      dueDate: tasks.dueDate,
    })
    .from(subtasks)
    .crossJoin(tasks)
    .where(
      and(
        matchesSearch(subtasks.searchText, query),
        eq(tasks.id, subtasks.taskId),
        isNull(tasks.deletedAt),
      ),
    )
    .orderBy(desc(sql`${subtasks}.rowid`))
    .limit(limit);
}

/** The tasks that match by a label alone. A query can start with the "#" of the entry bar. */
async function selectLabelMatches(reader: Reader, { query, limit }: SearchRequest) {
  const labelIds = (await selectTags(reader, "label"))
    .filter(({ name }) => findSnippet(`#${name}`, query))
    .map(({ id }) => id);
  if (labelIds.length === 0) return [];

  return reader
    .select({
      ...pickColumns(tasks, ["id", "title", "dueAt", "dueDate"]),
      body: sql<string>`'#' || ${labels.name}`,
      isCompleted: isNotNull(tasks.completedAt).mapWith(Boolean),
    })
    .from(taskLabels)
    .crossJoin(tasks)
    .crossJoin(labels)
    .where(
      and(
        isInList(taskLabels.labelId, labelIds),
        eq(tasks.id, taskLabels.taskId),
        eq(labels.id, taskLabels.labelId),
        isNull(tasks.deletedAt),
        sql`not ${matchesSearch(tasks.searchText, query) ?? 1}`,
      ),
    )
    .groupBy(sql`${tasks}.rowid`)
    .orderBy(desc(sql`${tasks}.rowid`))
    .limit(limit);
}

export async function selectSearchHits(
  reader: Reader,
  request: SearchRequest & { kind: SearchKind },
  { today, timeZone }: TimeContext,
): Promise<SearchHit[]> {
  const { kind, query } = request;
  switch (kind) {
    case "task":
      return (await selectMatches(reader, tasks, request)).map((task) =>
        createSearchHit(
          kind,
          {
            ...task,
            body: task.notes,
            date: getDueDate(task, timeZone),
            isCompleted: task.completedAt !== null,
          },
          query,
        ),
      );
    case "subtask":
    case "label": {
      const selectRows = kind === "subtask" ? selectSubtaskMatches : selectLabelMatches;
      return (await selectRows(reader, request)).map((row) =>
        createSearchHit("task", { ...row, date: getDueDate(row, timeZone) }, query),
      );
    }
    case "event":
      return (await selectMatches(reader, events, request)).map((event) => {
        const span = moveSpanToDate(event.span, findNearestOccurrence(event, today));
        return createSearchHit(
          kind,
          { ...event, body: event.notes, date: getSpanDates(span, timeZone).firstDate },
          query,
        );
      });
    case "goal":
      return (await selectMatches(reader, goals, request)).map((goal) =>
        createSearchHit(kind, { ...goal, date: goal.targetDate }, query),
      );
    case "habit":
      return (await selectMatches(reader, habits, request)).map(({ id, name }) =>
        createSearchHit(kind, { id, title: name }, query),
      );
    case "note":
      return (await selectMatches(reader, notes, request)).map((note) =>
        createSearchHit(kind, { ...note, body: note.bodyText }, query),
      );
  }
}

import { compact, partition } from "es-toolkit";

import { createDamagedFileError } from "../../files/source-file";
import {
  createSkippedItem,
  type ReaderContext,
  type ReadItem,
  type SkippedItem,
} from "../../imported-item";
import { linkTasks } from "../../task-tree";

import { parseComponent, splitComponents } from "./components";
import { type EventRecord, linkEvents, readEvent } from "./events";
import type { CalendarContext } from "./properties";
import { mergeMovedOccurrences, readTodo, type TodoRecord } from "./todos";
import { createZoneResolver } from "./zones";

/** Resolves to null if `text` is not an iCalendar file. */
export async function readCalendar(
  text: string,
  readerContext: ReaderContext,
): Promise<ReadItem[] | null> {
  if (!/^\s*BEGIN:VCALENDAR/i.test(text)) return null;
  if (!/^END:VCALENDAR/im.test(text)) throw createDamagedFileError(readerContext.path);

  const [zoneTexts, itemTexts] = partition(
    splitComponents(text),
    ({ name }) => name === "vtimezone",
  );
  const context: CalendarContext = {
    ...readerContext,
    resolveZone: createZoneResolver(
      compact(zoneTexts.map(parseComponent)),
      readerContext.timeContext.timeZone,
    ),
    hasHtmlDescriptions: /^PRODID:.*Google/im.test(text),
  };

  const events: EventRecord[] = [];
  const todos: TodoRecord[] = [];
  const skippedItems: SkippedItem[] = [];
  await context.mapRecords(itemTexts, (itemText) => {
    const component = parseComponent(itemText);
    if (component?.name === "vevent") {
      events.push(readEvent(component, context));
    } else if (component?.name === "vtodo") {
      todos.push(readTodo(component, context));
    } else {
      const title = /^SUMMARY[^:\n]*:(.*)/im.exec(itemText.text)?.[1] ?? "";
      skippedItems.push(createSkippedItem(title, "unreadableItem"));
    }
  });
  const tasks = linkTasks(mergeMovedOccurrences(todos, context.timeContext.timeZone));
  return [...linkEvents(events, context), ...tasks, ...skippedItems];
}

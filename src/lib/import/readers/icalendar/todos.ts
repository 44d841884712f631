import { t } from "@lingui/core/macro";
import { isEqual, omit, pick } from "es-toolkit";
import type ICAL from "ical.js";

import { moveCurrentOccurrence } from "../../../tasks/moved-firing";
import type { Priority } from "../../../tasks/priority";
import type { TaskDue } from "../../../tasks/task";
import { formatDetail, formatFixedDue } from "../../details";
import { createImportedTask, type ImportedTask } from "../../imported-item";
import { NO_DUE, readTaskRule } from "../../task-schedule";
import type { TaskNode } from "../../task-tree";
import { listWarnings } from "../../warnings";

import { getRuleText, getText, isCancelled, listPropertyValues, listTexts } from "./components";
import {
  type CalendarContext,
  type CalendarTime,
  createComponentId,
  getParameter,
  getTime,
  readAlarms,
  readNotes,
} from "./properties";

function readPriority(component: ICAL.Component): Priority {
  const level = Number(getText(component, "priority"));
  if (level > 5) return "low";
  if (level === 5) return "medium";
  return level > 0 ? "high" : "none";
}

function toDue(time: CalendarTime | null): TaskDue {
  if (!time) return NO_DUE;
  return time.time === null
    ? { dueAt: null, dueDate: time.date }
    : { dueAt: time.instant, dueDate: null };
}

function readParentUid(component: ICAL.Component): string {
  const relation = component
    .getAllProperties("related-to")
    .find((property) => ["", "PARENT"].includes(getParameter(property, "reltype").toUpperCase()));
  return relation ? listPropertyValues(relation).join() : "";
}

function readCompletedAt(component: ICAL.Component, context: CalendarContext) {
  const status = getText(component, "status").toUpperCase();
  const isClosed = status
    ? ["COMPLETED", "CANCELLED"].includes(status)
    : component.hasProperty("completed");
  if (!isClosed) return null;
  const times = ["completed", "last-modified", "dtstamp"].map((name) =>
    getTime(component, name, context),
  );
  return times.find(Boolean)?.instant ?? context.timeContext.now;
}

/** `originalDue` is that of the occurrence that this task overrides. */
export type TodoRecord = TaskNode & { originalDue: TaskDue | null };

export function readTodo(component: ICAL.Component, context: CalendarContext): TodoRecord {
  const { timeContext } = context;
  const ruleText = getRuleText(component);
  const start = getTime(component, "dtstart", context);
  const statedDue = getTime(component, "due", context);
  const unreadableDue = statedDue ? "" : getText(component, "due");
  const origin = statedDue ?? (ruleText ? start : null);
  const due = toDue(origin);
  const repeat = readTaskRule(ruleText, due, origin?.timeZone ?? timeContext.timeZone, timeContext);

  const startText =
    start?.instant === origin?.instant ? "" : formatFixedDue(toDue(start), timeContext);
  const details = [
    formatDetail(t`Start`, startText),
    formatDetail(t`Due`, unreadableDue),
    repeat.detail,
  ];
  const text = readNotes(component, details, context);
  const anchor = {
    origin,
    startAt: (start ?? origin)?.instant,
    endAt: origin?.instant,
    isRepeating: repeat.rule !== null,
  };
  const alarms = readAlarms(component, anchor, context);
  const task = createImportedTask(createComponentId(component, context), {
    ...due,
    title: getText(component, "summary"),
    notes: text.notes,
    priority: readPriority(component),
    labelNames: listTexts(component, "categories"),
    rule: repeat.rule,
    alarms: alarms.alarms,
    createdAt: getTime(component, "created", context)?.instant ?? null,
    completedAt: readCompletedAt(component, context),
    warnings: [
      ...[repeat, text, alarms].flatMap(({ warnings }) => warnings),
      ...listWarnings({
        unreadableDate: unreadableDue !== "",
        unknownTimeZone: origin?.isZoneKnown === false,
        abandoned: isCancelled(component),
      }),
    ],
  });
  const recurrenceId = getTime(component, "recurrence-id", context);
  return {
    task,
    sourceId: getText(component, "uid"),
    parentId: readParentUid(component),
    originalDue: recurrenceId && toDue(recurrenceId),
  };
}

/** An override that only moves the current occurrence joins its series. Others stay tasks of their own. */
export function mergeMovedOccurrences(todos: TodoRecord[], timeZone: string): TodoRecord[] {
  const seriesByUid = new Map(
    todos.filter(({ originalDue }) => !originalDue).map(({ sourceId, task }) => [sourceId, task]),
  );
  const getContent = (task: ImportedTask) => omit(task, ["id", "rule", "alarms", "createdAt"]);
  const remainingTodos: TodoRecord[] = [];
  for (const todo of todos) {
    const { task, originalDue } = todo;
    const series = originalDue && seriesByUid.get(todo.sourceId);
    if (series?.rule && isEqual(getContent(series), getContent({ ...task, ...originalDue }))) {
      series.rule = moveCurrentOccurrence(series.rule, series, task, timeZone);
      Object.assign(series, pick(task, ["dueAt", "dueDate"]));
    } else {
      remainingTodos.push(todo);
    }
  }
  return remainingTodos;
}

import { t } from "@lingui/core/macro";
import { compact, difference, pick, uniq } from "es-toolkit";

import type { TimeContext } from "../../date/time-context";
import { describeRule } from "../../repeat/describe-rule";
import { getPriorityName } from "../../tasks/priority-name";
import { formatDetail, formatFixedDue, joinLines, joinParagraphs } from "../details";
import type { ImportedTask } from "../imported-item";
import { type Descendant, listDescendants } from "../task-tree";
import { listWarnings } from "../warnings";

import { fitTitle } from "./fit-text";
import type { ItemRecords, RecordContext } from "./record-context";
import { buildReminders } from "./reminder-records";
import { fitTagName } from "./tag-resolver";
import { fitNotes } from "./writing-records";

/** `details` is the text of every field that a subtask lacks. */
type FlatSubtask = { title: string; done: boolean; assigneeName: string; details: string };

function describeDescendant(
  { task, parent }: Descendant,
  root: ImportedTask,
  timeContext: TimeContext,
): string {
  return joinLines([
    formatDetail(t`Part of`, parent === root ? "" : fitTitle(parent.title).title),
    formatDetail(t`Date`, formatFixedDue(task, timeContext)),
    formatDetail(t`Repeat`, task.rule && describeRule(task.rule, timeContext)),
    formatDetail(t`Priority`, task.priority === "none" ? "" : getPriorityName(task.priority)),
    formatDetail(t`Labels`, difference(task.labelNames, root.labelNames).join(", ")),
    task.notes,
  ]);
}

function listChecklistItems({ checklistItems }: ImportedTask): FlatSubtask[] {
  return checklistItems
    .filter(({ title }) => title.trim() !== "")
    .map((item) => ({ ...item, assigneeName: "", details: "" }));
}

function buildSubtasks(root: ImportedTask, context: RecordContext) {
  const descendants = listDescendants(root);
  const descendantItems = descendants.flatMap((descendant): FlatSubtask[] => {
    const { title, completedAt, assigneeName } = descendant.task;
    const details = describeDescendant(descendant, root, context.timeContext);
    return [
      { title, done: completedAt !== null, assigneeName, details },
      ...listChecklistItems(descendant.task),
    ];
  });
  const items = [...listChecklistItems(root), ...descendantItems].map((item) => ({
    ...item,
    ...fitTitle(item.title),
  }));

  return {
    records: items.map(({ title, done, assigneeName }, sortOrder) => ({
      id: context.createId(),
      taskId: root.id,
      title,
      done,
      assigneeId: context.resolveTag("member", assigneeName),
      sortOrder,
    })),
    paragraphs: items
      .filter(({ overflow, details }) => overflow || details)
      .map(({ title, overflow, details }) => joinLines([`• ${overflow || title}`, details])),
    warnings: [
      ...descendants.flatMap(({ task }) => task.warnings),
      ...listWarnings({
        deepNesting: descendants.some(({ task, parent }) => parent !== root || task.isChecklist),
        subtaskDetails: items.some(({ details }) => details),
        longTitle: items.some(({ overflow }) => overflow),
        unsupportedAlarm: descendants.some(
          ({ task }) => task.alarms.length > 0 && task.completedAt === null,
        ),
      }),
    ],
  };
}

function getAnchor({ dueAt, dueDate }: ImportedTask) {
  if (dueAt !== null) return "timed";
  return dueDate === null ? "none" : "allDay";
}

/** `sortOrder` is set when the import is committed. */
export function buildTaskRecords(item: ImportedTask, context: RecordContext): ItemRecords {
  const { title, overflow } = fitTitle(item.title);
  const longLabelNames = item.labelNames.filter((name) => fitTagName(name).overflow);
  const subtasks = buildSubtasks(item, context);
  const paragraphs = [
    overflow,
    item.notes,
    formatDetail(t`Labels`, longLabelNames.join(", ")),
    ...subtasks.paragraphs,
  ];
  const notes = fitNotes(joinParagraphs(paragraphs), title, context);
  const { reminders, warnings: reminderWarnings } = buildReminders(
    {
      targetType: "task",
      targetId: item.id,
      alarms: item.alarms,
      anchor: getAnchor(item),
      rule: item.rule,
    },
    context,
  );
  const createdAt = item.createdAt ?? context.timeContext.now;
  const task = {
    ...pick(item, ["id", "priority", "dueAt", "dueDate", "isChecklist", "completedAt"]),
    title,
    notes: notes.text,
    labelIds: uniq(compact(item.labelNames.map((name) => context.resolveTag("label", name)))),
    assigneeId: context.resolveTag("member", item.assigneeName),
    goalId: null,
    previousTaskId: null,
    sortOrder: 0,
    createdAt,
    updatedAt: createdAt,
    deletedAt: null,
  };
  return {
    records: { ...notes.records, tasks: [task], subtasks: subtasks.records, reminders },
    warnings: [
      ...subtasks.warnings,
      ...notes.warnings,
      ...reminderWarnings,
      ...listWarnings({ longTitle: overflow !== "" || longLabelNames.length > 0 }),
    ],
  };
}

// The actions that change one occurrence of a repeating task or event.

import { deleteEvent, moveEvent } from "@/commands/events/edit-event";
import { rescheduleTask } from "@/commands/tasks/reschedule-task";
import { skipOccurrence } from "@/commands/tasks/skip-occurrence";

import { generateDate } from "../support/arbitrary-rules";

import { drawStart, getEventSpan, getTaskDue, pickActiveItem } from "./items";
import { applyPostponement, applySkip, CLEARED_STATE } from "./oracle-changes";
import { findRuleDate, getToday } from "./oracle-firings";

const isRepeatingTask = ({ type, reminders }) =>
  type === "task" && reminders.some(({ rule }) => rule);

export async function skipTask(simulation) {
  const { world, phone } = simulation;
  const task = pickActiveItem(simulation, isRepeatingTask);
  if (!applySkip(world, task)) return;

  task.isEdited = true;
  const { due } = await skipOccurrence(phone.services, task.id);
  expect(due).toEqual(getTaskDue(task, world.timeZone));
}

export async function postponeTask(simulation) {
  const { world, phone, random } = simulation;
  const task = pickActiveItem(simulation, isRepeatingTask);
  const laterDate = [getToday(world), task.start.date].sort()[1];
  applyPostponement(task, random.draw(generateDate(laterDate, 1, 4)));
  task.isEdited = true;
  await rescheduleTask(phone.services, { id: task.id, ...getTaskDue(task, world.timeZone) });
}

/** Takes a coming occurrence out of a repeating event. Returns null if the drawn one is not there. */
function closeOccurrence(simulation) {
  const series = pickActiveItem(simulation, ({ rule }) => rule !== null);
  const date = findRuleDate(series.rule, getToday(simulation.world));
  if (!date || series.closedDates.includes(date)) return null;
  series.closedDates.push(date);
  return { id: series.id, date, scope: "this", series };
}

export async function cancelEventOccurrence(simulation) {
  const occurrence = closeOccurrence(simulation);
  if (occurrence) await deleteEvent(simulation.phone.services, occurrence);
}

export async function moveEventOccurrence(simulation) {
  const { world, phone } = simulation;
  const occurrence = closeOccurrence(simulation);
  if (!occurrence) return;

  const { series } = occurrence;
  const start = drawStart(simulation, series);
  const { splitId: id } = await moveEvent(phone.services, {
    ...occurrence,
    span: getEventSpan(start),
  });
  const [[reminderId]] = phone.ports.databaseFile.runQuery(
    "select id from reminders where target_id = ?",
    [id],
  );
  const reminders = [{ ...series.reminders[0], ...CLEARED_STATE, id: reminderId }];
  world.items.push({ id, type: "event", series, start, reminders, rule: null, closedDates: [] });
}

// How each user action changes the oracle's world. It must import nothing from src/.
import { omit, partition, pick } from "es-toolkit";

import { addDays, findInstant, listMatchingDates } from "../support/naive-calendar";

import {
  findFiringInstant,
  getToday,
  isItemActive,
  listActiveReminders,
  listDatesAroundToday,
  MINUTE_MS,
} from "./oracle-firings";

/** A task can be a year overdue, and its rule can occur once in three years. */
const MAX_GAP_DAYS = 5 * 365;

export const CLEARED_STATE = { snooze: null, silentThrough: null, firedDates: [] };

/** An interval after completion counts from `lastDate`. */
function findNextDueDate(world, { date: dueDate, time }, rule, lastDate) {
  if (rule.afterCompletion) return addDays(lastDate, rule.intervalDays);

  const isAhead = (date) =>
    time === null
      ? date >= getToday(world)
      : findInstant({ date, time }, world.timeZone) > world.now;
  return listMatchingDates(rule, addDays(dueDate, MAX_GAP_DAYS)).find(
    (date) => date > dueDate && isAhead(date),
  );
}

function getNextRule(rule, nextDate) {
  const startDate = rule.afterCompletion ? nextDate : rule.startDate;
  return { ...omit(rule, ["movedFiring", "resumeTime"]), startDate };
}

/** Returns the next occurrence, which has no id yet, or null if there is none. */
export function applyCompletion(world, task) {
  task.isCompleted = true;
  const [fixedReminders, seriesReminders] = partition(
    task.reminders,
    ({ fireAt }) => fireAt !== null,
  );
  const rule = seriesReminders.find((reminder) => reminder.rule)?.rule;
  const date = rule && findNextDueDate(world, task.start, rule, getToday(world));
  if (!date) return null;

  const reminders = seriesReminders.map((reminder) => ({
    ...reminder,
    ...CLEARED_STATE,
    rule: reminder.rule && getNextRule(rule, date),
    silentThrough: rule.afterCompletion ? getToday(world) : task.start.date,
    beforeCompletion: reminder,
  }));
  const start = { ...task.start, date };
  const copy = {
    ...task,
    start,
    reminders,
    isCompleted: false,
    isEdited: false,
    previousTask: task,
  };
  task.reminders = fixedReminders;
  world.items.push(copy);
  return copy;
}

/** Nothing fires for the skipped occurrence. Returns false if the task has no later date. */
export function applySkip(world, task) {
  const { rule } = task.reminders.find((reminder) => reminder.rule);
  const lastDate = rule.afterCompletion
    ? [getToday(world), task.start.date].sort()[1]
    : task.start.date;
  const date = findNextDueDate(world, task.start, rule, lastDate);
  if (!date) return false;

  for (const reminder of task.reminders.filter(({ fireAt }) => fireAt === null)) {
    Object.assign(reminder, CLEARED_STATE, {
      rule: reminder.rule && getNextRule(rule, date),
      silentThrough: reminder.rule ? addDays(date, -1) : lastDate,
    });
  }
  task.start = { ...task.start, date };
  return true;
}

/** The current occurrence's firings move to `date`, and the series is silent in between. */
export function applyPostponement(task, date) {
  for (const reminder of task.reminders) {
    const { rule, offsetMinutes } = reminder;
    if (offsetMinutes !== null) Object.assign(reminder, CLEARED_STATE);
    if (!rule) continue;
    const movedFiring = {
      originalDate: task.start.date,
      time: rule.time,
      ...rule.movedFiring,
      date,
    };
    reminder.rule = { ...rule, movedFiring, resumeTime: task.start.time };
  }
  task.start = { ...task.start, date };
}

export function applyUndo(world, task) {
  task.isCompleted = false;
  const copy = world.items.find(({ previousTask }) => previousTask === task);
  if (!copy || copy.isCompleted || (copy.isEdited && !copy.isDeleted)) return;

  world.items = world.items.filter((item) => item !== copy);
  const returnedReminders = copy.reminders.map((reminder) => ({
    ...reminder.beforeCompletion,
    ...pick(reminder, ["snooze", "enabled", "offsetMinutes"]),
  }));
  task.reminders = [...task.reminders, ...returnedReminders];
}

/** An occurrence that has fired does not fire again, and one that is jumped over fires at once. */
export function applyTimeZone(world, timeZone) {
  const dates = listDatesAroundToday(world);
  for (const activeReminder of listActiveReminders(world)) {
    const { reminder } = activeReminder;
    for (const date of dates) {
      const oldInstant = findFiringInstant(activeReminder, date, world.timeZone);
      const newInstant = findFiringInstant(activeReminder, date, timeZone);
      if (oldInstant === null || newInstant === null) continue;

      if (oldInstant <= world.now && newInstant > world.now)
        reminder.firedDates = [...reminder.firedDates, date];
      if (oldInstant > world.now && newInstant <= world.now)
        reminder.snooze = { fireAt: world.now + MINUTE_MS, date };
    }
  }
  world.timeZone = timeZone;
}

export function dropSilentSnoozes({ items }) {
  for (const item of items) {
    for (const reminder of item.reminders) {
      const isSilent =
        !isItemActive(item) ||
        !reminder.enabled ||
        item.closedDates.includes(reminder.snooze?.date);
      if (isSilent) reminder.snooze = null;
    }
  }
}

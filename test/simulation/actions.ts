// Each action does one thing to the app, and the same to the oracle's world.
import { isEqual } from "es-toolkit";

import { setHabitArchived, setHabitDay } from "@/commands/habits";
import { respondToNotification } from "@/commands/reminders/respond";
import { completeTask, reopenTask } from "@/commands/tasks/complete-task";
import { deleteItem, restoreItem } from "@/commands/trash";

import { TIME_ZONES } from "../support/arbitrary-rules";
import { addDays } from "../support/naive-calendar";

import { drawStart, drawTiming, getTaskDue, pickActiveItem, saveItem } from "./items";
import {
  cancelEventOccurrence,
  moveEventOccurrence,
  postponeTask,
  skipTask,
} from "./occurrence-actions";
import { applyCompletion, applyTimeZone, applyUndo, CLEARED_STATE } from "./oracle-changes";
import { getToday, isItemActive, MINUTE_MS } from "./oracle-firings";

const isTask = ({ type }) => type === "task";
const isHabit = ({ type }) => type === "habit";

async function saveEditedItem(simulation, item) {
  item.isEdited = true;
  await saveItem(simulation, item);
}

async function changeTiming(simulation) {
  const item = pickActiveItem(simulation);
  const reminder = simulation.random.pickOne(item.reminders);
  const kind = ["fireAt", "offsetMinutes", "rule"].find((key) => reminder[key] !== null);
  const timing = drawTiming(simulation, item.type, kind);
  const { silentThrough } = reminder;
  if (!isEqual(timing[kind], reminder[kind])) Object.assign(reminder, timing, CLEARED_STATE);
  if (item.type === "task" && kind === "rule" && silentThrough < item.start.date)
    reminder.silentThrough = silentThrough;
  await saveEditedItem(simulation, item);
}

async function toggleReminder(simulation) {
  const { world, random } = simulation;
  const isDisabled = ({ enabled, fireAt }) => !enabled && (fireAt === null || fireAt > world.now);
  const item =
    world.items.find((other) => isItemActive(other) && other.reminders.some(isDisabled)) ??
    pickActiveItem(simulation);
  const reminder = item.reminders.find(isDisabled) ?? random.pickOne(item.reminders);
  reminder.enabled = isDisabled(reminder);
  await saveEditedItem(simulation, item);
}

async function moveTask(simulation) {
  const { timeZone } = simulation.world;
  const task = pickActiveItem(
    simulation,
    (item) => isTask(item) && !item.reminders.some(({ rule }) => rule?.movedFiring),
  );
  const start = drawStart(simulation, task);
  if (isEqual(getTaskDue({ start }, timeZone), getTaskDue(task, timeZone))) return;

  for (const reminder of task.reminders) {
    if (reminder.offsetMinutes !== null) Object.assign(reminder, CLEARED_STATE);
    if (start.date >= task.start.date) continue;
    // A task that is moved back fires from its new due day on.
    reminder.firedDates = reminder.firedDates.filter((date) => date < start.date);
    if (reminder.silentThrough >= start.date) reminder.silentThrough = addDays(start.date, -1);
  }
  task.start = start;
  await saveEditedItem(simulation, task);
}

/** Checks the app's next occurrence against the oracle's, and adopts its id. */
function recordCompletion({ world, phone, completedTasks }, task) {
  const copy = applyCompletion(world, task);
  completedTasks.push(task);
  if (!copy) return;

  const [[id, dueAt, dueDate]] = phone.ports.databaseFile.runQuery(
    "select id, due_at, due_date from tasks where previous_task_id = ?",
    [task.id],
  );
  expect({ dueAt, dueDate }).toEqual(getTaskDue(copy, world.timeZone));
  copy.id = id;
}

async function tickTask(simulation) {
  const task = pickActiveItem(simulation, isTask);
  await completeTask(simulation.phone.services, { id: task.id, openSubtasks: "keep" });
  recordCompletion(simulation, task);
}

async function undoLastCompletion({ world, phone, completedTasks }) {
  const task = completedTasks.pop();
  if (!task) return;
  applyUndo(world, task);
  await reopenTask(phone.services, { id: task.id });
}

async function toggleDeletion(simulation) {
  const item =
    simulation.world.items.find(({ isDeleted }) => isDeleted) ?? pickActiveItem(simulation);
  item.isDeleted = !item.isDeleted;
  await (item.isDeleted ? deleteItem : restoreItem)(simulation.phone.services, item);
}

async function toggleArchive(simulation) {
  const habit =
    simulation.world.items.find(({ isArchived }) => isArchived) ??
    pickActiveItem(simulation, isHabit);
  habit.isArchived = !habit.isArchived;
  await setHabitArchived(simulation.phone.services, { id: habit.id, archived: habit.isArchived });
}

async function checkHabit(simulation) {
  const habit = pickActiveItem(simulation, isHabit);
  const date = getToday(simulation.world);
  habit.closedDates.push(date);
  await setHabitDay(simulation.phone.services, { habitId: habit.id, date, mark: "checked" });
}

async function pressButton(simulation) {
  const { world, phone, random } = simulation;
  const notification = random.pickOne(await phone.ports.notifications.listDelivered());
  if (!notification) return;

  const { targetId, reminderId, date } = notification.payload;
  const item = world.items.find(({ id }) => id === targetId);
  const canComplete = item.type === "task" || (item.type === "habit" && date <= getToday(world));
  const action = canComplete && random.hasChance(60) ? "done" : "snooze";
  await respondToNotification(phone.services, { action, notification });

  if (action === "snooze") {
    const reminder = item.reminders.find(({ id }) => id === reminderId);
    reminder.snooze = { fireAt: world.now + 10 * MINUTE_MS, date };
  } else if (item.type === "habit") {
    item.closedDates.push(date);
  } else {
    recordCompletion(simulation, item);
  }
}

async function changeTimeZone(simulation) {
  const { world, phone, random } = simulation;
  const timeZone = random.pickOne(TIME_ZONES);
  applyTimeZone(world, timeZone);
  phone.ports.clock.setTimeZone(timeZone);
  // A tick on a widget can come before the app has resumed in the new zone.
  if (random.hasChance(40)) await tickTask(simulation);
}

function restartApp({ phone }) {
  return phone.restartApp();
}

/** An action that is listed twice is twice as likely. */
export const ACTIONS = [
  changeTiming,
  changeTiming,
  toggleReminder,
  moveTask,
  skipTask,
  postponeTask,
  cancelEventOccurrence,
  moveEventOccurrence,
  tickTask,
  tickTask,
  undoLastCompletion,
  undoLastCompletion,
  toggleDeletion,
  toggleArchive,
  checkHabit,
  pressButton,
  pressButton,
  changeTimeZone,
  restartApp,
];

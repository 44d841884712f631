import { pick } from "es-toolkit";

import { saveHabit } from "@/commands/habits";
import { saveReminders } from "@/commands/reminders/save-reminders";

import {
  anyTime,
  anyWeekdays,
  generateDate,
  generateInteger,
  generateRule,
  TIME_ZONES,
} from "../support/arbitrary-rules";
import { findInstant } from "../support/naive-calendar";
import { addTarget } from "../support/reminder-targets";
import { addTask } from "../support/tasks";
import { createTestId } from "../support/test-services";

import { CLEARED_STATE } from "./oracle-changes";
import { getToday, isItemActive, MINUTE_MS } from "./oracle-firings";

/** Each entry is an item's type and the kinds of its reminders. */
const ITEM_SHAPES = [
  ["task", ["rule"]],
  ["task", ["rule", "offsetMinutes"]],
  ["task", ["rule", "offsetMinutes", "fireAt"]],
  ["task", ["offsetMinutes", "fireAt"]],
  ["habit", ["rule"]],
  ["event", ["offsetMinutes"]],
  ["note", ["rule", "fireAt"]],
  ["diary", ["fireAt"]],
];
const ENDLESS = { untilDate: null, count: null, afterCompletion: false };

function drawRule({ world, random }, type) {
  const today = getToday(world);
  const series = { ...ENDLESS, startDate: today, time: random.draw(anyTime) };
  if (type === "habit")
    return {
      ...series,
      freq: "weekly",
      weekdays: random.draw(anyWeekdays),
      intervalWeeks: 1,
      weekStart: 1,
    };
  if (type === "task" && random.hasChance(20))
    return {
      ...series,
      freq: "interval",
      intervalDays: random.draw(generateInteger(1, 9)),
      afterCompletion: true,
    };
  return random.draw(generateRule(today, 30));
}

export function drawTiming(simulation, type, kind) {
  const { world, random } = simulation;
  const drawValue = {
    rule: () => drawRule(simulation, type),
    offsetMinutes: () => random.pickOne([0, 10, 60, 1440, -30]),
    fireAt: () => world.now + random.draw(generateInteger(1, 20_000)) * MINUTE_MS,
  }[kind];
  return { fireAt: null, offsetMinutes: null, rule: null, [kind]: drawValue() };
}

export function drawStart({ world, random }, { type, reminders }) {
  const date = random.draw(generateDate(getToday(world), -2, 8));
  const time = random.pickOne([null, "06:00", "09:00", "14:20", "21:45"]);
  const followsDevice = time === null || reminders.some(({ rule }) => rule);
  const ownZone = type === "event" ? random.pickOne(TIME_ZONES) : world.timeZone;
  return { date, time, timeZone: followsDevice ? null : ownZone };
}

export function getTaskDue({ start }, deviceZone) {
  return start.time === null
    ? { dueAt: null, dueDate: start.date }
    : { dueAt: findInstant(start, start.timeZone ?? deviceZone), dueDate: null };
}

export function getEventSpan({ date, time, timeZone }) {
  if (time === null) return { allDay: true, startDate: date, endDate: date };
  const startAt = findInstant({ date, time }, timeZone);
  return { allDay: false, startAt, endAt: startAt, timeZone };
}

/** Saves the oracle's `item` in the app. */
export function saveItem({ world, phone }, item) {
  const { id, type } = item;
  const reminders = item.reminders.map((reminder) =>
    pick(reminder, ["id", "enabled", "fireAt", "offsetMinutes", "rule"]),
  );
  if (type === "task")
    return addTask(phone.services, { id, reminders, ...getTaskDue(item, world.timeZone) });
  if (type === "habit")
    return saveHabit(phone.services, {
      id,
      name: "Habit",
      weekdays: reminders[0].rule.weekdays,
      reminders,
    });
  return saveReminders(phone.services, { target: { targetType: type, targetId: id }, reminders });
}

export async function addRandomItem(simulation) {
  const { world, phone, random } = simulation;
  const [type, kinds] = random.pickOne(ITEM_SHAPES);
  const id = createTestId();
  const reminders = kinds.map((kind) => ({
    id: createTestId(),
    enabled: true,
    ...CLEARED_STATE,
    ...drawTiming(simulation, type, kind),
  }));
  const start = drawStart(simulation, { type, reminders });
  const item = { id, type, reminders, start, rule: null, closedDates: [] };

  if (type === "event") {
    if (random.hasChance(70)) item.rule = { ...drawRule(simulation, type), startDate: start.date };
    await addTarget(phone.services, type, { id, span: getEventSpan(start), rule: item.rule });
  } else if (type === "note" || type === "diary") {
    await addTarget(phone.services, type, { id });
  }
  world.items.push(item);
  await saveItem(simulation, item);
}

/** Prefers an item that is about to fire, where a mistake shows. */
export function pickActiveItem({ world, phone, random }, isEligible = (_item) => true) {
  const items = world.items.filter(
    (item) => isItemActive(item) && item.reminders.length > 0 && isEligible(item),
  );
  const pendingIds = phone.ports.notificationState.pendingNotifications.map(
    ({ payload }) => payload.targetId,
  );
  const imminentItems = random.hasChance(70)
    ? items.filter(({ id }) => pendingIds.includes(id))
    : [];
  return random.pickOne(imminentItems) ?? random.pickOne(items);
}

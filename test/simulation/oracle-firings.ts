// The oracle works from the product's rules alone. It must import nothing from src/.
//
// Its `world` is `{ now, timeZone, items }`. An item's `start` is a task's due time or an event's
// start, as `{ date, time, timeZone }`: a null `time` is all-day, and a null `timeZone` follows
// the device. Its `closedDates` are a habit's checked days or an event's cancelled occurrences.
import { memoize, sortBy, uniqBy } from "es-toolkit";

import { addDays, findInstant, listMatchingDates, readWallClock } from "../support/naive-calendar";

export const MINUTE_MS = 60_000;
const HORIZON_DATE = "2028-02-01";
/** An occurrence fires within this many days of its date. */
const MARGIN_DAYS = 3;

const getRuleDates = memoize((rule) => new Set(listMatchingDates(rule, HORIZON_DATE)));

export function findRuleDate(rule, firstDate) {
  return [...getRuleDates(rule)].find((date) => date >= firstDate);
}

export function getToday({ now, timeZone }) {
  return readWallClock(now, timeZone).date;
}

export function isItemActive(item) {
  return !item.isDeleted && !item.series?.isDeleted && !item.isCompleted && !item.isArchived;
}

export function listActiveReminders({ items }) {
  return items
    .filter(isItemActive)
    .flatMap((item) =>
      item.reminders.filter(({ enabled }) => enabled).map((reminder) => ({ item, reminder })),
    );
}

/** An event keeps its own zone. A one-off task is an instant, read on the device's clock. */
function resolveStart({ type, start }, deviceZone) {
  if (type === "task" && start.timeZone)
    return {
      ...readWallClock(findInstant(start, start.timeZone), deviceZone),
      timeZone: deviceZone,
    };
  return { date: start.date, time: start.time ?? "09:00", timeZone: start.timeZone ?? deviceZone };
}

function findOccurrenceInstant({ item, reminder }, date, deviceZone) {
  const { rule, offsetMinutes } = reminder;
  if (rule) {
    const { movedFiring } = rule;
    if (date === movedFiring?.date) return findInstant(movedFiring, deviceZone);
    if (date >= movedFiring?.originalDate && date < movedFiring.date) return null;
    const occurs =
      getRuleDates(rule).has(date) && (!rule.afterCompletion || date === rule.startDate);
    return occurs ? findInstant({ date, time: rule.time }, deviceZone) : null;
  }
  if (offsetMinutes === null) return null;

  const { time, timeZone, ...start } = resolveStart(item, deviceZone);
  if (item.rule ? !getRuleDates(item.rule).has(date) : date !== start.date) return null;
  return offsetMinutes === 1440
    ? findInstant({ date: addDays(date, -1), time }, timeZone)
    : findInstant({ date, time }, timeZone) - offsetMinutes * MINUTE_MS;
}

/** When a repeating or relative reminder fires for `date`, or null if it does not. */
export function findFiringInstant(activeReminder, date, deviceZone) {
  const { item, reminder } = activeReminder;
  if (item.closedDates.includes(date) || reminder.firedDates.includes(date)) return null;

  const instant = findOccurrenceInstant(activeReminder, date, deviceZone);
  if (instant === null || reminder.silentThrough === null) return instant;
  return readWallClock(instant, deviceZone).date > reminder.silentThrough ? instant : null;
}

export function listDatesAroundToday(world) {
  return Array.from({ length: 2 * MARGIN_DAYS + 1 }, (_, index) =>
    addDays(getToday(world), index - MARGIN_DAYS),
  );
}

export function describeFiring(targetId, fireAt) {
  return { fireAt, key: `${new Date(fireAt).toISOString()} ${targetId}` };
}

/** The earliest `count` firings after now, and any that tie with the last of them. */
export function listNextFirings(world, count) {
  const activeReminders = listActiveReminders(world);
  let firings = activeReminders.flatMap(({ item, reminder }) =>
    [reminder.fireAt, reminder.snooze?.fireAt]
      .filter((fireAt) => fireAt > world.now)
      .map((fireAt) => describeFiring(item.id, fireAt)),
  );

  for (let [date] = listDatesAroundToday(world); date < HORIZON_DATE; date = addDays(date, 1)) {
    for (const activeReminder of activeReminders) {
      const fireAt = findFiringInstant(activeReminder, date, world.timeZone);
      if (fireAt > world.now) firings.push(describeFiring(activeReminder.item.id, fireAt));
    }
    firings = sortBy(
      uniqBy(firings, ({ key }) => key),
      ["fireAt"],
    );

    const cutoff = firings[count - 1]?.fireAt;
    if (cutoff < Date.parse(addDays(date, -MARGIN_DAYS)))
      return firings.filter(({ fireAt }) => fireAt <= cutoff);
  }
  return firings;
}

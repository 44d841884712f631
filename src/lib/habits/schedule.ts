import { isEqual } from "es-toolkit";

import { addCalendarDays, type CalendarDate } from "../date/calendar-date";
import type { ReminderDraft } from "../reminders/reminder";
import { createEndlessSeries } from "../repeat/build-rule";

import type { HabitSchedule } from "./streak";

/** The habit's `pastSchedules` once `nextWeekdays` applies from `today` on. */
export function getPastSchedules(
  { weekdays, pastSchedules }: HabitSchedule,
  nextWeekdays: number[],
  today: CalendarDate,
) {
  const untilDate = addCalendarDays(today, -1);
  const isPastRecorded = pastSchedules.some((schedule) => schedule.untilDate >= untilDate);
  return isPastRecorded || isEqual(weekdays, nextWeekdays)
    ? pastSchedules
    : [...pastSchedules, { untilDate, weekdays }];
}

/** A habit's repeating reminder fires on the habit's weekdays. */
export function followHabitWeekdays(reminder: ReminderDraft, weekdays: number[]): ReminderDraft {
  if (!reminder.rule) return reminder;
  const series = createEndlessSeries({ date: reminder.rule.startDate, time: reminder.rule.time });
  return {
    ...reminder,
    rule: { ...series, freq: "weekly", weekdays, intervalWeeks: 1, weekStart: 1 },
  };
}

import { insertDataset } from "@/db/writes/dataset";
import { createEmptyDataset } from "@/lib/dataset/dataset";
import { DAY_MS, getTrailingRange, listDates } from "@/lib/date/calendar-date";
import { readTimeContext } from "@/lib/date/time-context";
import { followHabitWeekdays } from "@/lib/habits/schedule";
import { isScheduledOn } from "@/lib/habits/streak";
import { createReminderDraft } from "@/lib/reminders/reminder";
import { buildRule, createEndlessSeries } from "@/lib/repeat/build-rule";
import type { Services } from "@/services";

const HISTORY_DAYS = 150;
const SAMPLE_HABITS = [
  { name: "Walk", weekdays: [0, 1, 2, 3, 4, 5, 6], time: "08:00", missEvery: 9 },
  { name: "Read", weekdays: [1, 2, 3, 4, 5], time: "21:30", missEvery: 13 },
  { name: "Stretch", weekdays: [1, 4], time: null, missEvery: 4 },
];

export async function addSampleHabits({ database, ports }: Services) {
  const { now, today } = readTimeContext(ports.clock);
  const pastDates = listDates(getTrailingRange(today, HISTORY_DAYS)).slice(0, -1);
  const dataset = createEmptyDataset();

  for (const [index, { name, weekdays, time, missEvery }] of SAMPLE_HABITS.entries()) {
    const habit = {
      id: ports.createId(),
      name,
      weekdays,
      pastSchedules: [],
      archived: false,
      createdAt: now - HISTORY_DAYS * DAY_MS + index,
      deletedAt: null,
    };
    const checkedDates = pastDates.filter(
      (date, dayIndex) => isScheduledOn(habit, date) && dayIndex % missEvery !== 0,
    );
    dataset.habits.push(habit);
    dataset.habitChecks.push(
      ...checkedDates.map((date) => ({ habitId: habit.id, date, skipped: false })),
    );
    if (!time) continue;

    const reminder = createReminderDraft(ports.createId(), {
      rule: buildRule("daily", createEndlessSeries({ date: today, time })),
    });
    dataset.reminders.push({
      ...followHabitWeekdays(reminder, weekdays),
      targetType: "habit",
      targetId: habit.id,
      silentThrough: null,
    });
  }
  await database.write((transaction) => insertDataset(transaction, dataset));
}

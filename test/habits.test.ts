import fc from "fast-check";

import { saveHabit, setHabitArchived, setHabitDay } from "@/commands/habits";
import { selectHabitDetail } from "@/db/queries/habits";
import { addCalendarDays, getWeekday } from "@/lib/date/calendar-date";
import { readTimeContext } from "@/lib/date/time-context";
import { countHabitCompletion } from "@/lib/habits/completion";
import { createReminderDraft } from "@/lib/reminders/reminder";
import { buildRule, createEndlessSeries } from "@/lib/repeat/build-rule";

import { createTestId, createTestServices } from "./support/test-services";

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
const YEAR = { firstDate: "2027-01-01", lastDate: "2027-12-31" };

let services;
let habit;

async function addHabit(now, weekdays, reminders = []) {
  services = createTestServices({ now });
  habit = { id: createTestId(), name: "Read", weekdays, reminders };
  await saveHabit(services, habit);
}

async function markDays(dates, mark = "checked") {
  for (const date of dates) await setHabitDay(services, { habitId: habit.id, date, mark });
}

function readHabit() {
  return services.database.read((reader) =>
    selectHabitDetail(reader, { id: habit.id, range: YEAR }, readTimeContext(services.ports.clock)),
  );
}

describe("a Monday to Friday habit, checked on Thursday, Friday and Monday", () => {
  beforeEach(async () => {
    await addHabit("2027-01-11T12:00", MONDAY_TO_FRIDAY);
    await markDays(["2027-01-11", "2027-01-07", "2027-01-08"]);
  });

  test.each([
    ["2027-01-11", 3],
    ["2027-01-12", 3],
    ["2027-01-13", 0],
  ])("has, on %s, a streak of %i", async (date, expected) => {
    services.ports.clock.setWallClock(`${date}T12:00`);

    expect((await readHabit()).streak).toBe(expected);
  });

  test("gains nothing from a check on an unscheduled day", async () => {
    await markDays(["2027-01-09"]);

    expect((await readHabit()).streak).toBe(3);
  });

  test("keeps its streak across a skipped day", async () => {
    await markDays(["2027-01-08"], "skipped");

    expect((await readHabit()).streak).toBe(2);
  });

  test("loses the days before a cleared check", async () => {
    await markDays(["2027-01-08"], null);

    expect((await readHabit()).streak).toBe(1);
  });

  test("keeps its best streak after a miss", async () => {
    services.ports.clock.setWallClock("2027-01-20T12:00");

    expect((await readHabit()).bestStreak).toBe(3);
  });

  test("counts completion without the open day", async () => {
    services.ports.clock.setWallClock("2027-01-13T12:00");

    expect(
      countHabitCompletion(await readHabit(), YEAR, readTimeContext(services.ports.clock)),
    ).toEqual({ checkedCount: 3, dueCount: 4 });
  });

  test("cannot be checked on a future day", async () => {
    await expect(markDays(["2027-01-12"])).rejects.toThrow("That day hasn't come yet.");
  });
});

test("changing the weekdays does not rewrite the past", async () => {
  await addHabit("2027-03-15T12:00", [1, 3, 5]);
  await markDays(["01", "03", "05", "08", "10", "12"].map((day) => `2027-03-${day}`));
  await saveHabit(services, { ...habit, weekdays: [0, 1, 2, 3, 4, 5, 6] });
  await markDays(["2027-03-15"]);

  expect((await readHabit()).streak).toBe(7);
});

test("a habit needs at least one weekday", async () => {
  await expect(addHabit("2027-01-07T10:00", [])).rejects.toThrow("Pick at least one day.");
});

test("the stored streak equals a day-by-day count after any sequence of edits", async () => {
  const today = "2027-01-20";
  const edits = fc.array(
    fc.tuple(
      fc.integer({ min: -9, max: 0 }),
      fc.constantFrom("checked", "checked", "checked", "skipped", null),
    ),
    { minLength: 15, maxLength: 30 },
  );

  const property = fc.asyncProperty(
    fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    edits,
    async (weekdays, dayEdits) => {
      await addHabit(`${today}T12:00`, weekdays);
      for (const [dayOffset, mark] of dayEdits)
        await markDays([addCalendarDays(today, dayOffset)], mark);
      const { marks, streak } = await readHabit();

      let expected = 0;
      for (let date = today; ; date = addCalendarDays(date, -1)) {
        if (!weekdays.includes(getWeekday(date))) continue;
        if (!marks[date] && date !== today) break;
        if (marks[date] === "checked") expected += 1;
      }
      expect(streak).toBe(expected);
    },
  );
  await fc.assert(property, { numRuns: 12 });
});

describe("a habit's reminder", () => {
  async function listFiringDates() {
    await services.reminderReconciler.reconcileQueue();
    return services.ports.notificationState.pendingNotifications
      .map(({ payload }) => payload.date)
      .sort()
      .slice(0, 3);
  }

  beforeEach(() => {
    const rule = buildRule("daily", createEndlessSeries({ date: "2027-01-07", time: "21:00" }));
    return addHabit("2027-01-07T10:00", MONDAY_TO_FRIDAY, [
      createReminderDraft(createTestId(), { rule }),
    ]);
  });

  test("follows the habit's weekdays", async () => {
    await saveHabit(services, { ...habit, weekdays: [0, 6] });

    expect(await listFiringDates()).toEqual(["2027-01-09", "2027-01-10", "2027-01-16"]);
  });

  test("is silent on a day that is checked", async () => {
    await markDays(["2027-01-07"]);

    expect(await listFiringDates()).toEqual(["2027-01-08", "2027-01-11", "2027-01-12"]);
  });

  test("is silent while the habit is archived", async () => {
    await setHabitArchived(services, { id: habit.id, archived: true });

    expect(await listFiringDates()).toEqual([]);
  });
});

test("weekdays corrected before the first check apply to the past too", async () => {
  await addHabit("2027-01-11T12:00", [0, 1, 2, 3, 4, 5, 6]);
  await saveHabit(services, { ...habit, weekdays: MONDAY_TO_FRIDAY });
  await markDays(["2027-01-07", "2027-01-08", "2027-01-11"]);

  expect((await readHabit()).streak).toBe(3);
});

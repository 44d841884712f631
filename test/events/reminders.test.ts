import { createTestCalendar, TUESDAYS } from "../support/events";
import {
  listPendingTimes,
  pressNotificationButton,
  settleReminders,
} from "../support/notifications";
import { createReminder } from "../support/reminders";

/** The pending times of four Tuesdays at 09:00, of which the second is cancelled. */
async function listTimesAfterCancelling(reminderRule) {
  const calendar = createTestCalendar();
  await calendar.addSeries({ reminders: [createReminder({ rule: reminderRule })] });
  await calendar.deleteOccurrence("2027-03-23", "this");
  return listPendingTimes(calendar.services);
}

test.each([
  ["the same day", { time: "08:45" }, ["03-16T08:45", "03-30T08:45", "04-06T08:45"]],
  [
    "the same day from weeks earlier",
    { startDate: "2027-03-01", time: "08:45" },
    ["03-16T08:45", "03-30T08:45", "04-06T08:45"],
  ],
  [
    "the same day, later",
    { time: "10:00", count: 4 },
    ["03-16T10:00", "03-30T10:00", "04-06T10:00"],
  ],
  [
    "the evening before",
    { weekdays: [1], time: "20:00" },
    ["03-15T20:00", "03-29T20:00", "04-05T20:00"],
  ],
])(
  "a reminder that repeats on %s skips a cancelled occurrence",
  async (_name, fields, expected) => {
    expect(await listTimesAfterCancelling({ ...TUESDAYS, ...fields })).toEqual(
      expected.map((time) => `2027-${time}`),
    );
  },
);

test.each([
  ["other days", { weekdays: [2, 4], count: 3 }, ["03-16", "03-18", "03-23"]],
  ["an earlier end", { count: 1 }, ["03-16"]],
])("a repeating reminder with %s keeps its own schedule", async (_name, fields, expected) => {
  expect(await listTimesAfterCancelling({ ...TUESDAYS, ...fields })).toEqual(
    expected.map((day) => `2027-${day}T09:00`),
  );
});

test("a repeating reminder keeps a distant end on an endless event", async () => {
  const calendar = createTestCalendar();
  await calendar.addSeries({
    rule: TUESDAYS,
    reminders: [createReminder({ rule: { ...TUESDAYS, count: 35 } })],
  });

  expect(await listPendingTimes(calendar.services)).toHaveLength(35);
});

test("splitting a series does not double its repeating reminder", async () => {
  const calendar = createTestCalendar();
  const rule = { ...TUESDAYS, intervalWeeks: 2, count: 2 };
  await calendar.addSeries({ reminders: [createReminder({ rule })] });
  await calendar.editOccurrence("2027-03-30", "following", { title: "Maths" });

  expect(await listPendingTimes(calendar.services)).toEqual([
    "2027-03-16T09:00",
    "2027-03-30T09:00",
  ]);
});

test("a snooze survives an edit of its occurrence", async () => {
  const { services, addSeries, editOccurrence } = createTestCalendar();
  await addSeries({ reminders: [createReminder({ offsetMinutes: 60 })] });
  await settleReminders(services);
  services.ports.clock.setWallClock("2027-03-16T08:01");
  await pressNotificationButton(services, "snooze");
  await editOccurrence("2027-03-16", "this", { notes: "Bring a calculator" });

  expect((await listPendingTimes(services))[0]).toBe("2027-03-16T08:11");
});

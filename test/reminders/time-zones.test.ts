import { catchUpTasks } from "@/commands/tasks/catch-up";
import { completeTask, reopenTask } from "@/commands/tasks/complete-task";
import { updateDeviceState } from "@/db/writes/settings";

import { exportText, importText } from "../support/backup";
import { formatTestDue, parseTestDue } from "../support/format-due";
import {
  advanceTo,
  listPendingTimes,
  pressNotificationButton,
  settleReminders,
} from "../support/notifications";
import { addRemindedItem } from "../support/reminder-targets";
import { createReminder, createRepeatReminder } from "../support/reminders";
import { addTask, listTasks } from "../support/tasks";
import { createTestServices } from "../support/test-services";

const TORONTO = "America/Toronto";
const WINNIPEG = "America/Winnipeg";
let services;

function startIn(timeZone) {
  services = createTestServices({ now: "2027-01-04T06:00", timeZone });
}

/** `departure` is on the old zone's clock. The app stays closed until the test uses it. */
async function travelTo(timeZone, departure) {
  await advanceTo(services, departure);
  services.ports.clock.setTimeZone(timeZone);
}

function getTimeZone() {
  return services.ports.clock.getRegion().timeZone;
}

function addDailyNote() {
  return addRemindedItem(services, "note", createRepeatReminder({ count: 3 }));
}

function addMondayTask(...otherReminders) {
  const reminders = [createRepeatReminder({ freq: "weekly", weekdays: [1] }), ...otherReminders];
  return addTask(services, { ...parseTestDue("2027-01-04T09:00", getTimeZone()), reminders });
}

async function listOpenDues() {
  await settleReminders(services);
  return (await listTasks(services)).map((task) => formatTestDue(task, getTimeZone()));
}

test.each([
  [
    "still ahead in both zones",
    TORONTO,
    WINNIPEG,
    "2027-01-04T07:00",
    ["04T09:00", "05T09:00", "06T09:00"],
  ],
  ["already fired", TORONTO, WINNIPEG, "2027-01-04T09:30", ["05T09:00", "06T09:00"]],
  [
    "skipped by the change",
    WINNIPEG,
    TORONTO,
    "2027-01-04T08:30",
    ["04T09:31", "05T09:00", "06T09:00"],
  ],
  ["fired for the last time", TORONTO, WINNIPEG, "2027-01-06T09:30", []],
  [
    "fired on two dates that are both ahead again",
    "Pacific/Kiritimati",
    "Pacific/Pago_Pago",
    "2027-01-05T09:30",
    ["06T09:00"],
  ],
])(
  "a daily 09:00 that is %s fires once per day",
  async (_name, fromZone, toZone, departure, expected) => {
    startIn(fromZone);
    await addDailyNote();
    await travelTo(toZone, departure);

    expect(await listPendingTimes(services)).toEqual(expected.map((time) => `2027-01-${time}`));
  },
);

test("a round trip does not fire a skipped reminder twice", async () => {
  startIn(WINNIPEG);
  await addDailyNote();
  await travelTo(TORONTO, "2027-01-04T08:30");
  await travelTo(WINNIPEG, "2027-01-04T09:40");

  expect((await listPendingTimes(services))[0]).toBe("2027-01-05T09:00");
});

test("a one-off task and its one-time reminder keep their instant", async () => {
  startIn(TORONTO);
  const due = parseTestDue("2027-01-04T15:00", TORONTO);
  await addTask(services, { ...due, reminders: [createReminder({ fireAt: due.dueAt })] });
  await travelTo(WINNIPEG, "2027-01-04T07:00");

  expect(await listOpenDues()).toEqual(["2027-01-04T14:00"]);
  expect(await listPendingTimes(services)).toEqual(["2027-01-04T14:00"]);
});

test.each([
  [TORONTO, "2027-01-09T00:30", WINNIPEG, "2027-01-08T23:30"],
  [WINNIPEG, "2027-01-08T23:30", TORONTO, "2027-01-09T00:30"],
])(
  "a one-off task due in %s at %s fires once in %s, at %s",
  async (fromZone, due, toZone, expected) => {
    startIn(fromZone);
    await addTask(services, {
      ...parseTestDue(due, fromZone),
      reminders: [createReminder({ offsetMinutes: 0 })],
    });
    await travelTo(toZone, "2027-01-04T07:00");

    expect(await listPendingTimes(services)).toEqual([expected]);
  },
);

test("a repeating task and its relative reminder keep their wall-clock time", async () => {
  startIn(TORONTO);
  await addMondayTask(createReminder({ offsetMinutes: 60 }));
  await travelTo(WINNIPEG, "2027-01-04T07:00");

  expect(await listOpenDues()).toEqual(["2027-01-04T09:00"]);
  expect((await listPendingTimes(services))[0]).toBe("2027-01-04T08:00");
});

test("a completion undone after travel returns the task at its wall-clock time", async () => {
  startIn(TORONTO);
  const task = await addMondayTask();
  await completeTask(services, { id: task.id, openSubtasks: "keep" });
  await travelTo(WINNIPEG, "2027-01-04T07:00");
  await settleReminders(services);
  await reopenTask(services, task);

  expect(await listOpenDues()).toEqual(["2027-01-04T09:00"]);
});

describe("before the app has noticed the new zone", () => {
  test("Done on a notification gives the right next occurrence", async () => {
    startIn("Pacific/Auckland");
    await addMondayTask();
    await travelTo(TORONTO, "2027-01-04T10:00");
    await pressNotificationButton(services, "done");

    expect(await listOpenDues()).toEqual(["2027-01-11T09:00"]);
  });

  test("a new repeating task keeps the time that it was given", async () => {
    startIn(TORONTO);
    await travelTo(WINNIPEG, "2027-01-04T07:00");
    await addMondayTask();

    expect(await listOpenDues()).toEqual(["2027-01-04T09:00"]);
  });

  test("catching up keeps a repeating task's time", async () => {
    startIn("Pacific/Auckland");
    await addMondayTask();
    await travelTo(TORONTO, "2027-01-06T10:00");
    await catchUpTasks(services, "tomorrow");

    expect(await listOpenDues()).toEqual(["2027-01-06T09:00"]);
  });
});

test("importing an export from a zone further east skips no firing", async () => {
  startIn("Asia/Tokyo");
  await addTask(services, { reminders: [createRepeatReminder()] });
  await settleReminders(services);
  const text = await exportText(services);

  startIn("Europe/London");
  await importText(services, text);

  expect((await listPendingTimes(services))[0]).toBe("2027-01-04T09:00");
});

test("scheduling works after a move from a zone that the device does not know", async () => {
  startIn("Europe/London");
  await addTask(services, { reminders: [createRepeatReminder()] });
  await services.database.write((transaction) =>
    updateDeviceState(transaction, { timeZone: "Asia/Unknown" }),
  );
  await settleReminders(services);

  expect(services.reminderReconciler.getStatus().hasError).toBe(false);
});

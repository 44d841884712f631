import { catchUpTasks } from "@/commands/tasks/catch-up";
import { completeTask } from "@/commands/tasks/complete-task";
import { rescheduleTask } from "@/commands/tasks/reschedule-task";

import { parseTestDue } from "../support/format-due";
import { listPendingTimes } from "../support/notifications";
import { createRepeatReminder } from "../support/reminders";
import { addTask } from "../support/tasks";
import { createTestServices } from "../support/test-services";

let services;
let task;

async function listNextTwoTimes() {
  return (await listPendingTimes(services)).slice(0, 2);
}

beforeEach(async () => {
  services = createTestServices({ now: "2027-01-01T12:00" });
  task = await addTask(services, {
    ...parseTestDue("2027-01-04T09:00"),
    reminders: [createRepeatReminder({ freq: "weekly", weekdays: [1] })],
  });
});

test.each(["2027-01-02T16:00", "2027-01-04T14:00", "2027-01-06T09:00"])(
  "a repeating task moved to %s rings then, and on its next date as before",
  async (due) => {
    await rescheduleTask(services, { id: task.id, ...parseTestDue(due) });

    expect(await listNextTwoTimes()).toEqual([due, "2027-01-11T09:00"]);
  },
);

test("a repeating task that was caught up rings on its new day", async () => {
  services.ports.clock.setWallClock("2027-01-05T12:00");
  await catchUpTasks(services, "tomorrow");

  expect(await listNextTwoTimes()).toEqual(["2027-01-06T09:00", "2027-01-11T09:00"]);
});

test("the next copy does not inherit the move", async () => {
  await rescheduleTask(services, { id: task.id, ...parseTestDue("2027-01-06T14:00") });
  await completeTask(services, { id: task.id, openSubtasks: "tick" });

  expect(await listNextTwoTimes()).toEqual(["2027-01-11T09:00", "2027-01-18T09:00"]);
});

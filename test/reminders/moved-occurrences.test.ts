import { catchUpTasks } from "@/commands/tasks/catch-up";
import { completeTask } from "@/commands/tasks/complete-task";
import { saveTasks } from "@/commands/tasks/edit-task";
import { rescheduleTask } from "@/commands/tasks/reschedule-task";
import { skipOccurrence } from "@/commands/tasks/skip-occurrence";
import { undoTaskMove } from "@/commands/tasks/task-move-undo";
import { applyDueEdit } from "@/lib/tasks/moved-firing";

import { formatTestDue, parseTestDue } from "../support/format-due";
import {
  advanceTo,
  listDelivered,
  listPendingTimes,
  settleReminders,
} from "../support/notifications";
import { createRepeatReminder } from "../support/reminders";
import { addTask, listTasks, readTask } from "../support/tasks";
import { DEFAULT_TIME_ZONE } from "../support/test-clock";
import { createTestServices } from "../support/test-services";

let services;
let task;

async function listNextTwoTimes() {
  return (await listPendingTimes(services)).slice(0, 2);
}

async function readOpenTask() {
  const [{ id }] = await listTasks(services);
  return (await readTask(services, id)).draft;
}

async function completeOpenTask() {
  await completeTask(services, { id: (await readOpenTask()).id, openSubtasks: "tick" });
}

/** Changes the open task's due date and time as its form does. */
async function editDue(dueText) {
  const draft = await readOpenTask();
  const due = parseTestDue(dueText);
  const [reminder] = draft.reminders;
  const rule = applyDueEdit(reminder.rule, draft, due, DEFAULT_TIME_ZONE);
  await saveTasks(services, [{ ...draft, ...due, reminders: [{ ...reminder, rule }] }]);
}

beforeEach(async () => {
  services = createTestServices({ now: "2027-01-01T12:00" });
  task = await addTask(services, {
    ...parseTestDue("2027-01-04T09:00"),
    reminders: [createRepeatReminder({ freq: "weekly", weekdays: [1] })],
  });
});

test.each(["2027-01-02T16:00", "2027-01-04T14:00", "2027-01-06T09:00"])(
  "a repeating task moved to %s fires then, and on its next date as before",
  async (due) => {
    await rescheduleTask(services, { id: task.id, ...parseTestDue(due) });

    expect(await listNextTwoTimes()).toEqual([due, "2027-01-11T09:00"]);
  },
);

test("a repeating task that was caught up fires on its new day", async () => {
  services.ports.clock.setWallClock("2027-01-05T12:00");
  await catchUpTasks(services, "tomorrow");

  expect(await listNextTwoTimes()).toEqual(["2027-01-06T09:00", "2027-01-11T09:00"]);
});

test("the next copy does not inherit the move", async () => {
  await rescheduleTask(services, { id: task.id, ...parseTestDue("2027-01-06T14:00") });
  await completeTask(services, { id: task.id, openSubtasks: "tick" });

  expect(await listNextTwoTimes()).toEqual(["2027-01-11T09:00", "2027-01-18T09:00"]);
});

test("a task postponed past its next date does not fire on that date", async () => {
  await rescheduleTask(services, { id: task.id, ...parseTestDue("2027-01-12T09:00") });

  expect(await listNextTwoTimes()).toEqual(["2027-01-12T09:00", "2027-01-18T09:00"]);
});

test("an occurrence moved earlier and completed does not come back", async () => {
  await rescheduleTask(services, { id: task.id, ...parseTestDue("2027-01-02T09:00") });
  await completeOpenTask();

  expect(formatTestDue(await readOpenTask())).toBe("2027-01-11T09:00");
});

test("a due time edited in the form moves the later firings too", async () => {
  await editDue("2027-01-04T07:00");

  expect(await listNextTwoTimes()).toEqual(["2027-01-04T07:00", "2027-01-11T07:00"]);
});

test("a firing earlier than the due time stays when the task moves within its day", async () => {
  await saveTasks(services, [{ ...task, ...parseTestDue("2027-01-04T18:00") }]);
  await rescheduleTask(services, { id: task.id, ...parseTestDue("2027-01-04T10:00") });

  expect(await listNextTwoTimes()).toEqual(["2027-01-04T09:00", "2027-01-11T09:00"]);
});

test("editing the copy of a task completed early leaves the completed day silent", async () => {
  await completeOpenTask();
  await editDue("2027-01-12T10:00");

  expect(await listNextTwoTimes()).toEqual(["2027-01-12T10:00", "2027-01-18T10:00"]);
});

test("undoing a move restores a firing that the move brought forward", async () => {
  await saveTasks(services, [{ ...task, ...parseTestDue("2027-01-04T18:00") }]);
  const move = await rescheduleTask(services, { id: task.id, ...parseTestDue("2027-01-04T07:00") });
  await undoTaskMove(services, move);

  expect(await listNextTwoTimes()).toEqual(["2027-01-04T09:00", "2027-01-11T09:00"]);
});

test("clearing the date of a postponed task ends its silence", async () => {
  await editDue("2027-02-01T09:00");
  await editDue(null);

  expect(await listNextTwoTimes()).toEqual(["2027-01-04T09:00", "2027-01-11T09:00"]);
});

describe("skipping an occurrence", () => {
  test("moves the task to its next date", async () => {
    await skipOccurrence(services, task.id);

    expect(formatTestDue((await readTask(services, task.id)).draft)).toBe("2027-01-11T09:00");
  });

  test("silences the skipped date", async () => {
    await skipOccurrence(services, task.id);

    expect(await listNextTwoTimes()).toEqual(["2027-01-11T09:00", "2027-01-18T09:00"]);
  });

  test("is undone with its firing", async () => {
    await undoTaskMove(services, await skipOccurrence(services, task.id));

    expect(await listNextTwoTimes()).toEqual(["2027-01-04T09:00", "2027-01-11T09:00"]);
  });

  test("dismisses its notification, whose Done would complete the next one", async () => {
    await advanceTo(services, "2027-01-04T09:01");
    const deliveredCount = (await listDelivered(services)).length;
    await skipOccurrence(services, task.id);
    await settleReminders(services);

    expect([deliveredCount, (await listDelivered(services)).length]).toEqual([1, 0]);
  });

  test("counts an after-completion interval from a due date that is ahead", async () => {
    const rule = {
      freq: "interval",
      intervalDays: 7,
      startDate: "2027-01-20",
      afterCompletion: true,
    };
    const { id } = await addTask(services, {
      dueDate: "2027-01-20",
      reminders: [createRepeatReminder(rule)],
    });

    expect((await skipOccurrence(services, id)).due.dueDate).toBe("2027-01-27");
  });

  test("is refused on the last one", async () => {
    const reminders = [createRepeatReminder({ count: 1 })];
    const { id } = await addTask(services, { dueDate: "2027-01-04", reminders });

    await expect(skipOccurrence(services, id)).rejects.toThrow("This task has no later date.");
  });
});

describe("a task that catching up made all-day", () => {
  beforeEach(async () => {
    services.ports.clock.setWallClock("2027-01-05T12:00");
    await catchUpTasks(services, "today");
  });

  test("keeps the series' time when only its date is edited", async () => {
    await editDue("2027-01-06");
    await completeOpenTask();

    expect(formatTestDue(await readOpenTask())).toBe("2027-01-11T09:00");
  });

  test("fires at the time that it is given", async () => {
    await rescheduleTask(services, { id: task.id, ...parseTestDue("2027-01-05T15:00") });

    expect(await listNextTwoTimes()).toEqual(["2027-01-05T15:00", "2027-01-11T09:00"]);
  });
});

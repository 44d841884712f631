import { handleWidgetTick, handleWidgetUpdate } from "@/headless/widget-tasks";
import { createReminderDraft } from "@/lib/reminders/reminder";

import { addTask, createSubtask, listTasks } from "../support/tasks";
import { createTestId, createTestServices } from "../support/test-services";

import { listWidgetTitles } from "./support";

const DAILY_RULE = { freq: "daily", startDate: "2027-01-07", time: "18:00" };

async function createScenario(fields) {
  const services = createTestServices();
  const { id } = await addTask(services, { title: "Water", dueDate: "2027-01-07", ...fields });
  const systemUi = { openPath: jest.fn(), showMessage: jest.fn() };
  await services.refreshSystem();
  return { services, id, ...systemUi, tickTask: () => handleWidgetTick(services, id, systemUi) };
}

test("a tick clears the task from both widgets and from the notification queue", async () => {
  const reminder = createReminderDraft(createTestId(), { fireAt: Date.parse("2027-01-08") });
  const { services, tickTask } = await createScenario({ reminders: [reminder] });
  await tickTask();

  expect(listWidgetTitles(services, "tasks")).toEqual([]);
  expect(listWidgetTitles(services, "reminders")).toEqual([]);
  expect(await services.ports.reminderScheduler.pending()).toEqual([]);
});

test("a double tap on a repeating task creates one next occurrence", async () => {
  const reminder = createReminderDraft(createTestId(), { rule: DAILY_RULE });
  const { services, tickTask } = await createScenario({ reminders: [reminder] });
  await Promise.all([tickTask(), tickTask()]);

  expect(await listTasks(services)).toMatchObject([{ dueDate: "2027-01-08" }]);
});

test("a tick on a task with unticked subtasks opens the prompt instead", async () => {
  const { services, id, openPath, tickTask } = await createScenario({
    subtasks: [createSubtask("Ferns")],
  });
  await tickTask();

  expect(openPath).toHaveBeenCalledWith(`/task/${id}?complete=1`);
  expect(listWidgetTitles(services, "tasks")).toEqual(["Water"]);
});

test("a failed tick is reported and the task stays", async () => {
  const { services, showMessage, tickTask } = await createScenario();
  services.ports.databaseFile.onStatement = (sql) => {
    if (sql === "COMMIT") throw new Error("Simulated failure.");
  };
  await tickTask();

  expect(showMessage).toHaveBeenCalledWith("Couldn't save — try again");
  expect(listWidgetTitles(services, "tasks")).toEqual(["Water"]);
});

test("a periodic update extends the timeline", async () => {
  const { services } = await createScenario();
  services.ports.clock.setWallClock("2027-03-01T07:00");
  await handleWidgetUpdate(services);

  expect(listWidgetTitles(services, "tasks")).toEqual(["Water"]);
});

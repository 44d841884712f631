import { saveGoal } from "@/commands/goals";
import { deleteItem, purgeItem, restoreItem } from "@/commands/trash";
import { selectGoalSummaries } from "@/db/queries/goals";

import { addTask, listTasks } from "./support/tasks";
import { createTestId, createTestServices } from "./support/test-services";

describe("deleting a goal", () => {
  const goal = { type: "goal", id: createTestId() };
  let services;

  beforeEach(async () => {
    services = createTestServices();
    const task = await addTask(services, { title: "Buy shoes" });
    await saveGoal(services, {
      id: goal.id,
      title: "Run",
      targetDate: null,
      taskIds: [task.id],
      newTasks: [],
    });
    await deleteItem(services, goal);
  });

  test("keeps its tasks", async () => {
    await purgeItem(services, goal);

    expect(await listTasks(services)).toMatchObject([{ title: "Buy shoes" }]);
  });

  test("is undone with its links", async () => {
    await restoreItem(services, goal);

    expect(await services.database.read(selectGoalSummaries)).toMatchObject([{ taskCount: 1 }]);
  });
});

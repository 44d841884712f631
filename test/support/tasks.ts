import { saveTasks } from "@/commands/tasks/edit-task";
import { selectTaskDetail } from "@/db/queries/task-detail";
import { selectTaskPage } from "@/db/queries/task-lists";
import { readTimeContext } from "@/lib/date/time-context";
import { createTaskDraft } from "@/lib/tasks/task";
import { NO_TASK_FILTERS } from "@/lib/tasks/task-filters";

import { createTestId } from "./test-services";

export function createSubtask(title, fields) {
  return { id: createTestId(), title, done: false, assigneeId: null, ...fields };
}

export async function addTask(services, fields) {
  const draft = createTaskDraft(createTestId(), { title: "Task", ...fields });
  await saveTasks(services, [draft]);
  return draft;
}

export function readTask(services, id) {
  return services.database.read((reader) => selectTaskDetail(reader, id));
}

export async function readAllPages(services, selectPage, firstCursor) {
  const timeContext = readTimeContext(services.ports.clock);
  const items = [];
  let cursor = firstCursor;
  while (cursor !== null) {
    const page = await services.database.read((reader) => selectPage(reader, cursor, timeContext));
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

export function listTasks(services, filters) {
  return readAllPages(
    services,
    (reader, cursor, timeContext) =>
      selectTaskPage(reader, { ...NO_TASK_FILTERS, ...filters }, cursor, timeContext),
    [],
  );
}

import { saveTasks } from "@/commands/tasks/edit-task";
import { tasks } from "@/db/schema/tasks";
import { writeTask } from "@/db/writes/tasks";
import { addCalendarDays, DAY_MS } from "@/lib/date/calendar-date";
import { readTimeContext } from "@/lib/date/time-context";
import { createDue } from "@/lib/tasks/due";
import { createTaskDraft, type TaskDraft } from "@/lib/tasks/task";
import type { Services } from "@/services";
import { eq } from "drizzle-orm";

import { ensureTag } from "./tags";

/** Indexed by the number of days ago. */
const COMPLETED_TITLES = [
  ["Water the plants", "Reply to Priya"],
  ["Order printer ink", "Book the train", "Clear the inbox", "Call the plumber"],
  ["File expenses", "Sharpen the knives", "Post the birthday card"],
  ["Plan the sprint", "Defrost the freezer", "Update the budget"],
  [],
  ["Wash the car"],
  ["Renew the parking permit", "Back up the laptop"],
];

export async function addSampleTasks(services: Services) {
  const { createId, clock } = services.ports;
  const { now, today, timeZone } = readTimeContext(clock);
  const sam = await ensureTag(services, "member", "Sam");
  const maya = await ensureTag(services, "member", "Maya");
  const work = await ensureTag(services, "label", "Work");
  const home = await ensureTag(services, "label", "Home");

  const getDueIn = (dayCount: number, time: string | null = null) =>
    createDue(addCalendarDays(today, dayCount), time, timeZone);
  const createItem = (title: string, done = false, assigneeId: string | null = null) => ({
    id: createId(),
    title,
    done,
    assigneeId,
  });

  const openTasks: Partial<TaskDraft>[] = [
    { title: "Pay rent", priority: "high", ...getDueIn(-1) },
    {
      title: "Send the quarterly report",
      priority: "high",
      labelIds: [work],
      subtasks: [
        createItem("Collect figures", true),
        createItem("Draft summary", true),
        createItem("Proofread"),
      ],
      ...getDueIn(0, "17:30"),
    },
    {
      title: "Weekly shop",
      isChecklist: true,
      assigneeId: sam,
      labelIds: [home],
      subtasks: [
        createItem("Milk", false, sam),
        createItem("Apples", false, maya),
        createItem("Bread", true),
      ],
      ...getDueIn(0),
    },
    { title: "Book the dentist", ...getDueIn(0) },
    { title: "Take the bins out", assigneeId: maya, ...getDueIn(1, "07:30") },
    { title: "Return library books", priority: "low", ...getDueIn(1) },
    { title: "Pack for Lisbon", priority: "medium", ...getDueIn(8) },
    { title: "Renew passport", ...getDueIn(20) },
    { title: "Fix the bike light" },
    { title: "Frame the school photo", labelIds: [home] },
  ];
  await saveTasks(
    services,
    openTasks.map((fields) => createTaskDraft(createId(), fields)),
  );

  await services.database.write(async (transaction) => {
    for (const [daysAgo, titles] of COMPLETED_TITLES.entries()) {
      for (const title of titles) {
        const id = createId();
        const completedAt = now - daysAgo * DAY_MS;
        await writeTask(transaction, createTaskDraft(id, { title }), completedAt);
        await transaction.update(tasks).set({ completedAt }).where(eq(tasks.id, id));
      }
    }
  });
}

import { eq } from "drizzle-orm";

import { tasks } from "@/db/schema/tasks";
import { resetRelativeReminders } from "@/db/writes/reminders";
import { updateTasks } from "@/db/writes/tasks";
import type { TaskDue } from "@/lib/tasks/task";

import type { CommandContext } from "../context";

export async function rescheduleTask(
  { database, ports }: CommandContext,
  { id, dueAt, dueDate }: TaskDue & { id: string },
) {
  await database.write(async (transaction) => {
    await updateTasks(transaction, eq(tasks.id, id), { dueAt, dueDate }, ports.clock.now());
    await resetRelativeReminders(transaction, [id]);
  });
}

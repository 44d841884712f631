import { selectTags } from "@/db/queries/tags";
import { labels, members } from "@/db/schema/tags";
import type { Transaction } from "@/db/transaction";
import type { TimeContext } from "@/lib/date/time-context";
import type { NewTask } from "@/lib/quick-add/new-task";
import { findTagByName, getNameKey, labelSchema, memberSchema } from "@/lib/tags/tag";
import type { TaskDraft } from "@/lib/tasks/task";
import { parseInput } from "@/lib/validation/input-error";
import { getSwatchAt } from "@/theme/palette";

import type { CommandContext } from "../context";
import { writeInCurrentZone } from "../current-zone";

import { validateAndWriteTasks } from "./edit-task";

/** Looks `name` up first, because an earlier task can have created it since it was typed. */
async function findOrCreateTag(
  transaction: Transaction,
  kind: "label" | "member",
  name: string,
  createId: () => string,
): Promise<string> {
  const tags = await selectTags(transaction, kind);
  const existingTag = findTagByName(tags, name);
  if (existingTag) return existingTag.id;

  const tag = { id: createId(), name, colour: getSwatchAt(tags.length) };
  if (kind === "label") {
    await transaction
      .insert(labels)
      .values({ ...parseInput(labelSchema, tag), nameKey: getNameKey(name) });
  } else {
    await transaction.insert(members).values(parseInput(memberSchema, tag));
  }
  return tag.id;
}

async function resolveTagNames(
  transaction: Transaction,
  { draft, newLabelNames, newAssigneeNames }: NewTask,
  createId: () => string,
): Promise<TaskDraft> {
  const resolved = structuredClone(draft);
  for (const name of newLabelNames)
    resolved.labelIds.push(await findOrCreateTag(transaction, "label", name, createId));
  for (const item of [resolved, ...resolved.subtasks]) {
    const name = newAssigneeNames[item.id];
    if (name) item.assigneeId = await findOrCreateTag(transaction, "member", name, createId);
  }
  return resolved;
}

export async function writeNewTasks(
  transaction: Transaction,
  newTasks: NewTask[],
  timeContext: TimeContext,
  createId: () => string,
) {
  const drafts: TaskDraft[] = [];
  for (const newTask of newTasks)
    drafts.push(await resolveTagNames(transaction, newTask, createId));
  await validateAndWriteTasks(transaction, drafts, timeContext);
}

/** Adds tasks and the labels and members that they name, all or nothing. */
export async function addTasks(context: CommandContext, newTasks: NewTask[]) {
  await writeInCurrentZone(context, (transaction, timeContext) =>
    writeNewTasks(transaction, newTasks, timeContext, context.ports.createId),
  );
}

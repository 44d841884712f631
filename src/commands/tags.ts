import { t } from "@lingui/core/macro";
import { and, eq, ne } from "drizzle-orm";

import { TAG_TABLES } from "@/db/queries/tags";
import { categories, labels, members } from "@/db/schema/tags";
import type { Reader } from "@/db/transaction";
import {
  type Category,
  categorySchema,
  getNameKey,
  type Label,
  labelSchema,
  type Member,
  memberSchema,
  type TagKind,
} from "@/lib/tags/tag";
import { InputError, parseInput } from "@/lib/validation/input-error";

import type { CommandContext } from "./context";

/** Returns the name key of `tag`, or throws if another row of `table` has it. */
async function getUniqueNameKey(
  reader: Reader,
  table: typeof labels | typeof categories,
  tag: Category,
) {
  const nameKey = getNameKey(tag.name);
  const duplicate = await reader
    .select({ name: table.name })
    .from(table)
    .where(and(eq(table.nameKey, nameKey), ne(table.id, tag.id)))
    .get();
  if (!duplicate) return nameKey;

  const { name } = duplicate;
  throw new InputError({ name: t`“${name}” already exists.` });
}

export async function saveLabel({ database }: CommandContext, input: Label) {
  const label = parseInput(labelSchema, input);
  await database.write(async (transaction) => {
    const row = { ...label, nameKey: await getUniqueNameKey(transaction, labels, label) };
    await transaction
      .insert(labels)
      .values(row)
      .onConflictDoUpdate({ target: labels.id, set: row });
  });
}

export async function saveCategory({ database }: CommandContext, input: Category) {
  const category = parseInput(categorySchema, input);
  await database.write(async (transaction) => {
    const row = { ...category, nameKey: await getUniqueNameKey(transaction, categories, category) };
    await transaction
      .insert(categories)
      .values(row)
      .onConflictDoUpdate({ target: categories.id, set: row });
  });
}

export async function saveMember({ database }: CommandContext, input: Member) {
  const member = parseInput(memberSchema, input);
  await database.write((transaction) =>
    transaction
      .insert(members)
      .values(member)
      .onConflictDoUpdate({ target: members.id, set: member }),
  );
}

/** Foreign keys remove the tag from the tasks, subtasks and notes that have it. */
export async function deleteTag(
  { database }: CommandContext,
  { kind, id }: { kind: TagKind; id: string },
) {
  const table = TAG_TABLES[kind];
  await database.write((transaction) => transaction.delete(table).where(eq(table.id, id)));
}

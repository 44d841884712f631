import * as z from "zod";

import { foldCase } from "../text/fold";
import { createNameSchema, hexColourSchema, idSchema } from "../validation/fields";

// A tag is a named value that items are marked with: a label, a member or a category.

export const MAX_TAG_NAME_LENGTH = 30;

export const categorySchema = z.object({
  id: idSchema,
  name: createNameSchema(MAX_TAG_NAME_LENGTH),
});
export const labelSchema = categorySchema.extend({ colour: hexColourSchema });
export const memberSchema = labelSchema.extend({ name: createNameSchema(40) });

export type Category = z.output<typeof categorySchema>;
export type Label = z.output<typeof labelSchema>;
export type Member = z.output<typeof memberSchema>;

export type TagKind = "label" | "member" | "category";
export type Tag = Category & { colour?: string };

/** Two names with the same key are duplicates. */
export function getNameKey(name: string): string {
  return foldCase(name.trim());
}

export function findTagByName(tags: Tag[], name: string): Tag | undefined {
  return tags.find((tag) => getNameKey(tag.name) === getNameKey(name));
}

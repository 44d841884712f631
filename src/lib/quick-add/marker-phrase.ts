import { maxBy } from "es-toolkit";

import { getNameKey, labelSchema, memberSchema, type Tag } from "../tags/tag";
import type { Priority } from "../tasks/priority";

import { createMatcher, type Match, WORD_END } from "./grammar";

const TAG_SYNTAX = {
  label: { marker: "#", nameSchema: labelSchema.shape.name },
  member: { marker: "@", nameSchema: memberSchema.shape.name },
};

const AT_WORD_END = new RegExp(`^${WORD_END}`);
/** Starts with a letter, so "#1" stays text. An apostrophe is allowed, but not a possessive. */
const NEW_NAME = new RegExp(`^\\p{L}(?:[\\p{L}\\p{M}\\p{N}_-]|['’](?!s\\b))*${WORD_END}`, "u");
/** A hex colour, or a reference such as "A1234". */
const CODE = /^(?:(?=.*\d)[\da-f]{6}|[a-z]{1,3}-?\d{3,})$/i;

type MarkedTagKind = keyof typeof TAG_SYNTAX;
/** `id` is null for a tag that does not exist yet. */
export type TagValue = { id: string | null; name: string };

/** Matches "#label" or "@member": the longest name among `tags`, or else one new word. */
export function matchTag(text: string, kind: MarkedTagKind, tags: Tag[]): Match<TagValue> | null {
  const { marker, nameSchema } = TAG_SYNTAX[kind];
  if (!text.startsWith(marker)) return null;

  const rest = text.slice(1);
  const matchingTags = tags.filter(
    ({ name }) =>
      AT_WORD_END.test(rest.slice(name.length)) &&
      getNameKey(rest.slice(0, name.length)) === getNameKey(name),
  );
  const tag = maxBy(matchingTags, ({ name }) => name.length);
  if (tag) return { length: tag.name.length + 1, value: { id: tag.id, name: tag.name } };

  const name = NEW_NAME.exec(rest)?.[0];
  if (!name || CODE.test(name) || !nameSchema.safeParse(name).success) return null;
  return { length: name.length + 1, value: { id: null, name } };
}

export const matchPriority = createMatcher<Priority>([
  ["!high", () => "high"],
  ["!med(?:ium)?", () => "medium"],
  ["!low", () => "low"],
]);

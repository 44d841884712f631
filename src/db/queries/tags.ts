import { omit } from "es-toolkit";

import type { Tag, TagKind } from "@/lib/tags/tag";

import { categories, labels, members } from "../schema/tags";
import type { Reader } from "../transaction";

export const TAG_TABLES = { label: labels, member: members, category: categories };

export async function selectTags(reader: Reader, kind: TagKind): Promise<Tag[]> {
  const rows: (Tag & { nameKey?: string })[] = await reader.select().from(TAG_TABLES[kind]);
  // SQLite's own collations order ASCII only.
  return rows
    .map((row) => omit(row, ["nameKey"]))
    .sort((first, second) => first.name.localeCompare(second.name));
}

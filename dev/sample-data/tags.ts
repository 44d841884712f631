import { saveCategory, saveLabel, saveMember } from "@/commands/tags";
import { selectTags } from "@/db/queries/tags";
import { findTagByName, type TagKind } from "@/lib/tags/tag";
import type { Services } from "@/services";
import { getSwatchAt } from "@/theme/palette";

const SAVE_COMMANDS = { label: saveLabel, member: saveMember, category: saveCategory };

/** Returns the id of the tag called `name`, creating the tag if needed. */
export async function ensureTag(services: Services, kind: TagKind, name: string): Promise<string> {
  const tags = await services.database.read((reader) => selectTags(reader, kind));
  const existingTag = findTagByName(tags, name);
  if (existingTag) return existingTag.id;

  const id = services.ports.createId();
  await SAVE_COMMANDS[kind](services, { id, name, colour: getSwatchAt(tags.length) });
  return id;
}

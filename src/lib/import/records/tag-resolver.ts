import { mapValues } from "es-toolkit";

import { getSwatchAt } from "@/theme/palette";

import {
  getNameKey,
  type Label,
  MAX_TAG_NAME_LENGTH,
  type Tag,
  type TagKind,
} from "../../tags/tag";

import { fitTitle } from "./fit-text";

export function fitTagName(name: string) {
  return fitTitle(name, { maxLength: MAX_TAG_NAME_LENGTH, isRequired: false });
}

/** Matches names to `existingTags`, and collects a new tag for each name that has no match. */
export function createTagResolver(existingTags: Record<TagKind, Tag[]>, createId: () => string) {
  const idsByNameKey = mapValues(
    existingTags,
    (tags) => new Map(tags.map(({ id, name }) => [getNameKey(name), id])),
  );
  const newTags: Record<TagKind, Label[]> = { label: [], member: [], category: [] };

  function resolveTag(kind: TagKind, sourceName: string): string | null {
    const name = fitTagName(sourceName).title;
    if (name === "") return null;
    const idByNameKey = idsByNameKey[kind];
    const existingId = idByNameKey.get(getNameKey(name));
    if (existingId) return existingId;

    const id = createId();
    newTags[kind].push({
      id,
      name,
      colour: getSwatchAt(idByNameKey.size),
    });
    idByNameKey.set(getNameKey(name), id);
    return id;
  }

  return { resolveTag, newTags };
}

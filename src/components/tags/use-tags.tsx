import { useOverlay } from "@/hooks/use-overlay";
import { usePorts } from "@/hooks/use-services";
import type { TagKind, Tag } from "@/lib/tags/tag";
import { useListTagsQuery } from "@/store/tags-api";
import { getSwatchAt } from "@/theme/palette";

import { Avatar, ColourDot } from "../basics/Avatar";

import { TagSheet } from "./TagSheet";

const NO_TAGS: Tag[] = [];

export function renderTagMark(kind: TagKind, { name, colour }: Tag) {
  if (colour === undefined) return null;
  return kind === "member" ? <Avatar colour={colour} name={name} /> : <ColourDot colour={colour} />;
}

/** The tags of one kind, with functions that open their editor. */
export function useTags(kind: TagKind) {
  const query = useListTagsQuery(kind);
  const openOverlay = useOverlay();
  const { createId } = usePorts();
  const tags = query.data ?? NO_TAGS;

  function editTag(tag: Tag, onSaved?: (id: string) => void) {
    openOverlay(
      <TagSheet kind={kind} onSaved={onSaved} tag={{ colour: getSwatchAt(tags.length), ...tag }} />,
    );
  }

  return {
    query,
    tags,
    findTag: (id: string | null) => tags.find((tag) => tag.id === id),
    editTag,
    createTag: (onSaved?: (id: string) => void) => editTag({ id: createId(), name: "" }, onSaved),
  };
}

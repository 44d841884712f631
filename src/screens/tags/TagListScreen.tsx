import { ButtonRow } from "@/components/forms/ButtonRow";
import { ListScreen } from "@/components/layout/ListScreen";
import { getTagWording } from "@/components/tags/tag-wording";
import { renderTagMark, useTags } from "@/components/tags/use-tags";
import type { TagKind } from "@/lib/tags/tag";

const EMPTY_ICONS = {
  label: "pricetags-outline",
  member: "people-outline",
  category: "folder-outline",
} as const;

export function TagListScreen({ kind }: { kind: TagKind }) {
  const { query, tags, createTag, editTag } = useTags(kind);
  const wording = getTagWording(kind);
  return (
    <ListScreen
      addLabel={wording.create}
      emptyIcon={EMPTY_ICONS[kind]}
      emptyMessage={wording.empty}
      items={tags}
      onAdd={createTag}
      query={query}
      renderItem={(tag) => (
        <ButtonRow
          label={tag.name}
          leading={renderTagMark(kind, tag)}
          onPress={() => editTag(tag)}
        />
      )}
      title={wording.title}
    />
  );
}

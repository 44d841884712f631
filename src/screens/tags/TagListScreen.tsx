import { ButtonRow } from "@/components/forms/ButtonRow";
import { ListScreen } from "@/components/layout/ListScreen";
import { getTagMessages } from "@/components/tags/tag-messages";
import { renderTagMark, useTags } from "@/components/tags/use-tags";
import type { TagKind } from "@/lib/tags/tag";

const EMPTY_ICONS = {
  label: "pricetags-outline",
  member: "people-outline",
  category: "folder-outline",
} as const;

export function TagListScreen({ kind }: { kind: TagKind }) {
  const { query, tags, createTag, editTag } = useTags(kind);
  const messages = getTagMessages(kind);
  return (
    <ListScreen
      addLabel={messages.create}
      emptyIcon={EMPTY_ICONS[kind]}
      emptyMessage={messages.empty}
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
      title={messages.title}
    />
  );
}

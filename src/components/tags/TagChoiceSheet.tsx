import { useCloseOverlay } from "@/hooks/use-overlay";
import type { TagKind } from "@/lib/tags/tag";

import { Icon } from "../basics/Icon";
import { ButtonRow } from "../forms/ButtonRow";
import { ChoiceSheet } from "../overlays/ChoiceSheet";

import { getTagMessages } from "./tag-messages";
import { renderTagMark, useTags } from "./use-tags";

type TagChoiceSheetProps = {
  kind: TagKind;
  title: string;
  /** The label of the choice whose value is null. */
  noneLabel: string;
  canCreate?: boolean;
  value: string | null;
  onChange(id: string | null): void;
};

export function TagChoiceSheet({
  kind,
  noneLabel,
  canCreate,
  onChange,
  ...props
}: TagChoiceSheetProps) {
  const { tags, createTag } = useTags(kind);
  const closeOverlay = useCloseOverlay();
  const choices = tags.map((tag) => ({
    value: tag.id,
    label: tag.name,
    leading: renderTagMark(kind, tag),
  }));
  const noneMark = kind === "member" && <Icon name="person-circle-outline" size={28} />;

  function selectCreatedTag(id: string) {
    closeOverlay();
    onChange(id);
  }

  return (
    <ChoiceSheet
      {...props}
      choices={[{ value: null, label: noneLabel, leading: noneMark }, ...choices]}
      onChange={onChange}
    >
      {canCreate && (
        <ButtonRow
          icon="add"
          label={getTagMessages(kind).create}
          onPress={() => createTag(selectCreatedTag)}
        />
      )}
    </ChoiceSheet>
  );
}

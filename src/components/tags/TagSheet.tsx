import { t } from "@lingui/core/macro";

import { useCommand } from "@/hooks/use-command";
import { useDraft } from "@/hooks/use-draft";
import { useCloseOverlay } from "@/hooks/use-overlay";
import type { Label, TagKind } from "@/lib/tags/tag";
import { tagCommands } from "@/store/tags-api";

import { Button } from "../basics/Button";
import { FieldError } from "../forms/FieldError";
import { ColourPicker } from "../forms/SwatchPicker";
import { TextField } from "../forms/TextField";
import { Sheet } from "../overlays/Sheet";
import { useDialog } from "../overlays/use-dialog";

import { getTagMessages } from "./tag-messages";

const SAVE_COMMANDS = {
  label: tagCommands.saveLabel,
  member: tagCommands.saveMember,
  category: tagCommands.saveCategory,
};

type TagSheetProps = { kind: TagKind; tag: Label; onSaved?(id: string): void };

/** Creates or edits a tag. A tag with an empty name is new. */
export function TagSheet({ kind, tag, onSaved }: TagSheetProps) {
  const closeOverlay = useCloseOverlay();
  const showDialog = useDialog();
  const { draft, updateDraft, errors, setErrors, isDirty } = useDraft(tag);
  const saveTag = useCommand<Label, void>(SAVE_COMMANDS[kind], setErrors);
  const deleteTag = useCommand(tagCommands.deleteTag);
  const messages = getTagMessages(kind);
  const { id, name } = tag;
  const isNew = name === "";

  async function handleSave() {
    if (!(await saveTag(draft)).ok) return;
    closeOverlay();
    onSaved?.(id);
  }

  async function handleDelete() {
    const choice = await showDialog({
      title: t`Delete “${name}”?`,
      message: messages.deleteEffect,
      choices: [{ value: "delete", label: t`Delete`, variant: "danger" }],
    });
    if (choice && (await deleteTag({ kind, id })).ok) closeOverlay();
  }

  return (
    <Sheet isDirty={isDirty} onConfirm={handleSave} title={isNew ? messages.create : messages.edit}>
      <TextField
        autoFocus={isNew}
        enterKeyHint="done"
        isBoxed
        label={t`Name`}
        onChangeText={(text) => updateDraft({ name: text })}
        onSubmitEditing={handleSave}
        value={draft.name}
      />
      <FieldError message={errors.name} />
      {kind !== "category" && (
        <ColourPicker onChange={(colour) => updateDraft({ colour })} value={draft.colour} />
      )}
      {!isNew && (
        <Button
          icon="trash-outline"
          label={messages.delete}
          onPress={handleDelete}
          variant="danger"
        />
      )}
    </Sheet>
  );
}

import { t } from "@lingui/core/macro";
import { union, xor } from "es-toolkit";
import { useState } from "react";

import { AddField } from "@/components/forms/AddField";
import { OptionRow } from "@/components/forms/OptionRow";
import { Sheet } from "@/components/overlays/Sheet";
import { renderTagMark, useTags } from "@/components/tags/use-tags";
import { useCommand } from "@/hooks/use-command";
import { useDraft } from "@/hooks/use-draft";
import { useCloseOverlay } from "@/hooks/use-overlay";
import { usePorts } from "@/hooks/use-services";
import { findTagByName } from "@/lib/tags/tag";
import { tagCommands } from "@/store/tags-api";
import { getSwatchAt } from "@/theme/palette";

type LabelsSheetProps = { value: string[]; onChange(labelIds: string[]): void };

export function LabelsSheet({ value, onChange }: LabelsSheetProps) {
  const { createId } = usePorts();
  const closeOverlay = useCloseOverlay();
  const { tags: labels } = useTags("label");
  const [selectedIds, setSelectedIds] = useState(value);
  const { draft, updateDraft, errors, setErrors, isDirty } = useDraft({ name: "" });
  const saveLabel = useCommand(tagCommands.saveLabel, setErrors);

  /** Selects the label with the typed name, creating it if needed. Resolves to null on failure. */
  async function selectTypedLabel(): Promise<string[] | null> {
    if (draft.name.trim() === "") return selectedIds;
    const existingId = findTagByName(labels, draft.name)?.id;
    const id = existingId ?? createId();
    if (
      !existingId &&
      !(await saveLabel({ id, name: draft.name, colour: getSwatchAt(labels.length) })).ok
    )
      return null;

    const nextIds = union(selectedIds, [id]);
    setSelectedIds(nextIds);
    updateDraft({ name: "" });
    return nextIds;
  }

  async function confirmLabels() {
    const labelIds = await selectTypedLabel();
    if (!labelIds) return;
    closeOverlay();
    onChange([...labelIds].sort());
  }

  return (
    <Sheet
      isDirty={isDirty || xor(selectedIds, value).length > 0}
      onConfirm={confirmLabels}
      title={t`Labels`}
    >
      <AddField
        error={errors.name}
        label={t`New label`}
        onChangeText={(name) => updateDraft({ name })}
        onSubmit={selectTypedLabel}
        value={draft.name}
      />
      {labels.map((label) => (
        <OptionRow
          isSelected={selectedIds.includes(label.id)}
          key={label.id}
          label={label.name}
          leading={renderTagMark("label", label)}
          onPress={() => setSelectedIds(xor(selectedIds, [label.id]))}
          role="checkbox"
        />
      ))}
    </Sheet>
  );
}

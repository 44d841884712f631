import { t } from "@lingui/core/macro";

import type { HabitDayChange } from "@/commands/habits";
import { ChipChoice } from "@/components/forms/ChipChoice";
import { PickerRow } from "@/components/forms/DateTimeRow";
import { FieldError } from "@/components/forms/FieldError";
import { Sheet } from "@/components/overlays/Sheet";
import { useCommand } from "@/hooks/use-command";
import { useDraft } from "@/hooks/use-draft";
import { useCloseOverlay } from "@/hooks/use-overlay";
import { useTimeContext } from "@/hooks/use-time-context";
import { habitCommands } from "@/store/habits-api";

export function HabitDaySheet({ habitId }: { habitId: string }) {
  const { today } = useTimeContext();
  const closeOverlay = useCloseOverlay();
  const { draft, updateDraft, errors, setErrors, isDirty } = useDraft<HabitDayChange>({
    habitId,
    date: today,
    mark: "skipped",
  });
  const setHabitDay = useCommand(habitCommands.setHabitDay, setErrors);

  async function handleSave() {
    if ((await setHabitDay(draft)).ok) closeOverlay();
  }

  return (
    <Sheet isDirty={isDirty} onConfirm={handleSave} title={t`Skip or check a day`}>
      <ChipChoice
        label={t`Mark`}
        onChange={(mark) => updateDraft({ mark })}
        options={[
          { value: "skipped", label: t`Skipped` },
          { value: "checked", label: t`Checked` },
          { value: null, label: t`Not done` },
        ]}
        value={draft.mark}
      />
      <PickerRow
        label={t`Date`}
        mode="date"
        onChange={(date) => updateDraft({ date })}
        value={draft.date}
      />
      <FieldError message={errors.date} />
    </Sheet>
  );
}

import { t } from "@lingui/core/macro";

import { FieldError } from "@/components/forms/FieldError";
import { TitleField } from "@/components/forms/TitleField";
import { useDiscardGuard } from "@/components/forms/use-discard-guard";
import { toggleWeekday, WeekdayPicker } from "@/components/forms/WeekdayPicker";
import { ItemFallback } from "@/components/layout/ItemFallback";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { SectionHeading } from "@/components/layout/SectionHeading";
import { TopBar } from "@/components/layout/TopBar";
import { ReminderRows } from "@/components/reminders/ReminderRows";
import { useCommand } from "@/hooks/use-command";
import { useDraft } from "@/hooks/use-draft";
import { useNewId } from "@/hooks/use-services";
import { listWeekdays } from "@/lib/date/calendar-date";
import type { HabitDraft } from "@/lib/habits/habit";
import { habitCommands, useGetHabitDraftQuery } from "@/store/habits-api";

function HabitForm({ saved, isNew }: { saved: HabitDraft; isNew?: boolean }) {
  const { draft, updateDraft, errors, setErrors, isDirty } = useDraft(saved);
  const saveHabit = useCommand(habitCommands.saveHabit, setErrors);
  const leaveScreen = useDiscardGuard(isDirty);

  async function handleSave() {
    if ((await saveHabit(draft)).ok) leaveScreen();
  }

  return (
    <Screen>
      <TopBar onSave={handleSave} title={isNew ? t`New habit` : t`Edit habit`} />
      <ScrollBody>
        <TitleField
          autoFocus={isNew}
          error={errors.name}
          label={t`Name`}
          onChange={(name) => updateDraft({ name })}
          value={draft.name}
        />
        <SectionHeading title={t`Days`} />
        <WeekdayPicker
          onPress={(weekday) => updateDraft({ weekdays: toggleWeekday(draft.weekdays, weekday) })}
          value={draft.weekdays}
        />
        <ReminderRows
          onChange={(reminders) => updateDraft({ reminders })}
          reminders={draft.reminders}
          subject={{ type: "habit", habitWeekdays: draft.weekdays }}
        />
        <FieldError message={errors.reminders} />
      </ScrollBody>
    </Screen>
  );
}

export function NewHabitScreen() {
  return (
    <HabitForm
      isNew
      saved={{ id: useNewId(), name: "", weekdays: listWeekdays(0), reminders: [] }}
    />
  );
}

export function EditHabitScreen({ id }: { id: string }) {
  const query = useGetHabitDraftQuery(id);
  return query.currentData ? (
    <HabitForm key={id} saved={query.currentData} />
  ) : (
    <ItemFallback query={query} title={t`Edit habit`} />
  );
}

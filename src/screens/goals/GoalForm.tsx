import { t } from "@lingui/core/macro";

import { DateSheet } from "@/components/calendar/DateSheet";
import { EntryChips } from "@/components/entry-bar/EntryChips";
import { AddField } from "@/components/forms/AddField";
import { DeleteButton } from "@/components/forms/DeleteButton";
import { TitleField } from "@/components/forms/TitleField";
import { useDiscardGuard } from "@/components/forms/use-discard-guard";
import { ItemFallback } from "@/components/layout/ItemFallback";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { SectionHeading } from "@/components/layout/SectionHeading";
import { TopBar } from "@/components/layout/TopBar";
import { SheetRow } from "@/components/overlays/SheetRow";
import { useDeleteItem } from "@/hooks/use-delete-item";
import { useOverlay } from "@/hooks/use-overlay";
import { useNewId } from "@/hooks/use-services";
import { useTimeContext } from "@/hooks/use-time-context";
import { addCalendarMonths } from "@/lib/date/calendar-date";
import { formatRelativeDate } from "@/lib/date/format";
import type { GoalDetail } from "@/lib/goals/goal";
import { useGetGoalQuery } from "@/store/goals-api";

import { GoalProgress } from "./GoalProgress";
import { LinkedTaskRow } from "./LinkedTaskRow";
import { LinkTasksSheet } from "./LinkTasksSheet";
import { useGoalForm } from "./use-goal-form";

function GoalForm({ saved, isNew }: { saved: GoalDetail; isNew?: boolean }) {
  const timeContext = useTimeContext();
  const openOverlay = useOverlay();
  const deleteItem = useDeleteItem();
  const form = useGoalForm(saved);
  const { draft, tasks, errors, newTaskField, updateDraft, setTasks } = form;
  const leaveScreen = useDiscardGuard(form.isDirty);

  async function handleSave() {
    if (await form.saveDraft()) leaveScreen();
  }

  async function handleDelete() {
    if (await deleteItem({ type: "goal", id: saved.id }, saved.title)) leaveScreen();
  }

  return (
    <Screen>
      <TopBar onSave={handleSave} title={isNew ? t`New goal` : t`Goal`} />
      <ScrollBody>
        <TitleField
          autoFocus={isNew}
          error={errors.title}
          label={t`Title`}
          onChange={(title) => updateDraft({ title })}
          value={draft.title}
        />
        <SheetRow
          icon="calendar-outline"
          label={t`Target date`}
          value={draft.targetDate && formatRelativeDate(draft.targetDate, timeContext)}
        >
          <DateSheet
            onChange={(targetDate) => updateDraft({ targetDate })}
            onClear={() => updateDraft({ targetDate: null })}
            title={t`Target date`}
            value={draft.targetDate ?? addCalendarMonths(timeContext.today, 1)}
          />
        </SheetRow>
        <SectionHeading
          action={{
            label: t`Link existing tasks`,
            onPress: () => openOverlay(<LinkTasksSheet onChange={setTasks} value={tasks} />),
          }}
          title={t`Tasks`}
        />
        <GoalProgress
          completedTaskCount={tasks.filter((task) => task.completedAt !== null).length}
          targetDate={draft.targetDate}
          taskCount={tasks.length}
        />
        {tasks.map((task) => (
          <LinkedTaskRow
            isSaved={saved.tasks.includes(task)}
            key={task.id}
            onUnlink={() => setTasks(tasks.filter((other) => other !== task))}
            task={task}
          />
        ))}
        {newTaskField.chips.length > 0 && (
          <EntryChips chips={newTaskField.chips} onDismiss={newTaskField.dismissChip} />
        )}
        <AddField
          error={newTaskField.error}
          label={t`Add a new task`}
          onChangeText={newTaskField.changeText}
          onSubmit={form.addTypedTask}
          value={newTaskField.text}
        />
        {!isNew && <DeleteButton label={t`Delete goal`} onPress={handleDelete} />}
      </ScrollBody>
    </Screen>
  );
}

export function NewGoalScreen() {
  return <GoalForm isNew saved={{ id: useNewId(), title: "", targetDate: null, tasks: [] }} />;
}

export function GoalScreen({ id }: { id: string }) {
  const query = useGetGoalQuery(id);
  return query.currentData ? (
    <GoalForm key={id} saved={query.currentData} />
  ) : (
    <ItemFallback query={query} title={t`Goal`} />
  );
}

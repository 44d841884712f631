import { t } from "@lingui/core/macro";
import { Fragment } from "react";

import { DateSheet } from "@/components/calendar/DateSheet";
import { AddField } from "@/components/forms/AddField";
import { DeleteButton } from "@/components/forms/DeleteButton";
import { FieldError } from "@/components/forms/FieldError";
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
  const { draft, tasks, errors, isDirty, updateDraft, setTasks, addTypedTask, saveDraft } =
    useGoalForm(saved);
  const leaveScreen = useDiscardGuard(isDirty);

  async function handleSave() {
    if (await saveDraft()) leaveScreen();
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
        {tasks.map((task, index) => (
          <Fragment key={task.id}>
            <LinkedTaskRow
              isSaved={saved.tasks.includes(task)}
              onUnlink={() => setTasks(tasks.filter((other) => other !== task))}
              task={task}
            />
            <FieldError message={errors[`tasks.${index}.title`]} />
          </Fragment>
        ))}
        <AddField
          label={t`Add a new task`}
          onChangeText={(newTitle) => updateDraft({ newTitle })}
          onSubmit={addTypedTask}
          value={draft.newTitle}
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

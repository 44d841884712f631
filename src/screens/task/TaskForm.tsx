import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { Button } from "@/components/basics/Button";
import { IconButton } from "@/components/basics/IconButton";
import { Screen } from "@/components/layout/Screen";
import { TopBar } from "@/components/layout/TopBar";
import { useOverlay } from "@/hooks/use-overlay";
import type { CalendarDate } from "@/lib/date/calendar-date";
import { findRepeatRule } from "@/lib/reminders/reminder";
import type { TaskDraft } from "@/lib/tasks/task";
import { space } from "@/theme/tokens";

import { ProjectedRepeatNotice } from "./ProjectedRepeatNotice";
import { ShareSheet } from "./ShareSheet";
import { SubtaskList } from "./SubtaskList";
import { TaskFields } from "./TaskFields";
import { useTaskForm } from "./use-task-form";
import { useTaskFormActions } from "./use-task-form-actions";

type TaskFormProps = {
  saved: TaskDraft;
  status: "new" | "open" | "completed";
  /** The task follows a completed or skipped occurrence. */
  continuesSeries?: boolean;
  /** The coming repeat that was tapped in the calendar to open this task. */
  projectedDate?: CalendarDate | null;
  /** Opens at the prompt about unticked subtasks, for Done on a notification or widget. */
  startsCompletion?: boolean;
};

export function TaskForm({
  saved,
  status,
  continuesSeries,
  projectedDate,
  startsCompletion,
}: TaskFormProps) {
  const isNew = status === "new";
  const form = useTaskForm(saved);
  const actions = useTaskFormActions(form, isNew);
  const openOverlay = useOverlay();
  const { draft } = form;

  const startCompletion = useEffectEvent(() => {
    router.setParams({ complete: undefined });
    // A link alone must not complete a task, so this acts only where the prompt appears.
    if (status === "open" && draft.subtasks.some(({ done }) => !done)) void actions.completeTask();
  });
  useEffect(() => {
    if (startsCompletion) startCompletion();
  }, [startsCompletion]);

  // Completing or skipping would act on the current occurrence, not on the one that was tapped.
  const isActionable = status === "open" && !projectedDate;
  const footer = !isNew && (
    <View style={styles.actions}>
      {isActionable && (
        <Button
          icon="checkmark"
          label={t`Mark complete`}
          onPress={actions.completeTask}
          variant="tinted"
        />
      )}
      {status === "completed" && (
        <Button
          icon="arrow-undo-outline"
          label={t`Reopen task`}
          onPress={actions.reopenTask}
          variant="tinted"
        />
      )}
      {isActionable && findRepeatRule(draft.reminders) && (
        <Button
          icon="play-skip-forward-outline"
          label={t`Skip this time`}
          onPress={actions.skipOccurrence}
        />
      )}
      <Button icon="copy-outline" label={t`Duplicate`} onPress={actions.duplicateTask} />
      <Button
        icon="trash-outline"
        label={t`Delete task`}
        onPress={actions.deleteTask}
        variant="danger"
      />
    </View>
  );

  return (
    // On iOS, the list adjusts its own insets and scrolls to the focused field.
    <Screen avoidsKeyboard={Platform.OS === "android"}>
      <TopBar onSave={actions.saveTask} title={isNew ? t`New task` : t`Task`}>
        {draft.subtasks.length > 0 && (
          <IconButton
            icon="share-outline"
            label={t`Share checklist`}
            onPress={() => openOverlay(<ShareSheet checklist={draft} />)}
          />
        )}
      </TopBar>
      {projectedDate && <ProjectedRepeatNotice date={projectedDate} />}
      <SubtaskList
        footer={footer}
        form={form}
        header={<TaskFields continuesSeries={continuesSeries} form={form} isNew={isNew} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ actions: { gap: space.xs, paddingTop: space.xl } });

import { t } from "@lingui/core/macro";
import { router } from "expo-router";

import { useDiscardGuard } from "@/components/forms/use-discard-guard";
import { useTaskCompletion } from "@/components/tasks/use-task-completion";
import { useCommand } from "@/hooks/use-command";
import { useDeleteItem } from "@/hooks/use-delete-item";
import { usePorts } from "@/hooks/use-services";
import { useTimeContext } from "@/hooks/use-time-context";
import { useToast } from "@/hooks/use-toast";
import { copyTaskDraft } from "@/lib/tasks/copy";
import { formatDue, isPastDue } from "@/lib/tasks/due";
import { taskCommands } from "@/store/tasks-api";

import type { TaskFormState } from "./use-task-form";

/** The actions that close the task form. */
export function useTaskFormActions({ draft, isDirty, saveDraft }: TaskFormState, isNew: boolean) {
  const { createId } = usePorts();
  const timeContext = useTimeContext();
  const showToast = useToast();
  const leaveScreen = useDiscardGuard(isDirty);
  const deleteItem = useDeleteItem();
  const saveTasks = useCommand(taskCommands.saveTasks);
  const runSkip = useCommand(taskCommands.skipOccurrence);
  const undoTaskMove = useCommand(taskCommands.undoTaskMove);
  const completion = useTaskCompletion();

  async function saveChanges() {
    return isNew || isDirty ? saveDraft() : draft;
  }

  async function saveTask() {
    if (await saveChanges()) leaveScreen();
  }

  async function completeTask() {
    const savedDraft = await saveChanges();
    if (!savedDraft) return;
    const choice = await completion.askAboutSubtasks(
      savedDraft.subtasks.filter(({ done }) => !done).length,
    );
    if (choice && (await completion.completeTask(draft.id, choice))) leaveScreen();
  }

  async function skipOccurrence() {
    const result = (await saveChanges()) && (await runSkip(draft.id));
    if (!result?.ok) return;
    const due = formatDue(result.value.due, timeContext) ?? t`No date`;
    const action = { label: t`Undo`, onPress: () => undoTaskMove(result.value) };
    showToast({ key: draft.id, message: t`Skipped. Next: ${due}`, action });
    leaveScreen();
  }

  async function duplicateTask() {
    const savedDraft = await saveChanges();
    if (!savedDraft) return;
    const clearedDue = isPastDue(savedDraft, timeContext) && { dueAt: null, dueDate: null };
    const copy = { ...copyTaskDraft(savedDraft, createId), ...clearedDue };
    if (!(await saveTasks([copy])).ok) return;
    showToast({ message: t`Duplicated. This is the copy.` });
    leaveScreen(() => router.replace(`/task/${copy.id}`));
  }

  async function deleteTask() {
    if (await deleteItem({ type: "task", id: draft.id }, draft.title)) leaveScreen();
  }

  return {
    saveTask,
    completeTask,
    reopenTask: () => completion.reopenTask(draft.id),
    skipOccurrence,
    duplicateTask,
    deleteTask,
  };
}

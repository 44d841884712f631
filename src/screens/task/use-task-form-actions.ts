import { t } from "@lingui/core/macro";
import { router } from "expo-router";

import { useDiscardGuard } from "@/components/forms/use-discard-guard";
import { useTaskCompletion } from "@/components/tasks/use-task-completion";
import { useCommand } from "@/hooks/use-command";
import { useDeleteItem } from "@/hooks/use-delete-item";
import { usePorts } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import { copyTaskDraft } from "@/lib/tasks/copy";
import { taskCommands } from "@/store/tasks-api";

import type { TaskFormState } from "./use-task-form";

/** The actions that close the task form. */
export function useTaskFormActions({ draft, isDirty, saveDraft }: TaskFormState, isNew: boolean) {
  const { createId } = usePorts();
  const showToast = useToast();
  const leaveScreen = useDiscardGuard(isDirty);
  const deleteItem = useDeleteItem();
  const saveTasks = useCommand(taskCommands.saveTasks);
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

  async function duplicateTask() {
    const savedDraft = await saveChanges();
    const copy = savedDraft && copyTaskDraft(savedDraft, createId);
    if (!copy || !(await saveTasks([copy])).ok) return;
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
    duplicateTask,
    deleteTask,
  };
}

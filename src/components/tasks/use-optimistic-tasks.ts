import { delay } from "es-toolkit";
import { useState } from "react";

import { useDeleteItem } from "@/hooks/use-delete-item";
import { useAppDispatch } from "@/hooks/use-store";
import type { PendingTaskChange } from "@/lib/tasks/list-rows";
import type { TaskSummary } from "@/lib/tasks/task";
import { api } from "@/store/api";

import { useTaskCompletion } from "./use-task-completion";

/** A ticked row stays in position this long, so that the tick is seen. */
const ROW_HOLD_MS = 400;

/** Task actions whose result is drawn before the write ends, and taken back if the write fails. */
export function useOptimisticTasks() {
  const [pendingChanges, setPendingChanges] = useState<PendingTaskChange[]>([]);
  const dispatch = useAppDispatch();
  const { askAboutSubtasks, completeTask, reopenTask } = useTaskCompletion();
  const deleteItem = useDeleteItem();

  /** RTK Query starts a refetch only once no query or mutation is running. */
  async function waitForRefetch() {
    const listRequests = () => [
      ...dispatch(api.util.getRunningQueriesThunk()),
      ...dispatch(api.util.getRunningMutationsThunk()),
    ];
    while (listRequests().length > 0) {
      await Promise.all(listRequests());
      await delay(0);
    }
  }

  async function releaseChange(change: PendingTaskChange, isSaved: boolean) {
    if (isSaved) {
      await delay(ROW_HOLD_MS);
      await waitForRefetch();
    }
    setPendingChanges((current) => current.filter((other) => other !== change));
  }

  async function applyChange(change: PendingTaskChange, write: () => Promise<boolean>) {
    setPendingChanges((current) => [
      ...current.filter(({ task }) => task.id !== change.task.id),
      change,
    ]);
    const isSaved = await write();
    void releaseChange(change, isSaved);
    return isSaved;
  }

  async function setTaskChecked(task: TaskSummary, isChecked: boolean) {
    if (!isChecked) return applyChange({ task, state: "unchecked" }, () => reopenTask(task.id));

    const choice = await askAboutSubtasks(task.subtaskCount - task.doneSubtaskCount);
    return (
      choice !== null &&
      applyChange({ task, state: "checked" }, () => completeTask(task.id, choice))
    );
  }

  function deleteTask(task: TaskSummary) {
    return applyChange({ task, state: "removed" }, () =>
      deleteItem({ type: "task", id: task.id }, task.title),
    );
  }

  return { pendingChanges, applyChange, setTaskChecked, deleteTask };
}

import { isEqual } from "es-toolkit";
import { useState } from "react";

import { useCommand } from "@/hooks/use-command";
import { useDraft } from "@/hooks/use-draft";
import { usePorts } from "@/hooks/use-services";
import type { SubtaskDraft, TaskDraft } from "@/lib/tasks/task";
import { splitLines } from "@/lib/text/lines";
import { taskCommands } from "@/store/tasks-api";

export type TaskFormState = ReturnType<typeof useTaskForm>;

export function useTaskForm(saved: TaskDraft) {
  const { createId } = usePorts();
  const { draft: editedDraft, updateDraft, errors, setErrors } = useDraft(saved);
  const [newItemText, setNewItemText] = useState("");
  const saveTasks = useCommand(taskCommands.saveTasks, setErrors);
  const saveTicks = useCommand(taskCommands.setSubtasksDone);

  // Ticks on saved subtasks are written at once, so their state always comes from `saved`.
  const savedDoneById = new Map(saved.subtasks.map(({ id, done }) => [id, done]));
  const subtasks = editedDraft.subtasks.map((subtask) => ({
    ...subtask,
    done: savedDoneById.get(subtask.id) ?? subtask.done,
  }));
  const draft = { ...editedDraft, subtasks };

  /** Appends a subtask for each line of `text`, and returns all the subtasks. */
  function addSubtasks(text: string): SubtaskDraft[] {
    const titles = splitLines(text);
    if (titles.length === 0) return subtasks;
    const nextSubtasks = [
      ...subtasks,
      ...titles.map((title) => ({ id: createId(), title, done: false, assigneeId: null })),
    ];
    updateDraft({ subtasks: nextSubtasks });
    setNewItemText("");
    return nextSubtasks;
  }

  function updateSubtasks(ids: string[], changes: Partial<SubtaskDraft>) {
    updateDraft({
      subtasks: subtasks.map((subtask) =>
        ids.includes(subtask.id) ? { ...subtask, ...changes } : subtask,
      ),
    });
  }

  function setSubtasksDone(ids: string[], done: boolean) {
    const savedIds = ids.filter((id) => savedDoneById.has(id));
    if (savedIds.length > 0) void saveTicks({ taskId: saved.id, subtaskIds: savedIds, done });
    if (savedIds.length < ids.length) updateSubtasks(ids, { done });
  }

  /** Saves the form, including an item that was typed but not added. Resolves to null on failure. */
  async function saveDraft(): Promise<TaskDraft | null> {
    const completeDraft = { ...draft, subtasks: addSubtasks(newItemText) };
    return (await saveTasks([completeDraft])).ok ? completeDraft : null;
  }

  return {
    draft,
    errors,
    isDirty: !isEqual(draft, saved) || newItemText.trim() !== "",
    newItemText,
    setNewItemText,
    updateDraft,
    addSubtasks,
    updateSubtasks,
    setSubtasksDone,
    saveDraft,
  };
}

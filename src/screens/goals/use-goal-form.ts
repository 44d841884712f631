import { differenceBy, unionBy } from "es-toolkit";

import { useEntryText } from "@/components/entry-bar/use-entry-text";
import { useCommand } from "@/hooks/use-command";
import { useDraft } from "@/hooks/use-draft";
import { usePorts } from "@/hooks/use-services";
import type { GoalDetail, LinkedTask } from "@/lib/goals/goal";
import type { Entry } from "@/lib/quick-add/entry";
import { buildNewTask } from "@/lib/quick-add/new-task";
import { goalCommands } from "@/store/goals-api";

const getId = (task: LinkedTask) => task.id;

export function useGoalForm({ tasks: savedTasks, ...savedFields }: GoalDetail) {
  const { createId } = usePorts();
  // Links are kept as differences, because a linked task can change while the form is open.
  const { draft, updateDraft, errors, setErrors, isDirty } = useDraft({
    ...savedFields,
    linked: [] as LinkedTask[],
    unlinked: [] as LinkedTask[],
  });
  const newTaskField = useEntryText();
  const saveGoal = useCommand(goalCommands.saveGoal, setErrors);
  const tasks = differenceBy(unionBy(savedTasks, draft.linked, getId), draft.unlinked, getId);

  function setTasks(nextTasks: LinkedTask[]) {
    updateDraft({
      linked: differenceBy(nextTasks, savedTasks, getId),
      unlinked: differenceBy(savedTasks, nextTasks, getId),
    });
  }

  /** Returns all the linked tasks. */
  function linkNewTask(entry: Entry): LinkedTask[] {
    const newTask = buildNewTask(entry, { defaults: {}, createId });
    const nextTasks = [...tasks, { ...newTask.draft, completedAt: null, newTask }];
    setTasks(nextTasks);
    return nextTasks;
  }

  /** Resolves to all the linked tasks, or to null if the typed text is invalid. */
  async function addTypedTask(): Promise<LinkedTask[] | null> {
    return newTaskField.hasText ? newTaskField.submitText(linkNewTask) : tasks;
  }

  async function saveDraft(): Promise<boolean> {
    const linkedTasks = await addTypedTask();
    if (!linkedTasks) return false;
    const newTasks = linkedTasks.flatMap(({ newTask }) => newTask ?? []);
    return (await saveGoal({ ...draft, taskIds: linkedTasks.map(getId), newTasks })).ok;
  }

  return {
    draft,
    tasks,
    errors,
    isDirty: isDirty || newTaskField.hasText,
    newTaskField,
    updateDraft,
    setTasks,
    addTypedTask,
    saveDraft,
  };
}

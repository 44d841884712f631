import { differenceBy, unionBy } from "es-toolkit";

import { useCommand } from "@/hooks/use-command";
import { useDraft } from "@/hooks/use-draft";
import { usePorts } from "@/hooks/use-services";
import type { GoalDetail, LinkedTask } from "@/lib/goals/goal";
import { goalCommands } from "@/store/goals-api";

const getId = (task: LinkedTask) => task.id;

export function useGoalForm({ tasks: savedTasks, ...savedFields }: GoalDetail) {
  const { createId } = usePorts();
  // Links are kept as differences, because a linked task can change while the form is open.
  const { draft, updateDraft, errors, setErrors, isDirty } = useDraft({
    ...savedFields,
    linked: [] as LinkedTask[],
    unlinked: [] as LinkedTask[],
    newTitle: "",
  });
  const saveGoal = useCommand(goalCommands.saveGoal, setErrors);
  const tasks = differenceBy(unionBy(savedTasks, draft.linked, getId), draft.unlinked, getId);

  function setTasks(nextTasks: LinkedTask[]) {
    updateDraft({
      linked: differenceBy(nextTasks, savedTasks, getId),
      unlinked: differenceBy(savedTasks, nextTasks, getId),
    });
  }

  /** Links a new task with the typed title, and returns all the linked tasks. */
  function addTypedTask(): LinkedTask[] {
    const title = draft.newTitle.trim();
    if (title === "") return tasks;
    const nextTasks = [...tasks, { id: createId(), title, completedAt: null }];
    setTasks(nextTasks);
    updateDraft({ newTitle: "" });
    return nextTasks;
  }

  const saveDraft = async () => (await saveGoal({ ...draft, tasks: addTypedTask() })).ok;

  return { draft, tasks, errors, isDirty, updateDraft, setTasks, addTypedTask, saveDraft };
}

import { useState } from "react";

import { CheckCircle } from "../basics/CheckCircle";

import { useTaskCompletion } from "./use-task-completion";

type TaskCheckboxProps = {
  id: string;
  title: string;
  isCompleted: boolean;
  openSubtaskCount: number;
  isCentered?: boolean;
};

function OptimisticCheckbox({
  id,
  title,
  isCompleted,
  openSubtaskCount,
  isCentered,
}: TaskCheckboxProps) {
  const { askAboutSubtasks, completeTask, reopenTask } = useTaskCompletion();
  const [isChecked, setIsChecked] = useState(isCompleted);

  async function toggleTask() {
    const choice = isChecked ? "keep" : await askAboutSubtasks(openSubtaskCount);
    if (!choice) return;
    setIsChecked(!isChecked);
    const isSaved = await (isChecked ? reopenTask(id) : completeTask(id, choice));
    if (!isSaved) setIsChecked(isCompleted);
  }

  return (
    <CheckCircle isCentered={isCentered} isChecked={isChecked} label={title} onPress={toggleTask} />
  );
}

/** Completes or reopens a task outside the task lists. The key resets it to the stored state. */
export function TaskCheckbox(props: TaskCheckboxProps) {
  return <OptimisticCheckbox key={`${props.id} ${props.isCompleted}`} {...props} />;
}

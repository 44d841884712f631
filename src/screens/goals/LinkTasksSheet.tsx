import { t } from "@lingui/core/macro";
import { compact, xorBy } from "es-toolkit";
import { useState } from "react";

import { OptionRow } from "@/components/forms/OptionRow";
import { SearchField } from "@/components/forms/SearchField";
import { EmptyState } from "@/components/layout/EmptyState";
import { Sheet } from "@/components/overlays/Sheet";
import { useCloseOverlay } from "@/hooks/use-overlay";
import { useTimeContext } from "@/hooks/use-time-context";
import type { TimeContext } from "@/lib/date/time-context";
import type { LinkedTask } from "@/lib/goals/goal";
import { formatDue } from "@/lib/tasks/due";
import type { TaskChoice } from "@/lib/tasks/task";
import { useListTaskChoicesQuery } from "@/store/goals-api";

/** Names the task's goal, because linking the task takes it out of that one. */
function describeTask(task: TaskChoice, timeContext: TimeContext): string | undefined {
  const { completedAt, goalTitle } = task;
  const details = compact([
    completedAt === null ? formatDue(task, timeContext) : t`Completed`,
    goalTitle && t`Goal: ${goalTitle}`,
  ]);
  return details.length > 0 ? details.join(" · ") : undefined;
}

export function LinkTasksSheet({
  value,
  onChange,
}: {
  value: LinkedTask[];
  onChange(tasks: LinkedTask[]): void;
}) {
  const timeContext = useTimeContext();
  const closeOverlay = useCloseOverlay();
  const [searchQuery, setSearchQuery] = useState("");
  const [selectedTasks, setSelectedTasks] = useState(value);
  const { data: tasks } = useListTaskChoicesQuery(searchQuery);

  function confirmTasks() {
    closeOverlay();
    onChange(selectedTasks);
  }

  return (
    <Sheet isDirty={selectedTasks !== value} onConfirm={confirmTasks} title={t`Link tasks`}>
      <SearchField label={t`Search tasks`} onSearch={setSearchQuery} />
      {tasks?.map((task) => (
        <OptionRow
          description={describeTask(task, timeContext)}
          isSelected={selectedTasks.some(({ id }) => id === task.id)}
          key={task.id}
          label={task.title}
          onPress={() => setSelectedTasks(xorBy(selectedTasks, [task], ({ id }) => id))}
          role="checkbox"
        />
      ))}
      {tasks?.length === 0 && <EmptyState icon="search-outline" message={t`No tasks match.`} />}
    </Sheet>
  );
}

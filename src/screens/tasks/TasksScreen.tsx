import { t } from "@lingui/core/macro";
import { isEqual } from "es-toolkit";

import { Button } from "@/components/basics/Button";
import { EmptyState } from "@/components/layout/EmptyState";
import { Screen } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/TabHeader";
import { TaskBoard } from "@/components/tasks/TaskBoard";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { getDueSortKey } from "@/lib/tasks/order";
import type { TaskDraft } from "@/lib/tasks/task";
import { NO_TASK_FILTERS } from "@/lib/tasks/task-filters";
import { useCountTasksQuery, useListTasksInfiniteQuery } from "@/store/tasks-api";
import { taskFiltersChanged } from "@/store/view-slice";

import { TaskFilterBar } from "./TaskFilterBar";

export function TasksScreen() {
  const dispatch = useAppDispatch();
  const filters = useAppSelector((state) => state.view.taskFilters);
  const query = useListTasksInfiniteQuery(filters);
  const { currentData: taskCount } = useCountTasksQuery(filters);
  const { labelId, priority, memberId, completed } = filters;

  function describeCount(count: number): string {
    return completed ? t`${count} completed` : t`${count} open`;
  }

  function matchesFilters(draft: TaskDraft): boolean {
    return (
      !completed &&
      (!priority || draft.priority === priority) &&
      (!memberId || draft.assigneeId === memberId)
    );
  }

  const emptyState = isEqual(filters, NO_TASK_FILTERS) ? (
    <EmptyState icon="checkmark-circle-outline" message={t`No tasks yet, tap + to add one.`} />
  ) : (
    <EmptyState icon="funnel-outline" message={t`No tasks match these filters.`}>
      <Button
        label={t`Clear filters`}
        onPress={() => dispatch(taskFiltersChanged(NO_TASK_FILTERS))}
        variant="tinted"
      />
    </EmptyState>
  );

  return (
    <Screen avoidsKeyboard isTab>
      <TabHeader
        subtitle={taskCount === undefined ? "" : describeCount(taskCount)}
        title={t`Tasks`}
      />
      <TaskFilterBar
        filters={filters}
        onChange={(changes) => dispatch(taskFiltersChanged(changes))}
      />
      <TaskBoard
        belongsInList={matchesFilters}
        defaults={{
          labelIds: labelId ? [labelId] : [],
          priority: priority ?? "none",
          assigneeId: memberId,
        }}
        emptyState={emptyState}
        getSortKey={getDueSortKey}
        query={query}
      />
    </Screen>
  );
}

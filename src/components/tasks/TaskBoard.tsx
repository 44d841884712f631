import { plural, t } from "@lingui/core/macro";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { router } from "expo-router";
import { type ReactElement, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePorts } from "@/hooks/use-services";
import { useTimeContext } from "@/hooks/use-time-context";
import { useToast } from "@/hooks/use-toast";
import { useToastClearance } from "@/hooks/use-toast-clearance";
import { formatDue } from "@/lib/tasks/due";
import { buildTaskListRows, summarizeNewTask, type TaskListRow } from "@/lib/tasks/list-rows";
import type { TaskSortKey } from "@/lib/tasks/order";
import type { TaskDraft, TaskSummary } from "@/lib/tasks/task";
import { size, space } from "@/theme/tokens";

import { EntryBar } from "../entry-bar/EntryBar";
import { LoadFailure } from "../layout/LoadFailure";
import { getPagingProps, listLoadedItems, type PagedQuery } from "../layout/paged-query";

import { TaskGroupHeading } from "./TaskGroupHeading";
import { TaskListItem } from "./TaskListItem";
import { useCatchUp } from "./use-catch-up";
import { useOptimisticTasks } from "./use-optimistic-tasks";

type TaskBoardProps = {
  query: PagedQuery<TaskSummary>;
  getSortKey: TaskSortKey;
  /** Initial values of a task added here. */
  defaults: Partial<TaskDraft>;
  belongsInList(draft: TaskDraft): boolean;
  /** Only for a list that shows every overdue task, because the action moves them all. */
  offersCatchUp?: boolean;
  header?: ReactElement;
  /** Follows the open tasks, and precedes the completed ones. */
  footer?: ReactElement;
  emptyState: ReactElement;
  /** Follows the entry bar. */
  banner?: ReactElement;
};

/** A grouped task list with the entry bar beneath it. */
export function TaskBoard({
  query,
  getSortKey,
  defaults,
  belongsInList,
  offersCatchUp,
  header,
  footer,
  emptyState,
  banner,
}: TaskBoardProps) {
  const timeContext = useTimeContext();
  const { clock } = usePorts();
  const showToast = useToast();
  const handleBottomLayout = useToastClearance(useSafeAreaInsets().bottom + size.tabBar);
  const openCatchUp = useCatchUp();
  const listRef = useRef<FlashListRef<TaskListRow>>(null);
  const { pendingChanges, applyChange, setTaskChecked, deleteTask } = useOptimisticTasks();
  const tasks = listLoadedItems(query.data);
  const rows = buildTaskListRows(tasks, pendingChanges, getSortKey, timeContext);

  function isRowVisible(index: number): boolean {
    if (rows.length === 0 || !listRef.current) return true;
    const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
    // A new last row can follow a new heading.
    return index >= startIndex && index <= (endIndex === rows.length - 1 ? endIndex + 2 : endIndex);
  }

  async function addTask(draft: TaskDraft, write: () => Promise<boolean>) {
    const change = { task: summarizeNewTask(draft, clock.now()), state: "added" } as const;
    const index = buildTaskListRows(tasks, [change], getSortKey, timeContext).findIndex(
      (row) => row.key === draft.id,
    );
    const isVisible = belongsInList(draft) && isRowVisible(index);
    if (isVisible) return applyChange(change, write);

    const isSaved = await write();
    if (isSaved) {
      const due = formatDue(draft, timeContext) ?? t`No date`;
      const action = { label: t`Open`, onPress: () => router.navigate(`/task/${draft.id}`) };
      showToast({ key: "task-added", message: t`Task added · ${due}`, action });
    }
    return isSaved;
  }

  async function addTasks(drafts: TaskDraft[], write: () => Promise<boolean>) {
    if (drafts[0] && drafts.length === 1) return addTask(drafts[0], write);

    const isSaved = await write();
    if (isSaved)
      showToast({
        message: plural(drafts.length, { one: "# task added", other: "# tasks added" }),
      });
    return isSaved;
  }

  return (
    <>
      <FlashList
        {...getPagingProps(query)}
        contentContainerStyle={styles.content}
        data={rows}
        getItemType={(row) => row.type}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        keyExtractor={(row) => row.key}
        ListEmptyComponent={query.data ? emptyState : <LoadFailure query={query} />}
        ListFooterComponent={
          query.data && !query.hasNextPage && rows.at(-1)?.group !== "completed" ? footer : null
        }
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        ref={listRef}
        renderItem={({ item }) =>
          item.type === "heading" ? (
            <>
              {item.group === "completed" && footer}
              <TaskGroupHeading
                group={item.group}
                onCatchUp={offersCatchUp ? openCatchUp : undefined}
              />
            </>
          ) : (
            <TaskListItem
              group={item.group}
              isChecked={item.isChecked}
              onCheckedChange={setTaskChecked}
              onDelete={deleteTask}
              task={item.task}
            />
          )
        }
      />
      <View onLayout={handleBottomLayout}>
        <EntryBar defaults={defaults} onAddTasks={addTasks} />
        {banner}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: space.lg } });

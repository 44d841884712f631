import { t } from "@lingui/core/macro";
import { useState } from "react";
import { View } from "react-native";

import { Chip } from "@/components/basics/Chip";
import { ChipScroller } from "@/components/basics/ChipGroup";
import { ButtonRow } from "@/components/forms/ButtonRow";
import { SearchField } from "@/components/forms/SearchField";
import { EmptyState } from "@/components/layout/EmptyState";
import { Sheet } from "@/components/overlays/Sheet";
import { DueSheet } from "@/components/tasks/DueSheet";
import { useOverlay } from "@/hooks/use-overlay";
import { defineStyles } from "@/hooks/use-styles";
import { useTimeContext } from "@/hooks/use-time-context";
import type { CalendarDate } from "@/lib/date/calendar-date";
import { suggestStart } from "@/lib/date/time-context";
import { formatDue } from "@/lib/tasks/due";
import type { TaskChoice } from "@/lib/tasks/task";
import { useListUnscheduledTasksQuery } from "@/store/calendar-api";

import { useItemMoves } from "./use-item-moves";

function TraySearchSheet({ onSelect }: { onSelect(task: TaskChoice): void }) {
  const timeContext = useTimeContext();
  const [searchQuery, setSearchQuery] = useState("");
  const { data: tasks } = useListUnscheduledTasksQuery(searchQuery);
  return (
    <Sheet title={t`Schedule a task`}>
      <SearchField label={t`Search tasks`} onSearch={setSearchQuery} />
      {tasks?.map((task) => (
        <ButtonRow
          description={formatDue(task, timeContext) ?? t`No date`}
          key={task.id}
          label={task.title}
          onPress={() => onSelect(task)}
        />
      ))}
      {tasks?.length === 0 && <EmptyState icon="search-outline" message={t`No tasks match.`} />}
    </Sheet>
  );
}

/** Overdue and undated tasks, ready to be scheduled on `date`. */
export function TaskTray({ date }: { date: CalendarDate }) {
  const styles = useStyles();
  const timeContext = useTimeContext();
  const openOverlay = useOverlay();
  const { moveTask } = useItemMoves();
  const { data: tasks = [] } = useListUnscheduledTasksQuery("");
  if (tasks.length === 0) return null;

  function scheduleTask(task: TaskChoice) {
    openOverlay(
      <DueSheet
        onChange={(due) => moveTask(task.id, due)}
        title={task.title}
        value={{ dueAt: suggestStart(date, timeContext), dueDate: null }}
      />,
    );
  }

  return (
    <View style={styles.tray}>
      <ChipScroller>
        <Chip
          icon="search-outline"
          isSelected
          label={t`To schedule`}
          onPress={() => openOverlay(<TraySearchSheet onSelect={scheduleTask} />)}
        />
        {tasks.map((task) => {
          const { id, title, dueAt, dueDate } = task;
          return (
            <Chip
              accessibleName={t`Schedule ${title}`}
              icon={dueAt || dueDate ? "alert-circle-outline" : undefined}
              key={id}
              label={title}
              onPress={() => scheduleTask(task)}
            />
          );
        })}
      </ChipScroller>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  tray: { borderColor: palette.hairline, borderTopWidth: 1, paddingVertical: 2 },
}));

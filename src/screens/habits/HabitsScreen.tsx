import { t } from "@lingui/core/macro";
import { sortBy } from "es-toolkit";
import { router } from "expo-router";

import { ListScreen } from "@/components/layout/ListScreen";
import { useTimeContext } from "@/hooks/use-time-context";
import { listHabitsDueOn } from "@/lib/habits/completion";
import { useListHabitsQuery } from "@/store/habits-api";

import { HabitCard } from "./HabitCard";

export function HabitsScreen() {
  const { today } = useTimeContext();
  const query = useListHabitsQuery();
  const habits = query.data ?? [];
  const dueHabits = listHabitsDueOn(habits, today);
  const dueCount = dueHabits.length;
  const doneCount = dueHabits.filter((habit) => habit.marks[today] === "checked").length;
  return (
    <ListScreen
      addLabel={t`New habit`}
      emptyIcon="flame-outline"
      emptyMessage={t`No habits yet, tap + to start one.`}
      items={sortBy(habits, [(habit) => Number(habit.archived)])}
      onAdd={() => router.navigate("/habit/new")}
      query={query}
      renderItem={(habit) => <HabitCard habit={habit} />}
      subtitle={dueCount > 0 ? t`${doneCount} of ${dueCount} done today` : ""}
      title={t`Habits`}
    />
  );
}

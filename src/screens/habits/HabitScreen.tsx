import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import { useState } from "react";

import { IconButton } from "@/components/basics/IconButton";
import { Figures } from "@/components/charts/Figures";
import { YearGrid } from "@/components/charts/YearGrid";
import { getYearRange, YearStepper } from "@/components/charts/YearStepper";
import { ButtonRow } from "@/components/forms/ButtonRow";
import { DeleteButton } from "@/components/forms/DeleteButton";
import { SwitchRow } from "@/components/forms/SwitchRow";
import { describeHabitSchedule, describeStreak } from "@/components/habits/describe-habit";
import { Card } from "@/components/layout/Card";
import { ItemFallback } from "@/components/layout/ItemFallback";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { TitleHeader } from "@/components/layout/TitleHeader";
import { TopBar } from "@/components/layout/TopBar";
import { useCommand } from "@/hooks/use-command";
import { useDeleteItem } from "@/hooks/use-delete-item";
import { useOverlay } from "@/hooks/use-overlay";
import { navigateBack } from "@/hooks/use-screen-exit";
import { usePalette } from "@/hooks/use-styles";
import { useTimeContext } from "@/hooks/use-time-context";
import { countHabitCompletion } from "@/lib/habits/completion";
import { habitCommands, useGetHabitQuery, useListHabitsQuery } from "@/store/habits-api";

import { HabitDaySheet } from "./HabitDaySheet";
import { HabitWeek } from "./HabitWeek";

export function HabitScreen({ id }: { id: string }) {
  const timeContext = useTimeContext();
  const palette = usePalette();
  const openOverlay = useOverlay();
  const deleteItem = useDeleteItem();
  const setHabitArchived = useCommand(habitCommands.setHabitArchived);
  const [range, setRange] = useState(getYearRange(timeContext.today));
  const query = useGetHabitQuery({ id, range });
  const weekSummary = useListHabitsQuery().data?.find((summary) => summary.id === id);
  const habit = query.data;
  if (!habit) return <ItemFallback query={query} title={t`Habit`} />;

  const { name, marks } = habit;
  const { checkedCount, dueCount } = countHabitCompletion(habit, range, timeContext);
  const dayMarks = {
    checked: { colour: palette.accent, scale: 0.9, label: t`Checked` },
    skipped: { colour: palette.outline, scale: 0.55, label: t`Skipped` },
  };

  async function deleteHabit() {
    if (await deleteItem({ type: "habit", id }, name)) navigateBack();
  }

  return (
    <Screen>
      <TopBar>
        <IconButton
          icon="create-outline"
          label={t`Edit habit`}
          onPress={() => router.navigate(`/habit/edit/${id}`)}
        />
      </TopBar>
      <TitleHeader subtitle={describeHabitSchedule(habit, timeContext)} title={name} />
      <ScrollBody>
        <Card>
          <Figures
            figures={[
              { label: t`Streak`, value: describeStreak(habit.streak) },
              { label: t`Best streak`, value: describeStreak(habit.bestStreak) },
              {
                label: t`Completion`,
                value: dueCount === 0 ? "–" : `${Math.round((checkedCount / dueCount) * 100)}%`,
              },
            ]}
          />
          {weekSummary && <HabitWeek habit={weekSummary} />}
        </Card>
        <Card>
          <YearStepper onChange={setRange} range={range} />
          <YearGrid
            description={t`Checked on ${checkedCount} of ${dueCount} scheduled days.`}
            getMark={(date) => marks[date] && dayMarks[marks[date]]}
            legend={Object.values(dayMarks)}
            range={range}
          />
        </Card>
        <ButtonRow
          description={t`A skipped day doesn't break the streak.`}
          icon="calendar-outline"
          label={t`Skip or check a day`}
          onPress={() => openOverlay(<HabitDaySheet habitId={id} />)}
        />
        <SwitchRow
          description={t`Hides it from Today and silences its reminders.`}
          icon="archive-outline"
          label={t`Archived`}
          onChange={(archived) => setHabitArchived({ id, archived })}
          value={habit.archived}
        />
        <DeleteButton label={t`Delete habit`} onPress={deleteHabit} />
      </ScrollBody>
    </Screen>
  );
}

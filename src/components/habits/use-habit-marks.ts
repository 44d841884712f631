import { useCommand } from "@/hooks/use-command";
import type { CalendarDate } from "@/lib/date/calendar-date";
import type { HabitMark, HabitSummary } from "@/lib/habits/habit";
import { habitCommands } from "@/store/habits-api";

import { playLightHaptic } from "../basics/haptics";

/** Returns a function that sets a day's mark, or clears it if the day already has that mark. */
export function useToggleHabitMark() {
  const setHabitDay = useCommand(habitCommands.setHabitDay);
  return (habit: HabitSummary, date: CalendarDate, mark: HabitMark) => {
    const nextMark = habit.marks[date] === mark ? null : mark;
    if (nextMark) playLightHaptic();
    void setHabitDay({ habitId: habit.id, date, mark: nextMark });
  };
}

import { t } from "@lingui/core/macro";

import { ThemedText } from "@/components/basics/ThemedText";
import { defineStyles } from "@/hooks/use-styles";
import type { CalendarDate } from "@/lib/date/calendar-date";
import { truncateText } from "@/lib/text/truncate";
import { useGetDayActivityQuery } from "@/store/review-api";
import { corner, space } from "@/theme/tokens";

const MAX_NAME_COUNT = 2;

function listNames(allNames: string[]): string {
  const names = allNames
    .slice(0, MAX_NAME_COUNT)
    .map((name) => truncateText(name, 30))
    .join(", ");
  const otherCount = allNames.length - MAX_NAME_COUNT;
  return otherCount > 0 ? t`${names} and ${otherCount} more` : names;
}

/** A summary of the day, as a prompt to write. */
export function DayPrompt({ date }: { date: CalendarDate }) {
  const styles = useStyles();
  const { currentData: activity } = useGetDayActivityQuery(date);
  if (!activity) return null;

  const events = listNames(activity.events.map((event) => event.title));
  const tasks = listNames(activity.completedTasks.map((task) => task.title));
  const habits = listNames(activity.checkedHabits.map((habit) => habit.name));
  const summary = [
    events && t`Events: ${events}.`,
    tasks && t`Finished: ${tasks}.`,
    habits && t`Habits: ${habits}.`,
  ]
    .filter(Boolean)
    .join(" ");
  return summary === "" ? null : (
    <ThemedText style={styles.summary} tone="quietText" variant="caption">
      {summary}
    </ThemedText>
  );
}

const useStyles = defineStyles((palette) => ({
  summary: {
    backgroundColor: palette.well,
    borderRadius: corner.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
}));

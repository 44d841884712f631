import { plural, t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";

import { ProgressBar } from "@/components/basics/ProgressBar";
import { ThemedText } from "@/components/basics/ThemedText";
import { useTimeContext } from "@/hooks/use-time-context";
import { countDaysBetween } from "@/lib/date/calendar-date";
import type { GoalSummary } from "@/lib/goals/goal";
import { space } from "@/theme/tokens";

function describeDaysLeft(daysLeft: number): string {
  const daysLate = -daysLeft;
  if (daysLate > 0) return plural(daysLate, { one: "# day overdue", other: "# days overdue" });
  return daysLeft === 0
    ? t`Due today`
    : plural(daysLeft, { one: "# day left", other: "# days left" });
}

export function GoalProgress({
  targetDate,
  taskCount,
  completedTaskCount,
}: Omit<GoalSummary, "id" | "title">) {
  const { today } = useTimeContext();
  const isReached = taskCount > 0 && completedTaskCount === taskCount;
  const daysLeft = targetDate === null || isReached ? null : countDaysBetween(today, targetDate);
  return (
    <View style={styles.container}>
      <View style={styles.figures}>
        <ThemedText tone={taskCount > 0 ? "accent" : "quietText"} variant="label">
          {taskCount > 0 ? t`${completedTaskCount}/${taskCount} done` : t`No linked tasks`}
        </ThemedText>
        {isReached && <ThemedText tone="accent" variant="label">{t`Reached`}</ThemedText>}
        {daysLeft !== null && (
          <ThemedText tone={daysLeft < 0 ? "danger" : "quietText"} variant="label">
            {describeDaysLeft(daysLeft)}
          </ThemedText>
        )}
      </View>
      <ProgressBar label={t`Goal progress`} total={taskCount} value={completedTaskCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: space.sm, paddingVertical: space.xs },
  figures: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
});

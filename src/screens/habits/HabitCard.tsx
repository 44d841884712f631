import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import { View } from "react-native";

import { Icon } from "@/components/basics/Icon";
import { ThemedText } from "@/components/basics/ThemedText";
import { Touchable } from "@/components/basics/Touchable";
import { describeHabitSchedule, describeStreak } from "@/components/habits/describe-habit";
import { Card } from "@/components/layout/Card";
import { defineStyles } from "@/hooks/use-styles";
import { useTimeContext } from "@/hooks/use-time-context";
import type { HabitSummary } from "@/lib/habits/habit";
import { corner, space } from "@/theme/tokens";

import { HabitWeek } from "./HabitWeek";

export function HabitCard({ habit }: { habit: HabitSummary }) {
  const styles = useStyles();
  const schedule = describeHabitSchedule(habit, useTimeContext());
  const streak = describeStreak(habit.streak);
  return (
    <Card>
      <Touchable
        aria-label={[
          habit.name,
          schedule,
          habit.archived ? t`Archived` : t`Streak: ${streak}`,
        ].join(", ")}
        onPress={() => router.navigate(`/habit/${habit.id}`)}
        style={styles.header}
      >
        <View style={styles.titles}>
          <ThemedText variant="item">{habit.name}</ThemedText>
          <ThemedText tone="quietText" variant="caption">
            {schedule}
          </ThemedText>
        </View>
        <View style={styles.badge}>
          <Icon name={habit.archived ? "archive-outline" : "flame"} size={15} tone="accent" />
          <ThemedText tone="accent" variant="label">
            {habit.archived ? t`Archived` : streak}
          </ThemedText>
        </View>
      </Touchable>
      {!habit.archived && <HabitWeek habit={habit} />}
    </Card>
  );
}

const useStyles = defineStyles((palette) => ({
  header: { alignItems: "center", flexDirection: "row", gap: space.sm },
  titles: { flex: 1 },
  badge: {
    alignItems: "center",
    backgroundColor: palette.tint,
    borderRadius: corner.round,
    flexDirection: "row",
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
}));

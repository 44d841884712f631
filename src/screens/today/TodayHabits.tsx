import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import { View } from "react-native";

import { CheckCircle } from "@/components/basics/CheckCircle";
import { Icon } from "@/components/basics/Icon";
import { ThemedText } from "@/components/basics/ThemedText";
import { Touchable } from "@/components/basics/Touchable";
import { describeStreak } from "@/components/habits/describe-habit";
import { useToggleHabitMark } from "@/components/habits/use-habit-marks";
import { LoadFailure } from "@/components/layout/LoadFailure";
import { SectionHeading } from "@/components/layout/SectionHeading";
import { defineStyles, joinStyles } from "@/hooks/use-styles";
import { useTimeContext } from "@/hooks/use-time-context";
import { listHabitsDueOn } from "@/lib/habits/completion";
import type { HabitSummary } from "@/lib/habits/habit";
import { useListHabitsQuery } from "@/store/habits-api";
import { corner, space } from "@/theme/tokens";

function HabitPill({ habit }: { habit: HabitSummary }) {
  const styles = useStyles();
  const { today } = useTimeContext();
  const toggleMark = useToggleHabitMark();
  const isChecked = habit.marks[today] === "checked";
  const streak = describeStreak(habit.streak);
  return (
    <View style={joinStyles(styles, "pill", { checkedPill: isChecked })}>
      <CheckCircle
        isChecked={isChecked}
        isCentered
        label={habit.name}
        onPress={() => toggleMark(habit, today, "checked")}
      />
      <Touchable
        aria-label={`${habit.name}, ${t`Streak: ${streak}`}`}
        onPress={() => router.navigate(`/habit/${habit.id}`)}
        style={styles.link}
      >
        <ThemedText
          numberOfLines={1}
          style={styles.name}
          tone={isChecked ? "accent" : "text"}
          variant="label"
        >
          {habit.name}
        </ThemedText>
        {habit.streak > 0 && (
          <>
            <Icon name="flame-outline" size={13} />
            <ThemedText tone="quietText" variant="label">
              {habit.streak}
            </ThemedText>
          </>
        )}
      </Touchable>
    </View>
  );
}

export function TodayHabits() {
  const styles = useStyles();
  const { today } = useTimeContext();
  const query = useListHabitsQuery();
  if (!query.data) return <LoadFailure query={query} />;

  const habits = listHabitsDueOn(query.data, today);
  const action =
    query.data.length === 0
      ? { label: t`Start a habit`, onPress: () => router.navigate("/habit/new") }
      : { label: t`See all`, onPress: () => router.navigate("/habits") };
  return (
    <>
      <SectionHeading action={action} title={t`Habits`} />
      {habits.length === 0 && (
        <ThemedText tone="quietText" variant="detail">{t`No habits for today.`}</ThemedText>
      )}
      <View style={styles.pills}>
        {habits.map((habit) => (
          <HabitPill habit={habit} key={habit.id} />
        ))}
      </View>
    </>
  );
}

const useStyles = defineStyles((palette) => ({
  pills: { flexDirection: "row", flexWrap: "wrap", gap: space.sm, paddingTop: space.xs },
  pill: {
    borderColor: palette.hairline,
    borderRadius: corner.round,
    borderWidth: 1,
    flexDirection: "row",
    maxWidth: "100%",
  },
  checkedPill: { backgroundColor: palette.tint, borderColor: palette.tint },
  link: { alignItems: "center", flexDirection: "row", flexShrink: 1, paddingEnd: space.md },
  name: { flexShrink: 1, paddingEnd: space.xs },
}));

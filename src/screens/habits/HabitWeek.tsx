import { t } from "@lingui/core/macro";
import { View } from "react-native";

import { Icon } from "@/components/basics/Icon";
import { ThemedText } from "@/components/basics/ThemedText";
import { Touchable } from "@/components/basics/Touchable";
import { useToggleHabitMark } from "@/components/habits/use-habit-marks";
import { defineStyles, joinStyles } from "@/hooks/use-styles";
import { useTimeContext } from "@/hooks/use-time-context";
import { getTrailingRange, listDates } from "@/lib/date/calendar-date";
import { formatDate } from "@/lib/date/format";
import type { HabitSummary } from "@/lib/habits/habit";
import { isScheduledOn } from "@/lib/habits/streak";
import { corner, font, space } from "@/theme/tokens";

/** The last 7 days. A tap checks a day, and a long press skips it. */
export function HabitWeek({ habit }: { habit: HabitSummary }) {
  const styles = useStyles();
  const timeContext = useTimeContext();
  const toggleMark = useToggleHabitMark();
  return (
    <View style={styles.row}>
      {listDates(getTrailingRange(timeContext.today, 7)).map((date) => {
        const isChecked = habit.marks[date] === "checked";
        const isSkipped = habit.marks[date] === "skipped";
        const isToday = date === timeContext.today;
        const toggleSkipped = () => toggleMark(habit, date, "skipped");
        return (
          <Touchable
            accessibilityActions={[
              { name: "skip", label: isSkipped ? t`Unskip this day` : t`Skip this day` },
            ]}
            aria-checked={isChecked}
            aria-label={[habit.name, formatDate(date, "long", timeContext), isSkipped && t`Skipped`]
              .filter(Boolean)
              .join(", ")}
            key={date}
            onAccessibilityAction={toggleSkipped}
            onLongPress={toggleSkipped}
            onPress={() => toggleMark(habit, date, "checked")}
            role="checkbox"
            style={styles.day}
          >
            <ThemedText
              maxFontSizeMultiplier={1.3}
              style={isToday && styles.todayLabel}
              tone={isToday ? "accent" : "quietText"}
              variant="caption"
            >
              {formatDate(date, "weekdayShort", timeContext)}
            </ThemedText>
            <View
              style={joinStyles(styles, "circle", {
                unscheduled: !isScheduledOn(habit, date),
                skipped: isSkipped,
                checked: isChecked,
              })}
            >
              {isChecked && <Icon name="checkmark" size={20} tone="onAccent" />}
              {isSkipped && <Icon name="remove" size={18} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  row: { flexDirection: "row", marginHorizontal: -space.sm },
  day: { alignItems: "center", flex: 1, gap: 2, minWidth: 0 },
  todayLabel: { fontFamily: font.bold },
  circle: {
    alignItems: "center",
    borderColor: palette.accent,
    borderRadius: corner.round,
    borderWidth: 1.5,
    height: 36,
    justifyContent: "center",
    width: 36,
  },
  unscheduled: { backgroundColor: palette.well, borderColor: palette.well },
  skipped: { borderColor: palette.outline, borderStyle: "dashed" },
  checked: { backgroundColor: palette.accent, borderColor: palette.accent },
}));

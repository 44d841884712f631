import { View } from "react-native";

import { defineStyles, joinStyles } from "@/hooks/use-styles";
import { type CalendarDate, splitDate } from "@/lib/date/calendar-date";
import { corner } from "@/theme/tokens";

import { ThemedText } from "../basics/ThemedText";

type DayNumberProps = { date: CalendarDate; isSelected: boolean; isToday: boolean };

export function DayNumber({ date, isSelected, isToday }: DayNumberProps) {
  const styles = useStyles();
  return (
    <View
      collapsable={false}
      style={joinStyles(styles, "circle", { today: isToday, selected: isSelected })}
    >
      <ThemedText
        maxFontSizeMultiplier={1.2}
        tone={isSelected ? "onAccent" : "text"}
        variant="item"
      >
        {splitDate(date).day}
      </ThemedText>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  circle: {
    alignItems: "center",
    alignSelf: "center",
    borderRadius: corner.round,
    height: 32,
    justifyContent: "center",
    width: 32,
  },
  today: { borderColor: palette.accent, borderWidth: 1.5 },
  selected: { backgroundColor: palette.accent },
}));

import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { ThemedText } from "@/components/basics/ThemedText";
import { Touchable } from "@/components/basics/Touchable";
import { DayNumber } from "@/components/calendar/DayNumber";
import { defineStyles, joinStyles } from "@/hooks/use-styles";
import { useTimeContext } from "@/hooks/use-time-context";
import { getPeriodRange } from "@/lib/calendar/period";
import { type CalendarDate, listDates } from "@/lib/date/calendar-date";
import { formatDate, formatDayHeading } from "@/lib/date/format";
import { corner } from "@/theme/tokens";

import { GUTTER_WIDTH } from "./grid-metrics";

type WeekdayStripProps = PropsWithChildren<{
  date: CalendarDate;
  selectedDate: CalendarDate;
  onSelect(date: CalendarDate): void;
}>;

/** The days of the week of `date`. `children` fill the corner above the hour labels. */
export function WeekdayStrip({ date, selectedDate, onSelect, children }: WeekdayStripProps) {
  const styles = useStyles();
  const timeContext = useTimeContext();
  return (
    <View style={styles.strip}>
      <View style={styles.corner}>{children}</View>
      {listDates(getPeriodRange("week", date, timeContext.firstWeekday)).map((day, index) => (
        <Touchable
          aria-label={formatDayHeading(day, timeContext)}
          key={index}
          onPress={() => onSelect(day)}
          style={joinStyles(styles, "day", { selectedDay: day === selectedDate })}
        >
          <ThemedText
            maxFontSizeMultiplier={1.2}
            tone={day === selectedDate ? "accent" : "quietText"}
            variant="caption"
          >
            {formatDate(day, "weekdayShort", timeContext)}
          </ThemedText>
          <DayNumber
            date={day}
            isSelected={day === selectedDate}
            isToday={day === timeContext.today}
          />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  strip: { alignItems: "center", flexDirection: "row" },
  corner: { width: GUTTER_WIDTH },
  day: { alignItems: "center", borderRadius: corner.md, flex: 1, minWidth: 0, paddingVertical: 4 },
  selectedDay: { backgroundColor: palette.tint },
}));

import { createContext, type ReactNode, use } from "react";
import { StyleSheet, View } from "react-native";
import { Calendar, type DateData } from "react-native-calendars";

import { useTimeContext } from "@/hooks/use-time-context";
import { type CalendarDate, listWeekdays } from "@/lib/date/calendar-date";
import { formatWeekday } from "@/lib/date/format";
import { space } from "@/theme/tokens";

import { ThemedText } from "../basics/ThemedText";

type DayRenderer = (date: CalendarDate) => ReactNode;

// The library memoises its days, so a context carries new data to them.
const DayRendererContext = createContext<DayRenderer | null>(null);

// The library reads its theme once, so every themed part is drawn by our own components.
const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };

function DayCell({ date }: { date?: DateData }) {
  const renderDay = use(DayRendererContext);
  return <View style={styles.day}>{date && renderDay?.(date.dateString)}</View>;
}

function WeekdayHeader() {
  const region = useTimeContext();
  return (
    <View aria-hidden style={styles.header}>
      {listWeekdays(region.firstWeekday).map((weekday) => (
        <ThemedText
          key={weekday}
          maxFontSizeMultiplier={1.3}
          style={styles.weekday}
          tone="quietText"
          variant="caption"
        >
          {formatWeekday(weekday, "weekdayShort", region)}
        </ThemedText>
      ))}
    </View>
  );
}

/** Lays out the month of `date`. */
export default function MonthGrid({
  date,
  renderDay,
}: {
  date: CalendarDate;
  renderDay: DayRenderer;
}) {
  const { firstWeekday } = useTimeContext();
  return (
    <DayRendererContext value={renderDay}>
      <Calendar
        current={date}
        customHeader={WeekdayHeader}
        dayComponent={DayCell}
        firstDay={firstWeekday}
        hideExtraDays
        key={date.slice(0, 7)}
        theme={CALENDAR_THEME}
      />
    </DayRendererContext>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", paddingVertical: space.sm },
  weekday: { flex: 1, textAlign: "center" },
  day: { alignSelf: "stretch", flexGrow: 1 },
});

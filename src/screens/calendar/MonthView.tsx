import { plural } from "@lingui/core/macro";
import { compact, countBy } from "es-toolkit";
import { useState } from "react";
import { ScrollView, View } from "react-native";

import { ThemedText } from "@/components/basics/ThemedText";
import { Touchable } from "@/components/basics/Touchable";
import { DayNumber } from "@/components/calendar/DayNumber";
import { LazyMonthGrid } from "@/components/calendar/LazyMonthGrid";
import { FLOATING_LIST_STYLE } from "@/components/layout/FloatingButtonArea";
import { defineStyles, joinStyles } from "@/hooks/use-styles";
import { useTimeContext } from "@/hooks/use-time-context";
import { type CalendarItem, groupItemsByDate } from "@/lib/calendar/calendar-item";
import {
  type CalendarDate,
  countDaysBetween,
  type DateRange,
  getWeekStart,
} from "@/lib/date/calendar-date";
import { formatDayHeading } from "@/lib/date/format";

import { ItemTitle, useItemFrameStyle } from "./ItemAppearance";

const DAY_NUMBER_HEIGHT = 37;
const LINE_HEIGHT = 18;
/** With less room than this, the month scrolls. */
const MIN_WEEK_HEIGHT = DAY_NUMBER_HEIGHT + 2 * LINE_HEIGHT;
const WEEKDAY_HEADER_HEIGHT = 34;

function ItemLine({ item }: { item: CalendarItem }) {
  return (
    <View style={useItemFrameStyle(item)}>
      <ItemTitle isCompact item={item} lineCount={1} />
    </View>
  );
}

function describeCounts(items: CalendarItem[]): string[] {
  const {
    event: eventCount,
    task: taskCount,
    goal: goalCount,
  } = countBy(items, (item) => item.type);
  return compact([
    eventCount && plural(eventCount, { one: "# event", other: "# events" }),
    taskCount && plural(taskCount, { one: "# task", other: "# tasks" }),
    goalCount && plural(goalCount, { one: "# goal", other: "# goals" }),
  ]);
}

type MonthViewProps = {
  range: DateRange;
  items: CalendarItem[];
  onSelect(date: CalendarDate): void;
};

export function MonthView({ range, items, onSelect }: MonthViewProps) {
  const styles = useStyles();
  const timeContext = useTimeContext();
  const itemsByDate = groupItemsByDate(items, range, timeContext.timeZone);
  const [height, setHeight] = useState(0);
  const firstWeekStart = getWeekStart(range.firstDate, timeContext.firstWeekday);
  const getWeekIndex = (date: CalendarDate) =>
    Math.floor(countDaysBetween(firstWeekStart, date) / 7);
  const weekCount = getWeekIndex(range.lastDate) + 1;
  const weekHeight = Math.max(MIN_WEEK_HEIGHT, (height - WEEKDAY_HEADER_HEIGHT) / weekCount);
  const lineCount = Math.floor((weekHeight - DAY_NUMBER_HEIGHT) / LINE_HEIGHT);

  function renderDay(date: CalendarDate) {
    const dayItems = itemsByDate.get(date) ?? [];
    const shownItems = dayItems.length > lineCount ? dayItems.slice(0, lineCount - 1) : dayItems;
    const hiddenCount = dayItems.length - shownItems.length;
    const isToday = date === timeContext.today;
    return (
      <Touchable
        aria-label={[formatDayHeading(date, timeContext), ...describeCounts(dayItems)].join(", ")}
        onPress={() => onSelect(date)}
        style={[
          joinStyles(styles, "day", { laterWeek: getWeekIndex(date) > 0 }),
          { minHeight: weekHeight },
        ]}
      >
        <DayNumber date={date} isSelected={isToday} isToday={isToday} />
        {shownItems.map((item) => (
          <ItemLine item={item} key={item.key} />
        ))}
        {hiddenCount > 0 && (
          <ThemedText
            maxFontSizeMultiplier={1.3}
            style={styles.more}
            tone="quietText"
            variant="caption"
          >{`+${hiddenCount}`}</ThemedText>
        )}
      </Touchable>
    );
  }

  return (
    <ScrollView
      contentContainerStyle={styles.content}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {height > 0 && <LazyMonthGrid date={range.firstDate} renderDay={renderDay} />}
    </ScrollView>
  );
}

const useStyles = defineStyles((palette) => ({
  content: { paddingBottom: FLOATING_LIST_STYLE.paddingBottom },
  day: {
    gap: 2,
    justifyContent: "flex-start",
    minWidth: 0,
    paddingHorizontal: 1,
    paddingVertical: 2,
  },
  laterWeek: { borderColor: palette.hairline, borderTopWidth: 1 },
  more: { textAlign: "center" },
}));

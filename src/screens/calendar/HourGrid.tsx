import { useRef } from "react";
import { ScrollView, View } from "react-native";

import { ThemedText } from "@/components/basics/ThemedText";
import { describeSpanTimes } from "@/components/calendar/describe-item";
import { FLOATING_LIST_STYLE } from "@/components/layout/FloatingButtonArea";
import { defineStyles } from "@/hooks/use-styles";
import { useTimeContext } from "@/hooks/use-time-context";
import { type GridDrop, resolveTimedDrop } from "@/lib/calendar/grid-drag";
import { buildTimeAxis, getPosition } from "@/lib/calendar/time-axis";
import { getSpanInterval, layoutTimedItems } from "@/lib/calendar/timed-layout";
import { listDates } from "@/lib/date/calendar-date";
import { formatHour } from "@/lib/date/format";
import { toWallClock } from "@/lib/date/time-zone";

import type { GridPartProps } from "./AllDayRow";
import { DragSurface } from "./DragSurface";
import { DropPreview } from "./DropPreview";
import { GUTTER_WIDTH, HOUR_HEIGHT, toPercent } from "./grid-metrics";
import { GridBlock } from "./GridBlock";

/** The grid opens with this many hours above the current one. */
const LEAD_HOUR_COUNT = 2;

export function HourGrid({ range, items, onDrop, onShowItems }: GridPartProps) {
  const styles = useStyles();
  const timeContext = useTimeContext();
  const { now, today, timeZone } = timeContext;
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);
  const axis = buildTimeAxis(listDates(range), timeZone);
  const dayCount = axis.days.length;
  const blocksByDay = axis.days.map((day) => layoutTimedItems(items, day, dayCount === 1 ? 3 : 2));

  function scrollToNow() {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    const currentHour = Number(toWallClock(now, timeZone).time.slice(0, 2));
    scrollRef.current?.scrollTo({
      y: Math.max(0, currentHour - LEAD_HOUR_COUNT) * HOUR_HEIGHT,
      animated: false,
    });
  }

  function renderPreview({ item, span }: GridDrop) {
    return axis.days.map((day, index) => {
      const interval = getSpanInterval(span, item?.type ?? "event", day);
      if (!interval) return null;
      const frame = {
        top: interval.top * HOUR_HEIGHT,
        height: (interval.bottom - interval.top) * HOUR_HEIGHT,
        start: toPercent(index / dayCount),
        width: toPercent(1 / dayCount),
      };
      return (
        <DropPreview frame={frame} key={day.date} label={describeSpanTimes(span, timeContext)} />
      );
    });
  }

  return (
    <ScrollView
      contentContainerStyle={styles.content}
      onContentSizeChange={scrollToNow}
      ref={scrollRef}
      tabIndex={0}
    >
      {axis.hours.map((hour, row) => (
        <View key={row} style={[styles.hourRow, { top: row * HOUR_HEIGHT }]}>
          <ThemedText
            allowFontScaling={false}
            aria-hidden
            style={styles.hourLabel}
            tone="quietText"
            variant="caption"
          >
            {formatHour(hour, timeContext)}
          </ThemedText>
        </View>
      ))}
      <DragSurface
        dayCount={dayCount}
        onDrop={onDrop}
        renderPreview={renderPreview}
        resolveDrop={(origin, point) =>
          resolveTimedDrop(axis, blocksByDay, origin, point, timeZone)
        }
        rowCount={axis.hours.length}
        rowHeight={HOUR_HEIGHT}
        testID="time-grid"
      >
        {axis.days.map((day, dayIndex) => (
          <View key={dayIndex} style={styles.dayColumn}>
            {axis.hours.map(
              (_, row) =>
                !day.rows.includes(row) && (
                  <View key={row} style={[styles.missingHour, { top: row * HOUR_HEIGHT }]} />
                ),
            )}
            {blocksByDay[dayIndex]?.map(
              ({ items: blockItems, top, bottom, column, columnCount }, blockIndex) => (
                <GridBlock
                  date={day.date}
                  height={(bottom - top) * HOUR_HEIGHT}
                  isCompact={dayCount > 1}
                  items={blockItems}
                  key={blockIndex}
                  onShowItems={onShowItems}
                  position={{
                    top: top * HOUR_HEIGHT,
                    start: toPercent(column / columnCount),
                    width: toPercent(1 / columnCount),
                  }}
                />
              ),
            )}
            {day.date === today && (
              <View style={[styles.nowLine, { top: getPosition(day, now) * HOUR_HEIGHT - 1 }]} />
            )}
          </View>
        ))}
      </DragSurface>
    </ScrollView>
  );
}

const useStyles = defineStyles((palette) => ({
  content: {
    flexDirection: "row",
    paddingBottom: FLOATING_LIST_STYLE.paddingBottom,
    paddingStart: GUTTER_WIDTH,
  },
  hourRow: {
    borderBottomWidth: 1,
    borderColor: palette.hairline,
    height: HOUR_HEIGHT,
    left: 0,
    position: "absolute",
    right: 0,
  },
  hourLabel: { fontSize: 11, textAlign: "center", width: GUTTER_WIDTH },
  dayColumn: { borderColor: palette.well, borderStartWidth: 1, flex: 1 },
  missingHour: {
    backgroundColor: palette.hairline,
    height: HOUR_HEIGHT,
    opacity: 0.5,
    position: "absolute",
    width: "100%",
  },
  nowLine: {
    backgroundColor: palette.danger,
    height: 2,
    pointerEvents: "none",
    position: "absolute",
    width: "100%",
  },
}));

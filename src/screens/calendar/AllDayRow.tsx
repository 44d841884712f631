import { t } from "@lingui/core/macro";
import { View } from "react-native";

import { ThemedText } from "@/components/basics/ThemedText";
import { defineStyles } from "@/hooks/use-styles";
import { type AllDayBar, layoutAllDayItems } from "@/lib/calendar/all-day-layout";
import type { CalendarItem } from "@/lib/calendar/calendar-item";
import { type GridDrop, resolveAllDayDrop } from "@/lib/calendar/grid-drag";
import { addCalendarDays, type DateRange, listDates } from "@/lib/date/calendar-date";

import { DragSurface } from "./DragSurface";
import { DropPreview } from "./DropPreview";
import { GUTTER_WIDTH, toPercent } from "./grid-metrics";
import { GridBlock, type ShowItems } from "./GridBlock";

const MAX_LANE_COUNT = 3;

export type GridPartProps = {
  range: DateRange;
  items: CalendarItem[];
  onDrop(drop: GridDrop): void;
  onShowItems: ShowItems;
};

export function AllDayRow({ range, items, onDrop, onShowItems }: GridPartProps) {
  const styles = useStyles();
  const dayCount = listDates(range).length;
  const laneHeight = dayCount === 1 ? 48 : 26;
  const bars = layoutAllDayItems(items, range, MAX_LANE_COUNT);
  const laneCount = (bars.at(-1)?.lane ?? -1) + 1;

  function getBarPosition({ lane, firstDayIndex, lastDayIndex }: AllDayBar) {
    return {
      top: lane * laneHeight,
      start: toPercent(firstDayIndex / dayCount),
      width: toPercent((lastDayIndex - firstDayIndex + 1) / dayCount),
    };
  }

  function renderPreview({ item, span }: GridDrop) {
    const [bar] = item ? layoutAllDayItems([{ ...item, span }], range, MAX_LANE_COUNT) : [];
    return (
      item &&
      bar && (
        <DropPreview frame={{ ...getBarPosition(bar), height: laneHeight }} label={item.title} />
      )
    );
  }

  return (
    <View style={styles.row}>
      {laneCount > 0 && (
        <ThemedText
          allowFontScaling={false}
          style={styles.label}
          tone="quietText"
          variant="caption"
        >{t`All day`}</ThemedText>
      )}
      <DragSurface
        dayCount={dayCount}
        onDrop={onDrop}
        renderPreview={renderPreview}
        resolveDrop={(origin, point) => resolveAllDayDrop(bars, dayCount, origin, point)}
        rowCount={laneCount}
        rowHeight={laneHeight}
      >
        {bars.map((bar) => (
          <GridBlock
            date={addCalendarDays(range.firstDate, bar.firstDayIndex)}
            height={laneHeight}
            isCompact={dayCount > 1}
            items={bar.items}
            key={`${bar.lane} ${bar.firstDayIndex}`}
            onShowItems={onShowItems}
            position={getBarPosition(bar)}
          />
        ))}
      </DragSurface>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  row: {
    borderBottomWidth: 1,
    borderColor: palette.hairline,
    flexDirection: "row",
    paddingVertical: 2,
  },
  label: { fontSize: 11, paddingTop: 4, textAlign: "center", width: GUTTER_WIDTH },
}));

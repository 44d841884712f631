import { groupBy } from "es-toolkit";
import { StyleSheet, View } from "react-native";
import Svg, { Path, Text as SvgText } from "react-native-svg";

import { usePalette } from "@/hooks/use-styles";
import { useTimeContext } from "@/hooks/use-time-context";
import { type CalendarDate, type DateRange, listDates } from "@/lib/date/calendar-date";
import { formatDate } from "@/lib/date/format";
import { corner, font, space } from "@/theme/tokens";

import { ThemedText } from "../basics/ThemedText";

const CELL_SIZE = 10;
const ROW_HEIGHT = 14;
const LABEL_WIDTH = 32;
const WIDTH = LABEL_WIDTH + 31 * CELL_SIZE;
const HEIGHT = 12 * ROW_HEIGHT;

/** `scale` is the dot's share of its cell. Marks differ in size, so colour is not the only cue. */
type DayMark = { colour: string; scale: number; label: string };

type YearGridProps = {
  /** Twelve whole months. */
  range: DateRange;
  legend: DayMark[];
  /** Returns an element of `legend`, or nothing for an unmarked day. */
  getMark(date: CalendarDate): DayMark | undefined;
  /** The chart's text equivalent. */
  description: string;
};

export function YearGrid({ range, legend, getMark, description }: YearGridProps) {
  const palette = usePalette();
  const region = useTimeContext();
  const months = Object.values(groupBy(listDates(range), (date) => date.slice(0, 7)));
  const unmarked = { colour: palette.hairline, scale: 0.3, label: "" };
  const dots = months.flatMap((dates, row) =>
    dates.map((date, column) => ({
      mark: getMark(date) ?? unmarked,
      path: `M${LABEL_WIDTH + (column + 0.5) * CELL_SIZE} ${(row + 0.5) * ROW_HEIGHT}h0.01`,
    })),
  );

  return (
    <View accessible aria-label={description} role="img" style={styles.container}>
      <View style={styles.chart}>
        <Svg height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} width="100%">
          {months.map(([firstDate = ""], row) => (
            <SvgText
              fill={palette.quietText}
              fontFamily={font.regular}
              fontSize={11}
              key={firstDate}
              y={(row + 0.8) * ROW_HEIGHT}
            >
              {formatDate(firstDate, "monthShort", region)}
            </SvgText>
          ))}
          {/* One round-capped path per kind of mark is much cheaper than 365 shapes. */}
          {[unmarked, ...legend].map((mark) => (
            <Path
              d={dots
                .filter((dot) => dot.mark === mark)
                .map((dot) => dot.path)
                .join("")}
              key={mark.label}
              stroke={mark.colour}
              strokeLinecap="round"
              strokeWidth={mark.scale * CELL_SIZE}
            />
          ))}
        </Svg>
      </View>
      <View style={styles.legend}>
        {legend.map(({ colour, scale, label }) => (
          <View key={label} style={styles.legendItem}>
            <View
              style={[styles.legendDot, { backgroundColor: colour, width: scale * CELL_SIZE }]}
            />
            <ThemedText tone="quietText" variant="caption">
              {label}
            </ThemedText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: "center", maxWidth: 460, width: "100%" },
  chart: { aspectRatio: WIDTH / HEIGHT, width: "100%" },
  legend: { columnGap: space.md, flexDirection: "row", flexWrap: "wrap", paddingTop: space.sm },
  legendItem: { alignItems: "center", flexDirection: "row", gap: space.xs },
  legendDot: { aspectRatio: 1, borderRadius: corner.round },
});

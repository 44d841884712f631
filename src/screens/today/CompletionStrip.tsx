import { t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { ThemedText } from "@/components/basics/ThemedText";
import type { DailyCount } from "@/db/queries/task-counts";
import { usePalette } from "@/hooks/use-styles";
import { useTimeContext } from "@/hooks/use-time-context";
import { formatDate } from "@/lib/date/format";

const COLUMN_WIDTH = 22;
const BAR_WIDTH = 13;
const MAX_BAR_HEIGHT = 32;
const MIN_BAR_HEIGHT = 3;

export function CompletionStrip({ days }: { days: DailyCount[] }) {
  const palette = usePalette();
  const timeContext = useTimeContext();
  // The floor keeps a single completed task from filling the chart.
  const maxCount = Math.max(4, ...days.map((day) => day.count));
  const counts = days
    .map(({ date, count }) => `${formatDate(date, "weekdayLong", timeContext)} ${count}`)
    .join(", ");

  return (
    <View accessible aria-label={t`Tasks completed in the last 7 days: ${counts}`} role="img">
      <Svg height={MAX_BAR_HEIGHT} width={COLUMN_WIDTH * days.length}>
        {days.map(({ date, count }, index) => {
          const height = MIN_BAR_HEIGHT + (count / maxCount) * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);
          return (
            <Rect
              fill={palette.accent}
              fillOpacity={date === timeContext.today ? 1 : 0.35}
              height={height}
              key={date}
              rx={Math.min(4, height / 2)}
              width={BAR_WIDTH}
              x={index * COLUMN_WIDTH + (COLUMN_WIDTH - BAR_WIDTH) / 2}
              y={MAX_BAR_HEIGHT - height}
            />
          );
        })}
      </Svg>
      <View style={styles.labels}>
        {days.map(({ date }) => (
          <ThemedText
            key={date}
            maxFontSizeMultiplier={1.4}
            style={styles.label}
            tone="quietText"
            variant="caption"
          >
            {formatDate(date, "weekdayNarrow", timeContext)}
          </ThemedText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: "row" },
  label: { textAlign: "center", width: COLUMN_WIDTH },
});

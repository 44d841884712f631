import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { usePalette } from "@/hooks/use-styles";

import { ThemedText } from "../basics/ThemedText";

const MIN_BAR_HEIGHT = 3;
/** A bar's share of its column's width. */
const BAR_SHARE = 0.6;
/** Keeps a count of 1 from filling the chart. */
const MIN_SCALE = 4;

/** Bars in equal columns. The last one, the current period, is emphasised. */
export function BarChart({ counts, height }: { counts: number[]; height: number }) {
  const palette = usePalette();
  const maxCount = Math.max(MIN_SCALE, ...counts);
  const columnPercent = 100 / counts.length;
  return (
    <Svg aria-hidden height={height} width="100%">
      {counts.map((count, index) => {
        const barHeight = MIN_BAR_HEIGHT + (count / maxCount) * (height - MIN_BAR_HEIGHT);
        return (
          <Rect
            fill={palette.accent}
            fillOpacity={index === counts.length - 1 ? 1 : 0.4}
            height={barHeight}
            key={index}
            rx={Math.min(4, barHeight / 2)}
            width={`${columnPercent * BAR_SHARE}%`}
            x={`${columnPercent * (index + (1 - BAR_SHARE) / 2)}%`}
            y={height - barHeight}
          />
        );
      })}
    </Svg>
  );
}

/** One label beneath each bar. */
export function BarLabels({ labels }: { labels: string[] }) {
  return (
    <View style={styles.labels}>
      {labels.map((label, index) => (
        <ThemedText
          key={index}
          maxFontSizeMultiplier={1.2}
          numberOfLines={1}
          style={styles.label}
          tone="quietText"
          variant="caption"
        >
          {label}
        </ThemedText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: "row" },
  label: { flex: 1, textAlign: "center" },
});

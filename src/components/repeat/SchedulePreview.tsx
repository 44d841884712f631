import { View } from "react-native";

import { defineStyles } from "@/hooks/use-styles";
import { corner, space } from "@/theme/tokens";

import { ThemedText } from "../basics/ThemedText";

/** A schedule in plain words, over lines such as its next dates. */
export function SchedulePreview({ summary, lines }: { summary: string; lines: string[] }) {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <ThemedText tone="accent" variant="item">
        {summary}
      </ThemedText>
      {lines.map((line) => (
        <ThemedText key={line} variant="detail">
          {line}
        </ThemedText>
      ))}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  box: {
    backgroundColor: palette.tint,
    borderRadius: corner.lg,
    gap: 2,
    marginVertical: space.md,
    padding: space.md,
  },
}));

import { StyleSheet, View } from "react-native";

import type { Tone } from "@/theme/palette";
import { space } from "@/theme/tokens";

import { ThemedText } from "../basics/ThemedText";
import { Touchable } from "../basics/Touchable";

type SectionHeadingProps = {
  title: string;
  detail?: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
};

export function SectionHeading({ title, detail, tone, action }: SectionHeadingProps) {
  return (
    <View style={styles.row}>
      <View style={styles.titles}>
        <ThemedText role="heading" tone={tone} variant="section">
          {title}
        </ThemedText>
        {detail !== undefined && (
          <ThemedText tone="quietText" variant="label">
            {detail}
          </ThemedText>
        )}
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <ThemedText tone="accent" variant="label">
            {action.label}
          </ThemedText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-end", flexDirection: "row", gap: space.sm },
  titles: {
    alignItems: "baseline",
    columnGap: space.sm,
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    paddingBottom: space.xs,
    paddingTop: space.lg + space.xs,
  },
  action: { alignItems: "flex-end", justifyContent: "flex-end", paddingBottom: 6 },
});

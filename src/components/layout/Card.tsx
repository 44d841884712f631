import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { defineStyles } from "@/hooks/use-styles";
import { corner, space } from "@/theme/tokens";

import { ThemedText } from "../basics/ThemedText";

type CardProps = PropsWithChildren<{ title?: string; detail?: string }>;

export function Card({ title, detail, children }: CardProps) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {title !== undefined && (
        <View style={styles.header}>
          <ThemedText role="heading" variant="section">
            {title}
          </ThemedText>
          <ThemedText tone="quietText" variant="caption">
            {detail}
          </ThemedText>
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderColor: palette.hairline,
    borderRadius: corner.lg,
    borderWidth: 1,
    gap: space.sm,
    marginBottom: space.md,
    padding: space.md,
  },
  header: {
    alignItems: "baseline",
    columnGap: space.sm,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
  },
}));

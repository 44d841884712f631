import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/theme/tokens";

import { ThemedText } from "../basics/ThemedText";

type TitleHeaderProps = PropsWithChildren<{ title: string; subtitle?: string }>;

/** A large title over a quiet subtitle. `children` are its buttons. */
export function TitleHeader({ title, subtitle, children }: TitleHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <ThemedText maxFontSizeMultiplier={1.3} numberOfLines={3} role="heading" variant="title">
          {title}
        </ThemedText>
        {subtitle !== undefined && (
          <ThemedText maxFontSizeMultiplier={1.4} style={styles.subtitle} tone="quietText">
            {subtitle}
          </ThemedText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: "center",
    flexDirection: "row",
    paddingBottom: space.sm,
    paddingEnd: space.sm,
    paddingStart: space.lg,
  },
  titles: { flex: 1 },
  // Holds the line's height while a count loads.
  subtitle: { minHeight: 24 },
});

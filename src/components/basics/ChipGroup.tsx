import type { PropsWithChildren } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { space } from "@/theme/tokens";

const CHIP_GAP = 6;

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: PropsWithChildren) {
  return <View style={styles.group}>{children}</View>;
}

/** Chips on one line that scrolls to the edges of the screen. */
export function ChipScroller({ children }: PropsWithChildren) {
  return (
    <View>
      <ScrollView
        contentContainerStyle={styles.line}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { columnGap: CHIP_GAP, flexDirection: "row", flexWrap: "wrap" },
  line: { gap: CHIP_GAP, paddingHorizontal: space.lg },
});

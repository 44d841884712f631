import { StyleSheet, View } from "react-native";

import { space } from "@/theme/tokens";

import { ThemedText } from "../basics/ThemedText";

export function Figures({ figures }: { figures: { label: string; value: string }[] }) {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value }) => (
        <View
          accessible
          aria-label={`${label}: ${value}`}
          key={label}
          role="group"
          style={styles.figure}
        >
          <ThemedText tone="accent" variant="heading">
            {value}
          </ThemedText>
          <ThemedText tone="quietText" variant="caption">
            {label}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm, paddingBottom: space.xs },
  figure: { alignItems: "center", flexGrow: 1 },
});

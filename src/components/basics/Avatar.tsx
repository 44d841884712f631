import { StyleSheet, View } from "react-native";

import { usePalette } from "@/hooks/use-styles";
import { corner } from "@/theme/tokens";

import { ThemedText } from "./ThemedText";

type AvatarProps = { name: string; colour: string };

export function Avatar({ name, colour }: AvatarProps) {
  const [initial] = Array.from(name.toUpperCase());
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: colour }]}>
      <ThemedText allowFontScaling={false} tone="onSwatch" variant="label">
        {initial}
      </ThemedText>
    </View>
  );
}

export function ColourDot({ colour, isLarge }: { colour: string; isLarge?: boolean }) {
  const borderColor = usePalette().outline;
  return (
    <View
      style={[styles.dot, isLarge && styles.largeDot, { backgroundColor: colour, borderColor }]}
    />
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    borderRadius: corner.round,
    height: 28,
    justifyContent: "center",
    width: 28,
  },
  dot: { borderRadius: corner.round, height: 12, width: 12 },
  largeDot: { borderWidth: 1, height: 28, width: 28 },
});

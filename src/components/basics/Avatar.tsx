import { StyleSheet, View } from "react-native";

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

export function ColourDot({ colour }: Pick<AvatarProps, "colour">) {
  return <View style={[styles.dot, { backgroundColor: colour }]} />;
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
});

import { View, type ViewStyle } from "react-native";

import { ThemedText } from "@/components/basics/ThemedText";
import { defineStyles } from "@/hooks/use-styles";

export function DropPreview({
  label,
  frame,
}: {
  label: string;
  frame: Pick<ViewStyle, "top" | "height" | "start" | "width">;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.preview, frame]}>
      <ThemedText tone="onAccent" variant="caption">
        {label}
      </ThemedText>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  preview: {
    backgroundColor: palette.accent,
    borderRadius: 5,
    boxShadow: `0 4px 12px ${palette.shadow}`,
    overflow: "hidden",
    padding: 2,
    pointerEvents: "none",
    position: "absolute",
  },
}));

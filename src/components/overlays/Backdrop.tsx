import { Pressable, StyleSheet } from "react-native";
import Animated from "react-native-reanimated";

import { defineStyles } from "@/hooks/use-styles";

import { FADE } from "./transitions";

/** Screen readers skip it: each overlay has its own button for closing. */
export function Backdrop({ onPress }: { onPress(): void }) {
  const styles = useStyles();
  return (
    <Animated.View {...FADE} style={StyleSheet.absoluteFill}>
      <Pressable aria-hidden onPress={() => onPress()} style={styles.scrim} tabIndex={-1} />
    </Animated.View>
  );
}

const useStyles = defineStyles((palette) => ({
  scrim: { backgroundColor: palette.scrim, flex: 1 },
}));

import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import Animated from "react-native-reanimated";

import { defineStyles } from "@/hooks/use-styles";
import { corner, space } from "@/theme/tokens";

import { ThemedText } from "../basics/ThemedText";

import { Backdrop } from "./Backdrop";
import { FADE } from "./transitions";

type DialogFrameProps = PropsWithChildren<{
  title: string;
  buttons: ReactNode;
  onBackdropPress(): void;
}>;

export function DialogFrame({ title, buttons, onBackdropPress, children }: DialogFrameProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Backdrop onPress={onBackdropPress} />
      <Animated.View {...FADE} aria-label={title} aria-modal role="dialog" style={styles.panel}>
        <ScrollView contentContainerStyle={styles.content}>
          <ThemedText role="heading" variant="heading">
            {title}
          </ThemedText>
          {children}
          <View style={styles.buttons}>{buttons}</View>
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  container: {
    alignItems: "center",
    flex: 1,
    justifyContent: "center",
    paddingHorizontal: space.xl,
  },
  panel: {
    backgroundColor: palette.card,
    borderRadius: corner.xl,
    maxHeight: "85%",
    maxWidth: 400,
    width: "100%",
  },
  content: { gap: space.sm, padding: space.xl, paddingBottom: space.md },
  buttons: { gap: space.sm, paddingTop: space.md },
}));

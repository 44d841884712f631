import { t } from "@lingui/core/macro";
import { useEffect } from "react";
import { ScrollView, View } from "react-native";
import Animated from "react-native-reanimated";

import { useCloseOverlay } from "@/hooks/use-overlay";
import { defineStyles } from "@/hooks/use-styles";
import { corner, space } from "@/theme/tokens";

import { Backdrop } from "./Backdrop";
import { FADE } from "./transitions";
import { Button, type ButtonVariant } from "../basics/Button";
import { ThemedText } from "../basics/ThemedText";

export type DialogOptions<Value> = {
  title: string;
  message?: string;
  choices: { value: Value; label: string; variant?: ButtonVariant }[];
  cancelLabel?: string;
};

type DialogProps<Value> = DialogOptions<Value> & { onResult(value: Value | null): void };

export function Dialog<Value extends string>({
  title,
  message,
  choices,
  cancelLabel,
  onResult,
}: DialogProps<Value>) {
  const styles = useStyles();
  const closeOverlay = useCloseOverlay();

  // Closing in any way without a choice counts as Cancel.
  useEffect(() => () => onResult(null), [onResult]);

  return (
    <View style={styles.container}>
      <Backdrop onPress={closeOverlay} />
      <Animated.View {...FADE} aria-label={title} aria-modal role="dialog" style={styles.panel}>
        <ScrollView contentContainerStyle={styles.content}>
          <ThemedText role="heading" variant="heading">
            {title}
          </ThemedText>
          {message !== undefined && <ThemedText tone="quietText">{message}</ThemedText>}
          <View style={styles.buttons}>
            {choices.map(({ value, label, variant = "tinted" }) => (
              <Button
                key={value}
                label={label}
                onPress={() => {
                  onResult(value);
                  closeOverlay();
                }}
                variant={variant}
              />
            ))}
            <Button label={cancelLabel ?? t`Cancel`} onPress={closeOverlay} />
          </View>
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

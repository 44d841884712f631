import { useEffect, useEffectEvent } from "react";
import { AccessibilityInfo } from "react-native";
import Animated from "react-native-reanimated";

import { defineStyles, joinStyles } from "@/hooks/use-styles";
import type { Toast } from "@/hooks/use-toast";
import { corner, space } from "@/theme/tokens";

import { ThemedText } from "../basics/ThemedText";
import { Touchable } from "../basics/Touchable";

import { FADE } from "./transitions";

const TOAST_DURATION_MS = 5000;

type ToastCardProps = { toast: Toast; onDismiss(toast: Toast): void };

export function ToastCard({ toast, onDismiss }: ToastCardProps) {
  const styles = useStyles();
  const { message, isError, action } = toast;

  const handleTimeout = useEffectEvent(onDismiss);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => handleTimeout(toast), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <Animated.View
      {...FADE}
      role={isError ? "alert" : "status"}
      style={joinStyles(styles, "card", { error: isError })}
    >
      <ThemedText style={styles.message} tone="page" variant="detail">
        {message}
      </ThemedText>
      {action && (
        <Touchable
          onPress={() => {
            onDismiss(toast);
            action.onPress();
          }}
          style={styles.action}
        >
          <ThemedText tone="page" variant="section">
            {action.label}
          </ThemedText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = defineStyles((palette) => ({
  card: {
    alignItems: "center",
    backgroundColor: palette.text,
    borderRadius: corner.lg,
    flexDirection: "row",
    maxWidth: 480,
    width: "100%",
  },
  error: { backgroundColor: palette.danger },
  message: { flex: 1, paddingHorizontal: space.lg, paddingVertical: space.md },
  action: { paddingHorizontal: space.lg },
}));

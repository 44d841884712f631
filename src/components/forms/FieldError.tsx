import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";

import { space } from "@/theme/tokens";

import { ThemedText } from "../basics/ThemedText";

export function FieldError({ message }: { message: string | null | undefined }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <ThemedText role="alert" style={styles.message} tone="danger" variant="detail">
      {message}
    </ThemedText>
  );
}

const styles = StyleSheet.create({ message: { paddingVertical: space.xs } });

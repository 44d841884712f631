import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { defineStyles } from "@/hooks/use-styles";
import { corner, space } from "@/theme/tokens";

import { Icon, type IconName } from "../basics/Icon";
import { ThemedText } from "../basics/ThemedText";

type EmptyStateProps = PropsWithChildren<{ icon: IconName; message: string }>;

/** `children` are the buttons for the next step. */
export function EmptyState({ icon, message, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.badge}>
        <Icon name={icon} size={28} tone="accent" />
      </View>
      <ThemedText style={styles.message} tone="quietText">
        {message}
      </ThemedText>
      {children}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  container: {
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingVertical: space.xxl,
  },
  badge: {
    backgroundColor: palette.tint,
    borderRadius: corner.round,
    alignItems: "center",
    height: 60,
    justifyContent: "center",
    width: 60,
  },
  message: { textAlign: "center" },
}));

import { t } from "@lingui/core/macro";
import { useIsFocused } from "expo-router";
import { View } from "react-native";

import { useReminderStatus } from "@/hooks/use-reminder-status";
import { usePorts } from "@/hooks/use-services";
import { defineStyles } from "@/hooks/use-styles";
import { corner, space } from "@/theme/tokens";

import { Icon } from "../basics/Icon";
import { ThemedText } from "../basics/ThemedText";
import { Touchable } from "../basics/Touchable";

export function NotificationBanner() {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { notifications } = usePorts();
  const { permission, hasError, scheduledThrough } = useReminderStatus();
  const isBlocked = scheduledThrough !== null && permission?.isGranted === false;
  if (!isFocused || !(isBlocked || hasError)) return null;

  return (
    <View role="alert" style={styles.banner}>
      <Icon name="notifications-off-outline" size={20} tone="warning" />
      <ThemedText
        style={styles.message}
        variant="detail"
      >{t`Notifications are off — reminders won't alert you`}</ThemedText>
      <Touchable onPress={() => notifications.openSettings()} style={styles.button}>
        <ThemedText tone="accent" variant="label">{t`Open settings`}</ThemedText>
      </Touchable>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  banner: {
    alignItems: "center",
    backgroundColor: palette.note.yellow,
    borderRadius: corner.lg,
    flexDirection: "row",
    gap: space.sm,
    marginBottom: space.sm,
    marginHorizontal: space.lg,
    paddingHorizontal: space.md,
  },
  message: { flex: 1, paddingVertical: space.sm },
  button: { maxWidth: "40%" },
}));

import { t } from "@lingui/core/macro";
import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { defineStyles, joinStyles } from "@/hooks/use-styles";
import { space } from "@/theme/tokens";

import { Icon, type IconName } from "../basics/Icon";
import { ThemedText } from "../basics/ThemedText";
import { SwipeArea } from "../layout/SwipeArea";

type SwipeActionsProps = PropsWithChildren<{
  isChecked: boolean;
  onSwipeRight(): void;
  onSwipeLeft(): void;
}>;

function getAction(direction: number, isChecked: boolean): { icon: IconName; label: string } {
  if (direction < 0) return { icon: "trash-outline", label: t`Delete` };
  return isChecked
    ? { icon: "arrow-undo", label: t`Reopen` }
    : { icon: "checkmark", label: t`Done` };
}

export function SwipeActions({
  isChecked,
  onSwipeRight,
  onSwipeLeft,
  children,
}: SwipeActionsProps) {
  const styles = useStyles();

  function renderAction(direction: number) {
    const { icon, label } = getAction(direction, isChecked);
    return (
      <View style={joinStyles(styles, "action", { deleteAction: direction < 0 })}>
        <Icon name={icon} size={18} tone="onAccent" />
        <ThemedText tone="onAccent" variant="label">
          {label}
        </ThemedText>
      </View>
    );
  }

  return (
    <SwipeArea
      onSwipe={(direction) => (direction > 0 ? onSwipeRight() : onSwipeLeft())}
      renderUnderlay={renderAction}
      style={styles.content}
    >
      {children}
    </SwipeArea>
  );
}

const useStyles = defineStyles((palette) => ({
  content: { backgroundColor: palette.page },
  action: {
    alignItems: "center",
    backgroundColor: palette.accent,
    flexDirection: "row",
    gap: space.xs,
    inset: 0,
    paddingHorizontal: space.lg,
    position: "absolute",
  },
  deleteAction: { backgroundColor: palette.danger, justifyContent: "flex-end" },
}));

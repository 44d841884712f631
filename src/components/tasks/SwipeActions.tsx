import { t } from "@lingui/core/macro";
import { type PropsWithChildren, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { defineStyles, joinStyles } from "@/hooks/use-styles";
import { motion, space } from "@/theme/tokens";

import { Icon } from "../basics/Icon";
import { ThemedText } from "../basics/ThemedText";

const ACTIVATION_DISTANCE = 16;
const COMMIT_DISTANCE = 88;

type SwipeActionsProps = PropsWithChildren<{
  isChecked: boolean;
  onSwipeRight(): void;
  onSwipeLeft(): void;
}>;

export function SwipeActions({
  isChecked,
  onSwipeRight,
  onSwipeLeft,
  children,
}: SwipeActionsProps) {
  const styles = useStyles();
  const offset = useSharedValue(0);
  // The sign of `offset`. The action behind a row is mounted only during a swipe.
  const [direction, setDirection] = useState(0);

  const pan = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      offset.set(translationX);
      scheduleOnRN(setDirection, Math.sign(translationX));
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= COMMIT_DISTANCE) {
        scheduleOnRN(translationX > 0 ? onSwipeRight : onSwipeLeft);
      }
      offset.set(withTiming(0, { duration: motion.exitMs }, () => scheduleOnRN(setDirection, 0)));
    });
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={styles.frame}>
        {direction > 0 && (
          <View style={styles.action}>
            <Icon name={isChecked ? "arrow-undo" : "checkmark"} size={18} tone="onAccent" />
            <ThemedText tone="onAccent" variant="label">
              {isChecked ? t`Reopen` : t`Done`}
            </ThemedText>
          </View>
        )}
        {direction < 0 && (
          <View style={[styles.action, styles.deleteAction]}>
            <Icon name="trash-outline" size={18} tone="onAccent" />
            <ThemedText tone="onAccent" variant="label">{t`Delete`}</ThemedText>
          </View>
        )}
        <Animated.View style={[joinStyles(styles, "content", { swiping: direction !== 0 }), slide]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = defineStyles((palette) => ({
  frame: { overflow: "hidden" },
  content: { backgroundColor: palette.page },
  // Releasing a swipe must not count as a press on the row.
  swiping: { pointerEvents: "box-only" },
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

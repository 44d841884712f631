import { type PropsWithChildren, type ReactNode, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { motion } from "@/theme/tokens";

const ACTIVATION_DISTANCE = 16;
const COMMIT_DISTANCE = 72;

type SwipeAreaProps = PropsWithChildren<{
  /** `direction` is 1 for a swipe to the right and -1 for one to the left. */
  onSwipe(direction: number): void;
  /** Drawn behind the content, only during a swipe. */
  renderUnderlay?(direction: number): ReactNode;
  style?: StyleProp<ViewStyle>;
}>;

export function SwipeArea({ onSwipe, renderUnderlay, style, children }: SwipeAreaProps) {
  const offset = useSharedValue(0);
  const [direction, setDirection] = useState(0);

  const pan = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      offset.set(translationX);
      scheduleOnRN(setDirection, Math.sign(translationX));
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= COMMIT_DISTANCE)
        scheduleOnRN(onSwipe, Math.sign(translationX));
      offset.set(withTiming(0, { duration: motion.exitMs }, () => scheduleOnRN(setDirection, 0)));
    });
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={[styles.frame, style]}>
        {direction !== 0 && renderUnderlay?.(direction)}
        <Animated.View style={[style, slide]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

/** Fills the remaining space. A swipe to the left steps forward. */
export function SwipePager({
  onStep,
  children,
}: PropsWithChildren<{ onStep(direction: number): void }>) {
  return (
    <SwipeArea onSwipe={(direction) => onStep(-direction)} style={styles.page}>
      {children}
    </SwipeArea>
  );
}

const styles = StyleSheet.create({ frame: { overflow: "hidden" }, page: { flex: 1 } });

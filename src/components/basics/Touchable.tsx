import { useRef } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { joinStyles } from "@/hooks/use-styles";
import { size } from "@/theme/tokens";

type TouchableProps = Omit<PressableProps, "style" | "disabled" | "onPress"> & {
  /** If it returns a promise, further presses are ignored until that settles. */
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
  disabled?: boolean;
};

/** A button with the minimum touch target, a pressed state and a disabled state. */
export function Touchable({ style, disabled, role = "button", onPress, ...props }: TouchableProps) {
  const isPendingRef = useRef(false);

  async function handlePress() {
    if (isPendingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    await result.finally(() => (isPendingRef.current = false));
  }
  return (
    <Pressable
      {...props}
      disabled={disabled}
      onPress={handlePress}
      role={role}
      style={({ pressed }) => [joinStyles(styles, "target", { pressed, disabled }), style]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touchTarget, minWidth: size.touchTarget, justifyContent: "center" },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});

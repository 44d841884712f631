import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { joinStyles } from "@/hooks/use-styles";
import { size } from "@/theme/tokens";

type TouchableProps = Omit<PressableProps, "style" | "disabled"> & {
  style?: StyleProp<ViewStyle>;
  disabled?: boolean;
};

/** A button with the minimum touch target, a pressed state and a disabled state. */
export function Touchable({ style, disabled, role = "button", ...props }: TouchableProps) {
  return (
    <Pressable
      {...props}
      disabled={disabled}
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

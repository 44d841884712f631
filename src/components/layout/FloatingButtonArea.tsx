import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { defineStyles } from "@/hooks/use-styles";
import { corner, space } from "@/theme/tokens";

import { Icon, type IconName } from "../basics/Icon";
import { Touchable } from "../basics/Touchable";

const DIAMETER = 56;

/** Side margins, and a bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_LIST_STYLE = {
  paddingBottom: DIAMETER + space.xxl,
  paddingHorizontal: space.lg,
};

type FloatingButtonAreaProps = PropsWithChildren<{
  icon?: IconName;
  label: string;
  onPress(): void;
}>;

/** Fills the remaining space with `children`, and floats a button over their bottom corner. */
export function FloatingButtonArea({
  icon = "add",
  label,
  onPress,
  children,
}: FloatingButtonAreaProps) {
  const styles = useStyles();
  return (
    <View style={styles.area}>
      {children}
      <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
        <Icon name={icon} size={26} tone="onAccent" />
      </Touchable>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  area: { flex: 1 },
  button: {
    alignItems: "center",
    backgroundColor: palette.accent,
    borderRadius: corner.round,
    bottom: space.lg,
    boxShadow: `0 6px 16px ${palette.shadow}`,
    end: space.lg,
    height: DIAMETER,
    position: "absolute",
    width: DIAMETER,
  },
}));

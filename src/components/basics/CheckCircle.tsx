import { View } from "react-native";

import { defineStyles, joinStyles } from "@/hooks/use-styles";
import { corner } from "@/theme/tokens";

import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

type CheckCircleProps = {
  label: string;
  isChecked: boolean;
  isOverdue?: boolean;
  /** By default, the circle aligns with the start of its touch target. */
  isCentered?: boolean;
  onPress(): void;
};

export function CheckCircle({
  label,
  isChecked,
  isOverdue,
  isCentered,
  onPress,
}: CheckCircleProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-checked={isChecked}
      aria-label={label}
      onPress={() => onPress()}
      role="checkbox"
      style={isCentered && styles.centered}
    >
      <View style={joinStyles(styles, "circle", { overdue: isOverdue, checked: isChecked })}>
        {isChecked && <Icon name="checkmark" size={17} tone="onAccent" />}
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  circle: {
    alignItems: "center",
    borderColor: palette.accent,
    borderRadius: corner.round,
    borderWidth: 1.5,
    height: 26,
    justifyContent: "center",
    width: 26,
  },
  centered: { alignItems: "center" },
  overdue: { borderColor: palette.danger },
  checked: { backgroundColor: palette.accent, borderColor: palette.accent },
}));

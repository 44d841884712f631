import { View } from "react-native";

import { defineStyles, joinStyles } from "@/hooks/use-styles";
import { corner } from "@/theme/tokens";

import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

type CheckMarkProps = { isChecked: boolean; isOverdue?: boolean };

export function CheckMark({ isChecked, isOverdue }: CheckMarkProps) {
  const styles = useStyles();
  return (
    <View style={joinStyles(styles, "circle", { overdue: isOverdue, checked: isChecked })}>
      {isChecked && <Icon name="checkmark" size={17} tone="onAccent" />}
    </View>
  );
}

type CheckCircleProps = CheckMarkProps & { label: string; onPress(): void };

export function CheckCircle({ label, isChecked, isOverdue, onPress }: CheckCircleProps) {
  return (
    <Touchable
      aria-checked={isChecked}
      aria-label={label}
      onPress={() => onPress()}
      role="checkbox"
    >
      <CheckMark isChecked={isChecked} isOverdue={isOverdue} />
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
    marginStart: 2,
    width: 26,
  },
  overdue: { borderColor: palette.danger },
  checked: { backgroundColor: palette.accent, borderColor: palette.accent },
}));

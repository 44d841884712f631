import { View } from "react-native";

import { defineStyles, joinStyles } from "@/hooks/use-styles";
import { corner, space } from "@/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { ThemedText } from "./ThemedText";
import { Touchable } from "./Touchable";

type ChipProps = {
  label: string;
  accessibleName?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  role?: "button" | "checkbox" | "radio" | "switch";
  isSelected?: boolean;
  onPress(): void;
};

export function Chip({
  label,
  accessibleName,
  icon,
  trailingIcon,
  role = "button",
  isSelected = false,
  onPress,
}: ChipProps) {
  const styles = useStyles();
  const tone = isSelected ? "accent" : "text";
  return (
    <Touchable
      aria-checked={role === "button" ? undefined : isSelected}
      aria-label={accessibleName ?? label}
      onPress={() => onPress()}
      role={role}
      style={styles.target}
    >
      <View style={joinStyles(styles, "chip", { selected: isSelected })}>
        {icon && <Icon name={icon} size={15} tone={tone} />}
        <ThemedText numberOfLines={1} style={styles.label} tone={tone} variant="label">
          {label}
        </ThemedText>
        {trailingIcon && <Icon name={trailingIcon} size={14} tone={tone} />}
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  target: { maxWidth: 280 },
  chip: {
    alignItems: "center",
    borderColor: palette.hairline,
    borderRadius: corner.round,
    borderWidth: 1,
    flexDirection: "row",
    gap: space.xs,
    justifyContent: "center",
    minHeight: 34,
    paddingHorizontal: 10,
  },
  selected: { backgroundColor: palette.tint, borderColor: palette.accent },
  label: { flexShrink: 1 },
}));

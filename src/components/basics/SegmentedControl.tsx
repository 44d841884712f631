import { View } from "react-native";

import { defineStyles, joinStyles } from "@/hooks/use-styles";
import { corner } from "@/theme/tokens";

import { ThemedText } from "./ThemedText";
import { Touchable } from "./Touchable";

export type SegmentedControlProps<Value> = {
  label: string;
  /** `tab` switches a view, and `radio` sets a value. */
  role: "tab" | "radio";
  options: { value: NoInfer<Value>; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
};

export function SegmentedControl<Value extends string>({
  label,
  role,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View aria-label={label} role={role === "tab" ? "tablist" : "radiogroup"} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            aria-checked={role === "radio" ? isSelected : undefined}
            aria-selected={role === "tab" ? isSelected : undefined}
            key={option.value}
            onPress={() => onChange(option.value)}
            role={role}
            style={styles.target}
          >
            <View
              collapsable={false}
              style={joinStyles(styles, "segment", { selected: isSelected })}
            >
              <ThemedText
                maxFontSizeMultiplier={1.4}
                numberOfLines={1}
                tone={isSelected ? "onAccent" : "text"}
                variant="label"
              >
                {option.label}
              </ThemedText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  track: {
    backgroundColor: palette.well,
    borderColor: palette.hairline,
    borderRadius: corner.lg,
    borderWidth: 1,
    flexDirection: "row",
  },
  target: { flex: 1, marginVertical: -1, paddingHorizontal: 3, paddingVertical: 4 },
  segment: {
    alignItems: "center",
    borderRadius: corner.sm,
    justifyContent: "center",
    minHeight: 36,
  },
  selected: { backgroundColor: palette.accent },
}));

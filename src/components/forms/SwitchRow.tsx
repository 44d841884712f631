import { View } from "react-native";

import { defineStyles, joinStyles } from "@/hooks/use-styles";
import { corner } from "@/theme/tokens";

import { Touchable } from "../basics/Touchable";

import { FieldRow, type FieldRowProps } from "./FieldRow";

type SwitchRowProps = FieldRowProps & {
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
};

/** The whole row is the switch, which gives it a full-size touch target. */
export function SwitchRow({ value, disabled, onChange, ...row }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityHint={row.description}
      aria-checked={value}
      aria-label={row.label}
      disabled={disabled}
      onPress={() => onChange(!value)}
      role="switch"
      style={disabled && styles.legible}
    >
      <FieldRow {...row} isUnset={!value}>
        <View style={joinStyles(styles, "track", { trackOn: value, trackDisabled: disabled })}>
          <View style={styles.thumb} />
        </View>
      </FieldRow>
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  // The description says why the switch is disabled, so it keeps its contrast.
  legible: { opacity: 1 },
  track: {
    alignItems: "flex-start",
    backgroundColor: palette.outline,
    borderRadius: corner.round,
    padding: 3,
    width: 48,
  },
  trackOn: { alignItems: "flex-end", backgroundColor: palette.accent },
  trackDisabled: { opacity: 0.4 },
  thumb: { backgroundColor: palette.onAccent, borderRadius: corner.round, height: 22, width: 22 },
}));

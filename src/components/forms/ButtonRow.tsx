import { StyleSheet } from "react-native";

import { space } from "@/theme/tokens";

import { ThemedText } from "../basics/ThemedText";
import { Touchable } from "../basics/Touchable";

import { FieldRow, type FieldRowProps } from "./FieldRow";

type ButtonRowProps = FieldRowProps & { value?: string; onPress(): void };

export function ButtonRow({ value, onPress, ...row }: ButtonRowProps) {
  return (
    <Touchable
      aria-label={[row.label, value, row.description].filter(Boolean).join(", ")}
      onPress={() => onPress()}
    >
      <FieldRow {...row}>
        {value !== undefined && (
          <ThemedText
            numberOfLines={2}
            style={styles.value}
            tone={row.isUnset ? "quietText" : "text"}
          >
            {value}
          </ThemedText>
        )}
      </FieldRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1, fontSize: 15, paddingVertical: space.xs, textAlign: "right" },
});

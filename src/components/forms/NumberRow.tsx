import { t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";

import { IconButton } from "../basics/IconButton";

import { FieldError } from "./FieldError";
import { FieldRow } from "./FieldRow";
import { TextField } from "./TextField";

type NumberRowProps = { label: string; value: number; max: number; onChange(value: number): void };

/** A whole number from 1 to `max`. An empty field has the value 0. */
export function NumberRow({ label, value, max, onChange }: NumberRowProps) {
  return (
    <>
      <FieldRow label={label}>
        <View style={styles.stepper}>
          <IconButton
            disabled={value <= 1}
            icon="remove"
            label={t`Decrease ${label}`}
            onPress={() => onChange(value - 1)}
          />
          <TextField
            inputMode="numeric"
            isBoxed
            label={label}
            maxLength={String(max).length}
            onChangeText={(text) => onChange(Number(text.replace(/\D/g, "")))}
            placeholder=""
            selectTextOnFocus
            style={styles.input}
            value={value === 0 ? "" : String(value)}
          />
          <IconButton
            disabled={value >= max}
            icon="add"
            label={t`Increase ${label}`}
            onPress={() => onChange(value + 1)}
          />
        </View>
      </FieldRow>
      <FieldError message={value < 1 || value > max ? t`Enter a number from 1 to ${max}.` : null} />
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row" },
  input: { paddingHorizontal: 0, paddingVertical: 0, textAlign: "center", width: 60 },
});

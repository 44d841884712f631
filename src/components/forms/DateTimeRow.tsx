import { t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";

import { useViewPorts } from "@/hooks/use-services";
import type { WallClock } from "@/lib/date/time-zone";
import type { DateTimeInputProps } from "@/ports/views";
import { space } from "@/theme/tokens";

import type { IconName } from "../basics/Icon";

import { FieldRow } from "./FieldRow";

/** A row with a date picker or a time picker. */
export function PickerRow({ icon, ...input }: DateTimeInputProps & { icon?: IconName }) {
  const { DateTimeInput } = useViewPorts();
  return (
    <FieldRow
      icon={icon ?? (input.mode === "date" ? "calendar-outline" : "time-outline")}
      label={input.label}
    >
      <DateTimeInput {...input} />
    </FieldRow>
  );
}

type DateTimeRowProps = {
  label: string;
  hasTime: boolean;
  value: WallClock;
  onChange(value: WallClock): void;
};

/** A row with a date picker and, if `hasTime`, a time picker beside it. */
export function DateTimeRow({ label, hasTime, value, onChange }: DateTimeRowProps) {
  const { DateTimeInput } = useViewPorts();
  return (
    <FieldRow label={label}>
      <View style={styles.inputs}>
        <DateTimeInput
          label={t`${label} date`}
          mode="date"
          onChange={(date) => onChange({ ...value, date })}
          value={value.date}
        />
        {hasTime && (
          <DateTimeInput
            label={t`${label} time`}
            mode="time"
            onChange={(time) => onChange({ ...value, time })}
            value={value.time}
          />
        )}
      </View>
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  inputs: {
    flexDirection: "row",
    flexShrink: 1,
    flexWrap: "wrap",
    gap: space.xs,
    justifyContent: "flex-end",
    paddingVertical: space.xs,
  },
});

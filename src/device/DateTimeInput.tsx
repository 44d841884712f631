import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform } from "react-native";

import { Chip } from "@/components/basics/Chip";
import { usePalette } from "@/hooks/use-styles";
import { useTimeContext } from "@/hooks/use-time-context";
import { formatDate, formatTime } from "@/lib/date/format";
import { toWallClock } from "@/lib/date/time-zone";
import type { DateTimeInputProps } from "@/ports/views";

/** The picker runs in UTC, so that its value is a wall-clock reading with no offset applied. */
function getPickerProps({ mode, value, onChange }: DateTimeInputProps) {
  return {
    mode,
    timeZoneName: "UTC",
    value: new Date(mode === "date" ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`),
    onValueChange: (_event: unknown, picked: Date) =>
      onChange(toWallClock(picked.getTime(), "UTC")[mode]),
  };
}

function IosDateTimeInput(props: DateTimeInputProps) {
  const palette = usePalette();
  return (
    <DateTimePicker
      {...getPickerProps(props)}
      accentColor={palette.accent}
      accessibilityLabel={props.label}
      display="compact"
      themeVariant={palette.scheme}
    />
  );
}

function AndroidDateTimeInput(props: DateTimeInputProps) {
  const region = useTimeContext();
  const text =
    props.mode === "date"
      ? formatDate(props.value, "dayMonthYear", region)
      : formatTime(props.value, region);
  return (
    <Chip
      accessibleName={`${props.label}, ${text}`}
      label={text}
      onPress={() =>
        DateTimePickerAndroid.open({ ...getPickerProps(props), is24Hour: region.uses24HourClock })
      }
    />
  );
}

export const DateTimeInput = Platform.OS === "android" ? AndroidDateTimeInput : IosDateTimeInput;

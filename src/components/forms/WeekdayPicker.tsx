import { t } from "@lingui/core/macro";
import { xor } from "es-toolkit";
import { View } from "react-native";

import { defineStyles, joinStyles } from "@/hooks/use-styles";
import { useTimeContext } from "@/hooks/use-time-context";
import { listWeekdays } from "@/lib/date/calendar-date";
import { formatWeekday } from "@/lib/date/format";
import { weekdayListSchema } from "@/lib/validation/fields";
import { corner, space } from "@/theme/tokens";

import { ThemedText } from "../basics/ThemedText";
import { Touchable } from "../basics/Touchable";

import { FieldError } from "./FieldError";

type WeekdayPickerProps = {
  role?: "checkbox" | "radio";
  value: number[];
  onPress(weekday: number): void;
};

export function toggleWeekday(weekdays: number[], weekday: number): number[] {
  return xor(weekdays, [weekday]).sort();
}

export function WeekdayPicker({ role = "checkbox", value, onPress }: WeekdayPickerProps) {
  const styles = useStyles();
  const region = useTimeContext();
  return (
    <>
      <View
        aria-label={t`Days of the week`}
        role={role === "radio" ? "radiogroup" : "group"}
        style={styles.row}
      >
        {listWeekdays(region.firstWeekday).map((weekday) => {
          const isSelected = value.includes(weekday);
          return (
            <Touchable
              aria-checked={isSelected}
              aria-label={formatWeekday(weekday, "weekdayLong", region)}
              key={weekday}
              onPress={() => onPress(weekday)}
              role={role}
              style={styles.target}
            >
              <View style={joinStyles(styles, "circle", { selected: isSelected })}>
                <ThemedText
                  maxFontSizeMultiplier={1.4}
                  tone={isSelected ? "onAccent" : "text"}
                  variant="label"
                >
                  {formatWeekday(weekday, "weekdayNarrow", region)}
                </ThemedText>
              </View>
            </Touchable>
          );
        })}
      </View>
      <FieldError message={weekdayListSchema.safeParse(value).error?.issues[0]?.message} />
    </>
  );
}

const useStyles = defineStyles((palette) => ({
  // Seven touch targets need a little more than a 320-point screen's content width.
  row: { flexDirection: "row", marginHorizontal: -10, paddingVertical: space.sm },
  target: { alignItems: "center", flex: 1 },
  circle: {
    alignItems: "center",
    borderColor: palette.outline,
    borderRadius: corner.round,
    borderWidth: 1,
    height: 38,
    justifyContent: "center",
    width: 38,
  },
  selected: { backgroundColor: palette.accent, borderColor: palette.accent },
}));

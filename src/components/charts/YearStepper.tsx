import { t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";

import { useTimeContext } from "@/hooks/use-time-context";
import {
  addCalendarMonths,
  type CalendarDate,
  type DateRange,
  getMonthRange,
} from "@/lib/date/calendar-date";
import { formatDate } from "@/lib/date/format";

import { IconButton } from "../basics/IconButton";
import { ThemedText } from "../basics/ThemedText";

/** The twelve whole months that end with the month of `date`. */
export function getYearRange(date: CalendarDate): DateRange {
  const { firstDate, lastDate } = getMonthRange(date);
  return { firstDate: addCalendarMonths(firstDate, -11), lastDate };
}

export function YearStepper({
  range,
  onChange,
}: {
  range: DateRange;
  onChange(range: DateRange): void;
}) {
  const timeContext = useTimeContext();
  const stepYear = (direction: number) =>
    onChange(getYearRange(addCalendarMonths(range.lastDate, 12 * direction)));
  return (
    <View style={styles.row}>
      <IconButton icon="chevron-back" label={t`Previous year`} onPress={() => stepYear(-1)} />
      <ThemedText style={styles.label} variant="label">
        {[range.firstDate, range.lastDate]
          .map((date) => formatDate(date, "monthYear", timeContext))
          .join(" – ")}
      </ThemedText>
      <IconButton
        disabled={range.lastDate >= timeContext.today}
        icon="chevron-forward"
        label={t`Next year`}
        onPress={() => stepYear(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center", flexDirection: "row" },
  label: { flex: 1, textAlign: "center" },
});

import { t } from "@lingui/core/macro";

import { useTimeContext } from "@/hooks/use-time-context";
import {
  addCalendarMonths,
  type CalendarDate,
  type DateRange,
  getMonthRange,
} from "@/lib/date/calendar-date";
import { formatDate } from "@/lib/date/format";

import { ThemedText } from "../basics/ThemedText";
import { PeriodStepper } from "../calendar/PeriodStepper";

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
    <PeriodStepper
      isAtEnd={range.lastDate >= timeContext.today}
      nextLabel={t`Next year`}
      onStep={stepYear}
      previousLabel={t`Previous year`}
    >
      <ThemedText variant="label">
        {[range.firstDate, range.lastDate]
          .map((date) => formatDate(date, "monthYearShort", timeContext))
          .join(" – ")}
      </ThemedText>
    </PeriodStepper>
  );
}

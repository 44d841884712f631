import { useTimeContext } from "@/hooks/use-time-context";
import type { CalendarDate } from "@/lib/date/calendar-date";
import { formatDate } from "@/lib/date/format";

import { TitleHeader } from "../layout/TitleHeader";

export function DateHeader({ date }: { date: CalendarDate }) {
  const region = useTimeContext();
  return (
    <TitleHeader
      subtitle={formatDate(date, "weekdayLong", region)}
      title={formatDate(date, "dayMonthYear", region)}
    />
  );
}

import { t } from "@lingui/core/macro";

import { ThemedText } from "@/components/basics/ThemedText";
import { Gutter } from "@/components/layout/Gutter";
import { useTimeContext } from "@/hooks/use-time-context";
import type { CalendarDate } from "@/lib/date/calendar-date";
import { formatDate } from "@/lib/date/format";

/** A coming repeat is not a task yet, so a tap on one opens the current occurrence. */
export function ProjectedRepeatNotice({ date }: { date: CalendarDate }) {
  const day = formatDate(date, "short", useTimeContext());
  return (
    <Gutter>
      <ThemedText tone="quietText" variant="detail">
        {t`This is the current task. It repeats on ${day}.`}
      </ThemedText>
    </Gutter>
  );
}

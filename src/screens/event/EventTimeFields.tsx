import { t } from "@lingui/core/macro";

import { DateTimeRow } from "@/components/forms/DateTimeRow";
import { FieldError } from "@/components/forms/FieldError";
import { FieldRow } from "@/components/forms/FieldRow";
import { SwitchRow } from "@/components/forms/SwitchRow";
import { useTimeContext } from "@/hooks/use-time-context";
import { formatInstant } from "@/lib/date/format";
import type { TimeContext } from "@/lib/date/time-context";
import { changeSpanEnd, changeSpanStart, getSpanEnd, toggleAllDay } from "@/lib/events/edit-event";
import type { EventSpan } from "@/lib/events/event";
import { getSpanStart } from "@/lib/events/span";

type EventTimeFieldsProps = { span: EventSpan; error?: string; onChange(span: EventSpan): void };

function describeZone(span: EventSpan & { allDay: false }, timeContext: TimeContext): string {
  const zoneName = span.timeZone.replaceAll("_", " ");
  const localStart = formatInstant(span.startAt, timeContext);
  return t`${zoneName}. Where you are, it starts ${localStart}.`;
}

export function EventTimeFields({ span, error, onChange }: EventTimeFieldsProps) {
  const timeContext = useTimeContext();
  const { timeZone } = timeContext;
  return (
    <>
      <SwitchRow
        icon="sunny-outline"
        label={t`All day`}
        onChange={() => onChange(toggleAllDay(span, timeZone))}
        value={span.allDay}
      />
      <DateTimeRow
        hasTime={!span.allDay}
        label={t`Start`}
        onChange={(start) => onChange(changeSpanStart(span, start))}
        value={getSpanStart(span)}
      />
      <DateTimeRow
        hasTime={!span.allDay}
        label={t`End`}
        onChange={(end) => onChange(changeSpanEnd(span, end))}
        value={getSpanEnd(span)}
      />
      <FieldError message={error} />
      {!span.allDay && span.timeZone !== timeZone && (
        <FieldRow
          description={describeZone(span, timeContext)}
          icon="globe-outline"
          label={t`Time zone`}
        />
      )}
    </>
  );
}

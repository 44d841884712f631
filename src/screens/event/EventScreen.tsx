import { t } from "@lingui/core/macro";
import { useState } from "react";

import { ItemFallback } from "@/components/layout/ItemFallback";
import { useNewId } from "@/hooks/use-services";
import { useTimeContext } from "@/hooks/use-time-context";
import type { CalendarDate } from "@/lib/date/calendar-date";
import { suggestStart } from "@/lib/date/time-context";
import type { Instant } from "@/lib/date/time-zone";
import { createTimedSpan } from "@/lib/events/edit-event";
import { getSpanStart } from "@/lib/events/span";
import { useGetEventOccurrenceQuery } from "@/store/calendar-api";
import { SWATCHES } from "@/theme/palette";

import { EventForm } from "./EventForm";

export function NewEventScreen({
  date,
  startAt,
}: {
  date: CalendarDate | null;
  startAt?: Instant;
}) {
  const id = useNewId();
  const timeContext = useTimeContext();
  const [span] = useState(
    createTimedSpan(
      startAt ?? suggestStart(date ?? timeContext.today, timeContext),
      timeContext.timeZone,
    ),
  );
  return (
    <EventForm
      date={getSpanStart(span).date}
      isNew
      saved={{ id, title: "", notes: "", colour: SWATCHES.blue, span, rule: null, reminders: [] }}
    />
  );
}

export function EventScreen({ id, date }: { id: string; date: CalendarDate | null }) {
  const query = useGetEventOccurrenceQuery({ id, date });
  const occurrence = query.currentData;
  if (!occurrence) return <ItemFallback query={query} title={t`Event`} />;
  return <EventForm date={occurrence.date} key={`${id} ${date}`} saved={occurrence.draft} />;
}

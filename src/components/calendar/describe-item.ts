import { t } from "@lingui/core/macro";

import { type CalendarItem, getCalendarItemPath } from "@/lib/calendar/calendar-item";
import { formatInstantTime } from "@/lib/date/format";
import { getDayStart } from "@/lib/date/time-zone";
import type { EventSpan } from "@/lib/events/event";
import type { Region } from "@/ports/clock";

import type { AgendaItem } from "../layout/Agenda";

export function describeSpanTimes(span: EventSpan, region: Region): string {
  if (span.allDay) return t`All day`;
  const startTime = formatInstantTime(span.startAt, region);
  return span.endAt === span.startAt
    ? startTime
    : `${startTime} – ${formatInstantTime(span.endAt, region)}`;
}

export function describeItemKind(item: CalendarItem): string {
  if (item.type !== "task") return item.type === "event" ? t`Event` : t`Goal`;
  return { open: t`Task`, completed: t`Completed task`, projected: t`Coming repeat` }[item.status];
}

export function toEventAgendaItem(item: CalendarItem, date: string, region: Region): AgendaItem {
  const { key, title, span } = item;
  // An event that began on an earlier day starts this one at midnight.
  const startAt = span.allDay ? null : Math.max(span.startAt, getDayStart(date, region.timeZone));
  return {
    key,
    title,
    startAt,
    icon: "calendar-outline",
    kindLabel: t`Event`,
    href: getCalendarItemPath(item),
  };
}

import { t } from "@lingui/core/macro";
import { differenceBy } from "es-toolkit";

import { ThemedText } from "@/components/basics/ThemedText";
import { toEventAgendaItem } from "@/components/calendar/describe-item";
import { Agenda, type AgendaItem } from "@/components/layout/Agenda";
import { LoadFailure } from "@/components/layout/LoadFailure";
import { SectionHeading } from "@/components/layout/SectionHeading";
import { useTimeContext } from "@/hooks/use-time-context";
import { formatInstantTime } from "@/lib/date/format";
import { getReminderPath } from "@/lib/reminders/notification";
import { useListEventsQuery } from "@/store/calendar-api";
import { useListTodayRemindersQuery } from "@/store/reminders-api";

export function TodayAgenda() {
  const timeContext = useTimeContext();
  const { now, today } = timeContext;
  const reminderQuery = useListTodayRemindersQuery();
  const eventQuery = useListEventsQuery({ firstDate: today, lastDate: today });
  if (!reminderQuery.data) return <LoadFailure query={reminderQuery} />;
  if (!eventQuery.data) return <LoadFailure query={eventQuery} />;

  const { firings } = reminderQuery.data;
  const eventItems = eventQuery.data.map((event): AgendaItem => {
    const item = toEventAgendaItem(event, today, timeContext);
    const times = firings
      .filter(({ payload }) => getReminderPath(payload) === item.href)
      .map(({ fireAt }) => formatInstantTime(fireAt, timeContext))
      .join(", ");
    return {
      ...item,
      detail: times === "" ? undefined : t`Reminder at ${times}`,
      isOver: !event.span.allDay && event.span.endAt <= now,
    };
  });
  const reminderItems = firings.map(({ fireAt, title, payload }): AgendaItem => ({
    key: `${payload.reminderId} ${fireAt}`,
    startAt: fireAt,
    title,
    icon: "notifications-outline",
    kindLabel: t`Reminder`,
    href: getReminderPath(payload),
    isOver: fireAt <= now,
  }));
  const items = [...eventItems, ...differenceBy(reminderItems, eventItems, ({ href }) => href)];
  return (
    <>
      <SectionHeading title={t`Events and reminders`} />
      <Agenda items={items} />
      {items.length === 0 && (
        <ThemedText
          tone="quietText"
          variant="detail"
        >{t`No events or reminders today.`}</ThemedText>
      )}
      {reminderQuery.data.hasMore && (
        <ThemedText
          tone="quietText"
          variant="detail"
        >{t`More reminders follow later today.`}</ThemedText>
      )}
    </>
  );
}

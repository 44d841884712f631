import { t } from "@lingui/core/macro";

import { ThemedText } from "@/components/basics/ThemedText";
import { type AgendaItem, AgendaRow } from "@/components/layout/AgendaRow";
import { LoadFailure } from "@/components/layout/LoadFailure";
import { SectionHeading } from "@/components/layout/SectionHeading";
import { useTimeContext } from "@/hooks/use-time-context";
import { formatInstantTime } from "@/lib/date/format";
import { getReminderPath } from "@/lib/reminders/notification";
import { useListTodayRemindersQuery } from "@/store/reminders-api";

export function TodayAgenda() {
  const timeContext = useTimeContext();
  const reminderQuery = useListTodayRemindersQuery();
  if (!reminderQuery.data) return <LoadFailure query={reminderQuery} />;

  const items = reminderQuery.data.firings.map(({ fireAt, title, payload }): AgendaItem => ({
    key: `${payload.reminderId} ${fireAt}`,
    time: formatInstantTime(fireAt, timeContext),
    title,
    icon: "notifications-outline",
    kindLabel: t`Reminder`,
    href: getReminderPath(payload),
  }));
  return (
    <>
      <SectionHeading title={t`Events and reminders`} />
      {items.map((item) => (
        <AgendaRow item={item} key={item.key} />
      ))}
      {items.length === 0 && (
        <ThemedText
          tone="quietText"
          variant="detail"
        >{t`No events or reminders ahead today.`}</ThemedText>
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

import { plural, t } from "@lingui/core/macro";
import { router } from "expo-router";

import { Chip } from "@/components/basics/Chip";
import { ChipGroup } from "@/components/basics/ChipGroup";
import { toEventAgendaItem } from "@/components/calendar/describe-item";
import { Figures } from "@/components/charts/Figures";
import { Agenda, type AgendaItem } from "@/components/layout/Agenda";
import { Card } from "@/components/layout/Card";
import { LoadFailure } from "@/components/layout/LoadFailure";
import { SectionHeading } from "@/components/layout/SectionHeading";
import { useTimeContext } from "@/hooks/use-time-context";
import type { CalendarDate } from "@/lib/date/calendar-date";
import { useGetDayActivityQuery } from "@/store/review-api";

export function DayActivity({ date }: { date: CalendarDate }) {
  const region = useTimeContext();
  const query = useGetDayActivityQuery(date);
  if (!query.data || query.isError) return <LoadFailure query={query} />;

  const { events, completedTasks, checkedHabits } = query.data;
  const taskItems = completedTasks.map(({ id, title, completedAt }): AgendaItem => ({
    key: id,
    title,
    startAt: completedAt,
    icon: "checkmark-circle",
    kindLabel: t`Completed task`,
    href: `/task/${id}`,
  }));
  const items = [...events.map((event) => toEventAgendaItem(event, date, region)), ...taskItems];
  return (
    <>
      <Card>
        <Figures
          figures={[
            {
              label: plural(events.length, { one: "Event", other: "Events" }),
              value: String(events.length),
            },
            {
              label: plural(completedTasks.length, {
                one: "Task finished",
                other: "Tasks finished",
              }),
              value: String(completedTasks.length),
            },
            {
              label: plural(checkedHabits.length, {
                one: "Habit checked",
                other: "Habits checked",
              }),
              value: String(checkedHabits.length),
            },
          ]}
        />
      </Card>
      <Agenda items={items} />
      {checkedHabits.length > 0 && <SectionHeading title={t`Habits`} />}
      <ChipGroup>
        {checkedHabits.map(({ id, name }) => (
          <Chip
            icon="checkmark"
            isSelected
            key={id}
            label={name}
            onPress={() => router.navigate(`/habit/${id}`)}
          />
        ))}
      </ChipGroup>
    </>
  );
}

import { t } from "@lingui/core/macro";
import { router } from "expo-router";

import { IconButton } from "@/components/basics/IconButton";
import { DateHeader } from "@/components/calendar/DateHeader";
import { UnlockDiaryRow } from "@/components/diary-lock/UnlockDiaryRow";
import { useIsDiaryOpen } from "@/components/diary-lock/use-diary-lock";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { SectionHeading } from "@/components/layout/SectionHeading";
import { TopBar } from "@/components/layout/TopBar";
import { addCalendarDays, type CalendarDate } from "@/lib/date/calendar-date";

import { DayActivity } from "./DayActivity";
import { DayEntries } from "./DayEntries";

export function DayScreen({ date }: { date: CalendarDate }) {
  const isDiaryOpen = useIsDiaryOpen();
  const stepDate = (direction: number) =>
    router.setParams({ date: addCalendarDays(date, direction) });
  return (
    <Screen>
      <TopBar>
        <IconButton icon="arrow-back" label={t`Previous day`} onPress={() => stepDate(-1)} />
        <IconButton icon="arrow-forward" label={t`Next day`} onPress={() => stepDate(1)} />
      </TopBar>
      <DateHeader date={date} />
      <ScrollBody>
        <DayActivity date={date} />
        <SectionHeading title={t`Diary`} />
        {isDiaryOpen ? <DayEntries date={date} /> : <UnlockDiaryRow />}
      </ScrollBody>
    </Screen>
  );
}

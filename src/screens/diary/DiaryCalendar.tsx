import { plural, t } from "@lingui/core/macro";
import { router } from "expo-router";
import { ScrollView, StyleSheet, View } from "react-native";

import { Button } from "@/components/basics/Button";
import { ThemedText } from "@/components/basics/ThemedText";
import { Touchable } from "@/components/basics/Touchable";
import { DateSheet } from "@/components/calendar/DateSheet";
import { DayNumber } from "@/components/calendar/DayNumber";
import { LazyMonthGrid } from "@/components/calendar/LazyMonthGrid";
import { PeriodStepper } from "@/components/calendar/PeriodStepper";
import { FLOATING_LIST_STYLE } from "@/components/layout/FloatingButtonArea";
import { LoadFailure } from "@/components/layout/LoadFailure";
import { SectionHeading } from "@/components/layout/SectionHeading";
import { useOverlay } from "@/hooks/use-overlay";
import { usePalette } from "@/hooks/use-styles";
import { useTimeContext } from "@/hooks/use-time-context";
import { addCalendarMonths, type CalendarDate, getMonthRange } from "@/lib/date/calendar-date";
import { formatDate, formatDayHeading } from "@/lib/date/format";
import { useListDiaryDaysQuery, useListEntriesOnQuery } from "@/store/diary-api";
import { corner } from "@/theme/tokens";

import { EntryRow } from "./EntryRow";

type DiaryCalendarProps = { selectedDate: CalendarDate; onSelect(date: CalendarDate): void };

export function DiaryCalendar({ selectedDate, onSelect }: DiaryCalendarProps) {
  const palette = usePalette();
  const timeContext = useTimeContext();
  const openOverlay = useOverlay();
  const { data: days } = useListDiaryDaysQuery(getMonthRange(selectedDate));
  const entryQuery = useListEntriesOnQuery([selectedDate]);

  function renderDay(date: CalendarDate) {
    const entryCount = days?.find((day) => day.date === date)?.entryCount ?? 0;
    return (
      <Touchable
        aria-label={`${formatDayHeading(date, timeContext)}, ${plural(entryCount, { one: "# entry", other: "# entries" })}`}
        onPress={() => onSelect(date)}
        style={styles.day}
      >
        <DayNumber
          date={date}
          isSelected={date === selectedDate}
          isToday={date === timeContext.today}
        />
        <View
          collapsable={false}
          style={[styles.dot, entryCount > 0 && { backgroundColor: palette.accent }]}
        />
      </Touchable>
    );
  }

  return (
    <ScrollView contentContainerStyle={FLOATING_LIST_STYLE}>
      <PeriodStepper
        nextLabel={t`Next month`}
        onStep={(direction) => onSelect(addCalendarMonths(selectedDate, direction))}
        previousLabel={t`Previous month`}
      >
        <Button
          label={formatDate(selectedDate, "monthYear", timeContext)}
          onPress={() =>
            openOverlay(
              <DateSheet onChange={onSelect} title={t`Go to date`} value={selectedDate} />,
            )
          }
        />
      </PeriodStepper>
      <LazyMonthGrid date={selectedDate} renderDay={renderDay} />
      <SectionHeading
        action={{
          label: t`See the whole day`,
          onPress: () => router.navigate(`/day/${selectedDate}`),
        }}
        title={formatDayHeading(selectedDate, timeContext)}
      />
      <LoadFailure query={entryQuery} />
      {entryQuery.currentData?.map((entry) => (
        <EntryRow entry={entry} key={entry.id} />
      ))}
      {entryQuery.currentData?.length === 0 && (
        <ThemedText
          tone="quietText"
          variant="detail"
        >{t`No entries on this day. Tap the pen to write one.`}</ThemedText>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  day: { alignItems: "center", gap: 2, minHeight: 46, minWidth: 0 },
  dot: { borderRadius: corner.round, height: 5, width: 5 },
});

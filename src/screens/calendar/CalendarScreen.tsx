import { t } from "@lingui/core/macro";
import { router } from "expo-router";

import { IconButton } from "@/components/basics/IconButton";
import { DayPageButton } from "@/components/calendar/DayPageButton";
import { FloatingButtonArea } from "@/components/layout/FloatingButtonArea";
import { LoadFailure } from "@/components/layout/LoadFailure";
import { Screen } from "@/components/layout/Screen";
import { SwipePager } from "@/components/layout/SwipeArea";
import { TabHeader } from "@/components/layout/TabHeader";
import { ViewSwitcher } from "@/components/layout/ViewSwitcher";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { useTimeContext } from "@/hooks/use-time-context";
import {
  type CalendarView,
  describePeriod,
  getPeriodRange,
  stepPeriod,
} from "@/lib/calendar/period";
import type { CalendarDate } from "@/lib/date/calendar-date";
import { useListCalendarItemsQuery } from "@/store/calendar-api";
import { calendarViewChanged } from "@/store/view-slice";

import { MonthView } from "./MonthView";
import { TaskTray } from "./TaskTray";
import { TimeGrid } from "./TimeGrid";
import { WeekdayStrip } from "./WeekdayStrip";

export function CalendarScreen() {
  const dispatch = useAppDispatch();
  const timeContext = useTimeContext();
  const { mode, date: selectedDate } = useAppSelector((state) => state.view.calendar);
  const date = selectedDate ?? timeContext.today;
  const range = getPeriodRange(mode, date, timeContext.firstWeekday);
  const query = useListCalendarItemsQuery({ range, includesCompleted: mode === "day" });
  const items = query.currentData ?? [];

  const changeView = (changes: Partial<CalendarView>) => dispatch(calendarViewChanged(changes));
  const stepDate = (direction: number) => changeView({ date: stepPeriod(mode, date, direction) });
  const openDay = (day: CalendarDate) => changeView({ mode: "day", date: day });

  return (
    <Screen isTab>
      <TabHeader
        hidesCommonButtons
        subtitle={describePeriod(mode, range, timeContext)}
        title={t`Calendar`}
      >
        <IconButton icon="chevron-back" label={t`Previous`} onPress={() => stepDate(-1)} />
        <IconButton
          icon="today-outline"
          label={t`Go to today`}
          onPress={() => changeView({ date: null })}
        />
        <IconButton icon="chevron-forward" label={t`Next`} onPress={() => stepDate(1)} />
      </TabHeader>
      <ViewSwitcher
        label={t`Calendar view`}
        onChange={(nextMode) => changeView({ mode: nextMode })}
        options={[
          { value: "day", label: t`Day` },
          { value: "week", label: t`Week` },
          { value: "month", label: t`Month` },
        ]}
        value={mode}
      />
      <LoadFailure query={query} />
      <FloatingButtonArea
        label={t`New event`}
        onPress={() => router.navigate(`/event/new?date=${date}`)}
      >
        <SwipePager onStep={stepDate}>
          {mode === "month" ? (
            <MonthView items={items} onSelect={openDay} range={range} />
          ) : (
            <>
              <WeekdayStrip
                date={date}
                onSelect={openDay}
                selectedDate={mode === "day" ? date : timeContext.today}
              >
                {mode === "day" && <DayPageButton date={date} />}
              </WeekdayStrip>
              <TimeGrid items={items} range={range} />
            </>
          )}
        </SwipePager>
      </FloatingButtonArea>
      {mode === "day" && <TaskTray date={date} />}
    </Screen>
  );
}

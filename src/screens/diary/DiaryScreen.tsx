import { plural, t } from "@lingui/core/macro";
import { router } from "expo-router";
import { useEffect, useState } from "react";

import { IconButton } from "@/components/basics/IconButton";
import { DiaryGuard } from "@/components/diary-lock/DiaryGuard";
import { useDiaryLockState } from "@/components/diary-lock/use-diary-lock";
import { FloatingButtonArea } from "@/components/layout/FloatingButtonArea";
import { Screen } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/TabHeader";
import { ViewSwitcher } from "@/components/layout/ViewSwitcher";
import { useFocusCount } from "@/hooks/use-focus-count";
import { useServices } from "@/hooks/use-services";
import { useTimeContext } from "@/hooks/use-time-context";
import type { CalendarDate } from "@/lib/date/calendar-date";
import { useCountEntriesQuery } from "@/store/diary-api";

import { DiaryCalendar } from "./DiaryCalendar";
import { EntryList } from "./EntryList";
import { Insights } from "./Insights";

function OpenDiary({ onLock }: { onLock(): void }) {
  const { today } = useTimeContext();
  const { data: entryCount } = useCountEntriesQuery();
  const isUnlocked = useDiaryLockState() === "unlocked";
  const [view, setView] = useState<"entries" | "calendar" | "insights">("entries");
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);
  const calendarDate = selectedDate ?? today;

  return (
    <Screen isTab>
      <TabHeader
        subtitle={
          entryCount === undefined ? "" : plural(entryCount, { one: "# entry", other: "# entries" })
        }
        title={t`Diary`}
      >
        {isUnlocked && (
          <IconButton icon="lock-open-outline" label={t`Lock diary`} onPress={onLock} />
        )}
      </TabHeader>
      <ViewSwitcher
        label={t`Diary view`}
        onChange={setView}
        options={[
          { value: "entries", label: t`Entries` },
          { value: "calendar", label: t`Calendar` },
          { value: "insights", label: t`Insights` },
        ]}
        value={view}
      />
      <FloatingButtonArea
        icon="create-outline"
        label={t`New entry`}
        onPress={() =>
          router.navigate(`/entry/new?date=${view === "calendar" ? calendarDate : today}`)
        }
      >
        {view === "entries" && <EntryList />}
        {view === "calendar" && (
          <DiaryCalendar onSelect={setSelectedDate} selectedDate={calendarDate} />
        )}
        {view === "insights" && <Insights />}
      </FloatingButtonArea>
    </Screen>
  );
}

export function DiaryScreen() {
  const { diaryGate } = useServices();
  const focusCount = useFocusCount();
  // After the user locks the diary, the prompt waits for their next visit to the tab.
  const [lockedAtFocusCount, setLockedAtFocusCount] = useState<number | null>(null);

  useEffect(
    () =>
      diaryGate.subscribe((state) => {
        if (state === "unlocked") setLockedAtFocusCount(null);
      }),
    [diaryGate],
  );

  function lockDiary() {
    setLockedAtFocusCount(focusCount);
    diaryGate.lockDiary();
  }

  return (
    <DiaryGuard isTab skipsPrompt={lockedAtFocusCount === focusCount}>
      <OpenDiary onLock={lockDiary} />
    </DiaryGuard>
  );
}

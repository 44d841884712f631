import { t } from "@lingui/core/macro";
import { useState } from "react";

import { DiaryGuard } from "@/components/diary-lock/DiaryGuard";
import { useIsDiaryOpen } from "@/components/diary-lock/use-diary-lock";
import { ItemFallback } from "@/components/layout/ItemFallback";
import { useNewId } from "@/hooks/use-services";
import type { CalendarDate } from "@/lib/date/calendar-date";
import { useListEntriesOnQuery } from "@/store/diary-api";

import { EditEntryScreen } from "./EditEntryScreen";

/** Edits the latest entry of `date`, or starts one. The evening reminder opens it. */
export function DayEntryScreen({ date }: { date: CalendarDate }) {
  const newId = useNewId();
  const isDiaryOpen = useIsDiaryOpen();
  // Chosen once, because editing changes the day's entries.
  const [id, setId] = useState<string | null>(null);
  const query = useListEntriesOnQuery([date], { skip: !isDiaryOpen || id !== null });
  if (id === null && query.currentData) setId(query.currentData[0]?.id ?? newId);

  if (id !== null) return <EditEntryScreen id={id} newEntryDate={date} />;
  return (
    <DiaryGuard>
      <ItemFallback query={query} title={t`Diary`} />
    </DiaryGuard>
  );
}

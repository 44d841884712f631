import { t } from "@lingui/core/macro";
import { useId, useState } from "react";

import { DiaryGuard } from "@/components/diary-lock/DiaryGuard";
import { ItemFallback } from "@/components/layout/ItemFallback";
import { useFocusCount } from "@/hooks/use-focus-count";
import { useNewId } from "@/hooks/use-services";
import { useTimeContext } from "@/hooks/use-time-context";
import type { CalendarDate } from "@/lib/date/calendar-date";
import { useReadEntryDraftQuery } from "@/store/diary-api";

import { EntryEditor } from "./EntryEditor";

type EditEntryScreenProps = {
  id: string;
  /** If the entry does not exist, it is created on this date. */
  newEntryDate?: CalendarDate;
};

function EntryLoader({ id, newEntryDate }: EditEntryScreenProps) {
  const [emptyDraft] = useState(
    newEntryDate ? { id, date: newEntryDate, bodyHtml: "", mood: null } : null,
  );
  const query = useReadEntryDraftQuery({ id, emptyDraft, readKey: useId() });
  const entry = query.currentData;
  if (!entry) return <ItemFallback query={query} title={t`Diary`} />;
  return <EntryEditor initialDraft={entry} isNew={newEntryDate !== undefined} />;
}

export function EditEntryScreen(props: EditEntryScreenProps) {
  const focusCount = useFocusCount();
  return (
    <DiaryGuard>
      <EntryLoader {...props} key={`${props.id} ${focusCount}`} />
    </DiaryGuard>
  );
}

/** The id lives outside the guard, so that the entry reopens after a lock and an unlock. */
export function NewEntryScreen({ date }: { date: CalendarDate | null }) {
  const { today } = useTimeContext();
  return <EditEntryScreen id={useNewId()} newEntryDate={date ?? today} />;
}

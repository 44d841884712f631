import { t } from "@lingui/core/macro";
import { router } from "expo-router";

import { Button } from "@/components/basics/Button";
import { EntryContent } from "@/components/diary/EntryContent";
import { Card } from "@/components/layout/Card";
import { LoadFailure } from "@/components/layout/LoadFailure";
import type { CalendarDate } from "@/lib/date/calendar-date";
import { useGetEntryQuery, useListEntriesOnQuery } from "@/store/diary-api";

function EntryCard({ id }: { id: string }) {
  const { currentData: entry } = useGetEntryQuery(id);
  if (!entry) return null;
  return (
    <Card>
      <EntryContent entry={entry} />
      <Button
        icon="create-outline"
        label={t`Edit entry`}
        onPress={() => router.navigate(`/entry/edit/${id}`)}
      />
    </Card>
  );
}

export function DayEntries({ date }: { date: CalendarDate }) {
  const query = useListEntriesOnQuery([date]);
  return (
    <>
      <LoadFailure query={query} />
      {query.currentData?.toReversed().map(({ id }) => (
        <EntryCard id={id} key={id} />
      ))}
      {query.currentData?.length === 0 && (
        <Button
          icon="create-outline"
          label={t`Write about this day`}
          onPress={() => router.navigate(`/entry/new?date=${date}`)}
          variant="tinted"
        />
      )}
    </>
  );
}

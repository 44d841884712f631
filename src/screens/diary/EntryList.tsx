import { t } from "@lingui/core/macro";
import { FlashList } from "@shopify/flash-list";

import { EmptyState } from "@/components/layout/EmptyState";
import { FLOATING_LIST_STYLE } from "@/components/layout/FloatingButtonArea";
import { LoadFailure } from "@/components/layout/LoadFailure";
import { getPagingProps, listLoadedItems } from "@/components/layout/paged-query";
import { SectionHeading } from "@/components/layout/SectionHeading";
import { useTimeContext } from "@/hooks/use-time-context";
import { formatDate } from "@/lib/date/format";
import { useListEntriesInfiniteQuery } from "@/store/diary-api";

import { EntryRow } from "./EntryRow";
import { MoodChart } from "./MoodChart";
import { OnThisDay, useAnniversaryQuery } from "./OnThisDay";

export function EntryList() {
  const region = useTimeContext();
  const query = useListEntriesInfiniteQuery();
  // The list waits for its header, which would otherwise push it down.
  const { isLoading: isHeaderLoading } = useAnniversaryQuery();
  const entries = listLoadedItems(query.data);
  const rows = entries.map((entry, index) => ({
    entry,
    startsMonth: entry.date.slice(0, 7) !== entries[index - 1]?.date.slice(0, 7),
  }));

  if (!query.data || isHeaderLoading) return <LoadFailure query={query} />;
  if (rows.length === 0)
    return (
      <EmptyState
        icon="book-outline"
        message={t`No entries yet. Tap the pen to write about today.`}
      />
    );
  return (
    <FlashList
      {...getPagingProps(query)}
      contentContainerStyle={FLOATING_LIST_STYLE}
      data={rows}
      keyExtractor={({ entry }) => entry.id}
      ListHeaderComponent={
        <>
          <MoodChart />
          <OnThisDay />
        </>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item: { entry, startsMonth } }) => (
        <>
          {startsMonth && <SectionHeading title={formatDate(entry.date, "monthYear", region)} />}
          <EntryRow entry={entry} />
        </>
      )}
    />
  );
}

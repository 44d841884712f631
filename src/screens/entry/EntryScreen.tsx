import { t } from "@lingui/core/macro";
import { router } from "expo-router";

import { IconButton } from "@/components/basics/IconButton";
import { DateHeader } from "@/components/calendar/DateHeader";
import { DayPageButton } from "@/components/calendar/DayPageButton";
import { EntryContent } from "@/components/diary/EntryContent";
import { DiaryGuard } from "@/components/diary-lock/DiaryGuard";
import { ItemFallback } from "@/components/layout/ItemFallback";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { TopBar } from "@/components/layout/TopBar";
import { useDeleteItem } from "@/hooks/use-delete-item";
import { navigateBack } from "@/hooks/use-screen-exit";
import { useGetEntryQuery } from "@/store/diary-api";

function EntryReader({ id }: { id: string }) {
  const deleteItem = useDeleteItem();
  const query = useGetEntryQuery(id);
  const entry = query.currentData;
  if (!entry) return <ItemFallback query={query} title={t`Diary`} />;

  async function deleteEntry() {
    // The toast outlives the screen, so it must not quote the entry.
    if (await deleteItem({ type: "diary", id }, t`Diary entry`)) navigateBack();
  }

  return (
    <Screen>
      <TopBar>
        <DayPageButton date={entry.date} />
        <IconButton icon="trash-outline" label={t`Delete entry`} onPress={deleteEntry} />
        <IconButton
          icon="create-outline"
          label={t`Edit entry`}
          onPress={() => router.navigate(`/entry/edit/${id}`)}
          variant="filled"
        />
      </TopBar>
      <DateHeader date={entry.date} />
      <ScrollBody>
        <EntryContent entry={entry} />
      </ScrollBody>
    </Screen>
  );
}

export function EntryScreen({ id }: { id: string }) {
  return (
    <DiaryGuard>
      <EntryReader id={id} />
    </DiaryGuard>
  );
}

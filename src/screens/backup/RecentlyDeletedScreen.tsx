import { t } from "@lingui/core/macro";
import { FlashList } from "@shopify/flash-list";
import { StyleSheet } from "react-native";

import { UnlockDiaryRow } from "@/components/diary-lock/UnlockDiaryRow";
import { useIsDiaryOpen } from "@/components/diary-lock/use-diary-lock";
import { EmptyState } from "@/components/layout/EmptyState";
import { LoadFailure } from "@/components/layout/LoadFailure";
import { getPagingProps, listLoadedItems } from "@/components/layout/paged-query";
import { Screen } from "@/components/layout/Screen";
import { TitleHeader } from "@/components/layout/TitleHeader";
import { TopBar } from "@/components/layout/TopBar";
import { DELETED_ITEM_RETENTION_DAYS } from "@/lib/items/item";
import {
  useListDeletedItemsInfiniteQuery,
  useListDeletedItemsWithDiaryInfiniteQuery,
} from "@/store/trash-api";
import { space } from "@/theme/tokens";

import { DeletedItemRow } from "./DeletedItemRow";

export function RecentlyDeletedScreen() {
  const isDiaryOpen = useIsDiaryOpen();
  const queryWithDiary = useListDeletedItemsWithDiaryInfiniteQuery(undefined, {
    skip: !isDiaryOpen,
  });
  const queryWithoutDiary = useListDeletedItemsInfiniteQuery(undefined, { skip: isDiaryOpen });
  const query = isDiaryOpen ? queryWithDiary : queryWithoutDiary;
  return (
    <Screen>
      <TopBar />
      <TitleHeader
        subtitle={t`Kept for ${DELETED_ITEM_RETENTION_DAYS} days`}
        title={t`Recently deleted`}
      />
      <LoadFailure query={query} />
      <FlashList
        contentContainerStyle={styles.list}
        data={listLoadedItems(query.data)}
        // Locking unmounts the rows, which closes a confirmation that quotes an entry.
        key={String(isDiaryOpen)}
        keyExtractor={(item) => item.id}
        ListEmptyComponent={
          query.data && (
            <EmptyState
              icon="trash-outline"
              message={t`Nothing to restore. What you delete waits here.`}
            />
          )
        }
        ListHeaderComponent={isDiaryOpen ? null : <UnlockDiaryRow />}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <DeletedItemRow item={item} />}
        {...getPagingProps(query)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: space.xxl, paddingHorizontal: space.lg },
});

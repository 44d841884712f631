import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";

import type { IconName } from "../basics/Icon";

import { EmptyState } from "./EmptyState";
import { FLOATING_LIST_STYLE, FloatingButtonArea } from "./FloatingButtonArea";
import { LoadFailure, type QueryStatus } from "./LoadFailure";
import { Screen } from "./Screen";
import { TitleHeader } from "./TitleHeader";
import { TopBar } from "./TopBar";

type ListScreenProps<Item> = {
  title: string;
  subtitle?: string;
  query: QueryStatus & { data?: unknown };
  items: Item[];
  renderItem(item: Item): ReactElement;
  emptyIcon: IconName;
  emptyMessage: string;
  addLabel: string;
  onAdd(): void;
};

/** A stacked screen with one list and a floating add button. */
export function ListScreen<Item extends { id: string }>({
  title,
  subtitle,
  query,
  items,
  renderItem,
  emptyIcon,
  emptyMessage,
  addLabel,
  onAdd,
}: ListScreenProps<Item>) {
  return (
    <Screen>
      <TopBar />
      <TitleHeader subtitle={subtitle} title={title} />
      <FloatingButtonArea label={addLabel} onPress={onAdd}>
        <FlashList
          contentContainerStyle={FLOATING_LIST_STYLE}
          data={items}
          keyExtractor={(item) => item.id}
          ListEmptyComponent={
            query.data ? (
              <EmptyState icon={emptyIcon} message={emptyMessage} />
            ) : (
              <LoadFailure query={query} />
            )
          }
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => renderItem(item)}
        />
      </FloatingButtonArea>
    </Screen>
  );
}

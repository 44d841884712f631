import { plural, t } from "@lingui/core/macro";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { router } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/basics/IconButton";
import { SearchField } from "@/components/forms/SearchField";
import { EmptyState } from "@/components/layout/EmptyState";
import { FLOATING_LIST_STYLE, FloatingButtonArea } from "@/components/layout/FloatingButtonArea";
import { Gutter } from "@/components/layout/Gutter";
import { LoadFailure } from "@/components/layout/LoadFailure";
import { getPagingProps, listLoadedItems } from "@/components/layout/paged-query";
import { Screen } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/TabHeader";
import { ChoiceSheet } from "@/components/overlays/ChoiceSheet";
import { useHasLargeText } from "@/hooks/use-has-large-text";
import { useOverlay } from "@/hooks/use-overlay";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import type { NotePreview } from "@/lib/notes/note";
import type { NoteView } from "@/lib/notes/note-view";
import { noteEndpoints, useCountNotesQuery, useListNotesInfiniteQuery } from "@/store/notes-api";
import { noteViewChanged } from "@/store/view-slice";
import { space } from "@/theme/tokens";

import { NOTE_CARD_MARGIN, NoteCard } from "./NoteCard";
import { NoteFilterBar } from "./NoteFilterBar";

export function NotesScreen() {
  const dispatch = useAppDispatch();
  const hasLargeText = useHasLargeText();
  const openOverlay = useOverlay();
  const view = useAppSelector((state) => state.view.notes);
  const [searchQuery, setSearchQuery] = useState("");
  const query = useListNotesInfiniteQuery({ ...view, searchQuery });
  const { data: noteCount } = useCountNotesQuery();
  const listRef = useRef<FlashListRef<NotePreview>>(null);
  const isFiltered = searchQuery !== "" || view.colour !== null || view.categoryId !== null;
  const changeView = (changes: Partial<NoteView>) => dispatch(noteViewChanged(changes));

  function prefetchNotes(nextQuery: string) {
    const filters = { ...view, searchQuery: nextQuery };
    return dispatch(noteEndpoints.listNotes.initiate(filters, { subscribe: false }));
  }

  useEffect(() => listRef.current?.scrollToTop(), [view, searchQuery]);

  const sortSheet = (
    <ChoiceSheet
      choices={[
        { value: "updatedAt", label: t`Date updated` },
        { value: "createdAt", label: t`Date created` },
      ]}
      onChange={(sortBy) => changeView({ sortBy })}
      title={t`Sort by`}
      value={view.sortBy}
    />
  );
  const emptyState = isFiltered ? (
    <EmptyState icon="search-outline" message={t`No notes match.`} />
  ) : (
    <EmptyState icon="document-text-outline" message={t`No notes yet, tap + to write one.`} />
  );

  return (
    <Screen isTab>
      <TabHeader
        subtitle={
          noteCount === undefined ? "" : plural(noteCount, { one: "# note", other: "# notes" })
        }
        title={t`Notes`}
      >
        <IconButton
          icon="swap-vertical"
          label={t`Sort notes`}
          onPress={() => openOverlay(sortSheet)}
        />
      </TabHeader>
      <Gutter>
        <SearchField label={t`Search notes`} onPrefetch={prefetchNotes} onSearch={setSearchQuery} />
      </Gutter>
      <NoteFilterBar onChange={changeView} view={view} />
      <FloatingButtonArea label={t`New note`} onPress={() => router.navigate("/note/new")}>
        <FlashList
          {...getPagingProps(query)}
          contentContainerStyle={styles.grid}
          data={listLoadedItems(query.data)}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          keyExtractor={(note) => note.id}
          ListEmptyComponent={query.data ? emptyState : <LoadFailure query={query} />}
          maintainVisibleContentPosition={{ disabled: true }}
          masonry
          numColumns={hasLargeText ? 1 : 2}
          ref={listRef}
          renderItem={({ item }) => <NoteCard note={item} />}
        />
      </FloatingButtonArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { ...FLOATING_LIST_STYLE, paddingHorizontal: space.lg - NOTE_CARD_MARGIN },
});

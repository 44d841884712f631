import { FlashList } from "@shopify/flash-list";
import { StyleSheet } from "react-native";

import { ButtonRow } from "@/components/forms/ButtonRow";
import { EmptyState } from "@/components/layout/EmptyState";
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingButtonArea,
} from "@/components/layout/FloatingButtonArea";
import { LoadFailure } from "@/components/layout/LoadFailure";
import { Screen } from "@/components/layout/Screen";
import { TitleHeader } from "@/components/layout/TitleHeader";
import { TopBar } from "@/components/layout/TopBar";
import { getTagWording } from "@/components/tags/tag-wording";
import { renderTagMark, useTags } from "@/components/tags/use-tags";
import type { TagKind } from "@/lib/tags/tag";
import { space } from "@/theme/tokens";

const EMPTY_ICONS = {
  label: "pricetags-outline",
  member: "people-outline",
  category: "folder-outline",
} as const;

export function TagListScreen({ kind }: { kind: TagKind }) {
  const { query, tags, createTag, editTag } = useTags(kind);
  const wording = getTagWording(kind);
  return (
    <Screen>
      <TopBar />
      <TitleHeader title={wording.title} />
      <FloatingButtonArea label={wording.create} onPress={createTag}>
        <LoadFailure query={query} />
        {query.data?.length === 0 && (
          <EmptyState icon={EMPTY_ICONS[kind]} message={wording.empty} />
        )}
        <FlashList
          contentContainerStyle={styles.list}
          data={tags}
          keyExtractor={(tag) => tag.id}
          renderItem={({ item }) => (
            <ButtonRow
              label={item.name}
              leading={renderTagMark(kind, item)}
              onPress={() => editTag(item)}
            />
          )}
        />
      </FloatingButtonArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: FLOATING_BUTTON_CLEARANCE, paddingHorizontal: space.lg },
});

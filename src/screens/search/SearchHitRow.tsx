import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import { Text } from "react-native";

import { ThemedText } from "@/components/basics/ThemedText";
import { Touchable } from "@/components/basics/Touchable";
import { defineStyles } from "@/hooks/use-styles";
import { useTimeContext } from "@/hooks/use-time-context";
import { formatRelativeDate } from "@/lib/date/format";
import { getItemPath } from "@/lib/items/item";
import type { SearchHit } from "@/lib/search/search-hit";
import { findSnippet, type Snippet } from "@/lib/text/snippet";
import { font, space } from "@/theme/tokens";

function MarkedText({ before, match, after }: Snippet) {
  const styles = useStyles();
  return (
    <>
      {before}
      <Text style={styles.match}>{match}</Text>
      {after}
    </>
  );
}

export function SearchHitRow({ hit, query }: { hit: SearchHit; query: string }) {
  const styles = useStyles();
  const timeContext = useTimeContext();
  const titleSnippet = findSnippet(hit.title, query);
  const details = [
    hit.isCompleted && t`Completed`,
    hit.date && formatRelativeDate(hit.date, timeContext),
  ].filter(Boolean);
  return (
    <Touchable onPress={() => router.navigate(getItemPath(hit.item))} style={styles.row}>
      {hit.title !== "" && (
        <ThemedText numberOfLines={2}>
          {titleSnippet ? <MarkedText {...titleSnippet} /> : hit.title}
        </ThemedText>
      )}
      {hit.bodySnippet && (
        <ThemedText numberOfLines={2} variant="detail">
          <MarkedText {...hit.bodySnippet} />
        </ThemedText>
      )}
      {details.length > 0 && (
        <ThemedText tone="quietText" variant="caption">
          {details.join(" · ")}
        </ThemedText>
      )}
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  row: { borderBottomWidth: 1, borderColor: palette.hairline, paddingVertical: space.sm },
  match: { backgroundColor: palette.tint, color: palette.accent, fontFamily: font.bold },
}));

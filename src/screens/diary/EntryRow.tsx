import { isEqual } from "es-toolkit";
import { router } from "expo-router";
import { memo } from "react";
import { View } from "react-native";

import { ThemedText } from "@/components/basics/ThemedText";
import { Touchable } from "@/components/basics/Touchable";
import { MoodLabel } from "@/components/diary/MoodFace";
import { StoredPhoto } from "@/components/images/StoredPhoto";
import { FormattedText } from "@/components/rich-text/FormattedText";
import { defineStyles } from "@/hooks/use-styles";
import { useTimeContext } from "@/hooks/use-time-context";
import { splitDate } from "@/lib/date/calendar-date";
import { formatDate } from "@/lib/date/format";
import type { EntryPreview } from "@/lib/diary/entry";
import { space } from "@/theme/tokens";

export const EntryRow = memo(function EntryRow({ entry }: { entry: EntryPreview }) {
  const styles = useStyles();
  const region = useTimeContext();
  return (
    <Touchable onPress={() => router.navigate(`/entry/${entry.id}`)} style={styles.row}>
      <View style={styles.date}>
        <ThemedText tone="quietText" variant="caption">
          {formatDate(entry.date, "weekdayShort", region)}
        </ThemedText>
        <ThemedText variant="heading">{splitDate(entry.date).day}</ThemedText>
      </View>
      <View style={styles.body}>
        {entry.mood !== null && <MoodLabel mood={entry.mood} />}
        <FormattedText markdown={entry.previewMarkdown} variant="preview" />
      </View>
      {entry.coverFileName !== null && (
        <StoredPhoto fileName={entry.coverFileName} style={styles.cover} />
      )}
    </Touchable>
  );
}, isEqual);

const useStyles = defineStyles((palette) => ({
  row: {
    borderBottomWidth: 1,
    borderColor: palette.hairline,
    flexDirection: "row",
    gap: space.md,
    paddingVertical: space.md,
  },
  date: { alignItems: "center", minWidth: 36 },
  body: { flex: 1, gap: space.xs },
  cover: { height: 60, width: 60 },
}));

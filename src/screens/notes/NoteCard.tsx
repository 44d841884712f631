import { t } from "@lingui/core/macro";
import { isEqual } from "es-toolkit";
import { router } from "expo-router";
import { memo } from "react";
import { View } from "react-native";

import { Icon } from "@/components/basics/Icon";
import { ThemedText } from "@/components/basics/ThemedText";
import { Touchable } from "@/components/basics/Touchable";
import { StoredPhoto } from "@/components/images/StoredPhoto";
import { FormattedText } from "@/components/rich-text/FormattedText";
import { defineStyles, usePalette } from "@/hooks/use-styles";
import { useTimeContext } from "@/hooks/use-time-context";
import { formatInstantDate } from "@/lib/date/format";
import type { NotePreview } from "@/lib/notes/note";
import { corner, space } from "@/theme/tokens";

import { getNoteColourName } from "./note-colours";

export const NOTE_CARD_MARGIN = 6;

export const NoteCard = memo(function NoteCard({ note }: { note: NotePreview }) {
  const styles = useStyles();
  const palette = usePalette();
  const timeContext = useTimeContext();
  const { title, previewMarkdown, coverFileName } = note;
  const isEmpty = !title && !previewMarkdown && !coverFileName;
  return (
    <Touchable
      accessibilityHint={[note.pinned && t`Pinned`, getNoteColourName(note.colour)]
        .filter(Boolean)
        .join(", ")}
      onPress={() => router.navigate(`/note/${note.id}`)}
      style={[styles.card, { backgroundColor: palette.note[note.colour] }]}
    >
      {coverFileName !== null && <StoredPhoto fileName={coverFileName} style={styles.cover} />}
      {title !== "" && (
        <ThemedText numberOfLines={3} variant="section">
          {title}
        </ThemedText>
      )}
      {isEmpty && <ThemedText tone="quietText">{t`Empty note`}</ThemedText>}
      {previewMarkdown !== "" && <FormattedText markdown={previewMarkdown} variant="preview" />}
      <View style={styles.footer}>
        <ThemedText style={styles.details} tone="quietText" variant="caption">
          {[note.categoryName, formatInstantDate(note.sortedAt, timeContext)]
            .filter(Boolean)
            .join(" · ")}
        </ThemedText>
        {note.pinned && <Icon name="bookmark" size={15} tone="accent" />}
      </View>
    </Touchable>
  );
}, isEqual);

const useStyles = defineStyles((palette) => ({
  card: {
    borderColor: palette.hairline,
    borderRadius: corner.lg,
    borderWidth: 1,
    gap: space.xs,
    margin: NOTE_CARD_MARGIN,
    padding: space.md,
  },
  cover: { aspectRatio: 1.5, marginBottom: space.xs },
  footer: { alignItems: "center", flexDirection: "row", paddingTop: 2 },
  details: { flex: 1 },
}));

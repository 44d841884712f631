import { StyleSheet, View } from "react-native";

import type { DiaryEntryDraft } from "@/lib/diary/entry";
import { parseHtml } from "@/lib/rich-text/parse-html";
import { toMarkdown } from "@/lib/rich-text/to-markdown";
import { useListEntryImagesQuery } from "@/store/diary-api";
import { space } from "@/theme/tokens";

import { PhotoButtons } from "../images/PhotoGallery";
import { FormattedText } from "../rich-text/FormattedText";

import { MoodLabel } from "./MoodFace";

/** An entry's mood, text and photos, for reading. */
export function EntryContent({ entry }: { entry: DiaryEntryDraft }) {
  const { data: images = [] } = useListEntryImagesQuery(entry.id);
  return (
    <View style={styles.content}>
      {entry.mood !== null && <MoodLabel mood={entry.mood} />}
      <FormattedText markdown={toMarkdown(parseHtml(entry.bodyHtml))} variant="full" />
      <PhotoButtons images={images} />
    </View>
  );
}

const styles = StyleSheet.create({ content: { gap: space.md } });

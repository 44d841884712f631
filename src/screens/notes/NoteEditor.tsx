import { t } from "@lingui/core/macro";
import { StyleSheet } from "react-native";

import { ChipGroup } from "@/components/basics/ChipGroup";
import { IconButton } from "@/components/basics/IconButton";
import { LazyRichTextEditor } from "@/components/editor/LazyRichTextEditor";
import { ReminderButton } from "@/components/editor/ReminderButton";
import { useEditorSession } from "@/components/editor/use-editor-session";
import { FieldError } from "@/components/forms/FieldError";
import { SwatchPicker } from "@/components/forms/SwatchPicker";
import { WrappingField } from "@/components/forms/WrappingField";
import { PhotoStrip } from "@/components/images/PhotoGallery";
import { Gutter } from "@/components/layout/Gutter";
import { Screen } from "@/components/layout/Screen";
import { TopBar } from "@/components/layout/TopBar";
import { SheetChip } from "@/components/overlays/SheetChip";
import { TagChoiceSheet } from "@/components/tags/TagChoiceSheet";
import { useTags } from "@/components/tags/use-tags";
import { navigateBack } from "@/hooks/use-screen-exit";
import { usePalette } from "@/hooks/use-styles";
import type { NoteDraft } from "@/lib/notes/note";
import { MAX_TITLE_LENGTH } from "@/lib/validation/fields";
import { useListNoteImagesQuery } from "@/store/notes-api";
import { writingCommands } from "@/store/writing-api";
import { font } from "@/theme/tokens";

import { listNoteSwatches } from "./note-colours";

export function NoteEditor({ initialDraft, isNew }: { initialDraft: NoteDraft; isNew: boolean }) {
  const palette = usePalette();
  const { owner, draft, updateDraft, editorRef, ...session } = useEditorSession({
    type: "note",
    initialDraft,
    isNew,
    saveCommand: writingCommands.saveNote,
  });
  const { data: images } = useListNoteImagesQuery(draft.id);
  const category = useTags("category").findTag(draft.categoryId);
  return (
    <Screen
      avoidsKeyboard
      backgroundColor={draft.colour === "plain" ? undefined : palette.note[draft.colour]}
    >
      <TopBar status={session.saveStatus}>
        <IconButton
          icon={draft.pinned ? "bookmark" : "bookmark-outline"}
          label={draft.pinned ? t`Unpin` : t`Pin`}
          onPress={() => updateDraft({ pinned: !draft.pinned })}
        />
        <ReminderButton ensureSaved={session.ensureSaved} owner={owner} />
        <IconButton
          icon="trash-outline"
          label={t`Delete note`}
          onPress={() => session.deleteRecord(draft.title || t`Note`)}
        />
        <IconButton icon="checkmark" label={t`Save`} onPress={navigateBack} variant="filled" />
      </TopBar>
      <Gutter>
        <WrappingField
          autoFocus={isNew}
          enterKeyHint="next"
          label={t`Title`}
          maxLength={MAX_TITLE_LENGTH}
          onChangeText={(title) => updateDraft({ title })}
          onSubmit={() => editorRef.current?.focusText()}
          style={styles.title}
          value={draft.title}
          variant="heading"
        />
        <FieldError
          message={
            draft.title.length >= MAX_TITLE_LENGTH
              ? t`A title holds up to ${MAX_TITLE_LENGTH} characters.`
              : null
          }
        />
        <ChipGroup>
          <SheetChip icon="folder-outline" label={t`Category`} value={category?.name}>
            <TagChoiceSheet
              canCreate
              kind="category"
              noneLabel={t`No category`}
              onChange={(categoryId) => updateDraft({ categoryId })}
              title={t`Category`}
              value={draft.categoryId}
            />
          </SheetChip>
        </ChipGroup>
      </Gutter>
      <LazyRichTextEditor
        attachments={<PhotoStrip images={images} owner={owner} />}
        colourPicker={
          <SwatchPicker
            checkTone="text"
            label={t`Note colour`}
            onChange={(colour) => updateDraft({ colour })}
            swatches={listNoteSwatches(palette)}
            value={draft.colour}
          />
        }
        html={draft.bodyHtml}
        onAddImages={session.addImages}
        onChange={(bodyHtml) => updateDraft({ bodyHtml })}
        placeholder={t`Write a note`}
        ref={editorRef}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { fontFamily: font.bold, fontSize: 24, lineHeight: 32, maxHeight: 108 },
});

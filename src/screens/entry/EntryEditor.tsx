import { t } from "@lingui/core/macro";
import { useKeyboardState } from "react-native-keyboard-controller";

import { IconButton } from "@/components/basics/IconButton";
import { LazyRichTextEditor } from "@/components/editor/LazyRichTextEditor";
import { ReminderButton } from "@/components/editor/ReminderButton";
import { useEditorSession } from "@/components/editor/use-editor-session";
import { PickerRow } from "@/components/forms/DateTimeRow";
import { PhotoStrip } from "@/components/images/PhotoGallery";
import { Gutter } from "@/components/layout/Gutter";
import { Screen } from "@/components/layout/Screen";
import { TopBar } from "@/components/layout/TopBar";
import { navigateBack } from "@/hooks/use-screen-exit";
import type { DiaryEntryDraft } from "@/lib/diary/entry";
import { useListEntryImagesQuery } from "@/store/diary-api";
import { writingCommands } from "@/store/writing-api";

import { DayPrompt } from "./DayPrompt";
import { MoodPicker } from "./MoodPicker";
import { useLockOffer } from "./use-lock-offer";

export function EntryEditor({
  initialDraft,
  isNew,
}: {
  initialDraft: DiaryEntryDraft;
  isNew: boolean;
}) {
  const offerLock = useLockOffer();
  const { owner, draft, updateDraft, editorRef, ...session } = useEditorSession({
    type: "diary",
    initialDraft,
    isNew,
    saveCommand: writingCommands.saveEntry,
    beforeExit: offerLock,
  });
  const { data: images } = useListEntryImagesQuery(draft.id);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <Screen avoidsKeyboard>
      <TopBar status={session.saveStatus}>
        {isKeyboardVisible && (
          <IconButton
            icon="happy-outline"
            label={t`Date and mood`}
            onPress={() => editorRef.current?.blurText()}
          />
        )}
        <ReminderButton ensureSaved={session.ensureSaved} owner={owner} />
        <IconButton icon="checkmark" label={t`Save`} onPress={navigateBack} variant="filled" />
      </TopBar>
      {/* A small phone has no room for these above the keyboard. */}
      {!isKeyboardVisible && (
        <Gutter>
          <PickerRow
            label={t`Date`}
            mode="date"
            onChange={(date) => updateDraft({ date })}
            value={draft.date}
          />
          <MoodPicker onChange={(mood) => updateDraft({ mood })} value={draft.mood} />
          <DayPrompt date={draft.date} />
        </Gutter>
      )}
      <LazyRichTextEditor
        attachments={<PhotoStrip images={images} owner={owner} />}
        html={draft.bodyHtml}
        onAddImages={session.addImages}
        onChange={(bodyHtml) => updateDraft({ bodyHtml })}
        placeholder={t`How was your day?`}
        ref={editorRef}
      />
    </Screen>
  );
}

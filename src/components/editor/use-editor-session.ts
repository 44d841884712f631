import { t } from "@lingui/core/macro";
import { useEffect, useEffectEvent, useRef, useSyncExternalStore } from "react";

import { type CommandEndpoint, useCommand } from "@/hooks/use-command";
import { useDeleteItem } from "@/hooks/use-delete-item";
import { useScreenExit } from "@/hooks/use-screen-exit";
import type { ImageOwner } from "@/lib/images/image";
import { interactiveCommands } from "@/store/interactive-commands";
import { writingCommands } from "@/store/writing-api";

import { useDialog } from "../overlays/use-dialog";

import { useAutosaver } from "./use-autosaver";

export type EditorHandle = {
  /** Resolves once the web view's latest content has been reported, or after a timeout. */
  syncContent(): Promise<void>;
  focusText(): void;
  blurText(): void;
};

type SessionOptions<Draft> = {
  type: ImageOwner["type"];
  initialDraft: Draft;
  isNew: boolean;
  saveCommand: CommandEndpoint<Draft, void>;
  /** Runs after the last save, before the screen closes. */
  beforeExit?(): Promise<void>;
};

/** The state and actions that the note editor and the entry editor share. */
export function useEditorSession<Draft extends { id: string }>({
  type,
  initialDraft,
  isNew,
  saveCommand,
  beforeExit,
}: SessionOptions<Draft>) {
  const owner = { type, id: initialDraft.id };
  const showDialog = useDialog();
  const deleteItem = useDeleteItem();
  const discardIfEmpty = useCommand(writingCommands.discardIfEmpty);
  const attachPhotos = useCommand(interactiveCommands.attachPhotos);
  const editorRef = useRef<EditorHandle>(null);
  const autosaver = useAutosaver(initialDraft, saveCommand);
  const { draft, status } = useSyncExternalStore(autosaver.subscribe, autosaver.getState);

  async function saveNow(options?: { isForced: boolean }) {
    await editorRef.current?.syncContent();
    return autosaver.flushDraft(options);
  }

  async function finishEditing() {
    const isSaved = await saveNow();
    if (isSaved && isNew) await discardIfEmpty(owner);
    return isSaved;
  }

  async function confirmExit() {
    if (await finishEditing()) {
      await beforeExit?.();
      return true;
    }
    const choice = await showDialog({
      title: t`Your latest changes aren't saved`,
      choices: [{ value: "leave", label: t`Leave anyway`, variant: "danger" }],
      cancelLabel: t`Keep editing`,
    });
    if (choice === "leave") autosaver.discardChanges();
    return choice === "leave";
  }

  const leaveScreen = useScreenExit(true, confirmExit);

  // Locking the diary unmounts the editor without any navigation.
  const handleUnmount = useEffectEvent(finishEditing);
  useEffect(() => () => void handleUnmount(), []);

  /** Images and reminders need the record to exist. */
  const ensureSaved = () => saveNow({ isForced: isNew });

  async function addImages() {
    if (await ensureSaved()) await attachPhotos(owner);
  }

  async function deleteRecord(title: string) {
    if ((await finishEditing()) && (await deleteItem(owner, title))) leaveScreen();
  }

  const statusTexts = { unchanged: "", saving: t`Saving…`, saved: t`Saved`, failed: t`Not saved` };
  return {
    owner,
    draft,
    updateDraft: autosaver.updateDraft,
    saveStatus: { text: statusTexts[status], isError: status === "failed" },
    editorRef,
    ensureSaved,
    addImages,
    deleteRecord,
  };
}

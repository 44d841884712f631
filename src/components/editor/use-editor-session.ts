import { t } from "@lingui/core/macro";
import { useEffect, useEffectEvent, useRef, useState, useSyncExternalStore } from "react";

import { type CommandEndpoint, useCommand } from "@/hooks/use-command";
import { useDeleteItem } from "@/hooks/use-delete-item";
import { useScreenExit } from "@/hooks/use-screen-exit";
import { usePorts } from "@/hooks/use-services";
import { createAutosaver } from "@/lib/async/autosaver";
import type { ImageOwner } from "@/lib/images/image";
import { interactiveCommands } from "@/store/interactive-commands";
import { writingCommands } from "@/store/writing-api";

import { useDialog } from "../overlays/use-dialog";

const RETRY_INTERVAL_MS = 5000;

export type EditorHandle = {
  /** Resolves once the web view's latest content has been reported, or after a timeout. */
  syncContent(): Promise<void>;
  focusText(): void;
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
  const { lifecycle } = usePorts();
  const showDialog = useDialog();
  const deleteItem = useDeleteItem();
  const saveDraft = useCommand(saveCommand);
  const discardIfEmpty = useCommand(writingCommands.discardIfEmpty);
  const attachPhotos = useCommand(interactiveCommands.attachPhotos);
  const editorRef = useRef<EditorHandle>(null);
  const [autosaver] = useState(() =>
    createAutosaver(initialDraft, async (draft) => (await saveDraft(draft)).ok),
  );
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
    return choice === "leave";
  }

  const leaveScreen = useScreenExit(true, confirmExit);

  // Locking the diary unmounts the editor without any navigation.
  const handleUnmount = useEffectEvent(finishEditing);
  useEffect(() => () => void handleUnmount(), []);

  useEffect(() => lifecycle.subscribe(() => autosaver.flushDraft()), [lifecycle, autosaver]);

  useEffect(() => {
    if (status !== "failed") return;
    const timer = setInterval(() => autosaver.flushDraft(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [status, autosaver]);

  /** Images and reminders need the record to exist. */
  const ensureSaved = () => saveNow({ isForced: isNew });

  async function addImages() {
    if (await ensureSaved()) await attachPhotos(owner);
  }

  async function deleteRecord(title: string) {
    if ((await finishEditing()) && (await deleteItem(owner, title))) leaveScreen();
  }

  const statusText = { unchanged: "", saving: t`Saving…`, saved: t`Saved`, failed: t`Not saved` }[
    status
  ];
  return {
    owner,
    draft,
    updateDraft: autosaver.updateDraft,
    statusText,
    editorRef,
    ensureSaved,
    addImages,
    deleteRecord,
  };
}

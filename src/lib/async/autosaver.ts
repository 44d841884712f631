import { isEqual } from "es-toolkit";

import { createEmitter } from "./emitter";
import { createSerialQueue } from "./serial-queue";

/** Together with the write itself, this bounds what a killed app can lose. */
const SAVE_DELAY_MS = 400;
const RETRY_DELAY_MS = 5000;

type SaveStatus = "unchanged" | "saving" | "saved" | "failed";

export type Autosaver<Draft> = ReturnType<typeof createAutosaver<Draft>>;

/** Saves a draft as it changes, and retries until `save` resolves to true. */
export function createAutosaver<Draft>(
  initialDraft: Draft,
  save: (draft: Draft) => Promise<boolean>,
) {
  const changes = createEmitter();
  const enqueueSave = createSerialQueue();
  let state = { draft: initialDraft, status: "unchanged" as SaveStatus };
  let savedDraft = initialDraft;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function setState(update: Partial<typeof state>) {
    state = { ...state, ...update };
    changes.emit();
  }

  async function writeDraft(isForced: boolean): Promise<boolean> {
    const { draft } = state;
    if (draft === savedDraft && !isForced) return true;

    const isSaved = await save(draft);
    if (isSaved) savedDraft = draft;
    else timer ??= setTimeout(() => flushDraft(), RETRY_DELAY_MS);
    if (draft === state.draft) setState({ status: isSaved ? "saved" : "failed" });
    return isSaved;
  }

  /** Saves now. `isForced` also writes an unchanged draft, which creates a new record. */
  function flushDraft({ isForced = false } = {}): Promise<boolean> {
    clearTimeout(timer);
    timer = undefined;
    return enqueueSave(() => writeDraft(isForced));
  }

  function updateDraft(update: Partial<Draft>) {
    const draft = { ...state.draft, ...update };
    if (isEqual(draft, state.draft)) return;
    setState({ draft, status: state.status === "failed" ? "failed" : "saving" });
    // Not a debounce: continuous typing must not postpone the save.
    timer ??= setTimeout(() => flushDraft(), SAVE_DELAY_MS);
  }

  return {
    getState: () => state,
    subscribe: changes.subscribe,
    hasUnsavedChanges: () => state.draft !== savedDraft,
    discardChanges: () => setState({ draft: savedDraft, status: "unchanged" }),
    updateDraft,
    flushDraft,
  };
}

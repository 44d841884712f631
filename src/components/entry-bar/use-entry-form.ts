import { t } from "@lingui/core/macro";
import { useState } from "react";

import { useCommand } from "@/hooks/use-command";
import { usePorts } from "@/hooks/use-services";
import { buildNewTask, type NewTask } from "@/lib/quick-add/new-task";
import {
  buildChecklist,
  buildSeparateTasks,
  MAX_PASTED_LINE_COUNT,
  parsePastedList,
} from "@/lib/quick-add/pasted-list";
import type { TaskDraft } from "@/lib/tasks/task";
import { splitLines } from "@/lib/text/lines";
import { titleSchema } from "@/lib/validation/fields";
import { taskCommands } from "@/store/tasks-api";

import { useEntryParser } from "./use-entry-parser";
import { usePasteDialog } from "./use-paste-dialog";

export type EntryFormOptions = {
  defaults: Partial<TaskDraft>;
  /** Calls `write` and shows the new tasks. Resolves to whether they were saved. */
  onAddTasks(drafts: TaskDraft[], write: () => Promise<boolean>): Promise<boolean>;
};

export function useEntryForm({ defaults, onAddTasks }: EntryFormOptions) {
  const { createId } = usePorts();
  const { parser, loadParser } = useEntryParser();
  const askPasteLayout = usePasteDialog();
  const [text, setText] = useState("");
  const [dismissedKeys, setDismissedKeys] = useState<string[]>([]);
  const [error, setError] = useState<string>();
  const addTasks = useCommand(taskCommands.addTasks, (errors) =>
    setError(Object.values(errors)[0]),
  );
  const hasText = text.trim() !== "";
  const options = { defaults, createId };

  function preloadParser() {
    if (!parser) void loadParser();
  }

  async function waitForParser() {
    const loadedParser = await loadParser();
    if (!loadedParser) setError(t`Couldn't save — try again`);
    return loadedParser;
  }

  function changeText(nextText: string) {
    preloadParser();
    setText(nextText);
    setError(undefined);
    if (nextText === "") setDismissedKeys([]);
  }

  function saveTasks(newTasks: NewTask[]): Promise<boolean> {
    const drafts = newTasks.map(({ draft }) => draft);
    return onAddTasks(drafts, async () => (await addTasks(newTasks)).ok);
  }

  async function saveEntry(): Promise<boolean> {
    // With the parser loaded nothing is awaited, so the new row is drawn in the next frame.
    const entry = (parser ?? (await waitForParser()))?.parseText(text, dismissedKeys);
    if (!entry) return false;

    const titleError = titleSchema.safeParse(entry.title).error?.issues[0]?.message;
    setError(titleError);
    return !titleError && saveTasks([buildNewTask(entry, options)]);
  }

  async function submitEntry() {
    if (!hasText) return;
    changeText("");
    if (await saveEntry()) return;
    setText((typedSince) => `${text} ${typedSince}`.trimEnd());
    setDismissedKeys(dismissedKeys);
  }

  async function pasteLines(pastedText: string): Promise<void> {
    const lines = splitLines(pastedText);
    if (lines.length > MAX_PASTED_LINE_COUNT)
      return setError(t`Paste up to ${MAX_PASTED_LINE_COUNT} lines at a time.`);

    const loadedParser = await waitForParser();
    if (!loadedParser) return;
    const list = parsePastedList(lines, loadedParser.members);
    if (list.items.length === 0) return;

    // The field holds the lines joined into one, so a failed save asks again with the list.
    let isSaved = false;
    while (!isSaved) {
      const layout = await askPasteLayout(list);
      if (!layout) return;
      isSaved = await saveTasks(
        layout === "checklist"
          ? [buildChecklist(list, options)]
          : buildSeparateTasks(list, loadedParser.parseText, options),
      );
    }
    changeText("");
  }

  return {
    text,
    hasText,
    error,
    chips: parser?.parseText(text, dismissedKeys).chips ?? [],
    dismissChip: (key: string) => setDismissedKeys((keys) => [...keys, key]),
    preloadParser,
    changeText,
    submitEntry,
    pasteLines,
  };
}

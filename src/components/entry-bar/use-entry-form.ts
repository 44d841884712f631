import { t } from "@lingui/core/macro";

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
import { taskCommands } from "@/store/tasks-api";

import { useEntryText } from "./use-entry-text";
import { usePasteDialog } from "./use-paste-dialog";

export type EntryFormOptions = {
  defaults: Partial<TaskDraft>;
  /** Calls `write` and shows the new tasks. Resolves to whether they were saved. */
  onAddTasks(drafts: TaskDraft[], write: () => Promise<boolean>): Promise<boolean>;
};

export function useEntryForm({ defaults, onAddTasks }: EntryFormOptions) {
  const { createId } = usePorts();
  const { setError, waitForParser, submitText, ...field } = useEntryText();
  const askPasteLayout = usePasteDialog();
  const addTasks = useCommand(taskCommands.addTasks, (errors) =>
    setError(Object.values(errors)[0]),
  );
  const options = { defaults, createId };

  function saveTasks(newTasks: NewTask[]): Promise<boolean> {
    const drafts = newTasks.map(({ draft }) => draft);
    return onAddTasks(drafts, async () => (await addTasks(newTasks)).ok);
  }

  async function submitEntry() {
    if (field.hasText) await submitText((entry) => saveTasks([buildNewTask(entry, options)]));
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
    field.changeText("");
  }

  return { ...field, submitEntry, pasteLines };
}

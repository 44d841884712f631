import { t } from "@lingui/core/macro";
import { useState } from "react";

import type { Entry } from "@/lib/quick-add/entry";
import { titleSchema } from "@/lib/validation/fields";

import { useEntryParser } from "./use-entry-parser";

/** The state of a field in which a task is typed, with its date, labels and so on as chips. */
export function useEntryText() {
  const { parser, loadParser } = useEntryParser();
  const [text, setText] = useState("");
  const [dismissedKeys, setDismissedKeys] = useState<string[]>([]);
  const [error, setError] = useState<string>();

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

  /**
   * Clears the field and resolves to the result of `onEntry`. If the text is invalid or that result
   * is falsy, it restores the text and resolves to null.
   */
  async function submitText<Result>(
    onEntry: (entry: Entry) => Result | Promise<Result>,
  ): Promise<Result | null> {
    changeText("");
    // With the parser loaded nothing is awaited, so the new row is drawn in the next frame.
    const entry = (parser ?? (await waitForParser()))?.parseText(text, dismissedKeys);
    const titleError = entry && titleSchema.safeParse(entry.title).error?.issues[0]?.message;
    if (titleError) setError(titleError);
    const result = entry && !titleError ? await onEntry(entry) : null;
    if (result) return result;

    setText((typedSince) => `${text} ${typedSince}`.trimEnd());
    setDismissedKeys(dismissedKeys);
    return null;
  }

  return {
    text,
    hasText: text.trim() !== "",
    error,
    setError,
    chips: parser?.parseText(text, dismissedKeys).chips ?? [],
    dismissChip: (key: string) => setDismissedKeys((keys) => [...keys, key]),
    preloadParser,
    waitForParser,
    changeText,
    submitText,
  };
}

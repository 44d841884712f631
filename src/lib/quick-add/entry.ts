import type { Priority } from "../tasks/priority";

import type { TagValue } from "./marker-phrase";
import type { PhraseKind } from "./phrases";
import type { Schedule } from "./schedule";

/** A staged value. `key` identifies it for as long as its words are unchanged. */
export type EntryChip = { key: string; kind: PhraseKind | "reminder"; label: string };

/** What one line of the entry bar says. */
export type Entry = {
  title: string;
  schedule: Schedule | null;
  hasReminder: boolean;
  labels: TagValue[];
  assignee: TagValue | null;
  priority: Priority | null;
  chips: EntryChip[];
};

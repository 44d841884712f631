import { t } from "@lingui/core/macro";

import type { Instant } from "../date/time-zone";

import type { ReminderDraft } from "./reminder";

/** Returns the error for a one-time reminder that is new, moved or re-enabled, and not ahead. */
export function findPastTimeError(
  draft: ReminderDraft,
  previous: ReminderDraft | undefined,
  now: Instant,
): string | null {
  if (draft.fireAt === null || draft.fireAt > now) return null;
  const isReenabled = draft.enabled && !previous?.enabled;
  return draft.fireAt !== previous?.fireAt || isReenabled ? t`Pick a future time.` : null;
}

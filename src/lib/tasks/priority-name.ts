import { t } from "@lingui/core/macro";

import type { Priority } from "./priority";

export function getPriorityName(priority: Priority): string {
  return { none: t`None`, low: t`Low`, medium: t`Medium`, high: t`High` }[priority];
}

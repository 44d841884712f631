import type { Priority } from "@/lib/tasks/priority";

import { Icon } from "../basics/Icon";

// The shape differs too, so that colour is not the only cue.
const FLAGS = {
  none: { name: "remove", tone: "quietText" },
  low: { name: "arrow-down", tone: "info" },
  medium: { name: "flag-outline", tone: "warning" },
  high: { name: "flag", tone: "danger" },
} as const;

export function PriorityFlag({ priority }: { priority: Priority }) {
  return <Icon {...FLAGS[priority]} size={18} />;
}

import { PRIORITIES } from "@/lib/tasks/priority";
import { getPriorityName } from "@/lib/tasks/priority-name";

import { PriorityFlag } from "./PriorityFlag";

export function listPriorityChoices() {
  return PRIORITIES.toReversed().map((priority) => ({
    value: priority,
    label: getPriorityName(priority),
    leading: <PriorityFlag priority={priority} />,
  }));
}

import type { ClickActionProps } from "react-native-android-widget";

import type { WidgetLink, WidgetTask } from "@/lib/widgets/snapshot";

export const TICK_ACTION = "TICK_TASK";

const URL_PREFIX = "dolistdiary://";

export function getLinkProps({ label, path }: WidgetLink): ClickActionProps {
  return {
    accessibilityLabel: label,
    clickAction: "OPEN_URI",
    clickActionData: { uri: URL_PREFIX + path },
  };
}

/** Android restricts opening an activity from a headless task, so the subtask prompt is a link. */
export function getTickProps({ id, hasOpenSubtasks, completeLink }: WidgetTask): ClickActionProps {
  if (hasOpenSubtasks) return getLinkProps(completeLink);
  return {
    accessibilityLabel: completeLink.label,
    clickAction: TICK_ACTION,
    clickActionData: { taskId: id },
  };
}

import { pick } from "es-toolkit";

import { type ColourScheme, getPalette } from "@/theme/palette";

import type { TimeContext } from "../date/time-context";
import type { ActiveReminder } from "../reminders/firings";
import type { Settings } from "../settings/settings";
import type { TaskSummary } from "../tasks/task";

import { buildReminderTimeline } from "./reminder-timeline";
import { type WidgetSnapshotInput, widgetSnapshotSchema } from "./snapshot";
import { buildTaskTimeline } from "./task-timeline";

export type WidgetSources = {
  openTasks: TaskSummary[];
  reminders: ActiveReminder[];
  settings: Settings;
};

const COLOUR_NAMES = widgetSnapshotSchema.shape.light.keyof().options;

function getColours({ theme, mode }: Settings, systemScheme: ColourScheme) {
  return pick(getPalette(theme, mode === "system" ? systemScheme : mode), COLOUR_NAMES);
}

export function buildWidgetSnapshot(
  { openTasks, reminders, settings }: WidgetSources,
  timeContext: TimeContext,
): WidgetSnapshotInput {
  return {
    light: getColours(settings, "light"),
    dark: getColours(settings, "dark"),
    tasks: buildTaskTimeline(openTasks, timeContext),
    reminders: buildReminderTimeline(reminders, timeContext),
  };
}

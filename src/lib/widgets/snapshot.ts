import * as z from "zod";

import { PRIORITIES } from "../tasks/priority";

// targets/widgets/Snapshot.swift declares the same fields.

const colourSchema = z.string().pipe(z.templateLiteral(["#", z.string()]));

const coloursSchema = z.object({
  card: colourSchema,
  text: colourSchema,
  quietText: colourSchema,
  hairline: colourSchema,
  accent: colourSchema,
  tint: colourSchema,
  danger: colourSchema,
  warning: colourSchema,
  info: colourSchema,
});

/** `label` is for screen readers. `path` is the route that a tap opens. */
const linkSchema = z.object({ label: z.string(), path: z.string() });

const taskSchema = z.object({
  id: z.string(),
  priority: z.enum(PRIORITIES),
  isOverdue: z.boolean(),
  hasOpenSubtasks: z.boolean(),
  completeLink: linkSchema,
});

const rowSchema = z.object({
  title: z.string(),
  detail: z.string().nullable(),
  link: linkSchema,
  /** Null in a reminder's row. */
  task: taskSchema.nullable(),
});

/** What a widget shows from `startsAt` until the next entry starts. */
const entrySchema = z.object({
  startsAt: z.number(),
  subtitle: z.string().nullable(),
  addLink: linkSchema.nullable(),
  rows: z.array(rowSchema),
  emptyText: z.string(),
});

const timelineSchema = z.object({ title: z.string(), entries: z.array(entrySchema).min(1) });

/** Holds finished text for the days ahead, because an iOS widget cannot run the app's code. */
export const widgetSnapshotSchema = z.object({
  /** The colours to draw in while the system is light, and while it is dark. */
  light: coloursSchema,
  dark: coloursSchema,
  tasks: timelineSchema,
  reminders: timelineSchema,
});

export type WidgetSnapshotInput = z.input<typeof widgetSnapshotSchema>;
export type WidgetSnapshot = z.output<typeof widgetSnapshotSchema>;
export type WidgetColours = z.output<typeof coloursSchema>;
export type WidgetTimeline = z.output<typeof timelineSchema>;
export type WidgetEntry = z.output<typeof entrySchema>;
export type WidgetRow = z.output<typeof rowSchema>;
export type WidgetTask = z.output<typeof taskSchema>;
export type WidgetLink = z.output<typeof linkSchema>;

export function parseWidgetSnapshot(snapshotJson: string): WidgetSnapshot {
  return widgetSnapshotSchema.parse(JSON.parse(snapshotJson));
}

import { compact, partition, uniqBy } from "es-toolkit";

import { ALL_DAY_ANCHOR_MINUTES } from "../../icalendar/date-value";
import {
  createReminderDraft,
  type Reminder,
  reminderSchema,
  type ReminderTarget,
  type ReminderTiming,
} from "../../reminders/reminder";
import type { RepeatRule } from "../../repeat/rule";
import type { ImportedAlarm } from "../imported-item";
import { listWarnings } from "../warnings";

import type { RecordContext } from "./record-context";

type ReminderSource = ReminderTarget & {
  alarms: ImportedAlarm[];
  /** What a relative alarm counts from. */
  anchor: "timed" | "allDay" | "none";
  /** A task's repeat, which the app stores as a reminder. */
  rule: RepeatRule | null;
};

export function buildReminders(
  { alarms, anchor, rule, ...target }: ReminderSource,
  { createId }: RecordContext,
) {
  function createReminder(timing: Partial<ReminderTiming>): Reminder {
    return { ...createReminderDraft(createId(), timing), ...target, silentThrough: null };
  }

  function convertAlarm(alarm: ImportedAlarm): Reminder | null {
    if ("fireAt" in alarm) return createReminder(alarm);
    if (anchor === "none") return null;
    return createReminder({
      offsetMinutes: alarm.minutesBefore + (anchor === "allDay" ? ALL_DAY_ANCHOR_MINUTES : 0),
    });
  }

  const converted = alarms.map((alarm) => reminderSchema.safeParse(convertAlarm(alarm)).data);
  const reminders = uniqBy(
    compact(converted),
    ({ fireAt, offsetMinutes }) => `${fireAt} ${offsetMinutes}`,
  );
  const warnings = listWarnings({ unsupportedAlarm: converted.includes(undefined) });
  if (!rule) return { reminders, warnings };

  // The repeat fires only in place of an alarm at the due time. Otherwise it recurs silently.
  const [atDueTime, atOtherTimes] = partition(
    reminders,
    ({ offsetMinutes }) => offsetMinutes === 0,
  );
  return {
    reminders: [{ ...createReminder({ rule }), enabled: atDueTime.length > 0 }, ...atOtherTimes],
    warnings,
  };
}

import { t } from "@lingui/core/macro";

import { formatInstant } from "../date/format";
import type { TimeContext } from "../date/time-context";
import { type ActiveReminder, type Firing, listEarliestFirings } from "../reminders/firings";
import { getFiringPayload, getReminderPath, getReminderTitle } from "../reminders/notification";

import type { WidgetRow, WidgetTimeline } from "./snapshot";
import { buildEntries, type EntryContent } from "./timeline";

const REMINDER_ROW_COUNT = 3;
/** Bounds the snapshot's size. The notification queue runs out after as many firings. */
const MAX_FIRING_COUNT = 50;

function buildReminderRow(firing: Firing, timeContext: TimeContext): WidgetRow {
  const title = getReminderTitle(firing.reminder);
  const detail = formatInstant(firing.fireAt, timeContext);
  const link = { label: `${title}, ${detail}`, path: getReminderPath(getFiringPayload(firing)) };
  return { title, detail, link, task: null };
}

function buildReminderContent(firings: Firing[], timeContext: TimeContext): EntryContent {
  return {
    subtitle: null,
    addLink: null,
    rows: firings
      .filter(({ fireAt }) => fireAt > timeContext.now)
      .slice(0, REMINDER_ROW_COUNT)
      .map((firing) => buildReminderRow(firing, timeContext)),
    emptyText: t`No reminders coming up. Add one to a task, habit or event.`,
  };
}

/** The next firings, for each moment of the days ahead. */
export function buildReminderTimeline(
  reminders: ActiveReminder[],
  timeContext: TimeContext,
): WidgetTimeline {
  const { now, timeZone } = timeContext;
  // The extra firings fill the rows of the last entry.
  const limit = MAX_FIRING_COUNT + REMINDER_ROW_COUNT - 1;
  const firings = listEarliestFirings(reminders, now, timeZone, limit);
  const entries = buildEntries(
    {
      changeTimes: firings.map(({ fireAt }) => fireAt),
      knownUntil: firings[MAX_FIRING_COUNT - 1]?.fireAt,
      getContent: (entryContext) => buildReminderContent(firings, entryContext),
    },
    timeContext,
  );
  return { title: t`Next reminders`, entries };
}

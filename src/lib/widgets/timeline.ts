import { t } from "@lingui/core/macro";
import { isEqual, range } from "es-toolkit";

import { addCalendarDays } from "../date/calendar-date";
import type { TimeContext } from "../date/time-context";
import { getDayStart, type Instant, toWallClock } from "../date/time-zone";

import type { WidgetEntry, WidgetTimeline } from "./snapshot";

/** Today and the seven days after it. */
const TIMELINE_DAY_COUNT = 8;

export type EntryContent = Omit<WidgetEntry, "startsAt">;

type TimelineSource = {
  /** The instants, other than midnights, at which the content can change. */
  changeTimes: Instant[];
  /** The instant from which the content is unknown. */
  knownUntil?: Instant;
  getContent(timeContext: TimeContext): EntryContent;
};

/** One entry per change of content, then one that replaces outdated rows with a request to update. */
export function buildEntries(
  { changeTimes, knownUntil = Infinity, getContent }: TimelineSource,
  timeContext: TimeContext,
): WidgetEntry[] {
  const { now, today, timeZone } = timeContext;
  const getMidnight = (dayIndex: number) => getDayStart(addCalendarDays(today, dayIndex), timeZone);
  const expiresAt = Math.min(knownUntil, getMidnight(TIMELINE_DAY_COUNT));
  const startTimes = [...range(TIMELINE_DAY_COUNT).map(getMidnight), ...changeTimes]
    .filter((instant) => instant > now && instant < expiresAt)
    .sort((first, second) => first - second);

  // Starting at midnight instead of `now` keeps the snapshot equal until its content changes.
  let previousContent = getContent(timeContext);
  const entries = [{ startsAt: getMidnight(0), ...previousContent }];
  for (const startsAt of startTimes) {
    const { date } = toWallClock(startsAt, timeZone);
    const content = getContent({ ...timeContext, now: startsAt, today: date });
    if (!isEqual(content, previousContent)) entries.push({ startsAt, ...content });
    previousContent = content;
  }

  const emptyText = t`Open the app to update this widget.`;
  return [...entries, { startsAt: expiresAt, subtitle: null, addLink: null, rows: [], emptyText }];
}

/** If the clock was set back to before the first entry, returns the request to update. */
export function getCurrentEntry({ entries }: WidgetTimeline, now: Instant): WidgetEntry {
  const entry = entries.findLast(({ startsAt }) => startsAt <= now) ?? entries.at(-1);
  if (!entry) throw new Error("timeline.entries is empty.");
  return entry;
}

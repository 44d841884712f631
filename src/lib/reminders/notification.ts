import { t } from "@lingui/core/macro";

import type {
  NotificationCategory,
  ReminderPayload,
  ScheduledReminder,
} from "@/ports/reminder-scheduler";

import { formatInstant, formatRelativeDate } from "../date/format";
import type { TimeContext } from "../date/time-context";
import { toWallClock } from "../date/time-zone";
import { moveSpanToDate } from "../events/span";
import { getItemPath } from "../items/item";

import { type ActiveReminder, type Firing, listEarliestFirings } from "./firings";
import { DIARY_PROMPT_ID } from "./reminder";

export function getReminderTitle({ targetType, targetTitle }: ActiveReminder): string {
  if (targetType === "diary") return t`Diary reminder`;
  return targetTitle || t`Note reminder`;
}

export function getFiringPayload({ reminder, date }: Firing): ReminderPayload {
  return {
    reminderId: reminder.id,
    targetType: reminder.targetType,
    targetId: reminder.targetId,
    date,
  };
}

/** The route that a tap on the firing opens. */
export function getReminderPath({ targetType, targetId, date }: ReminderPayload) {
  if (targetId === DIARY_PROMPT_ID) return `/entry/day?date=${date}` as const;
  if (targetType === "event") return `/event/${targetId}?date=${date}` as const;
  return getItemPath({ type: targetType, id: targetId });
}

function getCategory({ targetType, hasOpenSubtasks }: ActiveReminder): NotificationCategory {
  if (hasOpenSubtasks) return "completeInApp";
  return targetType === "task" || targetType === "habit" ? "complete" : "snoozeOnly";
}

/** When the target is due or starts, worded for the moment of the firing. */
function describeAnchor({ reminder, fireAt, date }: Firing, timeContext: TimeContext): string {
  const { anchor, rule, offsetMinutes } = reminder;
  const isRelative = offsetMinutes !== null;
  if (!anchor || rule || (anchor.rule && !isRelative)) return "";

  const span = isRelative ? moveSpanToDate(anchor.span, date) : anchor.span;
  const firingContext = {
    ...timeContext,
    now: fireAt,
    today: toWallClock(fireAt, timeContext.timeZone).date,
  };
  const when = span.allDay
    ? formatRelativeDate(span.startDate, firingContext)
    : formatInstant(span.startAt, firingContext);
  return reminder.targetType === "task" ? t`Due: ${when}` : when;
}

/** The notifications for the next `limit` firings. `hasMore` says whether later firings exist. */
export function planNotifications(
  reminders: ActiveReminder[],
  limit: number,
  timeContext: TimeContext,
) {
  const firings = listEarliestFirings(reminders, timeContext.now, timeContext.timeZone, limit + 1);
  const hasMore = firings.length > limit;

  const notifications = firings.slice(0, limit).map((firing, index): ScheduledReminder => {
    const refillNotice =
      hasMore && index === limit - 1 ? t`Open the app to keep reminders coming.` : "";
    return {
      osNotificationId: `${firing.reminder.id}@${firing.fireAt}`,
      fireAt: firing.fireAt,
      title: getReminderTitle(firing.reminder),
      body: [describeAnchor(firing, timeContext), refillNotice].filter(Boolean).join("\n"),
      category: getCategory(firing.reminder),
      payload: getFiringPayload(firing),
    };
  });
  return { notifications, hasMore };
}

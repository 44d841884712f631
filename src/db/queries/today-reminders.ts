import type { TimeContext } from "@/lib/date/time-context";
import { getDayEnd, getDayStart, type Instant } from "@/lib/date/time-zone";
import { listEarliestFirings } from "@/lib/reminders/firings";
import { getFiringPayload, getReminderTitle } from "@/lib/reminders/notification";

import type { Reader } from "../transaction";

import { selectActiveReminders } from "./active-reminders";

const MAX_LISTED_COUNT = 20;

/** Today's past and coming firings. `hasMore` says whether coming ones were left out. */
export async function selectTodayReminders(reader: Reader, timeContext: TimeContext) {
  const { now, today, timeZone } = timeContext;
  const previousDayEnd = getDayStart(today, timeZone) - 1;
  const reminders = await selectActiveReminders(reader, { ...timeContext, now: previousDayEnd });
  const listFirings = (after: Instant, through: Instant, limit: number) =>
    listEarliestFirings(reminders, after, timeZone, limit).filter(
      ({ fireAt }) => fireAt <= through,
    );
  const pastFirings = listFirings(previousDayEnd, now, MAX_LISTED_COUNT);
  const comingFirings = listFirings(now, getDayEnd(today, timeZone) - 1, MAX_LISTED_COUNT + 1);
  return {
    firings: [...pastFirings, ...comingFirings.slice(0, MAX_LISTED_COUNT)].map((firing) => ({
      fireAt: firing.fireAt,
      title: getReminderTitle(firing.reminder),
      payload: getFiringPayload(firing),
    })),
    hasMore: comingFirings.length > MAX_LISTED_COUNT,
  };
}

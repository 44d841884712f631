import type { TimeContext } from "@/lib/date/time-context";
import { getDayEnd } from "@/lib/date/time-zone";
import { listEarliestFirings } from "@/lib/reminders/firings";
import { getFiringPayload, getReminderTitle } from "@/lib/reminders/notification";

import type { Reader } from "../transaction";

import { selectActiveReminders } from "./active-reminders";

const MAX_LISTED_COUNT = 20;

/** The next firings that fall on today. */
export async function selectTodayReminders(reader: Reader, timeContext: TimeContext) {
  const { now, today, timeZone } = timeContext;
  const reminders = await selectActiveReminders(reader, timeContext);
  const firings = listEarliestFirings(reminders, now, timeZone, MAX_LISTED_COUNT + 1)
    .filter((firing) => firing.fireAt < getDayEnd(today, timeZone))
    .map((firing) => ({
      fireAt: firing.fireAt,
      title: getReminderTitle(firing.reminder),
      payload: getFiringPayload(firing),
    }));
  return {
    firings: firings.slice(0, MAX_LISTED_COUNT),
    hasMore: firings.length > MAX_LISTED_COUNT,
  };
}

import type { TimeContext } from "@/lib/date/time-context";
import { getDayEnd, getDayStart } from "@/lib/date/time-zone";
import { type Firing, iterateFirings } from "@/lib/reminders/firings";
import { getFiringPayload, getReminderTitle } from "@/lib/reminders/notification";

import type { Reader } from "../transaction";

import { selectActiveReminders } from "./active-reminders";

const MAX_LISTED_COUNT = 20;

/** Today's latest past firings and its coming ones. `hasMore` says whether later ones were left out. */
export async function selectTodayReminders(reader: Reader, timeContext: TimeContext) {
  const { now, today, timeZone } = timeContext;
  const previousDayEnd = getDayStart(today, timeZone) - 1;
  const dayEnd = getDayEnd(today, timeZone);
  const reminders = await selectActiveReminders(reader, { ...timeContext, now: previousDayEnd });

  const pastFirings: Firing[] = [];
  const comingFirings: Firing[] = [];
  for (const firing of iterateFirings(reminders, previousDayEnd, timeZone)) {
    if (firing.fireAt >= dayEnd || comingFirings.length > MAX_LISTED_COUNT) break;
    (firing.fireAt <= now ? pastFirings : comingFirings).push(firing);
  }
  const listedFirings = [
    ...pastFirings.slice(-MAX_LISTED_COUNT),
    ...comingFirings.slice(0, MAX_LISTED_COUNT),
  ];
  return {
    firings: listedFirings.map((firing) => ({
      fireAt: firing.fireAt,
      title: getReminderTitle(firing.reminder),
      payload: getFiringPayload(firing),
    })),
    hasMore: comingFirings.length > MAX_LISTED_COUNT,
  };
}

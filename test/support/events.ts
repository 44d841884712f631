import { deleteEvent, moveEvent, saveEvent } from "@/commands/events/edit-event";
import { selectCalendarItems } from "@/db/queries/calendar";
import { selectEventOccurrence } from "@/db/queries/events";
import { readTimeContext } from "@/lib/date/time-context";
import { toWallClock } from "@/lib/date/time-zone";
import { createTimedSpan } from "@/lib/events/edit-event";
import { buildRule, createEndlessSeries } from "@/lib/repeat/build-rule";

import { DEFAULT_TIME_ZONE, parseWallClock } from "./test-clock";
import { createTestId, createTestServices } from "./test-services";

export const TUESDAYS = buildRule(
  "weekly",
  createEndlessSeries({ date: "2027-03-16", time: "09:00" }),
);
export const FOUR_TUESDAYS = { ...TUESDAYS, count: 4 };

export function createSpan(wallClock) {
  return createTimedSpan(parseWallClock(wallClock), DEFAULT_TIME_ZONE);
}

/** An empty calendar on 1 March 2027, with the steps that event tests share. */
export function createTestCalendar() {
  const services = createTestServices({ now: "2027-03-01T08:00" });
  const runQuery = (select, input) =>
    services.database.read((reader) =>
      select(reader, input, readTimeContext(services.ports.clock)),
    );
  const listItems = () =>
    runQuery(selectCalendarItems, { range: { firstDate: "2027-03-01", lastDate: "2027-06-30" } });
  const findOccurrence = async (date) => (await listItems()).find((item) => item.date === date);

  return {
    services,
    runQuery,
    listItems,

    /** Each is `MM-DD HH:mm` in the device's zone. */
    async listStarts() {
      const { timeZone } = services.ports.clock.getRegion();
      return (await listItems()).map(({ span }) =>
        Object.values(toWallClock(span.startAt, timeZone)).join(" ").slice(5),
      );
    },

    addSeries(fields) {
      const draft = {
        id: createTestId(),
        title: "Stats",
        notes: "",
        colour: "#2767A0",
        span: createSpan("2027-03-16T09:00"),
        rule: FOUR_TUESDAYS,
        reminders: [],
        ...fields,
      };
      return saveEvent(services, { draft, date: "2027-03-16", scope: "all" });
    },

    async editOccurrence(date, scope, fields) {
      const { draft } = await runQuery(selectEventOccurrence, await findOccurrence(date));
      return saveEvent(services, { date, scope, draft: { ...draft, ...fields } });
    },

    async moveOccurrence(date, scope, wallClock) {
      const { id } = await findOccurrence(date);
      return moveEvent(services, { id, date, scope, span: createSpan(wallClock) });
    },

    async deleteOccurrence(date, scope) {
      const { id } = await findOccurrence(date);
      return deleteEvent(services, { id, date, scope });
    },
  };
}

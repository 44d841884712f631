import { selectTodayReminders } from "@/db/queries/today-reminders";
import { readTimeContext } from "@/lib/date/time-context";

import { createReminder, createRepeatReminder } from "../support/reminders";
import { addTask } from "../support/tasks";
import { parseWallClock } from "../support/test-clock";
import { createTestServices } from "../support/test-services";

test("Today lists the day's past and coming firings, and no others", async () => {
  const services = createTestServices({ now: "2027-01-07T12:00" });
  await addTask(services, {
    title: "Tablets",
    reminders: [createReminder({ fireAt: parseWallClock("2027-01-07T13:00") })],
  });
  await addTask(services, {
    title: "Lock up",
    reminders: [createRepeatReminder({ time: "22:00" })],
  });

  services.ports.clock.setWallClock("2027-01-07T14:00");
  const { firings } = await services.database.read((reader) =>
    selectTodayReminders(reader, readTimeContext(services.ports.clock)),
  );

  expect(firings.map(({ title }) => title)).toEqual(["Tablets", "Lock up"]);
});

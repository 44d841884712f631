import { selectTodayReminders } from "@/db/queries/today-reminders";
import { readTimeContext } from "@/lib/date/time-context";

import { createRepeatReminder } from "../support/reminders";
import { addTask } from "../support/tasks";
import { createTestServices } from "../support/test-services";

test("Today lists the day's past and coming firings, and no others", async () => {
  const services = createTestServices({ now: "2027-01-07T12:00" });
  await addTask(services, {
    title: "Tablets",
    reminders: [createRepeatReminder({ time: "00:00" })],
  });
  await addTask(services, {
    title: "Lock up",
    reminders: [createRepeatReminder({ time: "22:00" })],
  });

  const { firings } = await services.database.read((reader) =>
    selectTodayReminders(reader, readTimeContext(services.ports.clock)),
  );

  expect(firings.map(({ title }) => title)).toEqual(["Tablets", "Lock up"]);
});

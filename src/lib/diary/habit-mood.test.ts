import { listDates } from "../date/calendar-date";

import { compareHabitMood } from "./habit-mood";

const dates = listDates({ firstDate: "2027-01-01", lastDate: "2027-01-22" });
const checkedDates = new Set(dates.slice(12));
const moodDays = dates.map((date) => ({ date, mood: checkedDates.has(date) ? 4.5 : 3 }));

test("compares the days with the habit and the days without", () => {
  expect(compareHabitMood({ startDate: "2027-01-01", checkedDates }, moodDays)).toEqual({
    checked: { dayCount: 10, meanMood: 4.5 },
    other: { dayCount: 12, meanMood: 3 },
  });
});

test("needs ten days with the habit", () => {
  expect(
    compareHabitMood({ startDate: "2027-01-01", checkedDates }, moodDays.slice(0, -1)),
  ).toBeNull();
});

test("does not count the days before the habit began", () => {
  expect(compareHabitMood({ startDate: "2027-01-04", checkedDates }, moodDays)).toBeNull();
});

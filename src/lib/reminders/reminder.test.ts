import { createReminder, createRepeatReminder } from "../../../test/support/reminders";
import { parseInput } from "../validation/input-error";

import { reminderListSchema } from "./reminder";

test.each([
  ["no timing", [createReminder({})], "A reminder needs one time or one repeat rule."],
  [
    "two timings",
    [createReminder({ fireAt: 1, offsetMinutes: 0 })],
    "A reminder needs one time or one repeat rule.",
  ],
  [
    "two repeats",
    [createRepeatReminder(), createRepeatReminder()],
    "Only one reminder can repeat.",
  ],
])("a list with %s is refused", (_name, reminders, expectedMessage) => {
  expect(() => parseInput(reminderListSchema, reminders)).toThrow(expectedMessage);
});

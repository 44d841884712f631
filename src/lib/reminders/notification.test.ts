import { createActiveReminder } from "../../../test/support/active-reminder";
import { parseTestDue } from "../../../test/support/format-due";
import { createRule } from "../../../test/support/rules";
import { createTimeContext } from "../../../test/support/test-clock";

import { getTaskAnchor } from "./firing-times";
import { getReminderPath, planNotifications } from "./notification";
import { DIARY_PROMPT_ID } from "./reminder";

const REFILL_NOTICE = "Open the app to keep reminders coming.";
const timeContext = createTimeContext({ now: "2027-01-04T08:00" });
const fireAt = timeContext.now + 1;

function planThree(fields) {
  return planNotifications([createActiveReminder("a", fields)], 3, timeContext).notifications;
}

test("the id is made from the reminder and the instant", () => {
  expect(planThree({ fireAt })).toMatchObject([{ osNotificationId: `a@${fireAt}` }]);
});

test.each([
  [{ targetType: "task" }, "Pay rent", "complete"],
  [{ targetType: "task", hasOpenSubtasks: true }, "Pay rent", "completeInApp"],
  [{ targetType: "habit", targetTitle: "Walk" }, "Walk", "complete"],
  [{ targetType: "event", targetTitle: "Recital" }, "Recital", "snoozeOnly"],
  [{ targetType: "note", targetTitle: "" }, "Note reminder", "snoozeOnly"],
  [{ targetType: "diary", targetTitle: "Private" }, "Diary reminder", "snoozeOnly"],
])("%j has the title %j and the category %s", (fields, title, category) => {
  expect(planThree({ ...fields, fireAt })).toMatchObject([{ title, category, body: "" }]);
});

test.each([
  ["2027-01-20T16:00", 60, "Due: Today 16:00"],
  ["2027-01-20", 1440, "Due: Tomorrow"],
])("a task due %s is described from its firing %i minutes earlier", (due, offsetMinutes, body) => {
  const anchor = getTaskAnchor(parseTestDue(due), timeContext.timeZone);
  expect(planThree({ anchor, offsetMinutes })).toMatchObject([{ body }]);
});

test.each([
  [3, ["", "", ""]],
  [4, ["", "", REFILL_NOTICE]],
])("with %i firings for three slots, the bodies are %j", (count, expected) => {
  expect(planThree({ rule: createRule({ count }) }).map(({ body }) => body)).toEqual(expected);
});

test.each([
  ["task", "id", "/task/id"],
  ["habit", "id", "/habit/id"],
  ["note", "id", "/note/id"],
  ["event", "id", "/event/id?date=2027-01-04"],
  ["diary", "id", "/entry/id"],
  ["diary", DIARY_PROMPT_ID, "/entry/day?date=2027-01-04"],
])("a tap on the %s %s opens %s", (targetType, targetId, expected) => {
  expect(getReminderPath({ reminderId: "a", targetType, targetId, date: "2027-01-04" })).toBe(
    expected,
  );
});

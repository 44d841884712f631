import { createActiveReminder } from "../../../test/support/active-reminder";
import { createRule } from "../../../test/support/rules";
import { createTimeContext } from "../../../test/support/test-clock";

import { planQueueChanges } from "./queue-plan";

const daily = createActiveReminder("a", { rule: createRule() });

/** Plans at `time` on 4 January, plus `extraMs`. The first firing is at 09:00. */
function planAt(time, state, extraMs = 0) {
  const timeContext = createTimeContext({ now: `2027-01-04T${time}` });
  return planQueueChanges(
    {
      reminders: [daily],
      pending: [],
      delivered: [],
      testNotification: null,
      rearmsAll: false,
      ...state,
    },
    { ...timeContext, now: timeContext.now + extraMs },
  );
}

const pending = planAt("08:00").notifications;
const [first] = pending;

test("an up-to-date queue needs no change", () => {
  const plan = planAt("08:30", { pending });
  expect([plan.toCancel, plan.listToSchedule(0)]).toEqual([[], []]);
});

test("a notification whose text changed is replaced, not cancelled", () => {
  const plan = planAt("08:30", { pending: [{ ...first, title: "Old" }, ...pending.slice(1)] });
  expect([plan.toCancel, plan.listToSchedule(0)]).toEqual([[], [first]]);
});

test("re-arming schedules everything again", () => {
  expect(planAt("08:30", { pending, rearmsAll: true }).listToSchedule(0)).toEqual(pending);
});

test("re-arming leaves a notification that is about to fire", () => {
  expect(planAt("08:59", { pending, rearmsAll: true }, 58_000).listToSchedule(0)).toEqual(
    pending.slice(1),
  );
});

test("a late notification keeps its slot", () => {
  const plan = planAt("09:30", { pending });
  expect(plan.toCancel).toEqual([]);
  expect(plan.notifications).toHaveLength(49);
});

test("a notification over an hour late is cancelled", () => {
  expect(planAt("10:01", { pending }).toCancel).toEqual([first]);
});

test("the test notification takes the last firing's slot", () => {
  const testNotification = { ...first, osNotificationId: "test", payload: null };
  const plan = planAt("08:30", { pending, testNotification });
  expect(plan.toCancel).toEqual([pending.at(-1)]);
  expect(plan.listToSchedule(0)).toContain(testNotification);
});

test("a notification that could not be cancelled leaves no slot for a new one", () => {
  const obsolete = { ...first, osNotificationId: "obsolete" };
  expect(planAt("08:30", { pending: [obsolete, ...pending.slice(1)] }).listToSchedule(1)).toEqual(
    [],
  );
});

test.each([
  ["is still active", [daily], []],
  ["is no longer active", [], [first]],
  ["has moved to the next task", [{ ...daily, targetId: "next" }], [first]],
  ["has that day checked", [{ ...daily, checkedDates: ["2027-01-04"] }], [first]],
])("dismissals when a delivered notification's reminder %s", (_name, reminders, expected) => {
  expect(planAt("09:30", { reminders, delivered: [first] }).toDismiss).toEqual(expected);
});

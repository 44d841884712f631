import { createTimeContext, parseWallClock } from "../../../test/support/test-clock";
import { summarizeNewTask } from "../tasks/list-rows";
import { createTaskDraft } from "../tasks/task";

import { buildTaskTimeline } from "./task-timeline";
import { getCurrentEntry } from "./timeline";

function createTask(title, fields) {
  return summarizeNewTask(createTaskDraft(title, { title, ...fields }), 0);
}

/** Builds the timeline on 7 January at 10:00, unless `clockOptions` differ. */
function getEntryAt(wallClock, tasks, clockOptions) {
  const timeline = buildTaskTimeline(tasks, createTimeContext(clockOptions));
  return getCurrentEntry(timeline, parseWallClock(wallClock, clockOptions?.timeZone));
}

function listLabels({ rows }) {
  return rows.map((row) => row.link.label);
}

const TASKS = [
  createTask("Rent", { dueDate: "2027-01-06" }),
  createTask("Report", { dueDate: "2027-01-07", priority: "high" }),
  createTask("Call", { dueAt: parseWallClock("2027-01-07T14:30") }),
  createTask("Bins", { dueAt: parseWallClock("2027-01-08T07:30"), priority: "low" }),
  createTask("Undated", { priority: "high" }),
];

test.each([
  ["2027-01-07T10:00", ["Rent", "Report", "Call"]],
  ["2027-01-07T14:30", ["Rent", "Report", "Call"]],
  ["2027-01-07T14:31", ["Rent", "Call", "Report"]],
  ["2027-01-08T00:00", ["Report", "Rent", "Call", "Bins"]],
  ["2027-01-08T07:31", ["Report", "Bins", "Rent", "Call"]],
  ["2027-01-14T23:59", ["Report", "Bins", "Rent", "Call"]],
])("at %s the rows are %j", (wallClock, expected) => {
  expect(getEntryAt(wallClock, TASKS).rows.map((row) => row.title)).toEqual(expected);
});

test.each([
  ["2027-01-07T10:00", "Call, 14:30"],
  ["2027-01-07T14:31", "Call, Overdue, 14:30"],
  ["2027-01-08T08:00", "Call, Overdue, Yesterday 14:30"],
  ["2027-01-09T08:00", "Call, Overdue, Thu 7 Jan 14:30"],
])("at %s a task due 7 January 14:30 reads %j", (wallClock, expected) => {
  expect(listLabels(getEntryAt(wallClock, TASKS))).toContain(expected);
});

test.each([
  ["2027-03-14T23:59", []],
  ["2027-03-15T00:00", ["Monday"]],
])("the day changes at local midnight after daylight saving starts (%s)", (wallClock, expected) => {
  const tasks = [createTask("Monday", { dueDate: "2027-03-15" })];
  const clockOptions = { now: "2027-03-13T12:00", timeZone: "America/New_York" };

  expect(listLabels(getEntryAt(wallClock, tasks, clockOptions))).toEqual(expected);
});

test("an entry has at most five rows", () => {
  const tasks = [6, 5, 4, 3, 2, 1].map((day) =>
    createTask(`${day}`, { dueDate: `2027-01-0${day}` }),
  );

  const { rows } = getEntryAt("2027-01-07T10:00", tasks);

  expect(rows.map((row) => row.title)).toEqual(["1", "2", "3", "4", "5"]);
});

test("the date and the add link follow the day", () => {
  expect(getEntryAt("2027-01-08T06:00", [])).toMatchObject({
    subtitle: "Fri 8 Jan",
    addLink: { path: "/task/new?date=2027-01-08" },
  });
});

test.each(["2027-01-06T23:59", "2027-01-15T00:00"])(
  "outside the timeline (%s) the widget asks for an update instead of showing rows",
  (wallClock) => {
    expect(getEntryAt(wallClock, TASKS)).toMatchObject({
      rows: [],
      emptyText: "Open the app to update this widget.",
    });
  },
);

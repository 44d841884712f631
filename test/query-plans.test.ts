import { saveHabit, setHabitDay } from "@/commands/habits";
import { completeTask } from "@/commands/tasks/complete-task";
import { purgeExpiredItems } from "@/commands/trash";
import { selectDiaryDays, selectEntriesOn, selectEntryPage } from "@/db/diary/entries";
import { selectHabitMoods } from "@/db/diary/habit-moods";
import { selectCalendarItems } from "@/db/queries/calendar";
import { selectDayActivity, selectWeeklyCompletions } from "@/db/queries/day-activity";
import { selectGoalSummaries } from "@/db/queries/goals";
import { selectHabitSummaries } from "@/db/queries/habits";
import { selectNotePage } from "@/db/queries/notes";
import { selectUnscheduledTasks } from "@/db/queries/task-choices";
import { selectTodayProgress } from "@/db/queries/task-counts";
import { selectTaskPage, selectTodayTaskPage } from "@/db/queries/task-lists";
import { readTimeContext } from "@/lib/date/time-context";
import { DEFAULT_NOTE_VIEW } from "@/lib/notes/note-view";
import { NO_TASK_FILTERS } from "@/lib/tasks/task-filters";

import { addTask } from "./support/tasks";
import { createTestId, createTestServices } from "./support/test-services";

// The app collects no statistics, so these plans are the same for any amount of data.

const WEEK = { firstDate: "2027-01-04", lastDate: "2027-01-10" };
const GROWING_TABLE_SCAN =
  /^SCAN (tasks|subtasks|task_labels|events|habit_checks|notes|diary_entries|images)\b/;

let services;

/** The steps of the query plan of each statement that `job` runs. */
async function listPlanSteps(job) {
  const { databaseFile } = services.ports;
  const steps = [];
  await services.database.open();
  databaseFile.onStatement = (sql, parameters) => {
    steps.push(
      ...databaseFile.runQuery(`explain query plan ${sql}`, parameters).map((row) => row.at(-1)),
    );
  };
  await job();
  return steps;
}

function listQueryPlanSteps(select, ...inputs) {
  return listPlanSteps(() =>
    services.diaryGate.read((reader) =>
      select(reader, ...inputs, readTimeContext(services.ports.clock)),
    ),
  );
}

beforeEach(() => {
  services = createTestServices();
});

test.each([
  ["Today", selectTodayTaskPage, [[]]],
  ["Tasks", selectTaskPage, [NO_TASK_FILTERS, []]],
  ["Tasks by label", selectTaskPage, [{ ...NO_TASK_FILTERS, labelId: "id" }, []]],
  ["Tasks by priority", selectTaskPage, [{ ...NO_TASK_FILTERS, priority: "low" }, []]],
  ["Tasks by member", selectTaskPage, [{ ...NO_TASK_FILTERS, memberId: "id" }, []]],
  ["completed tasks", selectTaskPage, [{ ...NO_TASK_FILTERS, completed: true }, []]],
  ["the task tray", selectUnscheduledTasks, [""]],
  ["Notes", selectNotePage, [{ ...DEFAULT_NOTE_VIEW, searchQuery: "" }, 0]],
  [
    "Notes by creation",
    selectNotePage,
    [{ ...DEFAULT_NOTE_VIEW, sortBy: "createdAt", searchQuery: "" }, 0],
  ],
  ["the diary", selectEntryPage, [0]],
])("a page of %s is read in index order", async (_name, select, inputs) => {
  const steps = await listQueryPlanSteps(select, ...inputs);

  expect(steps.filter((step) => /TEMP B-TREE FOR .*ORDER BY$/.test(step))).toEqual([]);
});

test.each([
  ["Today's tasks", selectTodayTaskPage, [[]]],
  ["Today's progress", selectTodayProgress, []],
  ["the habits", selectHabitSummaries, []],
  ["the goals", selectGoalSummaries, []],
  ["a calendar period", selectCalendarItems, [{ range: WEEK, includesCompleted: true }]],
  ["a day's page", selectDayActivity, ["2027-01-07"]],
  ["the mood chart", selectDiaryDays, [WEEK]],
  ["On this day", selectEntriesOn, [["2026-01-07"]]],
  ["mood and habits", selectHabitMoods, [WEEK]],
  ["tasks per week", selectWeeklyCompletions, [12]],
])("reading %s scans no table that grows with use", async (_name, select, inputs) => {
  expect(await listQueryPlanSteps(select, ...inputs)).not.toContainEqual(
    expect.stringMatching(GROWING_TABLE_SCAN),
  );
});

test.each([
  [
    "adding and completing a task",
    async () => completeTask(services, { id: (await addTask(services)).id, openSubtasks: "ask" }),
  ],
  ["refreshing reminders and widgets", () => services.refreshSystem()],
  ["purging deleted items", () => purgeExpiredItems(services)],
  [
    "checking a habit",
    async () => {
      const habitId = createTestId();
      await saveHabit(services, { id: habitId, name: "Walk", weekdays: [4], reminders: [] });
      await setHabitDay(services, { habitId, date: "2027-01-07", mark: "checked" });
    },
  ],
])("%s scans no table that grows with use", async (_name, job) => {
  expect(await listPlanSteps(job)).not.toContainEqual(expect.stringMatching(GROWING_TABLE_SCAN));
});

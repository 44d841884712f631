import { createCalendar, createComponent } from "./fixtures";
import { previewFile } from "./import-steps";

const createTodo = (title, ...lines) =>
  createComponent("VTODO", `UID:${title}`, `SUMMARY:${title}`, ...lines);
const readDataset = async (...todos) =>
  (await previewFile("tasks.ics", createCalendar(...todos))).dataset;
const readTask = async (...lines) => (await readDataset(createTodo("Renew", ...lines))).tasks[0];
const FIXED_ALARM = createComponent(
  "VALARM",
  "ACTION:DISPLAY",
  "TRIGGER;VALUE=DATE-TIME:20270201T160000Z",
);

test.each([
  [0, "none"],
  [1, "high"],
  [4, "high"],
  [5, "medium"],
  [6, "low"],
  [9, "low"],
])("priority %i is %s", async (level, expected) => {
  expect((await readTask(`PRIORITY:${level}`)).priority).toBe(expected);
});

test("a due time loses the second that Tasks.org adds", async () => {
  expect((await readTask("DUE;TZID=Europe/Berlin:20270201T170001")).dueAt).toBe(
    Date.parse("2027-02-01T16:00Z"),
  );
});

test("a completed task keeps its completion time", async () => {
  const task = await readTask("STATUS:COMPLETED", "COMPLETED:20270103T101500Z");
  expect(task.completedAt).toBe(Date.parse("2027-01-03T10:15Z"));
});

test("categories become labels", async () => {
  const { labels } = await readDataset(createTodo("Renew", "CATEGORIES:Car,Bills\\, yearly"));
  expect(labels.map(({ name }) => name)).toEqual(["Car", "Bills, yearly"]);
});

test("a related task becomes a subtask", async () => {
  const { tasks, subtasks } = await readDataset(
    createTodo("Photo", "RELATED-TO:Renew"),
    createTodo("Renew"),
  );
  expect(subtasks).toMatchObject([{ title: "Photo", taskId: tasks[0].id }]);
});

test("a fixed alarm on a one-off task stays fixed", async () => {
  const { reminders } = await readDataset(createTodo("Renew", "DUE:20270202T160000Z", FIXED_ALARM));
  expect(reminders).toMatchObject([{ fireAt: Date.parse("2027-02-01T16:00Z") }]);
});

test("a fixed alarm at a repeating task's due time fires on every occurrence", async () => {
  const { reminders } = await readDataset(
    createTodo("Pills", "DUE:20270201T160000Z", "RRULE:FREQ=DAILY", FIXED_ALARM),
  );
  expect(reminders).toMatchObject([
    { enabled: true, rule: { freq: "daily", startDate: "2027-02-01", time: "16:00" } },
  ]);
});

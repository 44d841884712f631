import { addTasks } from "@/commands/tasks/add-tasks";
import { selectTags } from "@/db/queries/tags";
import { readTimeContext } from "@/lib/date/time-context";
import { buildNewTask } from "@/lib/quick-add/new-task";
import { parseEntry } from "@/lib/quick-add/parse-entry";
import { buildChecklist, buildSeparateTasks, parsePastedList } from "@/lib/quick-add/pasted-list";
import { formatChecklistText } from "@/lib/tasks/checklist-text";

import { formatTestDue } from "./support/format-due";
import { listTasks, readTask } from "./support/tasks";
import { createTestId, createTestServices } from "./support/test-services";

const options = { defaults: { dueDate: "2027-01-07" }, createId: createTestId };
let services;

beforeEach(() => {
  services = createTestServices();
});

function parseText(text, dismissedKeys) {
  const timeContext = readTimeContext(services.ports.clock);
  return parseEntry(text, { timeContext, labels: [], members: [] }, dismissedKeys);
}

function listTags(kind) {
  return services.database.read((reader) => selectTags(reader, kind));
}

async function addNewTask(newTask) {
  await addTasks(services, [newTask]);
  return (await readTask(services, newTask.draft.id)).draft;
}

function addTypedTask(text, dismissedKeys) {
  return addNewTask(buildNewTask(parseText(text, dismissedKeys), options));
}

test("an unknown label and member are created with the task", async () => {
  await addTypedTask("Vet #Pets @Ravi !high");

  expect(await listTasks(services)).toMatchObject([
    { title: "Vet", labelNames: "Pets", assignee: { name: "Ravi" }, priority: "high" },
  ]);
});

test("names that were created since the text was parsed are reused", async () => {
  await addTypedTask("Vet #Pets @Ravi");
  await addTypedTask("Groomer #pets #PETS @ravi");

  expect(await listTags("label")).toMatchObject([{ name: "Pets" }]);
  expect(await listTags("member")).toMatchObject([{ name: "Ravi" }]);
});

test("a failed save creates no label and no member", async () => {
  services.ports.databaseFile.onStatement = (sql) => {
    if (sql.startsWith('insert into "tasks"')) throw new Error("SQLITE_FULL");
  };

  await expect(addTypedTask("Vet #Pets @Ravi")).rejects.toThrow();
  expect([await listTags("label"), await listTags("member")]).toEqual([[], []]);
});

test.each([
  ["Vet tomorrow", [], []],
  ["Vet tomorrow 4pm", [], [{ offsetMinutes: 0, enabled: true }]],
  ["Vet tomorrow 4pm", ["reminder"], []],
  ["Bins every friday", [], [{ rule: { weekdays: [5] }, enabled: false }]],
  ["Bins every friday 7:30", [], [{ rule: { time: "07:30" }, enabled: true }]],
  ["Bins every friday 7:30", ["reminder"], [{ rule: { time: "07:30" }, enabled: false }]],
])("%j with %j dismissed has the reminders %j", async (text, dismissedKeys, expected) => {
  expect((await addTypedTask(text, dismissedKeys)).reminders).toMatchObject(expected);
});

test("pasted lines become tasks in reading order, each parsed", async () => {
  const list = parsePastedList(["- Sweep", "- Mop", "- Dust tomorrow 9am", "- Sunday"], []);
  await addTasks(services, buildSeparateTasks(list, parseText, options));

  expect((await listTasks(services)).map((task) => [task.title, formatTestDue(task)])).toEqual([
    ["Sweep", "2027-01-07"],
    ["Mop", "2027-01-07"],
    ["Dust", "2027-01-08T09:00"],
    ["Sunday", "2027-01-10"],
  ]);
});

test("a checklist shared from another phone shares back as the same text", async () => {
  const lines = ["Party on Friday", "☐ Cake (Sam)", "☑ Cups", "☑ Music (Aunt Zoë)", "☐ Ice (Sam)"];
  const checklist = await addNewTask(buildChecklist(parsePastedList(lines, []), options));
  const members = await listTags("member");

  expect(members.map((member) => member.name)).toEqual(["Aunt Zoë", "Sam"]);
  expect(formatChecklistText(checklist, members, { remainingOnly: false })).toBe(lines.join("\n"));
});

test("a pasted line that is too long for a title is kept whole in the notes", async () => {
  const longLine = "word ".repeat(60).trim();
  const checklist = await addNewTask(
    buildChecklist(parsePastedList(["Eggs", longLine], []), options),
  );

  expect(checklist.subtasks[1].title).toMatch(/^word .*…$/);
  expect(checklist.notes).toBe(longLine);
});

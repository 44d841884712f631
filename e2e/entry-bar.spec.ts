import { expect, test } from "./support/fixtures";

const FIELD = "Add a task";
const PARSER_CHUNK = /parse-entry.*\.js/;

test.beforeEach(async ({ app, page }) => {
  await page.goto("/");
  await expect(app.getByText("Nothing is due today. Add a task below.")).toBeVisible();
});

test("typed values show as chips and are saved with the task", async ({ app }) => {
  await app.getField(FIELD).fill("Vet tomorrow 4pm #Health @Sam !high");
  for (const label of ["Tomorrow", "16:00", "Health (new)", "Sam (new)", "High", "Reminder"])
    await expect(app.getByRole("button", `Remove ${label}`)).toBeVisible();

  await app.pressButton("Add");
  await app.pressButton("Open");

  await expect(app.getField("Title")).toHaveValue("Vet");
  for (const row of ["Due, Tomorrow 16:00", "Labels, Health", "Assignee, Sam", "Priority, High"])
    await expect(app.getRow(row)).toBeVisible();
});

test("a dismissed chip gives its words back to the title", async ({ app }) => {
  await app.getField(FIELD).fill("Watch Wednesday");
  await app.pressButton("Remove Wed 13 Jan");
  await expect(app.getField(FIELD)).toBeFocused();
  await app.getField(FIELD).press("Enter");

  await expect(app.getCheckbox("Watch Wednesday")).toBeVisible();
});

test("a typed repeat creates the next occurrence on completion", async ({ app }) => {
  await app.submitText(FIELD, "Bins every thursday 19:30");
  await app.getCheckbox("Bins").click();
  await app.openTab("Tasks");

  await expect(app.getByText("Thu 14 Jan 19:30")).toBeVisible();
});

test("the parser loads on first focus, not at start-up", async ({ app, page }) => {
  const listResources = () =>
    page.evaluate(() =>
      performance
        .getEntriesByType("resource")
        .map((entry) => entry.name)
        .join(),
    );
  expect(await listResources()).not.toMatch(PARSER_CHUNK);

  await app.getField(FIELD).focus();
  await expect.poll(listResources).toMatch(PARSER_CHUNK);
});

test("Enter before the parser has loaded still parses the text", async ({ app, page }) => {
  const parserRoute = new Promise((resolve) => page.route(PARSER_CHUNK, resolve));
  await app.submitText(FIELD, "Call the vet 4pm");
  await (await parserRoute).continue();

  await expect(app.getCheckbox("Call the vet")).toBeVisible();
  await expect(app.getRow("Call the vet").first()).toHaveAccessibleName(/16:00/);
});

test("a line without a title is refused and kept", async ({ app }) => {
  await app.submitText(FIELD, "tomorrow 4pm");

  await expect(app.getByText("Enter a title.")).toBeVisible();
  await expect(app.getField(FIELD)).toHaveValue("tomorrow 4pm");
});

test("a failed save keeps the text and its dismissed chips", async ({ app, device }) => {
  await app.getField(FIELD).fill("Vet friday #Pets");
  await app.pressButton("Remove Tomorrow");
  await device.enableOption("Fail the next write");
  await app.pressButton("Add");
  await expect(app.getByText("Couldn't save — try again")).toBeVisible();
  await expect(app.getField(FIELD)).toHaveValue("Vet friday #Pets");

  await app.pressButton("Add");
  await expect(app.getCheckbox("Vet friday")).toBeVisible();
});

test("pasted lines can become separate tasks", async ({ app }) => {
  await app.getField(FIELD).fill("- Sweep\n- Mop\n\n- Dust !high");
  await app.pressButton("Separate tasks");

  await expect.poll(app.listCheckboxNames).toEqual(["Dust", "Sweep", "Mop"]);
  await expect(app.getField(FIELD)).toHaveValue("");
});

test("a shared checklist pastes back with its ticks and assignees", async ({ app }) => {
  await app.getField(FIELD).fill("Weekly shop\n☐ Milk (Sam)\n☑ Bread");
  await expect(app.getByText("2 items. 1 is ticked. Adds Sam to your members.")).toBeVisible();
  await app.pressButton("One checklist");
  await app.pressRow("Weekly shop");

  await expect(app.getCheckbox("Milk")).not.toBeChecked();
  await expect(app.getCheckbox("Bread")).toBeChecked();
  await expect(app.getByRole("button", /Sam/)).toBeVisible();
});

test("a paste that fails to save is offered again", async ({ app, device }) => {
  await app.getField(FIELD).fill("Sweep\nMop");
  await device.enableOption("Fail the next write");
  await app.pressButton("Separate tasks");
  await expect(app.getByText("Couldn't save — try again")).toBeVisible();
  await app.pressButton("Separate tasks");

  await expect.poll(app.listCheckboxNames).toEqual(["Sweep", "Mop"]);
});

test("cancelling a paste leaves its lines in the field as one", async ({ app }) => {
  await app.getField(FIELD).fill("Ring the\nplumber");
  await app.pressButton("Cancel");

  await expect(app.getField(FIELD)).toHaveValue("Ring the plumber");
});

test("a paste over the line limit is refused", async ({ app }) => {
  await app.getField(FIELD).fill("Line\n".repeat(501));

  await expect(app.getByText("Paste up to 500 lines at a time.")).toBeVisible();
});

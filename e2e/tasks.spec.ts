import { expect, test } from "./support/fixtures";

test.beforeEach(({ page }) => page.goto("/"));

test("a fresh install shows empty states and no sample data", async ({ app }) => {
  await expect(app.getByText("Nothing is due today. Add a task below.")).toBeVisible();
  expect(await app.listCheckboxNames()).toEqual([]);

  await app.openTab("Tasks");
  await expect(app.getByText("No tasks yet, tap + to add one.")).toBeVisible();
});

test("an overdue task is red and at the top of Today", async ({ app }) => {
  await app.createTask({ title: "Pay rent", priority: "High", date: "2027-01-06" });
  await app.addTask("Buy stamps");

  await expect(app.getByRole("heading", "Overdue")).toBeVisible();
  await expect.poll(app.listCheckboxNames).toEqual(["Pay rent", "Buy stamps"]);
  await expect(app.getByText("Pay rent")).toHaveCSS("color", "rgb(180, 35, 24)");
});

test("Enter adds a task and keeps the focus in the empty field", async ({ app }) => {
  await app.addTask("Buy stamps");

  await expect(app.getField("Add a task")).toBeFocused();
  await expect(app.getField("Add a task")).toHaveValue("");
});

test("a task is still there after a reload", async ({ app, page }) => {
  await app.addTask("Buy stamps");
  await expect(app.getByText("0 / 1 done")).toBeVisible();
  await page.reload();

  await expect(app.getCheckbox("Buy stamps")).toBeVisible();
});

test("a task added from Tasks has no date", async ({ app }) => {
  await app.openTab("Tasks");
  await app.addTask("Fix the gate");

  await expect(app.getByRole("heading", "No date")).toBeVisible();
});

test("an all-day task turns overdue at midnight while Today is open", async ({ app, device }) => {
  await app.addTask("Buy stamps");
  await device.setClock("2027-01-08T00:00");

  await expect(app.getByRole("heading", "Overdue")).toBeVisible();
  await expect(app.getByText("Friday 8 January")).toBeVisible();
});

test("a tick counts towards today's progress until it is undone", async ({ app }) => {
  await app.addTask("Buy stamps");
  await app.getCheckbox("Buy stamps").click();
  await expect(app.getByText("1 / 1 done")).toBeVisible();

  await app.pressButton("Undo");
  await expect(app.getByText("0 / 1 done")).toBeVisible();
  await expect(app.getCheckbox("Buy stamps")).not.toBeChecked();
});

test("swiping right completes a task", async ({ app }) => {
  await app.addTask("Buy stamps");
  await app.dragElement(app.getRow("Buy stamps"), { deltaX: 140 });

  await expect(app.getByText("1 / 1 done")).toBeVisible();
});

test("each deletion by swipe has its own Undo", async ({ app, page }) => {
  await app.addTask("First");
  await app.addTask("Second");
  await app.dragElement(app.getRow("First"), { deltaX: -140 });
  await app.dragElement(app.getRow("Second"), { deltaX: -140 });
  await page.getByRole("status").filter({ hasText: "First" }).getByRole("button").click();

  await expect.poll(app.listCheckboxNames).toEqual(["First"]);
});

test.describe("with one of three subtasks ticked", () => {
  test.beforeEach(async ({ app }) => {
    await app.startTask({ title: "Pack", subtasks: ["Socks", "Charger", "Passport"] });
    await app.getCheckbox("Socks").click();
    await app.saveForm();
  });

  test("Tick all completes the task and its subtasks", async ({ app }) => {
    await app.getCheckbox("Pack").click();
    await app.pressButton("Tick all");

    await expect(app.getRow("Pack")).toContainText("3/3");
    await expect(app.getCheckbox("Pack")).toBeChecked();
  });

  test("Complete only leaves the subtasks as they are", async ({ app }) => {
    await app.getCheckbox("Pack").click();
    await app.pressButton("Complete only");

    await expect(app.getByRole("heading", "Completed")).toBeVisible();
    await expect(app.getRow("Pack")).toContainText("1/3");
  });

  test("a swipe shows the prompt too, and Cancel leaves the task open", async ({ app }) => {
    await app.dragElement(app.getRow("Pack"), { deltaX: 140 });
    await app.pressButton("Cancel");

    await expect(app.getCheckbox("Pack")).not.toBeChecked();
  });
});

test.describe("when a write fails", () => {
  test("the entry bar keeps its text and shows no task", async ({ app, device, page }) => {
    await app.createTask({ title: "Existing" });
    await device.enableOption("Fail the next write");
    await app.submitText("Add a task", "Buy stamps");

    await expect(page.getByRole("alert")).toHaveText("Couldn't save — try again");
    await expect(app.getField("Add a task")).toHaveValue("Buy stamps");
    await expect(app.getCheckbox("Buy stamps")).toBeHidden();
  });

  test("a tick is taken back", async ({ app, device, page }) => {
    await app.createTask({ title: "Buy stamps" });
    await device.enableOption("Fail the next write");
    await app.getCheckbox("Buy stamps").click();

    await expect(page.getByRole("alert")).toHaveText("Couldn't save — try again");
    await expect(app.getCheckbox("Buy stamps")).not.toBeChecked();
  });

  test("the form stays open and saves on the next try", async ({ app, device, page }) => {
    await app.startTask({ title: "Buy stamps" });
    await device.enableOption("Fail the next write");
    await app.pressButton("Save");
    await expect(page.getByRole("alert")).toHaveText("Couldn't save — try again");

    await app.saveForm();
    await expect(app.getCheckbox("Buy stamps")).toBeVisible();
  });
});

for (const { filter, value, expected } of [
  { filter: "Label", value: "Home", expected: ["Weekly shop", "Frame the school photo"] },
  { filter: "Priority", value: "High", expected: ["Pay rent", "Send the quarterly report"] },
  { filter: "Member", value: "Maya", expected: ["Weekly shop", "Take the bins out"] },
]) {
  test(`the ${filter} filter lists only matching tasks`, async ({ app, device }) => {
    await device.pressButton("Load sample data");
    await app.openTab("Tasks");
    await app.pressButton(filter);
    await app.chooseOption(value);

    await expect.poll(app.listCheckboxNames).toEqual(expected);
  });
}

test("the Completed filter lists only completed tasks", async ({ app }) => {
  await app.addTask("Open");
  await app.addTask("Finished");
  await app.getCheckbox("Finished").click();
  await app.openTab("Tasks");
  await app.toggleSwitch("Completed");

  await expect.poll(app.listCheckboxNames).toEqual(["Finished"]);
});

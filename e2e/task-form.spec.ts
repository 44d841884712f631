import { expect, test } from "./support/fixtures";

test.beforeEach(({ page }) => page.goto("/"));

test("an empty title is refused beside its field", async ({ app, page }) => {
  await app.startTask({ title: "  " });
  await app.pressButton("Save");

  await expect(page.getByRole("alert")).toHaveText("Enter a title.");
});

test("Keep editing returns to a changed form", async ({ app }) => {
  await app.startTask({ title: "Draft" });
  await app.pressButton("Close");
  await app.pressButton("Keep editing");

  await expect(app.getField("Title")).toHaveValue("Draft");
});

test("Discard closes a changed form without saving", async ({ app }) => {
  await app.startTask({ title: "Draft" });
  await app.pressButton("Close");
  await app.pressButton("Discard");

  await expect(app.getByText("Nothing is due today. Add a task below.")).toBeVisible();
});

test("a label is created from the form", async ({ app }) => {
  await app.startTask({ title: "Vet" });
  await app.pressRow("Labels");
  await app.submitText("New label", "Health");
  await expect(app.getCheckbox("Health")).toBeChecked();
  await app.pressButton("Done");
  await app.saveForm();

  await expect(app.getRow("Vet")).toContainText("Health");
});

test("a subtask that was typed but not added is saved too", async ({ app }) => {
  await app.startTask({ title: "Pack" });
  await app.getField("Add subtask").fill("Socks");
  await app.saveForm();

  await expect(app.getRow("Pack")).toContainText("0/1");
});

test("a link to a task that does not exist shows a message", async ({ app, page }) => {
  await page.goto("/task/unknown");

  await expect(
    app.getByText("This item is no longer here. It may have been deleted."),
  ).toBeVisible();
});

test("the duplicate of an overdue task has no date", async ({ app }) => {
  await app.submitText("Add a task", "Shop yesterday");
  await app.pressRow("Shop");
  await app.pressButton("Duplicate");

  await expect(app.getRow("Due")).toContainText("None");
});

test.describe("a task that repeats on Thursdays, due today", () => {
  test.beforeEach(({ app }) => app.submitText("Add a task", "Swim every thursday 6pm"));

  test("is skipped to next week", async ({ app }) => {
    await app.getByText("Thursdays").click();
    await app.pressButton("Skip this time");

    await expect(app.getByText("Skipped. Next: Thu 14 Jan 18:00")).toBeVisible();
    await expect(app.getByText("0 / 0 done")).toBeVisible();
  });

  test("is due on its new weekday when that changes", async ({ app }) => {
    await app.getByText("Thursdays").click();
    await app.pressRow("Reminder");
    for (const weekday of ["Saturday", "Thursday"]) await app.getCheckbox(weekday).click();
    await app.pressButton("Done");

    await expect(app.getRow("Due")).toContainText("Sat 9 Jan 18:00");
  });

  test("counts an edited repeat from its next occurrence once completed", async ({ app }) => {
    await app.getCheckbox("Swim").click();
    await app.getByText("Task completed").waitFor();
    await app.openTab("Tasks");
    await app.getByText("Thursdays").click();
    await app.pressRow("Reminder");

    await expect(app.getField("Starts")).toHaveValue("2027-01-14");
  });
});

test.describe("a saved checklist", () => {
  test.beforeEach(async ({ app }) => {
    await app.startTask({ title: "Shop", subtasks: ["Milk", "Bread", "Eggs"] });
    await app.toggleSwitch("Checklist");
    await app.getCheckbox("Bread").click();
    await app.saveForm();
    await app.pressRow("Shop");
  });

  test("writes a tick without Save", async ({ app }) => {
    await app.getCheckbox("Milk").click();
    await app.pressButton("Close");

    await expect(app.getRow("Shop")).toContainText("2/3");
  });

  test("is reordered by dragging", async ({ app, page }) => {
    await app.dragElement(page.getByTestId("drag-handle").first(), { deltaY: 105, holdMs: 300 });
    await expect(app.getField("Item 3")).toHaveValue("Milk");
    await app.saveForm();
    await app.pressRow("Shop");

    await expect.poll(app.listCheckboxNames).toEqual(["Bread", "Eggs", "Milk"]);
  });

  test("is reordered without a gesture", async ({ app }) => {
    await app.pressRow("Options for Eggs");
    await app.pressRow("Move up");

    await expect.poll(app.listCheckboxNames).toEqual(["Milk", "Eggs", "Bread"]);
  });

  test("is shared as text with each item's assignee", async ({ app }) => {
    await app.pressRow("Options for Milk");
    await app.pressRow("Assign");
    await app.pressRow("New member");
    await app.submitText("Name", "Sam");
    await app.pressButton("Share checklist");
    await app.pressButton("Share");

    const sharedText = await app
      .getByRole("dialog", "System share sheet")
      .locator("pre")
      .textContent();
    expect(sharedText).toBe("Shop\n☐ Milk (Sam)\n☑ Bread\n☐ Eggs");
  });

  test("is reset by Untick all", async ({ app }) => {
    await app.pressButton("Untick all");
    await app.pressButton("Close");

    await expect(app.getRow("Shop")).toContainText("0/3");
  });

  test("is duplicated with its items unticked", async ({ app }) => {
    await app.pressButton("Duplicate");
    await expect(app.getCheckbox("Bread")).not.toBeChecked();
    await app.pressButton("Close");

    await expect.poll(app.listCheckboxNames).toEqual(["Shop", "Shop"]);
  });

  test("comes back whole when its deletion is undone", async ({ app }) => {
    await app.pressButton("Delete task");
    await app.pressButton("Undo");

    await expect(app.getRow("Shop")).toContainText("1/3");
  });
});

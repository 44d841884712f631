import { expect, test } from "./support/fixtures";

test.use({ startTime: "2027-01-11T10:00:00Z" });

test.beforeEach(async ({ app, page }) => {
  await page.goto("/");
  await app.openQuickAdd("Habit");
  await app.getField("Name").fill("Read");
  await app.getCheckbox("Saturday").click();
  await app.getCheckbox("Sunday").click();
  await app.pressRow("Reminder");
  await app.getField("Time").fill("21:30");
  await app.pressButton("Done");
  await app.saveForm();
});

test("a weekday habit checked on Thursday, Friday and Monday has a streak of 3", async ({
  app,
}) => {
  await app.openMenuItem("Habits");
  for (const day of ["Thursday 7", "Friday 8", "Monday 11"])
    await app.getCheckbox(`Read, ${day} January`).click();

  await expect(app.getRow("Read")).toContainText("3 days");
});

test("a habit is checked from Today", async ({ app }) => {
  await app.getCheckbox("Read").click();

  await expect(app.getByRole("button", "Read, Streak: 1 day")).toBeVisible();
});

test("Done on its notification checks the habit", async ({ app, device }) => {
  await device.waitForPendingCount(50);
  await device.setClock("2027-01-11T21:30");
  await device.getNotification("Done").click();

  await expect(app.getCheckbox("Read")).toBeChecked();
});

test.describe("on the habit's page", () => {
  test.beforeEach(({ app }) => app.pressRow("Read, Streak: 0 days"));

  test("a skipped day joins two checks into one streak", async ({ app }) => {
    for (const day of ["Thursday 7", "Monday 11"])
      await app.getCheckbox(`Read, ${day} January`).click();
    await app.pressRow("Skip or check a day");
    await app.getField("Date").fill("2027-01-08");
    await app.pressButton("Done");

    await expect(app.getByRole("group", "Best streak: 2 days")).toBeVisible();
    await expect(app.getByRole("group", "Completion: 100%")).toBeVisible();
  });

  test("editing renames the habit", async ({ app }) => {
    await app.pressButton("Edit habit");
    await app.getField("Name").fill("Read a chapter");
    await app.saveForm();

    await expect(app.getByRole("heading", "Read a chapter")).toBeVisible();
  });

  test("archiving takes the habit off Today", async ({ app }) => {
    await app.toggleSwitch("Archived");
    await app.pressButton("Back");

    await expect(app.getByText("No habits for today.")).toBeVisible();
  });

  test("deleting can be undone", async ({ app }) => {
    await app.pressButton("Delete habit");
    await expect(app.getByText("No habits for today.")).toBeVisible();
    await app.pressButton("Undo");

    await expect(app.getCheckbox("Read")).toBeVisible();
  });
});

import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ app, page }) => {
  await page.goto("/");
  for (const text of ["Pay rent yesterday", "Run yesterday 7am", "Cook yesterday 6pm"])
    await app.submitText("Add a task", text);
  await app.pressButton("Catch up");
});

test("moving to today keeps only the times that are still ahead", async ({ app }) => {
  await app.pressRow("Move all to today");

  await expect(app.getByText("3 tasks moved to today")).toBeVisible();
  await expect(app.getByRole("heading", "Overdue")).toBeHidden();
  await expect(app.getRow("Cook")).toHaveAccessibleName("Cook, 18:00");
  await expect(app.getRow("Run")).toHaveAccessibleName("Run");
});

test("moving to tomorrow empties Today until it is undone", async ({ app }) => {
  await app.pressRow("Move all to tomorrow");
  await expect.poll(app.listCheckboxNames).toEqual([]);

  await app.pressButton("Undo");
  await expect.poll(app.listCheckboxNames).toEqual(["Run", "Cook", "Pay rent"]);
  await expect(app.getByText("Yesterday 07:00")).toBeVisible();
});

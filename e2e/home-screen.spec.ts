import { expect, test } from "./support/fixtures";

function getWidget(page, title) {
  return page.getByRole("region", { name: `${title} widget` });
}

function pressWidgetButton(page, name) {
  return getWidget(page, "Today").getByRole("button", { name, exact: true }).click();
}

test.beforeEach(({ page }) => page.goto("/"));

test.describe("widgets", () => {
  test.beforeEach(({ page }) => page.getByText("Widgets", { exact: true }).click());

  test("both start with an empty state", async ({ page }) => {
    await expect(getWidget(page, "Today")).toContainText("Nothing due today");
    await expect(getWidget(page, "Next reminders")).toContainText("No reminders coming up");
  });

  test("a row opens its task", async ({ app, page }) => {
    await app.addTask("Buy stamps");
    await pressWidgetButton(page, "Buy stamps");

    await expect(app.getField("Title")).toHaveValue("Buy stamps");
  });

  test("+ opens a new task that is due today", async ({ app, page }) => {
    await pressWidgetButton(page, "Add a task");

    await expect(app.getRow("Due")).toContainText("Today");
  });

  test("a tick in the background reaches the app", async ({ app, device, page }) => {
    await app.addTask("Buy stamps");
    await device.pressButton("Send to background");
    await pressWidgetButton(page, "Complete Buy stamps");
    await app.pressButton("Return to the app");

    await expect(app.getByText("1 / 1 done")).toBeVisible();
  });

  test("a tick on a task with unticked subtasks opens the prompt", async ({ app, page }) => {
    await app.createTask({ title: "Pack", subtasks: ["Passport"] });
    await pressWidgetButton(page, "Complete Pack");

    await expect(app.getByRole("button", "Tick all")).toBeVisible();
  });

  test("tomorrow's task appears in the morning with the app in the background", async ({
    app,
    device,
    page,
  }) => {
    await app.createTask({ title: "Bins", date: "2027-01-08", time: "07:30" });
    await device.pressButton("Send to background");
    await device.setClock("2027-01-08T06:00");

    await expect(getWidget(page, "Today").getByRole("listitem")).toHaveText(["Bins 07:30"]);
  });
});

test("a launcher shortcut opens its route", async ({ app, device, page }) => {
  await page.getByText("Launcher shortcuts").click();
  await device.pressButton("New task");

  await expect(app.getField("Title")).toBeVisible();
});

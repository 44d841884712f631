import { getEditor } from "./support/editor";
import { expect, test } from "./support/fixtures";

test("an entry is written, read and edited", async ({ app, page }) => {
  await page.goto("/diary");
  await app.pressButton("New entry");
  await app.getField("Date").fill("2027-01-05");
  await app.chooseOption("Good");
  await getEditor(page).fill("First draft");
  await app.pressButton("Save");
  await app.pressButton("Not now");
  await app.getByText("First draft").click();
  await app.pressButton("Edit entry");
  await getEditor(page).fill("Second draft");
  await app.saveForm();

  await expect(app.getByRole("heading", "5 Jan 2027")).toBeVisible();
  await expect(app.getByText("Second draft")).toBeVisible();
  await expect(app.getByText("Good")).toBeVisible();
});

test("the evening reminder opens that day's entry", async ({ app, device, page }) => {
  await page.goto("/entry/new");
  await getEditor(page).fill("Morning pages");
  await expect(app.getByText("Saved")).toBeVisible();
  await page.goto("/settings");
  await app.toggleSwitch("Evening reminder");
  await device.waitForPendingCount(50);
  await device.setClock("2027-01-08T00:30");
  await device.getNotification("Diary reminder").click();

  await expect(getEditor(page)).toHaveText("Morning pages");
});

test.describe("with sample data", () => {
  test.beforeEach(async ({ device, page }) => {
    await page.goto("/diary");
    await device.loadSampleData();
  });

  test("the mood chart has a text equivalent", async ({ app }) => {
    await expect(app.getByRole("img", /^Mood by day: 9 Dec \w+, .*6 Jan Great$/)).toBeVisible();
  });

  test("the calendar marks the days with entries and lists them", async ({ app }) => {
    await app.getByRole("tab", "Calendar").first().click();
    await expect(app.getByRole("button", "Thursday 7 January, 0 entries")).toBeVisible();
    await app.pressButton("Tuesday 5 January, 1 entry");

    await expect(app.getByText(/^Back at work/)).toBeVisible();
  });

  test("On this day opens the day a year ago", async ({ app }) => {
    await app.getByText("On this day, one year ago").click();

    await expect(app.getByRole("heading", "7 Jan 2026")).toBeVisible();
    await expect(app.getByText("First morning in the new flat.")).toBeVisible();
  });

  test("Insights describes moods, finished tasks and habits in text", async ({ app }) => {
    await app.openTab("Insights");

    await expect(app.getByRole("img", /^Days by mood: Awful \d+, Low \d+/)).toBeVisible();
    await expect(app.getByRole("img", /28 Dec: 3, 4 Jan: 13$/)).toBeVisible();
    await expect(app.getByText(/on days you checked it, .* from 120 and 17 days\.$/)).toBeVisible();
  });

  test("the editor shows the day's summary as a prompt", async ({ app }) => {
    await app.pressButton("New entry");

    await expect(app.getByText(/^Events: Design review\. Finished: /)).toBeVisible();
  });

  test("Today's strip opens a day with its events, tasks, habits, entry and photo", async ({
    app,
  }) => {
    await app.openTab("Today");
    await app.pressRow("Tasks completed in the last 7 days");
    await app.pressRow("Yesterday");

    for (const name of ["Lab, Event", "Book the train, Completed task", "Walk", "Image 1 of 1"])
      await expect(app.getRow(name)).toBeVisible();
    await expect(app.getByText("Long walk by the reservoir.")).toBeVisible();
  });

  test("deleting an entry can be undone", async ({ app }) => {
    await app.getByText("Long walk by the reservoir.").first().click();
    await app.pressButton("Delete entry");
    await expect(app.getByText("137 entries")).toBeVisible();
    await app.pressButton("Undo");

    await expect(app.getByText("138 entries")).toBeVisible();
  });
});

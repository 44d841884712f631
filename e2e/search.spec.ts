import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ app, device, page }) => {
  await page.goto("/");
  await device.loadSampleData();
  await app.pressButton("Search");
});

test("one search covers every kind, grouped by kind", async ({ app, page }) => {
  await app.getField("Search everything").fill("a");

  await expect(page.getByRole("main").getByRole("heading")).toHaveText([
    "Search",
    "Tasks",
    "Subtasks",
    "Events",
    "Goals",
    "Habits",
    "Notes",
    "Diary",
  ]);
});

test("the match is marked in a snippet", async ({ app }) => {
  await app.getField("Search everything").fill("CUMIN");

  await expect(app.getByText("cumin")).toHaveCSS("font-family", "Inter-Bold");
});

test("a matching subtask opens its task", async ({ app }) => {
  await app.getField("Search everything").fill("apples");
  await app.getByText("Apples").click();

  await expect(app.getField("Title")).toHaveValue("Weekly shop");
});

test("a label's name finds its tasks", async ({ app }) => {
  await app.getField("Search everything").fill("home");

  await expect(app.getByText("Frame the school photo")).toBeVisible();
});

test("a group shows more matches on request", async ({ app }) => {
  await app.getField("Search everything").fill("ukulele");
  await app.pressButton("More in Diary");

  await expect(app.getByText("ukulele")).toHaveCount(24);
});

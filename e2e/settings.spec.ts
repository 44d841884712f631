import { expect, test } from "./support/fixtures";

test("the first frame after a reload has the saved dark mode", async ({
  addInitScript,
  app,
  page,
}) => {
  await page.goto("/settings");
  await app.chooseOption("Dark");
  await expect(app.getByRole("radio", "Dark")).toBeChecked();
  await addInitScript(() => {
    new MutationObserver(() => {
      const heading = document.querySelector("main [role=heading]");
      if (heading) window.firstHeadingColour ??= getComputedStyle(heading).color;
    }).observe(document, { childList: true, subtree: true });
  });
  await page.reload();

  await expect
    .poll(() => page.evaluate(() => window.firstHeadingColour))
    .toBe("rgb(241, 244, 241)");
});

test("a colour theme changes the accent", async ({ app, page }) => {
  await page.goto("/settings");
  await app.chooseOption("Plum");
  await app.pressButton("Back");

  await expect(app.getByRole("button", "Add")).toHaveCSS("background-color", "rgb(102, 63, 126)");
});

test("a second browser tab says that the app is already open", async ({ app, page, context }) => {
  await page.goto("/");
  await expect(app.getField("Add a task")).toBeVisible();
  const secondPage = await context.newPage();
  await secondPage.goto("/");

  await expect(secondPage.getByRole("alert")).toContainText("open in another tab");
});

test.describe("a member", () => {
  test.beforeEach(async ({ app, page }) => {
    await page.goto("/members");
    await app.pressButton("New member");
    await app.submitText("Name", "Sam");
    await app.pressRow("Sam");
  });

  test("is renamed and recoloured", async ({ app }) => {
    await app.chooseOption("Purple");
    await app.submitText("Name", "Samira");
    await app.pressRow("Samira");

    await expect(app.getByRole("radio", "Purple")).toBeChecked();
  });

  test("is deleted after a confirmation", async ({ app }) => {
    await app.pressButton("Delete member");
    await app.pressButton("Delete");

    await expect(app.getByText(/^No members yet/)).toBeVisible();
  });
});

test("a duplicate label name is refused beside its field", async ({ app, page }) => {
  await page.goto("/labels");
  for (const name of ["Work", " WORK "]) {
    await app.pressButton("New label");
    await app.submitText("Name", name);
  }

  await expect(page.getByRole("alert")).toHaveText("“Work” already exists.");
});

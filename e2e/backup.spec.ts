import { readFile } from "node:fs/promises";

import { expect, test } from "./support/fixtures";

async function downloadFrom(page, locator) {
  const [download] = await Promise.all([page.waitForEvent("download"), locator.click()]);
  return download.path();
}

async function chooseImportFile({ app, page }, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    app.pressRow("Import data"),
  ]);
  await chooser.setFiles(file);
}

function pressInGroup(page, groupName, buttonName) {
  return page
    .getByRole("group", { name: groupName })
    .getByRole("button", { name: buttonName })
    .click();
}

async function expectTodayTasks({ app, page }, titles) {
  await page.goto("/");
  await expect.poll(async () => (await app.listCheckboxNames()).sort()).toEqual(titles);
}

/** A new row is drawn before it is written. The count changes only once it has been. */
async function addSavedTask({ app, page }, title, expectedCount) {
  await page.goto("/");
  await app.addTask(title);
  await expect(app.getByText(`0 / ${expectedCount} done`)).toBeVisible();
}

test.beforeEach(({ app, page }) => addSavedTask({ app, page }, "Pay rent", 1));

test("acceptance 12: a malformed file shows an error and changes nothing", async ({
  app,
  page,
}) => {
  await app.openMenuItem("Settings");
  const buffer = Buffer.from('{"app": "do-list-diary", "tasks": [');
  await chooseImportFile(
    { app, page },
    { name: "export.json", mimeType: "application/json", buffer },
  );

  await expect(page.getByRole("alert")).toContainText("isn't valid JSON");
  await expectTodayTasks({ app, page }, ["Pay rent"]);
});

test("Settings shows the date of the last export", async ({ app, page }) => {
  await app.openMenuItem("Settings");
  await downloadFrom(page, app.getRow("Export data, Not exported yet"));

  await expect(app.getRow("Export data")).toContainText("Last export: Today");
});

test.describe("importing an earlier export", () => {
  test.beforeEach(async ({ app, page }) => {
    await app.openMenuItem("Settings");
    const path = await downloadFrom(page, app.getRow("Export data"));
    await addSavedTask({ app, page }, "Buy milk", 2);
    await app.openMenuItem("Settings");
    await chooseImportFile({ app, page }, path);
    await expect(app.getByRole("group", "Tasks: 2 now, 1 afterwards")).toBeVisible();
  });

  test("replaces the data", async ({ app, page }) => {
    await app.pressButton("Replace my data");
    await app.pressButton("Done");

    await expectTodayTasks({ app, page }, ["Pay rent"]);
  });

  test("can be cancelled", async ({ app, page }) => {
    await app.pressButton("Cancel");
    await expect(app.getRow("Import data")).toBeVisible();

    await expectTodayTasks({ app, page }, ["Buy milk", "Pay rent"]);
  });

  test("can be undone", async ({ app, page }) => {
    await app.pressButton("Replace my data");
    await app.pressButton("Undo");
    await expect(app.getByText("Your earlier data is back")).toBeVisible();

    await expectTodayTasks({ app, page }, ["Buy milk", "Pay rent"]);
  });
});

test.describe("with a daily snapshot", () => {
  test.beforeEach(async ({ app, page }) => {
    await page.goto("/settings/snapshots");
    await expect(app.getByText("Daily")).toBeVisible();
    await addSavedTask({ app, page }, "Buy milk", 2);
  });

  test("restoring it brings back its data", async ({ app, page }) => {
    await app.openMenuItem("Settings");
    await app.pressRow("Snapshots");
    await pressInGroup(page, "Daily", "Restore");
    await app.pressButton("Replace my data");
    await app.pressButton("Done");

    await expect(app.getByText("Before a restore")).toBeVisible();
    await expectTodayTasks({ app, page }, ["Pay rent"]);
  });

  test("a damaged database is recovered from it", async ({ app, device }) => {
    await device.pressButton("Damage it");
    await app.pressButton("Restore snapshot");

    await expect.poll(app.listCheckboxNames).toEqual(["Pay rent"]);
  });
});

test("a database from a newer version asks for an update", async ({ app, device }) => {
  await device.pressButton("Mark as from a newer version");

  await expect(app.getByRole("heading", "Update the app")).toBeVisible();
});

test.describe("a task in Recently deleted", () => {
  test.beforeEach(async ({ app }) => {
    await app.dragElement(app.getRow("Pay rent"), { deltaX: -200 });
    await expect(app.getCheckbox("Pay rent")).toBeHidden();
    await app.openMenuItem("Settings");
    await app.pressRow("Recently deleted");
  });

  test("is restored", async ({ app, page }) => {
    await pressInGroup(page, "Pay rent, Task · 30 days left", "Restore");

    await expect(app.getByText(/^Nothing to restore/)).toBeVisible();
    await expectTodayTasks({ app, page }, ["Pay rent"]);
  });

  test("is deleted after a confirmation", async ({ app, page }) => {
    await pressInGroup(page, "Pay rent", "Delete now");
    await app.pressButton("Delete");

    await expect(app.getByText(/^Nothing to restore/)).toBeVisible();
  });
});

test.describe("the error log", () => {
  test.beforeEach(async ({ app, device }) => {
    await device.enableOption("Fail the next write");
    await app.submitText("Add a task", "Secret plan");
    await expect(app.getByText("Couldn't save — try again")).toBeVisible();
    await app.openMenuItem("Settings");
  });

  test("is shared without the user's text", async ({ app, page }) => {
    const log = await readFile(await downloadFrom(page, app.getRow("Share error log")), "utf8");

    expect(log).toContain("disk I/O error");
    expect(log).not.toMatch(/secret/i);
  });

  test("is deleted when crash reports are switched off", async ({ app }) => {
    await app.toggleSwitch("Crash reports");
    await expect(app.getByRole("switch", "Crash reports")).not.toBeChecked();
    await app.toggleSwitch("Crash reports");

    await expect(app.getByText("No errors recorded")).toBeVisible();
  });
});

test.describe("with a locked diary", () => {
  test.beforeEach(async ({ app, page }) => {
    const content = JSON.parse(await readFile("test/fixtures/export-v1.json", "utf8"));
    content.settings.diaryLock = true;
    content.diaryEntries[0].deletedAt = "2027-01-07T09:00:00Z";
    const buffer = Buffer.from(JSON.stringify(content));
    await app.openMenuItem("Settings");
    await chooseImportFile(
      { app, page },
      { name: "export.json", mimeType: "application/json", buffer },
    );
    await app.pressButton("Replace my data");
    await app.pressButton("Done");
  });

  for (const label of ["Export data", "Import data"]) {
    test(`${label} stops at a failed unlock`, async ({ app, page }) => {
      await app.pressRow(label);
      await app.pressButton("Fail");

      await expect(page.getByRole("dialog")).toBeHidden();
      await expect(app.getRow("Export data, Not exported yet")).toBeVisible();
    });
  }

  test("Recently deleted shows an entry only after unlocking", async ({ app }) => {
    await app.pressRow("Recently deleted");
    await expect(app.getByText("Old task")).toBeVisible();
    await expect(app.getByText(/private day/)).toBeHidden();
    await app.pressRow("Unlock diary");
    await app.pressButton("Authenticate");

    await expect(app.getByText(/private day/)).toBeVisible();
  });
});

import { getEditor } from "./support/editor";
import { expect, test } from "./support/fixtures";
import { listRoutePaths } from "./support/routes";

const MARKER = "Xylophone";

const getPrompt = (app) => app.getByRole("dialog", "Unlock your diary");

async function returnFromBackground({ app, device }, clockButton) {
  await device.pressButton("Send to background");
  if (clockButton) await device.pressButton(clockButton);
  await app.pressButton("Return to the app");
}

test("without a passcode, the lock switch is disabled and says why", async ({
  app,
  device,
  page,
}) => {
  await page.goto("/");
  await device.enableOption("No passcode or biometrics");
  await app.openMenuItem("Settings");

  await expect(app.getByRole("switch", "Diary lock")).toBeDisabled();
  await expect(
    app.getByText("Set a passcode or biometrics on this device to use the lock."),
  ).toBeVisible();
});

test("accepting the offer on the Diary tab prompts once", async ({ app, page }) => {
  await page.goto("/diary");
  await app.pressButton("New entry");
  await getEditor(page).fill(MARKER);
  for (const button of ["Save", "Turn on the lock", "Authenticate"]) await app.pressButton(button);

  await expect(app.getByRole("button", "Lock diary")).toBeVisible();
  await expect(getPrompt(app)).toBeHidden();
});

test.describe("with an entry, the lock on and the diary unlocked", () => {
  test.beforeEach(async ({ app, page }) => {
    await page.goto("/");
    await app.openQuickAdd("Diary entry");
    await getEditor(page).fill(MARKER);
    for (const button of ["Add reminder", "Done", "Save", "Turn on the lock", "Authenticate"])
      await app.pressButton(button);
    await app.openTab("Diary");
    await app.pressButton("Authenticate");
    await expect(app.getByText(MARKER)).toBeVisible();
  });

  test("90 s in the background brings the prompt before any entry", async ({
    app,
    device,
    page,
  }) => {
    await returnFromBackground({ app, device }, "+90 s");

    await expect(getPrompt(app)).toBeVisible();
    expect(await page.content()).not.toContain(MARKER);
  });

  test("the timeout still prompts after a manual lock and unlock", async ({ app, device }) => {
    for (const button of ["Lock diary", "Unlock diary", "Authenticate"])
      await app.pressButton(button);
    await returnFromBackground({ app, device }, "+90 s");

    await expect(getPrompt(app)).toBeVisible();
  });

  test("a moment in the background does not lock", async ({ app, device }) => {
    await returnFromBackground({ app, device });

    await expect(app.getByText(MARKER)).toBeVisible();
  });

  test("switching tab removes the entries", async ({ app, page }) => {
    await app.openTab("Notes");

    await expect(page.getByText(MARKER)).toHaveCount(0);
    await expect(getPrompt(app)).toBeHidden();
  });

  for (const answer of ["Fail", "Cancel"]) {
    test(`${answer} on the prompt keeps the entries hidden, without another prompt`, async ({
      app,
      device,
      page,
    }) => {
      await page.reload();
      await app.pressButton(answer);
      await returnFromBackground({ app, device });

      await expect(app.getByText("Your diary is locked.")).toBeVisible();
      await expect(getPrompt(app)).toBeHidden();
    });
  }

  test("the lock button locks without a prompt", async ({ app }) => {
    await app.pressButton("Lock diary");

    await expect(app.getByText("Your diary is locked.")).toBeVisible();
    await expect(getPrompt(app)).toBeHidden();
  });

  test("locking keeps the entry that was being written", async ({ app, device, page }) => {
    await app.pressButton("New entry");
    await getEditor(page).fill("Half a thought");
    await returnFromBackground({ app, device }, "+90 s");
    await app.pressButton("Authenticate");

    await expect(getEditor(page)).toHaveText("Half a thought");
  });

  test("removing the passcode keeps the entries hidden", async ({ app, device, page }) => {
    await device.enableOption("No passcode or biometrics");
    await page.reload();

    await expect(app.getByText("Set a device passcode to open your diary.")).toBeVisible();
  });

  test("a locked search finds the entry only after Unlock diary", async ({ app, page }) => {
    await page.goto("/search");
    await app.getField("Search everything").fill("xylo");
    await expect(app.getByText("Nothing matches. Try fewer letters.")).toBeVisible();
    await app.pressButton("Unlock diary");
    await app.pressButton("Authenticate");

    await expect(app.getByText(MARKER)).toBeVisible();
  });

  test("once locked, the entry is on no route and in no notification, widget or log", async ({
    app,
    device,
    page,
  }) => {
    test.slow();
    const consoleTexts = [];
    page.on("console", (message) => consoleTexts.push(message.text()));
    await app.getByText(MARKER).click();
    await app.pressButton("Edit entry");
    await device.enableOption("Fail the next write");
    await getEditor(page).fill(`${MARKER} again`);
    await expect(app.getByText("Not saved")).toBeVisible();
    const id = page.url().split("/").at(-1);
    await device.pressButton("+1 hour");
    await expect(device.getNotification("Diary reminder")).toBeVisible();

    for (const path of listRoutePaths({ id, date: "2027-01-07" })) {
      await page.goto(`${path}?date=2027-01-07`, { waitUntil: "networkidle" });
      expect(await page.content(), path).not.toContain(MARKER);
    }

    const { deviceState, errorLog } = await page.evaluate(async () => {
      const directory = await (await navigator.storage.getDirectory()).getDirectoryHandle("state");
      const logFile = await (await directory.getFileHandle("error-log.txt")).getFile();
      return { deviceState: JSON.stringify(localStorage), errorLog: await logFile.text() };
    });
    expect(errorLog).toContain("disk I/O error");
    expect([deviceState, errorLog, ...consoleTexts].join()).not.toContain(MARKER);
  });
});

import { expect, test } from "./support/fixtures";

const BANNER_TEXT = "Notifications are off — reminders won't alert you";

test.beforeEach(({ page }) => page.goto("/"));

async function createTaskWithReminder(app, fields) {
  await app.startTask({ title: "Call the vet", ...fields });
  await app.pressRow("Reminder");
  await app.getField("Time").fill("10:05");
  await app.pressButton("Done");
  await app.saveForm();
}

test("completing a weekly task creates the one for the following Monday", async ({ app }) => {
  await app.openTab("Tasks");
  await app.startTask({ title: "Timesheet", date: "2027-01-11", time: "09:00" });
  await app.pressRow("Reminder");
  await app.chooseOption("Repeat");
  await app.chooseOption("Weekly");
  await app.pressButton("Done");
  await app.saveForm();
  await app.getCheckbox("Timesheet").click();

  await expect(app.getRow("Timesheet")).toHaveText([/Mon 18 Jan 09:00.*Mondays/]);
});

test("a monthly reminder on the 31st falls on the last day of February", async ({ app }) => {
  await app.startTask({ title: "Invoice", date: "2027-01-31" });
  await app.pressRow("Reminder");
  await app.chooseOption("Repeat");
  await app.chooseOption("Monthly");

  await expect(app.getByRole("dialog", "Reminder")).toContainText(
    [
      "Monthly on the 31st at 09:00",
      "Sun 31 Jan 09:00",
      "Sun 28 Feb 09:00",
      "Wed 31 Mar 09:00",
    ].join(""),
  );
});

test("a custom rule is shown in words with its next firings", async ({ app }) => {
  await app.startTask({ title: "Book club", date: "2027-01-29" });
  await app.pressRow("Reminder");
  for (const option of ["Repeat", "Custom", "Months", "On a weekday", "A number of times"])
    await app.chooseOption(option);
  await app.getField("Months apart").fill("2");
  await app.getField("Times").fill("2");

  await expect(app.getByRole("dialog", "Reminder")).toContainText(
    /Every 2 months on the last Friday at 09:00, 2 timesFri 29 Jan 09:00Fri 26 Mar 09:00$/,
  );
});

test("a one-time reminder in the past is refused", async ({ app, page }) => {
  await app.startTask({ title: "Call the vet" });
  await app.pressRow("Reminder");
  await app.getField("Time").fill("09:59");
  await app.pressButton("Done");

  await expect(page.getByRole("alert")).toHaveText("Pick a future time.");
});

test.describe("a task's notification", () => {
  test.beforeEach(async ({ app, device }) => {
    await createTaskWithReminder(app);
    await device.waitForPendingCount(1);
    await device.pressButton("+10 min");
  });

  test("opens the task when tapped", async ({ app, device }) => {
    await device.getNotification("Call the vet").click();

    await expect(app.getField("Title")).toHaveValue("Call the vet");
  });

  test("completes the task with Done", async ({ app, device }) => {
    await device.getNotification("Done").click();

    await expect(app.getCheckbox("Call the vet")).toBeChecked();
  });

  test("returns ten minutes after Snooze, across a restart", async ({ device, page }) => {
    await device.getNotification("Snooze").click();
    await device.waitForPendingCount(1);
    await page.reload();
    await expect(device.getNotification("Call the vet")).toBeHidden();
    await device.pressButton("+10 min");

    await expect(device.getNotification("Call the vet")).toBeVisible();
  });
});

test("Done on a task with unticked subtasks opens the prompt", async ({ app, device }) => {
  await createTaskWithReminder(app, { subtasks: ["Find the number"] });
  await device.waitForPendingCount(1);
  await device.pressButton("+10 min");
  await device.getNotification("Done").click();

  await expect(app.getByRole("button", "Tick all")).toBeVisible();
});

test("with permission denied, the reminder is stored and the banner shows", async ({
  app,
  device,
}) => {
  await device.pressButton("Deny permission");
  await createTaskWithReminder(app);

  await expect(app.getByText(BANNER_TEXT)).toBeVisible();
  await expect(app.getByRole("button", "Call the vet, Reminder, 10:05")).toBeVisible();
});

test("the banner goes once notifications are allowed in the system's settings", async ({
  app,
  device,
}) => {
  await device.pressButton("Deny permission");
  await createTaskWithReminder(app);
  await app.pressButton("Open settings");
  await app.pressButton("Allow notifications");

  await expect(app.getByText(BANNER_TEXT)).toBeHidden();
});

test("a scheduling error shows the banner", async ({ app, device }) => {
  await device.pressButton("Grant permission");
  await device.enableOption("Scheduling fails");
  await createTaskWithReminder(app);

  await expect(app.getByText(BANNER_TEXT)).toBeVisible();
});

test("Settings sends a test reminder", async ({ app, device }) => {
  await app.openMenuItem("Settings");
  await app.pressRow("Send a test reminder");

  await expect(device.getNotification("Test reminder")).toBeVisible();
});

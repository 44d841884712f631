import { unzipSync } from "fflate";
import { readFile } from "node:fs/promises";

import {
  createCalendar,
  createComponent,
  createDaylioCsv,
  createDayOneJournal,
  createKeepNote,
  createLoopZip,
  createTickTickCsv,
  createTodoistCsv,
  createZip,
  PNG_BYTES,
} from "../test/other-apps/fixtures";

import { expect, test } from "./support/fixtures";

const TODOIST_CSV = createTodoistCsv([{ CONTENT: "Pay rent", DATE: "today" }]);
const DAYLIO_CSV = createDaylioCsv([{ mood: "elated", note: "Passed the exam" }]);
const CALENDAR = createCalendar(
  createComponent(
    "VEVENT",
    "SUMMARY:Choir",
    "DTSTART:20261203T190000Z",
    "DURATION:PT1H",
    "RRULE:FREQ=WEEKLY",
  ),
);

async function chooseFile({ app, page }, name, content) {
  await app.openMenuItem("Settings");
  await app.pressRow("Import from another app");
  const chooser = page.waitForEvent("filechooser");
  await app.pressButton("Choose a file");
  await (
    await chooser
  ).setFiles({ name, mimeType: "application/octet-stream", buffer: Buffer.from(content) });
}

/** Starts and ends on a tab. */
async function importFile({ app, page }, name, content) {
  await chooseFile({ app, page }, name, content);
  await confirmImport(app);
}

async function confirmImport(app) {
  for (const label of ["Import", "Done", "Back"]) await app.pressButton(label);
}

async function downloadExport({ app, page }, label) {
  await app.openMenuItem("Settings");
  const download = page.waitForEvent("download");
  await app.pressRow(label);
  return readFile(await (await download).path());
}

function getPhoto(page) {
  return page.getByRole("main").locator('img[src^="blob:"]');
}

test.beforeEach(({ page }) => page.goto("/"));

test("a Todoist task is due on Today", async ({ app, page }) => {
  await importFile({ app, page }, "Home.csv", TODOIST_CSV);
  await expect(app.getCheckbox("Pay rent")).toBeVisible();
});

test("a TickTick checklist keeps its ticks", async ({ app, page }) => {
  await importFile(
    { app, page },
    "backup.csv",
    createTickTickCsv([{ Title: "Shop", Content: "▫Leeks\n▪Oats" }]),
  );
  await app.openTab("Tasks");
  await app.pressRow("Shop");
  await expect(app.getCheckbox("Oats")).toBeChecked();
});

test("a repeating calendar event shows on a later occurrence", async ({ app, page }) => {
  await importFile({ app, page }, "home.ics", CALENDAR);
  await expect(app.getByText("Choir")).toBeVisible();
});

test("a Google Keep note shows its photo", async ({ app, page }) => {
  const note = createKeepNote({ attachments: [{ filePath: "cake.png", mimetype: "image/png" }] });
  await importFile(
    { app, page },
    "takeout.zip",
    createZip({ "Keep/Recipe.json": note, "Keep/cake.png": PNG_BYTES }),
  );
  await app.openTab("Notes");
  await expect(app.getByText("Recipe")).toBeVisible();
  await expect(getPhoto(page)).toHaveJSProperty("naturalWidth", 1);
});

test("a Day One entry shows its photo", async ({ app, page }) => {
  const journal = createDayOneJournal([
    { text: "First snow\\.", photos: [{ md5: "aa", type: "png" }] },
  ]);
  await importFile(
    { app, page },
    "export.zip",
    createZip({ "Journal.json": journal, "photos/aa.png": PNG_BYTES }),
  );
  await app.openTab("Diary");
  await expect(app.getByText("First snow.")).toBeVisible();
  await expect(getPhoto(page)).toHaveJSProperty("naturalWidth", 1);
});

test("a custom Daylio mood takes the face that was picked for it", async ({ app, page }) => {
  await chooseFile({ app, page }, "daylio.csv", DAYLIO_CSV);
  await app.getByRole("group", "elated").getByRole("radio", { name: "Great" }).click();
  await confirmImport(app);
  await app.openTab("Diary");
  await app.getByText("Passed the exam").click();
  await expect(app.getByText("Great")).toBeVisible();
});

test("a Loop habit keeps today's check-in", async ({ app, page }) => {
  await importFile({ app, page }, "loop.zip", createLoopZip({}, ["2027-01-07,2", "2027-01-06,2"]));
  await expect(app.getCheckbox(/^Stretch/)).toBeChecked();
});

test("a file that was imported before offers nothing to import", async ({ app, page }) => {
  await importFile({ app, page }, "Home.csv", TODOIST_CSV);
  await chooseFile({ app, page }, "Home.csv", TODOIST_CSV);
  await expect(app.getByRole("heading", "Nothing new")).toBeVisible();
  await expect(app.getByRole("button", "Import")).toBeHidden();
});

test("an import can be undone after a restart", async ({ app, page }) => {
  await importFile({ app, page }, "Home.csv", TODOIST_CSV);
  await page.goto("/settings/other-apps");
  await app.pressRow("Undo import");
  await app.pressButton("Remove imported items");
  await expect(app.getByText("Import undone")).toBeVisible();
  await expect(app.getRow("Undo import")).toBeHidden();
  await page.goto("/tasks");
  await expect(app.getByText("No tasks yet, tap + to add one.")).toBeVisible();
});

test("an unknown file is refused by name", async ({ app, page }) => {
  await chooseFile({ app, page }, "prices.csv", "name,price\nTea,3");
  await expect(app.getByText(/^“prices.csv” isn't an export from/)).toBeVisible();
});

test("a preview hides its moods when the diary locks", async ({ app, page, device }) => {
  await app.openMenuItem("Settings");
  await app.toggleSwitch("Diary lock");
  await page.getByRole("button", { name: "Authenticate" }).click();
  await expect(app.getByRole("switch", "Diary lock")).toBeChecked();
  await app.pressButton("Back");
  await chooseFile({ app, page }, "daylio.csv", DAYLIO_CSV);
  await page.getByRole("button", { name: "Authenticate" }).click();
  await expect(app.getByText("elated")).toBeVisible();
  await device.pressButton("Send to background");
  await device.setClock("2027-01-07T11:00");
  await page.getByRole("button", { name: "Return to the app" }).click();
  await expect(app.getByRole("button", "Unlock diary")).toBeVisible();
  await expect(page.getByText("elated")).toHaveCount(0);
});

test("the calendar exports as an .ics file", async ({ app, page }) => {
  await importFile({ app, page }, "home.ics", CALENDAR);
  expect(String(await downloadExport({ app, page }, "Export calendar"))).toContain(
    "SUMMARY:Choir\r\n",
  );
});

test("the diary exports as a zip of Markdown", async ({ app, page }) => {
  await importFile({ app, page }, "daylio.csv", DAYLIO_CSV);
  const zip = await downloadExport({ app, page }, "Export diary and notes");
  expect(Object.keys(unzipSync(zip))).toEqual(["Diary/2026-12-24.md"]);
});

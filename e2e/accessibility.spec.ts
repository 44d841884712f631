import AxeBuilder from "@axe-core/playwright";

import { expect, test } from "./support/fixtures";

/** Each screen's path, then the steps that reach its further states. */
const SCREENS = [
  [
    "/",
    (app) => app.pressRow("Weekly shop"),
    (app) => app.pressRow("Reminder"),
    (app) => app.chooseOption("Repeat"),
    (app) => app.chooseOption("Custom"),
  ],
  ["/tasks", (app) => app.pressButton("Label")],
  [
    "/calendar",
    (app) => app.openTab("Month"),
    (app) => app.openTab("Day"),
    (app) => app.pressRow("Design review"),
  ],
  [
    "/diary",
    (app) => app.openTab("Insights"),
    (app) => app.getByRole("tab", "Calendar").first().click(),
    (app) => app.pressButton("New entry"),
  ],
  ["/notes", (app) => app.getByText("Lisbon").click(), (app) => app.pressButton("Image 1 of 1")],
  ["/habits", (app) => app.pressRow("Walk"), (app) => app.pressButton("Edit habit")],
  [
    "/goals",
    (app) => app.getByText("Run a 10K").click(),
    (app) => app.pressButton("Link existing tasks"),
  ],
  ["/members", (app) => app.pressRow("Sam"), (app) => app.pressButton("Delete member")],
  ["/search", (app) => app.getField("Search everything").fill("the")],
  ["/day/2027-01-06"],
  ["/settings", (app) => app.pressRow("Recently deleted")],
  ["/settings/snapshots"],
  ["/settings/other-apps"],
];

async function listViolations(page) {
  await page.waitForTimeout(700);
  // The default mode opens a second page for each run, which only cross-origin frames need.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().include("main").analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

for (const [path, ...steps] of SCREENS) {
  test(`axe-core finds nothing on ${path}`, async ({ app, device, page }) => {
    await page.goto(path);
    await device.loadSampleData();
    const violations = await listViolations(page);
    for (const step of steps) {
      await step(app);
      violations.push(...(await listViolations(page)));
    }

    expect(violations).toEqual([]);
  });
}

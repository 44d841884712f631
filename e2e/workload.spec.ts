import { expect, test } from "./support/fixtures";

const TASK_COUNT = 90;
const QUIET_PERIOD_MS = 1500;

/** The number of SQL statements that `action` causes, once they have stopped. */
async function countStatements(page, action) {
  async function takeSettledCount() {
    await page.waitForFunction(
      (quietMs) => performance.now() - window.lastActivityTime > quietMs,
      QUIET_PERIOD_MS,
    );
    return page.evaluate(() => window.statements.splice(0).length);
  }
  await takeSettledCount();
  await action();
  await page.waitForFunction(() => window.statements.length > 0);
  return takeSettledCount();
}

test.beforeEach(async ({ addInitScript, app, page }) => {
  await addInitScript(() => {
    const { postMessage } = Worker.prototype;
    window.statements = [];
    Worker.prototype.postMessage = function recordStatement(message) {
      if (message.type === "run") window.statements.push(message);
      window.lastActivityTime = performance.now();
      postMessage.call(this, message);
    };
  });
  await page.goto("/");
  await app
    .getField("Add a task")
    .fill(Array.from({ length: TASK_COUNT }, (_, index) => `Chore ${index}`).join("\n"));
  await app.pressButton("Separate tasks");
  await expect(app.getByText(`0 / ${TASK_COUNT} done`)).toBeVisible();
});

test("a long list mounts only the rows near the screen", async ({ app }) => {
  expect((await app.listCheckboxNames()).length).toBeLessThan(35);
});

test("scrolling loads the rest of a long list", async ({ app, page }) => {
  await app.getCheckbox("Chore 3").hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(app.getCheckbox(`Chore ${TASK_COUNT - 1}`)).toBeVisible({ timeout: 500 });
  }).toPass();
});

test("a tick renders no other visible row again", async ({ app, page }) => {
  // A pointer would hover over the next row, which renders it.
  const tickTask = (title) => app.getCheckbox(title).dispatchEvent("click");
  // React gives an element a new props object each time its component renders.
  const readProps = await page.evaluateHandle(
    () => () =>
      new Map(
        [...document.querySelectorAll("main [role=checkbox]")]
          .filter((node) => node.getBoundingClientRect().top < innerHeight)
          .map((node) => [
            node.ariaLabel,
            node[Object.keys(node).find((key) => key.startsWith("__reactProps"))],
          ]),
      ),
  );
  await countStatements(page, () => tickTask("Chore 0"));
  const propsBefore = await readProps.evaluateHandle((read) => read());
  await countStatements(page, () => tickTask("Chore 3"));

  const renderedRows = await readProps.evaluate(
    (read, before) =>
      [...read()]
        .filter(([name, props]) => before.has(name) && before.get(name) !== props)
        .map(([name]) => name),
    propsBefore,
  );
  expect(renderedRows.filter((name) => name !== "Chore 3")).toEqual([]);
});

for (const { tab, maxCount } of [
  { tab: "Tasks", maxCount: 6 },
  { tab: "Calendar", maxCount: 4 },
  { tab: "Diary", maxCount: 4 },
  { tab: "Notes", maxCount: 3 },
]) {
  test(`opening ${tab} runs at most ${maxCount} statements`, async ({ app, page }) => {
    expect(await countStatements(page, () => app.openTab(tab))).toBeLessThanOrEqual(maxCount);
  });
}

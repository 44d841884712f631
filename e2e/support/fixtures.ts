import { expect, test as base } from "@playwright/test";

import { createAppDriver } from "./app-driver";
import { createDeviceDriver } from "./device-driver";

async function clearStorage() {
  const root = await navigator.storage.getDirectory();
  for await (const name of root.keys()) await root.removeEntry(name, { recursive: true });
  localStorage.clear();
}

export const test = base.extend({
  /** The simulated device's clock when the test starts: Thursday 7 January 2027, 10:00 in London. */
  startTime: ["2027-01-07T10:00:00Z", { option: true }],

  /** A new context would open a browser window and compile the app again for each test. */
  workerContext: [
    async ({ browser }, provide, { project }) => {
      const context = await browser.newContext(project.use.contextOptions);
      // This page keeps the window open, and reaches the app's storage without running the app.
      await (await context.newPage()).goto("/metadata.json");
      await provide(context);
      await context.close();
    },
    { scope: "worker" },
  ],

  /** Each test starts as a fresh install. */
  context: async ({ workerContext }, provide) => {
    const [storagePage, ...appPages] = workerContext.pages();
    for (const page of appPages) await page.close();
    // A closed page releases its database files a moment later.
    await expect(() => storagePage.evaluate(clearStorage)).toPass({ intervals: [50] });
    await provide(workerContext);
  },

  /** Fails the test on any uncaught error or console error. */
  page: async ({ page, startTime }, provide) => {
    await page.addInitScript((startInstant) => {
      localStorage["simulated-device"] ??= JSON.stringify({
        clockOffsetMs: startInstant - Date.now(),
      });
    }, Date.parse(startTime));

    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => {
      if (message.type() === "error") errors.push(message.text());
    });
    await provide(page);
    expect(errors).toEqual([]);
  },

  app: ({ page }, provide) => provide(createAppDriver(page)),
  device: ({ page }, provide) => provide(createDeviceDriver(page)),
});

export { expect };

import { expect, test as base } from "@playwright/test";

import { createAppDriver } from "./app-driver";
import { createDeviceDriver } from "./device-driver";

/** Runs in the page. */
async function resetStorage(startInstant) {
  const root = await navigator.storage.getDirectory();
  for await (const name of root.keys()) await root.removeEntry(name, { recursive: true });
  localStorage.clear();
  localStorage["simulated-device"] = JSON.stringify({ clockOffsetMs: startInstant - Date.now() });
}

export const test = base.extend({
  /** The simulated device's clock when the test starts: Thursday 7 January 2027, 10:00 in London. */
  startTime: ["2027-01-07T10:00:00Z", { option: true }],

  /** A new page would start a renderer process and compile the app again for each test. */
  workerPage: [
    async ({ browser }, provide, { project }) => {
      const context = await browser.newContext(project.use.contextOptions);
      await provide(await context.newPage());
      await context.close();
    },
    { scope: "worker" },
  ],

  context: async ({ workerPage }, provide) => {
    const context = workerPage.context();
    await provide(context);
    for (const extraPage of context.pages().slice(1)) await extraPage.close();
  },

  /** Starts as a fresh install, and fails the test on any uncaught error or console error. */
  page: async ({ workerPage: page, startTime }, provide) => {
    // This document reaches the app's storage without running the app.
    await page.goto("/metadata.json");
    // The app releases its database files a moment after it is unloaded.
    await expect(() => page.evaluate(resetStorage, Date.parse(startTime))).toPass({
      intervals: [20],
    });

    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => {
      if (message.type() === "error") errors.push(message.text());
    });
    await provide(page);
    page.removeAllListeners("pageerror").removeAllListeners("console");
    await page.unrouteAll();
    expect(errors).toEqual([]);
  },

  /** Use it in place of `page.addInitScript`, whose script would run in later tests too. */
  addInitScript: async ({ page }, provide) => {
    const registrations = [];
    await provide(async (script) => registrations.push(await page.addInitScript(script)));
    for (const registration of registrations) await registration.dispose();
  },

  app: ({ page }, provide) => provide(createAppDriver(page)),
  device: ({ page }, provide) => provide(createDeviceDriver(page)),
});

export { expect };

import { test as base, expect } from "@playwright/test";

import { createAppDriver } from "./app-driver";
import { createDeviceDriver } from "./device-driver";

export const test = base.extend({
  /** The simulated device's clock when the test starts: Thursday 7 January 2027, 10:00 in London. */
  startTime: ["2027-01-07T10:00:00Z", { option: true }],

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

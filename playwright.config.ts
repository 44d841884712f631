import { defineConfig } from "@playwright/test";

import { getChromiumLaunchOptions } from "./scripts/chromium";

const port = Number(process.env.E2E_PORT ?? 8090);

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  // Undo toasts last 5 s, which a stalled CI machine can outlast.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  workers: 2,
  use: {
    actionTimeout: 15_000,
    // A page lives for a few seconds, which is too short for V8's optimising compilers to pay off.
    launchOptions: getChromiumLaunchOptions([
      "--js-flags=--no-opt --no-maglev --no-wasm-tier-up --no-wasm-dynamic-tiering",
    ]),
    contextOptions: {
      baseURL: `http://127.0.0.1:${port}`,
      locale: "en-GB",
      timezoneId: "Europe/London",
      reducedMotion: "reduce",
      // The app is 390 × 844 in this window, with the device panel beside it.
      viewport: { width: 900, height: 876 },
    },
    screenshot: "only-on-failure",
  },
  webServer: { command: `node scripts/serve-preview.js ${port}`, port },
});

import { expect } from "@playwright/test";

/** Operates the preview's device panel. */
export function createDeviceDriver(page) {
  const panel = page.getByRole("complementary");
  return {
    pressButton: (name) => panel.getByRole("button", { name, exact: true }).click(),
    async waitForPendingCount(count) {
      await panel.getByText(`${count} pending`, { exact: true }).waitFor();
      await panel.getByText("Permission: granted").waitFor();
    },
    /** A delivered notification, or one of its buttons. */
    getNotification: (name) =>
      page.getByRole("region", { name: "Notifications" }).getByRole("button", { name }),
    async loadSampleData() {
      const button = panel.getByRole("button", { name: "Load sample data" });
      await button.click();
      await expect(button).toBeEnabled({ timeout: 60_000 });
    },
    /** The pending notifications' times, as UTC to the minute. */
    async listPendingTimes() {
      const { pendingNotifications = [] } = await page.evaluate(() =>
        JSON.parse(localStorage["simulated-device"]),
      );
      return pendingNotifications
        .map(({ fireAt }) => `${new Date(fireAt).toISOString().slice(0, 16)}Z`)
        .sort();
    },
    enableOption: (label) => panel.getByLabel(label).click(),
    /** `wallClock` is `YYYY-MM-DDTHH:mm` in the device's zone. */
    setClock: (wallClock) => panel.getByLabel("Set clock").fill(wallClock),
    selectOption: (label, value) =>
      panel.getByRole("combobox", { name: label }).selectOption(value),
  };
}

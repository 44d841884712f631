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
    enableOption: (label) => panel.getByLabel(label).click(),
    /** `wallClock` is `YYYY-MM-DDTHH:mm` in the device's zone. */
    setClock: (wallClock) => panel.getByLabel("Set clock").fill(wallClock),
    selectOption: (label, value) =>
      panel.getByRole("combobox", { name: label }).selectOption(value),
  };
}

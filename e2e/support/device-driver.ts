/** Operates the preview's device panel. */
export function createDeviceDriver(page) {
  const panel = page.getByRole("complementary");
  return {
    pressButton: (name) => panel.getByRole("button", { name, exact: true }).click(),
    enableOption: (label) => panel.getByLabel(label).click(),
    /** `wallClock` is `YYYY-MM-DDTHH:mm` in the device's zone. */
    setClock: (wallClock) => panel.getByLabel("Set clock").fill(wallClock),
    selectOption: (label, value) =>
      panel.getByRole("combobox", { name: label }).selectOption(value),
  };
}

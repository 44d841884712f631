import { expect } from "@playwright/test";
import { escapeRegExp } from "es-toolkit";

/** Steps that tests of several screens share. */
export function createAppDriver(page) {
  const phone = page.getByRole("main");

  const app = {
    getByRole: (role, name) => phone.getByRole(role, { name, exact: true }),
    /** Skips the screens beneath the current one, which stay mounted. */
    getByText: (text) =>
      phone
        .getByText(text, { exact: true })
        .and(page.locator(":visible:not([aria-hidden=true] *)")),
    getField: (name) => app.getByRole("textbox", name),
    getCheckbox: (name) => app.getByRole("checkbox", name),
    /** A row's accessible name is its label, followed by its details. */
    getRow: (label) =>
      phone.getByRole("button", { name: new RegExp(`^${escapeRegExp(label)}(,|$)`) }),

    pressButton: (name) => app.getByRole("button", name).click(),
    pressRow: (label) => app.getRow(label).click(),
    chooseOption: (name) => app.getByRole("radio", name).click(),
    toggleSwitch: (name) => app.getByRole("switch", name).click(),
    openTab: (name) => app.getByRole("tab", name).last().click(),

    async openMenuItem(label) {
      await app.pressButton("More");
      await app.pressRow(label);
    },

    async openQuickAdd(label) {
      await app.pressButton("Quick add");
      await app.pressRow(label);
    },

    async submitText(fieldName, text) {
      await app.getField(fieldName).fill(text);
      await app.getField(fieldName).press("Enter");
    },

    async addTask(title) {
      await app.submitText("Add a task", title);
      await expect(app.getCheckbox(title)).toBeVisible();
    },

    async setDue(date, time) {
      await app.pressRow("Due");
      await app.getField("Date").fill(date);
      if (time) {
        await app.toggleSwitch("All day");
        await app.getField("Time").fill(time);
      }
      await app.pressButton("Done");
    },

    /** Opens the new task form from Today or Tasks and fills it in. */
    async startTask({ title, date, time, priority, subtasks = [] }) {
      await app.openQuickAdd("Task");
      await app.getField("Title").fill(title);
      if (date) await app.setDue(date, time);
      if (priority) {
        await app.pressRow("Priority");
        await app.chooseOption(priority);
      }
      for (const subtask of subtasks) await app.submitText("Add subtask", subtask);
    },

    async saveForm() {
      await app.pressButton("Save");
      await expect(app.getByRole("button", "Save")).toBeHidden();
    },

    async createTask(fields) {
      await app.startTask(fields);
      await app.saveForm();
    },

    listCheckboxNames: () =>
      phone.getByRole("checkbox").evaluateAll((nodes) =>
        // Recycled list rows are not in document order.
        nodes
          .sort(
            (first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y,
          )
          .map((node) => node.ariaLabel),
      ),

    async dragElement(locator, { deltaX = 0, deltaY = 0, holdMs = 0 }) {
      await locator.hover();
      const { x, y, width, height } = await locator.boundingBox();
      await page.mouse.down();
      await page.waitForTimeout(holdMs);
      await page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 15 });
      await page.mouse.up();
    },
  };
  return app;
}

import { saveAppearance } from "@/commands/settings";
import { deleteItem } from "@/commands/trash";
import { getPalette } from "@/theme/palette";

import { addTask } from "../support/tasks";
import { createTestServices } from "../support/test-services";

import { getPublishedSnapshot, listWidgetTitles } from "./support";

const DUE_TODAY = { title: "Pay rent", dueDate: "2027-01-07" };

let services;
let publishSnapshot;

beforeEach(async () => {
  services = createTestServices();
  await services.startApp();
  await services.refreshSystem();
  publishSnapshot = services.ports.widgets.publishSnapshot.mockClear();
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

test("a burst of changes is published once", async () => {
  await addTask(services, { ...DUE_TODAY, title: "First" });
  await addTask(services, { ...DUE_TODAY, title: "Second" });
  await jest.runAllTimersAsync();

  expect(publishSnapshot).toHaveBeenCalledTimes(1);
  expect(listWidgetTitles(services, "tasks")).toEqual(["Second", "First"]);
});

test("the writer waits, so that the open screen refetches first", async () => {
  await addTask(services, DUE_TODAY);
  await jest.advanceTimersByTimeAsync(100);

  expect(publishSnapshot).not.toHaveBeenCalled();
});

test("leaving the app publishes a waiting change at once", async () => {
  await addTask(services, DUE_TODAY);
  services.ports.lifecycle.emit("inactive");
  await jest.advanceTimersByTimeAsync(0);

  expect(listWidgetTitles(services, "tasks")).toEqual(["Pay rent"]);
});

test("a change made in the background is published at once", async () => {
  services.ports.lifecycle.emit("background");
  await addTask(services, DUE_TODAY);
  await jest.advanceTimersByTimeAsync(0);

  expect(listWidgetTitles(services, "tasks")).toEqual(["Pay rent"]);
});

test("a deleted task leaves the widget", async () => {
  const { id } = await addTask(services, DUE_TODAY);
  await jest.runAllTimersAsync();
  await deleteItem(services, { type: "task", id });
  await jest.runAllTimersAsync();

  expect(listWidgetTitles(services, "tasks")).toEqual([]);
});

test("a later change that no widget shows is not published", async () => {
  services.ports.clock.setWallClock("2027-01-07T18:00");
  await addTask(services, { title: "Undated" });
  await jest.runAllTimersAsync();

  expect(publishSnapshot).not.toHaveBeenCalled();
});

test("the next refresh repeats a failed publication", async () => {
  publishSnapshot.mockRejectedValueOnce(new Error("Simulated failure."));
  await addTask(services, DUE_TODAY);
  await jest.runAllTimersAsync();
  await services.refreshSystem();

  expect(publishSnapshot).toHaveBeenCalledTimes(2);
});

test.each([
  ["system", "light", "dark"],
  ["light", "light", "light"],
  ["dark", "dark", "dark"],
])("in %s mode the theme's colours are %s by day and %s by night", async (mode, day, night) => {
  await saveAppearance(services, { theme: "plum", mode });
  await jest.runAllTimersAsync();

  const { light, dark } = getPublishedSnapshot(services);
  expect(getPalette("plum", day)).toMatchObject(light);
  expect(getPalette("plum", night)).toMatchObject(dark);
});

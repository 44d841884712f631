import { AppRegistry, NativeModules, Platform } from "react-native";

import { devicePorts } from "@/device";
import { registerWidgetTasks } from "@/device/widgets/register-tasks";
import { createReminderDraft } from "@/lib/reminders/reminder";
import { parseWidgetSnapshot } from "@/lib/widgets/snapshot";
import { createServices } from "@/services";
import { getPalette } from "@/theme/palette";

import { expo as appConfig } from "../../app.json";
import { addTask, createSubtask } from "../support/tasks";
import { createTestId, createTestPorts } from "../support/test-services";

const RENT = { title: "Pay rent", dueDate: "2027-01-06", priority: "high" };

let services;

beforeEach(() => {
  jest.clearAllMocks();
  services = createServices({ ...createTestPorts(), widgets: devicePorts.widgets });
  jest.spyOn(Date, "now").mockImplementation(services.ports.clock.now);
});

function defineAndroidTests() {
  const { getWidgetInfo, drawWidgetById } = NativeModules.AndroidWidget;
  const [, { widgets }] = appConfig.plugins.find(
    ([name]) => name === "react-native-android-widget",
  );
  // One widget of each kind in app.json is on the home screen.
  getWidgetInfo.mockImplementation(async (widgetName) =>
    widgets.flatMap(({ name }, widgetId) => (name === widgetName ? { widgetId } : [])),
  );

  function runHeadlessTask(event) {
    const registerTask = jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation();
    registerWidgetTasks(services);
    const [, getTask] = registerTask.mock.lastCall;
    return getTask()({ ...event, clickActionData: JSON.stringify(event.clickActionData) });
  }

  function flattenTree({ props, children }) {
    return [props, ...children.flatMap(flattenTree)];
  }

  function listViews(widgetName, scheme = "light") {
    const [trees] = drawWidgetById.mock.calls.findLast(([, name]) => name === widgetName);
    return flattenTree(trees[scheme]);
  }

  const listTexts = (widgetName) => listViews(widgetName).flatMap(({ text }) => text ?? []);
  const findByLabel = (label) =>
    listViews("TodayTasks").find(({ accessibilityLabel }) => accessibilityLabel === label);

  test.each(["WIDGET_ADDED", "WIDGET_RESIZED", "WIDGET_UPDATE"])(
    "%s draws the empty states although the data is unchanged",
    async (widgetAction) => {
      await services.refreshSystem();
      drawWidgetById.mockClear();
      await runHeadlessTask({ widgetAction });

      expect(listTexts("TodayTasks")).toEqual([
        "Today",
        "Thu 7 Jan",
        "Nothing due today. Tap + to add a task.",
      ]);
      expect(listTexts("NextReminders")).toEqual([
        "Next reminders",
        "No reminders coming up. Add one to a task, habit or event.",
      ]);
    },
  );

  test("the next morning's update draws that day's rows", async () => {
    const reminders = [createReminderDraft(createTestId(), { offsetMinutes: 0 })];
    await addTask(services, { title: "Bins", dueDate: "2027-01-08", reminders });
    services.ports.clock.setWallClock("2027-01-08T06:00");
    await runHeadlessTask({ widgetAction: "WIDGET_UPDATE" });

    expect(listTexts("TodayTasks")).toEqual(["Today", "Fri 8 Jan", "Bins"]);
    expect(listTexts("NextReminders")).toEqual(["Next reminders", "Bins", "Today 09:00"]);
  });

  test.each(["light", "dark"])("an overdue task is red in the %s tree", async (scheme) => {
    await addTask(services, RENT);
    await services.refreshSystem();

    const { card, danger } = getPalette("forest", scheme);
    const [root, ...views] = listViews("TodayTasks", scheme);
    expect(root.backgroundColor).toBe(card);
    expect(views.find(({ text }) => text === "Pay rent").color).toBe(danger);
  });

  test.each([
    ["Pay rent, Overdue, Yesterday", "/task/:id"],
    ["Complete Pay rent", "/task/:id?complete=1"],
    ["Add a task", "/task/new?date=2027-01-07"],
  ])("with an unticked subtask, %j links to %s", async (label, path) => {
    const { id } = await addTask(services, { ...RENT, subtasks: [createSubtask("Transfer")] });
    await services.refreshSystem();

    expect(findByLabel(label)).toMatchObject({
      clickAction: "OPEN_URI",
      clickActionData: { uri: `${appConfig.scheme}://${path.replace(":id", id)}` },
    });
  });

  test("the circle completes its task before the headless task ends", async () => {
    await addTask(services, RENT);
    await services.refreshSystem();
    await runHeadlessTask({ widgetAction: "WIDGET_CLICK", ...findByLabel("Complete Pay rent") });

    expect(listTexts("TodayTasks")).not.toContain("Pay rent");
  });
}

function defineIosTests() {
  const { setString, reloadWidget } = globalThis.expo.modules.ExtensionStorage;

  test("the snapshot is stored in the app group", async () => {
    await addTask(services, RENT);
    await services.refreshSystem();

    const [, snapshotJson, appGroup] = setString.mock.lastCall;
    expect(appConfig.ios.entitlements["com.apple.security.application-groups"]).toEqual([appGroup]);
    expect(parseWidgetSnapshot(snapshotJson).tasks.entries[0].rows[0].title).toBe("Pay rent");
  });

  test("the widgets reload after the snapshot is stored", async () => {
    await services.refreshSystem();

    expect(reloadWidget.mock.invocationCallOrder[0]).toBeGreaterThan(
      setString.mock.invocationCallOrder[0],
    );
  });
}

describe(
  `${Platform.OS} widgets`,
  Platform.select({ android: defineAndroidTests, ios: defineIosTests }),
);

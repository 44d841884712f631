import { expect, test } from "./support/fixtures";

const HOUR_HEIGHT = 60;
const DAY_WIDTH = 49;
const LONG_PRESS_MS = 700;

async function startEvent(app, title, date, time) {
  await app.pressButton("New event");
  await app.getField("Title").fill(title);
  await app.getField("Start date").fill(date);
  if (time) await app.getField("Start time").fill(time);
  else await app.toggleSwitch("All day");
}

test.beforeEach(({ page }) => page.goto("/calendar"));

test.describe("a term of weekly classes across the March clock change", () => {
  test.use({ startTime: "2027-03-15T08:00:00Z" });

  test.beforeEach(async ({ app }) => {
    await startEvent(app, "Stats", "2027-03-16", "09:00");
    await app.pressRow("Repeat");
    await app.chooseOption("Custom");
    await app.chooseOption("Until a date");
    await app.getField("Until").fill("2027-04-06");
    await app.pressButton("Done");
    await app.pressRow("Reminder");
    await app.chooseOption("10 minutes before");
    await app.pressButton("Done");
    await app.saveForm();
  });

  test.describe("with one cancelled and another moved", () => {
    test.beforeEach(async ({ app }) => {
      await app.pressButton("Next");
      await app.pressRow("Stats, Event, Tue 23 Mar");
      await app.pressButton("Delete event");
      await app.pressButton("This one");
      await app.pressButton("Next");
      await app.dragElement(app.getRow("Stats, Event, Tue 30 Mar"), {
        deltaX: DAY_WIDTH,
        deltaY: 1.25 * HOUR_HEIGHT,
        holdMs: LONG_PRESS_MS,
      });
      await app.pressButton("This one");
    });

    test("each week shows the right classes", async ({ app }) => {
      await app.pressButton("Go to today");
      for (const expected of [
        "Tue 16 Mar, 09:00 – 10:00",
        null,
        "Wed 31 Mar, 10:15 – 11:15",
        "Tue 6 Apr, 09:00 – 10:00",
        null,
      ]) {
        if (expected)
          await expect(app.getRow("Stats")).toHaveAccessibleName(`Stats, Event, ${expected}`);
        else await expect(app.getRow("Stats")).toHaveCount(0);
        await app.pressButton("Next");
      }
    });

    test("each class has its reminder", async ({ device }) => {
      await expect
        .poll(device.listPendingTimes)
        .toEqual(["2027-03-16T08:50Z", "2027-03-31T09:05Z", "2027-04-06T07:50Z"]);
    });
  });

  test("Today shows a class's reminder in the class's row", async ({ app, device }) => {
    await device.setClock("2027-03-16T07:00");
    await app.openTab("Today");

    await expect(app.getRow("Stats")).toHaveAccessibleName(
      "Stats, Event, 09:00, Reminder at 08:50",
    );
  });

  test("This and following leaves the earlier classes alone", async ({ app, device }) => {
    await app.pressButton("Next");
    await app.pressRow("Stats, Event, Tue 23 Mar");
    await app.getField("Start time").fill("14:00");
    await app.pressButton("Save");
    await app.pressButton("This and following");

    await expect
      .poll(device.listPendingTimes)
      .toEqual([
        "2027-03-16T08:50Z",
        "2027-03-23T13:50Z",
        "2027-03-30T12:50Z",
        "2027-04-06T12:50Z",
      ]);
  });
});

for (const timeZone of ["America/Los_Angeles", "Pacific/Auckland"]) {
  test(`an all-day event keeps its date in ${timeZone}`, async ({ app, device, page }) => {
    await startEvent(app, "Holiday", "2027-01-09");
    await app.saveForm();
    await device.selectOption("Travel to", timeZone);
    await page.reload();

    await expect(app.getRow("Holiday")).toHaveAccessibleName("Holiday, Event, Sat 9 Jan, All day");
  });
}

test("an event cannot end before it starts", async ({ app, page }) => {
  await startEvent(app, "Lunch", "2027-01-07", "12:00");
  await app.getField("End time").fill("11:00");
  await app.pressButton("Save");

  await expect(page.getByRole("alert")).toHaveText("An event can't end before it starts.");
});

test("a long press on a slot starts an event at that time", async ({ app, page }) => {
  await page
    .getByTestId("time-grid")
    .click({ position: { x: 1.5 * DAY_WIDTH, y: 11.6 * HOUR_HEIGHT }, delay: LONG_PRESS_MS });

  await expect(app.getField("Start date")).toHaveValue("2027-01-05");
  await expect(app.getField("Start time")).toHaveValue("11:30");
});

test("a goal goes from 0/2 to 2/2", async ({ app, page }) => {
  await app.openTab("Tasks");
  await app.createTask({ title: "Buy shoes" });
  await app.openMenuItem("Goals");
  await app.pressButton("New goal");
  await app.getField("Title").fill("Run a 10K");
  await expect(app.getByText("No linked tasks")).toBeVisible();
  await app.pressButton("Link existing tasks");
  await app.getField("Search tasks").fill("shoes");
  await app.getCheckbox("Buy shoes").click();
  await app.pressButton("Done");
  await app.submitText("Add a new task", "Run 5 km");
  await app.saveForm();
  await app.getByText("0/2 done").click();
  await app.getCheckbox("Buy shoes").click();
  await app.getCheckbox("Run 5 km").click();
  await app.pressButton("Close");

  await expect(page.getByRole("button", { name: "Run a 10K" })).toContainText("2/2 done");
});

test("a task typed into a goal takes its date and reminder", async ({ app, device, page }) => {
  await page.goto("/goal/new");
  await app.getField("Title").fill("Run a 10K");
  await app.getField("Add a new task").fill("Buy shoes today 5pm");
  await app.saveForm();

  await expect(app.getCheckbox("Buy shoes")).toBeVisible();
  await expect.poll(device.listPendingTimes).toEqual(["2027-01-07T17:00Z"]);
});

test("a coming repeat opens the current task, but cannot skip it", async ({ app }) => {
  await app.openTab("Tasks");
  await app.submitText("Add a task", "Stretch daily");
  await app.openTab("Calendar");
  await app.pressRow("Stretch, Coming repeat, Sat 9 Jan");

  await expect(
    app.getByText("Sat 9 Jan is a coming repeat. You are editing the current task."),
  ).toBeVisible();
  await expect(app.getByRole("button", "Skip this time")).toBeHidden();
});

test.describe("with sample data", () => {
  test.beforeEach(({ device }) => device.loadSampleData());

  test("a drag can be undone", async ({ app }) => {
    await app.dragElement(app.getRow("Design review"), {
      deltaY: HOUR_HEIGHT,
      holdMs: LONG_PRESS_MS,
    });
    await expect(app.getRow("Design review")).toHaveAccessibleName(/12:00 – 13:00/);
    await app.pressButton("Undo");

    await expect(app.getRow("Design review")).toHaveAccessibleName(/11:00 – 12:00/);
  });

  test("a swipe shows the next week", async ({ app }) => {
    await app.dragElement(app.getRow("Swim"), { deltaX: -200 });

    await expect(app.getByText("11 Jan – 17 Jan")).toBeVisible();
  });

  test("a day in Month opens its Day view, with the goal due then", async ({ app }) => {
    await app.openTab("Month");
    await app.pressRow("Sunday 24 January");

    await expect(app.getRow("Run a 10K, Goal")).toBeVisible();
  });

  test("a task is ticked in Day", async ({ app }) => {
    await app.openTab("Day");
    await app.getCheckbox("Book the dentist").click();

    await expect(app.getRow("Book the dentist, Completed task")).toBeVisible();
  });

  test("the tray schedules an undated task on the day shown", async ({ app }) => {
    await app.pressButton("Friday 8 January");
    await app.pressButton("Schedule Fix the bike light");
    await app.pressButton("Done");

    await expect(app.getRow("Fix the bike light, Task, Fri 8 Jan, 09:00")).toBeVisible();
  });

  test("today's events show on Today", async ({ app }) => {
    await app.openTab("Today");

    await expect(app.getRow("Design review, Event, 11:00")).toBeVisible();
  });

  test("a task's detail shows its goal", async ({ app }) => {
    await app.openTab("Today");
    await app.pressRow("Buy running shoes");

    await expect(app.getRow("Goal, Run a 10K")).toBeVisible();
  });
});

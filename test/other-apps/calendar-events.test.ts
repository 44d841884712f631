import { listEventOccurrences } from "@/lib/events/occurrences";

import { createCalendar, createComponent } from "./fixtures";
import { listWarningCodes, previewFile } from "./import-steps";

const BERLIN_START = "DTSTART;TZID=Europe/Berlin:20270322T090000";
const THREE_WEEKS = "RRULE:FREQ=WEEKLY;COUNT=3";

const createEvent = (...lines) => createComponent("VEVENT", "UID:choir", "SUMMARY:Choir", ...lines);
const createAlarm = (...lines) => createComponent("VALARM", "ACTION:DISPLAY", ...lines);
const previewCalendar = (...lines) => previewFile("home.ics", createCalendar(...lines));
const previewEvent = (...lines) => previewCalendar(createEvent(...lines));
const readEvent = async (...lines) => (await previewEvent(...lines)).dataset.events[0];

/** The start of each occurrence in 2027, as a date or a UTC time. */
function listStarts({ dataset }) {
  return dataset.events
    .flatMap((event) =>
      listEventOccurrences(event, { firstDate: "2027-01-01", lastDate: "2027-12-31" }, "UTC"),
    )
    .map(({ span }) =>
      span.allDay ? span.startDate : new Date(span.startAt).toISOString().slice(0, 16),
    )
    .sort();
}

describe("spans", () => {
  test.each([
    ["DTEND;VALUE=DATE:20270605", "2027-06-04"],
    ["DTEND;VALUE=DATE:20270602", "2027-06-02"],
    ["DURATION:P2D", "2027-06-03"],
    ["STATUS:CONFIRMED", "2027-06-02"],
  ])("an all-day event from 2 June with %s ends on %s", async (line, endDate) => {
    const { span } = await readEvent("DTSTART;VALUE=DATE:20270602", line);
    expect(span).toEqual({ allDay: true, startDate: "2027-06-02", endDate });
  });

  test.each([
    ["DTSTART:20270602T090000Z", "2027-06-02T09:00"],
    ["DTSTART:20270602T090000", "2027-06-02T08:00"],
    ["DTSTART;TZID=US/Central:20270602T090000", "2027-06-02T14:00"],
    ["DTSTART;TZID=Tokyo Standard Time:20270602T090000", "2027-06-02T00:00"],
    ["DTSTART;TZID=/example.org/2005/Europe/Berlin:20270602T090000", "2027-06-02T07:00"],
    ["DTSTART:20270602", "2027-06-02"],
  ])("%s starts at %s", async (line, expected) => {
    expect(listStarts(await previewEvent(line))).toEqual([expected]);
  });

  test("an end before the start is kept as text", async () => {
    const event = await readEvent("DTSTART:20270602T090000Z", "DTEND:20270601T090000Z");
    expect(event).toMatchObject({
      span: { endAt: event.span.startAt },
      notes: "DTEND: 2027-06-01T09:00:00Z",
    });
  });

  test("a series in a zone that only the file defines follows its clock change", async () => {
    const createObservance = (name, fromOffset, toOffset, pattern) =>
      createComponent(
        name,
        "DTSTART:16010101T020000",
        `TZOFFSETFROM:${fromOffset}`,
        `TZOFFSETTO:${toOffset}`,
        `RRULE:FREQ=YEARLY;${pattern}`,
      );
    const plan = await previewCalendar(
      createEvent(
        'DTSTART;TZID="(UTC-06:00) Office, north":20270308T090000',
        "RRULE:FREQ=WEEKLY;COUNT=2",
      ),
      createComponent(
        "VTIMEZONE",
        "TZID:(UTC-06:00) Office\\, north",
        createObservance("STANDARD", "-0500", "-0600", "BYDAY=1SU;BYMONTH=11"),
        createObservance("DAYLIGHT", "-0600", "-0500", "BYDAY=2SU;BYMONTH=3"),
      ),
    );
    expect(listStarts(plan)).toEqual(["2027-03-08T15:00", "2027-03-15T14:00"]);
  });
});

describe("a weekly series", () => {
  test("excludes dates after counting", async () => {
    const plan = await previewEvent(BERLIN_START, THREE_WEEKS, "EXDATE:20270329T070000Z");
    expect(listStarts(plan)).toEqual(["2027-03-22T08:00", "2027-04-05T07:00"]);
  });

  test("takes a moved occurrence that precedes it in the file", async () => {
    const plan = await previewCalendar(
      createEvent("RECURRENCE-ID;TZID=Europe/Berlin:20270329T090000", "DTSTART:20270330T120000Z"),
      createEvent(BERLIN_START, THREE_WEEKS),
    );
    expect(listStarts(plan)).toEqual(["2027-03-22T08:00", "2027-03-30T12:00", "2027-04-05T07:00"]);
    expect(plan.dataset.events[0].seriesId).toBe(plan.dataset.events[1].id);
  });

  test("loses a cancelled all-day occurrence that is identified by a UTC time", async () => {
    const plan = await previewCalendar(
      createEvent("DTSTART;VALUE=DATE:20270104", THREE_WEEKS),
      createEvent("RECURRENCE-ID:20270110T230000Z", "STATUS:CANCELLED"),
    );
    expect(listStarts(plan)).toEqual(["2027-01-04", "2027-01-18"]);
  });

  test("gains its extra dates once", async () => {
    const plan = await previewEvent(
      "DTSTART;VALUE=DATE:20270104",
      THREE_WEEKS,
      "RDATE;VALUE=DATE:20270106,20270111",
    );
    expect(listStarts(plan)).toEqual(["2027-01-04", "2027-01-06", "2027-01-11", "2027-01-18"]);
  });

  test("counts a start that is off its pattern", async () => {
    const plan = await previewEvent("DTSTART;VALUE=DATE:20270104", `${THREE_WEEKS};BYDAY=FR`);
    expect(listStarts(plan)).toEqual(["2027-01-04", "2027-01-08", "2027-01-15"]);
  });
});

test.each(["FREQ=HOURLY", "FREQ=FORTNIGHTLY", "FREQ=MONTHLY;BYMONTHDAY=1,15"])(
  "the rule %s is kept as text on the first occurrence",
  async (rule) => {
    const plan = await previewEvent(BERLIN_START, `RRULE:${rule}`);
    expect(plan.dataset.events).toMatchObject([{ rule: null, notes: `Repeat: ${rule}` }]);
    expect(listWarningCodes(plan)).toEqual(["unsupportedRule"]);
  },
);

test.each([
  ["cancelled", [BERLIN_START, "STATUS:CANCELLED"]],
  ["undatedItem", ["DTSTART:20270231T090000Z"]],
  ["unreadableItem", [BERLIN_START, "a line without a name"]],
  ["unknownTimeZone", ["DTSTART;TZID=Moon Base:20270602T090000"]],
  ["clampedRule", ["DTSTART;VALUE=DATE:20270131", "RRULE:FREQ=MONTHLY"]],
  [
    "unsupportedAlarm",
    [
      BERLIN_START,
      createAlarm("TRIGGER;VALUE=DATE-TIME:19760401T005545Z", "X-APPLE-PROXIMITY:ARRIVE"),
    ],
  ],
])("the preview names an event as %s", async (code, lines) => {
  expect((await previewEvent(...lines)).warnings).toEqual([{ code, title: "Choir" }]);
});

describe("text", () => {
  test("is unfolded and unescaped", async () => {
    const event = await readEvent(
      BERLIN_START,
      "DESCRIPTION:Bring <b>\\, wa",
      " ter\\nand a pen",
      "LOCATION:Hall 2",
    );
    expect(event.notes).toBe("Bring <b>, water\nand a pen\n\nLocation: Hall 2");
  });

  test("from Google loses its tags and keeps its links", async () => {
    const event = createEvent(
      BERLIN_START,
      'DESCRIPTION:<b>New</b> <a href="https://example.org">score</a>',
    );
    const { dataset } = await previewCalendar("PRODID:-//Google Inc//Google Calendar//EN", event);
    expect(dataset.events[0].notes).toBe("New score (https://example.org)");
  });
});

describe("alarms", () => {
  test.each([
    [BERLIN_START, "TRIGGER:-P0DT0H30M0S", 30],
    [BERLIN_START, "TRIGGER;RELATED=END:-PT10M", -50],
    ["DTSTART;VALUE=DATE:20270602", "TRIGGER:-PT15H", 1440],
  ])("%s with %s has an offset of %i minutes", async (start, trigger, offsetMinutes) => {
    const { dataset } = await previewEvent(start, "DURATION:PT1H", createAlarm(trigger));
    expect(dataset.reminders).toMatchObject([{ offsetMinutes, enabled: true }]);
  });

  test("an email and a pop-up at one time are one reminder", async () => {
    const email = createComponent("VALARM", "ACTION:EMAIL", "TRIGGER:-PT30M");
    const { dataset } = await previewEvent(BERLIN_START, email, createAlarm("TRIGGER:-PT30M"));
    expect(dataset.reminders).toHaveLength(1);
  });
});

import fc from "fast-check";

import { formatTestDue } from "../../../test/support/format-due";
import { createTimeContext } from "../../../test/support/test-clock";

import { parseEntry } from "./parse-entry";

const context = {
  // A Wednesday.
  timeContext: createTimeContext({ now: "2027-03-10T11:00" }),
  labels: [
    { id: "health", name: "Health" },
    { id: "home", name: "Home" },
    { id: "home-office", name: "Home office" },
    { id: "next-week", name: "Next week" },
  ],
  members: [
    { id: "sam", name: "Sam" },
    { id: "aunt-zoe", name: "Aunt Zoë" },
  ],
};

function listChipLabels(text, dismissedKeys) {
  return parseEntry(text, context, dismissedKeys).chips.map((chip) => chip.label);
}

function parseWithoutChip(text, kind) {
  const { key } = parseEntry(text, context).chips.find((chip) => chip.kind === kind);
  return parseEntry(text, context, [key]);
}

test("one line sets the due time, label, assignee, priority and a reminder", () => {
  const text = "Vet tomorrow 4pm #Health @Sam !high";
  const entry = parseEntry(text, context);
  expect(formatTestDue(entry.schedule.due)).toBe("2027-03-11T16:00");
  expect(entry).toMatchObject({
    title: "Vet",
    labels: [{ id: "health" }],
    assignee: { id: "sam" },
    priority: "high",
    hasReminder: true,
  });
  expect(listChipLabels(text)).toEqual(["Tomorrow", "16:00", "Health", "Sam", "High", "Reminder"]);
});

test.each([
  ["Bins every friday 7:30", "Bins", "2027-03-12T07:30"],
  ["Post the form by Friday", "Post the form", "2027-03-12"],
  ["Essay due on 2 April", "Essay", "2027-04-02"],
  ["Ring the bank tomorrow about the card", "Ring the bank about the card", "2027-03-11"],
  ["Lunch on Friday with Priya at 1pm", "Lunch with Priya", "2027-03-12T13:00"],
  ["Tomorrow oil the gate", "oil the gate", "2027-03-11"],
  ["Friday 3pm Haircut", "Haircut", "2027-03-12T15:00"],
  ["Monday: send minutes", "send minutes", "2027-03-15"],
  ["Ring Gran, tomorrow.", "Ring Gran.", "2027-03-11"],
  ["Optician Friday 19 March 3pm", "Optician", "2027-03-19T15:00"],
  ["Optician on Fri, Mar 26", "Optician", "2027-03-26"],
  ["Optician Friday the 19th", "Optician", "2027-03-19"],
  ["MOT - 14 June", "MOT", "2027-06-14"],
  ["Ring June on Thursday", "Ring June", "2027-03-11"],
  ["Meet Jan 3 pm", "Meet Jan", "2027-03-10T15:00"],
  ["Swim sat 9am", "Swim", "2027-03-13T09:00"],
  ["Swim on sun", "Swim", "2027-03-14"],
  ["Quiz due midnight", "Quiz", "2027-03-10T23:59"],
  ["Quiz due friday midnight", "Quiz", "2027-03-12T23:59"],
  ["Quiz due at 5pm", "Quiz", "2027-03-10T17:00"],
  ["Retro 15:30", "Retro", "2027-03-10T15:30"],
  ["Nursery run @5pm", "Nursery run", "2027-03-10T17:00"],
  ["Check in tomorrow", "Check in", "2027-03-11"],
  ["Drop by tomorrow", "Drop by", "2027-03-11"],
  ["Put the heating on tonight", "Put the heating on", "2027-03-10T20:00"],
  ["Plan Leo's 30th tomorrow", "Plan Leo's 30th", "2027-03-11"],
  ["Book Sunday lunch today", "Book Sunday lunch", "2027-03-10"],
  ["Pack for Friday tomorrow", "Pack for Friday", "2027-03-11"],
  ["Stretch daily", "Stretch", "2027-03-10"],
  ["Knock 3 times tomorrow", "Knock 3 times", "2027-03-11"],
  ["Physio friday #Health 8am", "Physio", "2027-03-12T08:00"],
])("%j is %j, due %s", (text, expectedTitle, expectedDue) => {
  const { title, schedule } = parseEntry(text, context);
  expect(title).toBe(expectedTitle);
  expect(formatTestDue(schedule.due)).toBe(expectedDue);
});

test.each([
  "Email April",
  "Ask if 2 may come",
  "March 5 miles",
  "Ring May 2 times",
  "Pay the August invoice",
  "Buy sun cream",
  "Get some sun",
  "Enjoy winter sun",
  "Register SAT",
  "Update sat nav",
  "Book Sunday lunch",
  "Friday night pizza dough",
  "Watch Black Friday",
  "Watch Friday the 13th",
  "Optician Friday 20 March",
  "Gym mon wed fri",
  "Wish Tom happy 21st",
  "Look through Cyber Monday deals",
  "Type up Monday's notes",
  "Work on Tuesday slides",
  "Cancel monday.com",
  "Rota Monday to Friday",
  "Ask Kim: Monday or Tuesday",
  "Move the review to Thursday",
  "Reply to the email from yesterday",
  "Chase the order placed last Friday",
  "Lay out clothes for tomorrow",
  "Book a table for Friday at 7pm",
  "Watch Edge of Tomorrow",
  "Tomorrow Never Dies",
  "Rent The Day After Tomorrow",
  'Learn "see you tomorrow at noon" in Welsh',
  "Cancel USA Today",
  "Renew Guardian Weekly",
  "Send the weekly update",
  "Switch billing to yearly",
  "Label every box",
  "Enjoy every second",
  "Make every day count",
  "Pay staff every 1st and 15th",
  "Plan Leo's 30th",
  "Fix the light on 3rd floor",
  "Read about Henry the 8th",
  "Order 4th of July bunting",
  "Catch the 6pm train",
  "Join 5am club",
  "Workshop 3pm to 5pm",
  "Workshop 3-5pm",
  "Workshop 3 - 5pm",
  "Watch High Noon",
  "Rent Round Midnight",
  "Read John 3:16",
  "Read Matthew 11:28",
  "Dilute bleach 1:10",
  "Crop video 16:9",
  "Run a mile under 7:30",
  "Look at 3 flats",
  "Set the thermostat at 19",
  "Keep eggs at 4 degrees",
  "Buy a drill bit 5/16",
  "Find a vet open 24/7",
  "Dentist on 3/4",
  "Dentist 03/04/2027",
  "Upgrade to 1.2.3",
  "Try the abs in 10 minutes video",
  "Read Around the World in 80 Days",
  "Wait until Friday",
  "File taxes 2026",
  "Write to a@b.com",
  "Learn C#",
  "Fix bug #1",
  "Paint it #ff8800",
  "Return order #A10442",
  "Return @Sam's drill",
  "Follow @example.org",
  "Aim !higher",
  "Do it now!",
])("%j stays a title", (text) => {
  expect(parseEntry(text, context)).toMatchObject({ title: text, schedule: null, chips: [] });
});

test.each([
  ["Tidy #home office", "Tidy", ["home-office"]],
  ["Tidy #HOME offices", "Tidy offices", ["home"]],
  ["#Health #Home Air the room", "Air the room", ["health", "home"]],
  ["Plan #next week", "Plan", ["next-week"]],
  ["Revise #Homework", "Revise", [null]],
  ["Купить хлеб #Дом", "Купить хлеб", [null]],
])("%j is %j with the labels %j", (text, expectedTitle, expectedIds) => {
  expect(parseEntry(text, context)).toMatchObject({
    title: expectedTitle,
    labels: expectedIds.map((id) => ({ id })),
    schedule: null,
  });
});

test.each([
  ["Cake @aunt zoë", "Cake", { id: "aunt-zoe", name: "Aunt Zoë" }],
  ["Cake @O'Neil", "Cake", { id: null, name: "O'Neil" }],
  ["Thank @Ravi @Sam", "Thank @Ravi", { id: "sam", name: "Sam" }],
])("%j is %j, assigned to %j", (text, title, assignee) => {
  expect(parseEntry(text, context)).toMatchObject({ title, assignee });
});

test("a name that is too long for a label stays in the title", () => {
  const text = `Post #${"a".repeat(31)}`;
  expect(parseEntry(text, context).title).toBe(text);
});

test.each([
  ["Feed the fish 8am", ["Tomorrow 08:00", "Reminder"]],
  ["Lock up every night", ["Every day at 20:00", "Reminder"]],
  ["Drops every day until tomorrow", ["Every day", "Until Tomorrow"]],
  ["Class every monday 6 times", ["Mondays", "6 times"]],
  ["Sow #Garden @Ravi !med", ["Garden (new)", "Ravi (new)", "Medium"]],
  ["Log hours today 9am", ["Today", "09:00"]],
])("%j shows the chips %j", (text, expected) => {
  expect(listChipLabels(text)).toEqual(expected);
});

test.each([
  ["date", "Vet tomorrow"],
  ["time", "Vet at 4pm"],
  ["label", "Vet #Health"],
  ["member", "Vet @Sam"],
  ["priority", "Vet !low"],
  ["reminder", "Vet"],
])("dismissing the %s chip leaves the title %j", (kind, expectedTitle) => {
  const entry = parseWithoutChip("Vet tomorrow at 4pm #Health @Sam !low", kind);
  expect(entry.title).toBe(expectedTitle);
  expect(entry.chips.map((chip) => chip.kind)).not.toContain(kind);
});

test("dismissing a repeat returns its end to the title too", () => {
  const text = "Drops every day until Friday";
  expect(parseWithoutChip(text, "repeat")).toMatchObject({ title: text, chips: [] });
});

test("dismissing every chip restores any text", () => {
  const words =
    "pay on at in by every until the 2 31st feb may friday tomorrow 4pm 7:30 days #Home #new @Sam !high";
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...words.split(" ")), { maxLength: 9 }), (tokens) => {
      const text = tokens.join(" ");
      const keys = parseEntry(text, context).chips.map((chip) => chip.key);
      expect(parseEntry(text, context, keys)).toMatchObject({ title: text, chips: [] });
    }),
    { numRuns: 2000 },
  );
});

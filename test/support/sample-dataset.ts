import { mapValues } from "es-toolkit";

import { RECORD_SCHEMAS } from "@/lib/dataset/dataset";
import { DIARY_PROMPT_ID } from "@/lib/reminders/reminder";

import { parseWallClock } from "./test-clock";

const ID_NAMES = `label member category goal task allDayTask completedTask deletedTask subtask event
  detachedEvent allDayEvent habit entry note noteImage entryImage taskReminder eventReminder
  noteReminder diaryPrompt`.split(/\s+/);

export const SAMPLE_IDS = Object.fromEntries(
  ID_NAMES.map((name, index) => [
    name,
    `5a3b1e00-0000-4000-8000-${String(index).padStart(12, "0")}`,
  ]),
);

/** At least one record of every kind, with every kind of reference. */
export function createSampleDataset() {
  const ids = SAMPLE_IDS;
  const createdAt = parseWallClock("2027-01-04T08:00");
  const timestamps = { createdAt, updatedAt: createdAt };
  const colour = "#2C5745";
  const task = {
    ...timestamps,
    notes: "",
    priority: "none",
    dueAt: null,
    dueDate: null,
    isChecklist: false,
    labelIds: [],
    sortOrder: 0,
  };
  const rule = { freq: "weekly", weekdays: [1], startDate: "2027-01-04", time: "09:00" };
  const createSpan = (date) => ({
    allDay: false,
    startAt: parseWallClock(`${date}T09:00`),
    endAt: parseWallClock(`${date}T10:00`),
    timeZone: "Europe/London",
  });

  const records = {
    labels: [{ id: ids.label, name: "Home", colour }],
    members: [{ id: ids.member, name: "Sam", colour }],
    categories: [{ id: ids.category, name: "Recipes" }],
    goals: [{ id: ids.goal, title: "Move house", targetDate: "2027-06-02", createdAt }],
    tasks: [
      {
        ...task,
        id: ids.task,
        title: "Weekly shop",
        dueAt: parseWallClock("2027-01-11T09:00"),
        labelIds: [ids.label],
        assigneeId: ids.member,
        previousTaskId: ids.completedTask,
      },
      {
        ...task,
        id: ids.allDayTask,
        title: "Pay rent",
        priority: "high",
        dueDate: "2027-06-02",
        goalId: ids.goal,
      },
      { ...task, id: ids.completedTask, title: "Weekly shop", completedAt: createdAt },
      { ...task, id: ids.deletedTask, title: "Old task", deletedAt: createdAt },
    ],
    subtasks: [
      {
        id: ids.subtask,
        taskId: ids.task,
        title: "Молоко",
        done: false,
        assigneeId: ids.member,
        sortOrder: 0,
      },
    ],
    events: [
      {
        id: ids.event,
        title: "Stand-up",
        colour,
        span: createSpan("2027-01-04"),
        rule,
        excludedDates: ["2027-01-11"],
        groupId: ids.event,
      },
      {
        id: ids.detachedEvent,
        title: "Stand-up",
        colour,
        span: createSpan("2027-01-12"),
        seriesId: ids.event,
        originalDate: "2027-01-11",
      },
      {
        id: ids.allDayEvent,
        title: "Lisbon",
        colour,
        span: { allDay: true, startDate: "2027-06-02", endDate: "2027-06-05" },
      },
    ],
    habits: [
      { id: ids.habit, name: "Walk", weekdays: [1, 2, 3, 4, 5], archived: false, createdAt },
    ],
    habitChecks: [
      { habitId: ids.habit, date: "2027-01-05" },
      { habitId: ids.habit, date: "2027-01-06", skipped: true },
    ],
    diaryEntries: [
      {
        ...timestamps,
        id: ids.entry,
        date: "2027-01-04",
        bodyHtml: "<p>A <em>private</em> day 🌧</p>",
        mood: 4,
        imageIds: [ids.entryImage],
      },
    ],
    notes: [
      {
        ...timestamps,
        id: ids.note,
        title: "Soup",
        bodyHtml: "<h1>Lentils</h1><p>超市 &amp; salt</p>",
        colour: "green",
        categoryId: ids.category,
        pinned: true,
        imageIds: [ids.noteImage],
      },
    ],
    reminders: [
      { id: ids.taskReminder, targetType: "task", targetId: ids.task, rule },
      { id: ids.eventReminder, targetType: "event", targetId: ids.allDayEvent, offsetMinutes: 60 },
      { id: ids.noteReminder, targetType: "note", targetId: ids.note, fireAt: createdAt },
      { id: ids.diaryPrompt, targetType: "diary", targetId: DIARY_PROMPT_ID, rule, enabled: false },
    ].map((reminder) => ({ enabled: true, ...reminder })),
    images: [ids.noteImage, ids.entryImage].map((id) => ({
      id,
      fileName: `${id}.jpg`,
      width: 640,
      height: 480,
      createdAt,
    })),
  };

  const dataset = mapValues(records, (list, name) =>
    list.map((record) => RECORD_SCHEMAS[name].parse(record)),
  );
  const images = dataset.images.map((image, index) => ({ ...image, bytes: [0xff, 0xd8, index] }));
  return { ...dataset, images };
}

import { uniqBy } from "es-toolkit";
import fc from "fast-check";

import { fromEpochDay } from "@/lib/date/calendar-date";
import { repeatRuleSchema } from "@/lib/repeat/rule";
import { deriveBody } from "@/lib/rich-text/body";
import { THEME_MODES } from "@/lib/settings/settings";
import { getNameKey } from "@/lib/tags/tag";
import { PRIORITIES } from "@/lib/tasks/priority";
import { NOTE_COLOURS, THEME_NAMES } from "@/theme/palette";

import { createTestId } from "./test-services";

const character = fc.oneof(
  fc.string({ unit: "binary", minLength: 1, maxLength: 1 }).filter((value) => value !== "\0"),
  fc.constantFrom(...' "\\\n\r\t<>&{[,aé😀\u00a0\u2028\ufeff'),
);
// sql.js drops a leading U+FEFF from any text that it reads.
const text = fc.string({ unit: character }).filter((value) => !value.startsWith("\ufeff"));
const name = text.map((value) => value.trim() || "Name");
const instant = fc.integer({ min: -1e12, max: 4e12 });
const date = fc.integer({ min: -10_000, max: 40_000 }).map(fromEpochDay);
const weekdays = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });
const colour = fc.constantFrom("#2C5745", "#b42318");
const bodyHtml = fc
  .array(
    fc.oneof(
      text,
      fc.constantFrom(
        "<p>",
        "<h1>",
        "<strong>",
        "<em>",
        "</em>",
        "<ul><li>",
        "</ul>",
        "<br>",
        "  ",
      ),
    ),
  )
  // The stored form. Sanitizing turns repeated spaces into no-break spaces, but not in `bodyText`.
  .map((parts) => deriveBody(parts.join("")).bodyHtml);
const timestamps = { createdAt: instant, updatedAt: instant, deletedAt: fc.option(instant) };

const rule = fc
  .record({
    freq: fc.constantFrom("daily", "interval", "weekly", "monthly", "monthlyWeekday", "yearly"),
    startDate: date,
    time: fc.constantFrom("00:00", "02:30", "23:59"),
    untilDate: fc.option(date),
    count: fc.option(fc.integer({ min: 1, max: 20 })),
    intervalDays: fc.integer({ min: 1, max: 999 }),
    weekdays,
    weekday: fc.nat(6),
    ordinal: fc.constantFrom(1, 4, -1),
    month: fc.integer({ min: 1, max: 12 }),
    monthDay: fc.integer({ min: 1, max: 31 }),
  })
  .map((fields) => repeatRuleSchema.parse(fields));

const span = fc.oneof(
  fc.tuple(date, date).map((dates) => {
    const [startDate, endDate] = [...dates].sort();
    return { allDay: true, startDate, endDate };
  }),
  fc
    .tuple(instant, fc.nat(), fc.constantFrom("UTC", "Pacific/Auckland"))
    .map(([startAt, durationMs, timeZone]) => ({
      allDay: false,
      startAt,
      endAt: startAt + durationMs,
      timeZone,
    })),
);

function createRecordList(fields) {
  return fc
    .array(fc.record(fields), { maxLength: 4 })
    .map((records) => records.map((record) => ({ ...record, id: createTestId() })));
}

function createTagList(fields) {
  return createRecordList({ name, ...fields }).map((tags) =>
    uniqBy(tags, (tag) => getNameKey(tag.name)),
  );
}

const listIds = (records) => records.map(({ id }) => id);
const createReference = (records) => fc.constantFrom(null, ...listIds(records));

const images = createRecordList({
  width: fc.integer({ min: 1, max: 2048 }),
  height: fc.integer({ min: 1, max: 2048 }),
  createdAt: instant,
  bytes: fc.option(fc.uint8Array()),
}).map((records) => records.map((image) => ({ ...image, fileName: `${image.id}.jpg` })).reverse());

const reminders = createRecordList({
  enabled: fc.boolean(),
  silentThrough: fc.option(date),
  undoStates: fc.option(
    fc.array(
      fc.record({
        rule: fc.option(rule),
        silentThrough: fc.option(date),
        due: fc.option(fc.record({ date, time: fc.constant("09:00") })),
      }),
      { maxLength: 2 },
    ),
  ),
  timing: fc.oneof(
    fc.record({ fireAt: instant }),
    fc.record({ offsetMinutes: fc.nat(9999) }),
    fc.record({ rule }),
  ),
}).map((records) =>
  uniqBy(records, ({ timing }) => Object.keys(timing)[0]).map(({ timing, ...fields }) => ({
    ...fields,
    ...timing,
  })),
);

function createItems({ labels, members, categories, goals }) {
  const assigneeId = createReference(members);
  return fc.record({
    tasks: createRecordList({
      ...timestamps,
      title: name,
      notes: text,
      priority: fc.constantFrom(...PRIORITIES),
      due: fc.oneof(fc.record({ dueAt: fc.option(instant) }), fc.record({ dueDate: date })),
      isChecklist: fc.boolean(),
      labelIds: fc.shuffledSubarray(listIds(labels)),
      assigneeId,
      goalId: createReference(goals),
      completedAt: fc.option(instant),
      sortOrder: fc.integer(),
      subtasks: createRecordList({
        title: name,
        done: fc.boolean(),
        assigneeId,
        sortOrder: fc.nat(),
      }),
      reminders,
    }),
    events: createRecordList({
      ...timestamps,
      title: name,
      notes: text,
      colour,
      span,
      rule: fc.option(rule),
      excludedDates: fc.array(date),
      originalDate: fc.option(date),
      reminders,
    }),
    habits: createRecordList({
      ...timestamps,
      name,
      weekdays,
      pastSchedules: fc.array(fc.record({ untilDate: date, weekdays }), { maxLength: 1 }),
      archived: fc.boolean(),
      checks: fc.uniqueArray(fc.record({ date, skipped: fc.boolean() }), {
        selector: (check) => check.date,
      }),
      reminders,
    }),
    diaryEntries: createRecordList({
      ...timestamps,
      date,
      bodyHtml,
      mood: fc.constantFrom(null, 1, 2, 3, 4, 5),
      images,
      reminders,
    }),
    notes: createRecordList({
      ...timestamps,
      title: text,
      bodyHtml,
      colour: fc.constantFrom(...NOTE_COLOURS),
      categoryId: createReference(categories),
      pinned: fc.boolean(),
      images,
      reminders,
    }),
  });
}

/** Moves the nested records into collections of their own. */
function flattenItems({ tasks, events, habits, diaryEntries, notes }) {
  const addImageIds = (owner) => ({ ...owner, imageIds: listIds(owner.images) });
  const targetsByType = {
    task: tasks,
    event: events,
    habit: habits,
    diary: diaryEntries,
    note: notes,
  };
  return {
    tasks: tasks.map((task, index) => ({
      ...task,
      ...task.due,
      previousTaskId: tasks[index + 1]?.id,
    })),
    subtasks: tasks.flatMap((task) =>
      task.subtasks.map((subtask) => ({ ...subtask, taskId: task.id })),
    ),
    events: events.map((event, index) => ({
      ...event,
      seriesId: events[index + 1]?.id,
      groupId: events[index - 1]?.id,
    })),
    habits,
    habitChecks: habits.flatMap((habit) =>
      habit.checks.map((check) => ({ ...check, habitId: habit.id })),
    ),
    diaryEntries: diaryEntries.map(addImageIds),
    notes: notes.map(addImageIds),
    images: [...diaryEntries, ...notes].flatMap((owner) => owner.images),
    reminders: Object.entries(targetsByType).flatMap(([targetType, targets]) =>
      targets.flatMap((target) =>
        target.reminders.map((reminder) => ({ ...reminder, targetType, targetId: target.id })),
      ),
    ),
  };
}

export const datasetArbitrary = fc
  .record({
    labels: createTagList({ colour }),
    members: createTagList({ colour }),
    categories: createTagList(),
    goals: createRecordList({ ...timestamps, title: name, targetDate: fc.option(date) }),
  })
  .chain((parents) =>
    createItems(parents).map((items) => ({ ...parents, ...flattenItems(items) })),
  );

export const settingsArbitrary = fc.record({
  theme: fc.constantFrom(...THEME_NAMES),
  mode: fc.constantFrom(...THEME_MODES),
  diaryLock: fc.boolean(),
  crashReports: fc.boolean(),
});

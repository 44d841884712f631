import { t } from "@lingui/core/macro";
import { mapValues } from "es-toolkit";
import * as z from "zod";

import { type CollectionName, RECORD_SCHEMAS } from "../dataset/dataset";
import type { EventSpan } from "../events/event";
import { undoStateSchema } from "../reminders/reminder";
import { calendarDateSchema, instantSchema } from "../validation/fields";

// Converts between stored records and their form in an export file.

export type Fields = Record<string, unknown>;

// Sanitizing can lengthen a body past the editor's limit, and such a body must still be imported.
const storedBody = { bodyHtml: z.string() };

/** The record schemas, plus the state that only an export carries. */
export const EXPORTED_RECORD_SCHEMAS = {
  ...RECORD_SCHEMAS,
  notes: RECORD_SCHEMAS.notes.extend(storedBody),
  diaryEntries: RECORD_SCHEMAS.diaryEntries.extend(storedBody),
  reminders: RECORD_SCHEMAS.reminders
    .safeExtend({
      snoozedUntil: instantSchema.nullable().default(null),
      snoozedDate: calendarDateSchema.nullable().default(null),
      undoStates: z.array(undoStateSchema).nullable().default(null),
    })
    .refine(({ snoozedUntil, snoozedDate }) => (snoozedUntil === null) === (snoozedDate === null), {
      error: () => t`A snooze needs both a time and a date.`,
    }),
};

const FIELD_NAMES = mapValues(EXPORTED_RECORD_SCHEMAS, (schema) => Object.keys(schema.shape));

const INSTANT_FIELD_NAME = /(At|Until)$/;
const INSTANT_FIELD_NAMES = mapValues(FIELD_NAMES, (fieldNames) =>
  fieldNames.filter((fieldName) => INSTANT_FIELD_NAME.test(fieldName)),
);

const ISO_DATE_TIME = z.regexes.datetime({ offset: true });

function encodeInstant(value: unknown): string | null {
  return typeof value === "number" ? new Date(value).toISOString() : null;
}

/** Returns NaN, which the schemas refuse, for anything but a possible ISO 8601 date-time. */
function decodeInstant(value: unknown): number | null | undefined {
  if (value === null || value === undefined) return value;
  return typeof value === "string" && ISO_DATE_TIME.test(value) ? Date.parse(value) : NaN;
}

type FieldMapping = {
  /** Returns the file's fields that differ from the row's. An undefined one is left out. */
  encode(row: Fields): Fields;
  /** Returns the record's fields that differ from the file's. */
  decode?(fields: Fields): Fields;
};

// All-day values are written as dates, so they never pass through UTC.
const FIELD_MAPPINGS: Partial<Record<CollectionName, FieldMapping>> = {
  tasks: {
    encode: ({ dueAt, dueDate }) => ({
      dueAt: dueDate ?? encodeInstant(dueAt),
      dueDate: undefined,
      allDay: dueDate !== null,
    }),
    decode: ({ allDay, dueAt = null }) =>
      allDay === true
        ? { dueAt: null, dueDate: dueAt }
        : { dueAt: decodeInstant(dueAt), dueDate: null },
  },
  events: {
    encode(row) {
      const span = row.span as EventSpan;
      const times = span.allDay
        ? { startAt: span.startDate, endAt: span.endDate, timeZone: null }
        : { ...span, startAt: encodeInstant(span.startAt), endAt: encodeInstant(span.endAt) };
      return { span: undefined, allDay: span.allDay, ...times };
    },
    decode: ({ allDay, startAt, endAt, timeZone }) => ({
      span:
        allDay === true
          ? { allDay, startDate: startAt, endDate: endAt }
          : { allDay, startAt: decodeInstant(startAt), endAt: decodeInstant(endAt), timeZone },
    }),
  },
  notes: { encode: ({ bodyText }) => ({ bodyText }) },
  reminders: {
    encode: ({ rule, osNotificationId }) => ({ kind: rule ? "repeat" : "once", osNotificationId }),
  },
  images: {
    encode: ({ fileName }) => ({ fileName: undefined, localUri: fileName }),
    decode: ({ localUri }) => ({ fileName: localUri }),
  },
};

const FILE_FIELD_BY_PATH: Record<string, string> = {
  dueDate: "dueAt",
  fileName: "localUri",
  span: "endAt",
  "span.startDate": "startAt",
  "span.endDate": "endAt",
};

/** The name in the file of the record field at `path`. */
export function getFileFieldName(path: string): string {
  return FILE_FIELD_BY_PATH[path] ?? path.replace("span.", "");
}

/** Leaves out the row's derived columns. */
export function encodeRecord(name: CollectionName, row: Fields): Fields {
  const fields: Fields = {};
  for (const key of FIELD_NAMES[name]) fields[key] = row[key];
  for (const key of INSTANT_FIELD_NAMES[name]) fields[key] = encodeInstant(row[key]);
  return Object.assign(fields, FIELD_MAPPINGS[name]?.encode(row));
}

/** The result is not validated yet. */
export function decodeRecord(name: CollectionName, fields: Fields): Fields {
  const record = { ...fields };
  for (const key of INSTANT_FIELD_NAMES[name]) record[key] = decodeInstant(fields[key]);
  return Object.assign(record, FIELD_MAPPINGS[name]?.decode?.(fields));
}

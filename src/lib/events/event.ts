import { t } from "@lingui/core/macro";
import * as z from "zod";

import { isKnownTimeZone } from "../date/time-zone";
import { reminderListSchema } from "../reminders/reminder";
import { repeatRuleSchema } from "../repeat/rule";
import { MAX_NOTES_LENGTH } from "../tasks/task";
import {
  calendarDateSchema,
  createTextSchema,
  hexColourSchema,
  idSchema,
  instantSchema,
  titleSchema,
} from "../validation/fields";

const orderError = { error: () => t`An event can't end before it starts.` };

const eventSpanSchema = z.discriminatedUnion("allDay", [
  z
    .object({
      allDay: z.literal(true),
      startDate: calendarDateSchema,
      /** Inclusive. */
      endDate: calendarDateSchema,
    })
    .refine((span) => span.endDate >= span.startDate, orderError),
  z
    .object({
      allDay: z.literal(false),
      startAt: instantSchema,
      /** Exclusive. */
      endAt: instantSchema,
      /** The zone whose wall clock a repeating event follows. */
      timeZone: z.string().refine(isKnownTimeZone, { error: () => t`This time zone is unknown.` }),
    })
    .refine((span) => span.endAt >= span.startAt, orderError),
]);

const eventFieldsSchema = z.object({
  id: idSchema,
  title: titleSchema,
  notes: createTextSchema(MAX_NOTES_LENGTH).default(""),
  colour: hexColourSchema,
  /** On a repeating event, the span of the occurrence on `rule.startDate`. */
  span: eventSpanSchema,
  rule: repeatRuleSchema.nullable().default(null),
});

export const eventSchema = eventFieldsSchema.extend({
  /** Occurrences of `rule` that were cancelled or detached. */
  excludedDates: z.array(calendarDateSchema).default([]),
  /** The repeating event that this one was detached from. */
  seriesId: idSchema.nullable().default(null),
  /** The date in that event's `excludedDates` that this one replaces. */
  originalDate: calendarDateSchema.nullable().default(null),
  /** Shared by the segments that "This and following" has divided a series into. */
  groupId: idSchema.nullable().default(null),
  deletedAt: instantSchema.nullable().default(null),
});

export const eventDraftSchema = eventFieldsSchema.extend({ reminders: reminderListSchema });

export type EventSpan = z.output<typeof eventSpanSchema>;
export type CalendarEvent = z.output<typeof eventSchema>;
export type EventDraft = z.output<typeof eventDraftSchema>;

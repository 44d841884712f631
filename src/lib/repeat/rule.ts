import { t } from "@lingui/core/macro";
import * as z from "zod";

import {
  calendarDateSchema,
  timeOfDaySchema,
  weekdayListSchema,
  weekdaySchema,
} from "../validation/fields";

import { LAST_ORDINAL } from "./ordinal";

export const MAX_INTERVAL = 999;
export const MAX_OCCURRENCE_COUNT = 9999;

function createCountSchema(maximum: number) {
  const error = () => t`Enter a number from 1 to ${maximum}.`;
  return z.int({ error }).min(1, { error }).max(maximum, { error });
}

const intervalSchema = createCountSchema(MAX_INTERVAL);
const monthDaySchema = createCountSchema(31);

const seriesSchema = z.object({
  /** No occurrence is earlier, and intervals count from its day, week, month or year. */
  startDate: calendarDateSchema,
  time: timeOfDaySchema,
  /** Inclusive. */
  untilDate: calendarDateSchema.nullable().default(null),
  count: createCountSchema(MAX_OCCURRENCE_COUNT).nullable().default(null),
  /** Tasks only: the interval restarts on the day the task is completed. */
  afterCompletion: z.boolean().default(false),
  /** Tasks only: the due time that the series returns to after a moved occurrence. Null is all-day. */
  resumeTime: timeOfDaySchema.nullish(),
  /** Tasks only: the firing of `originalDate` has moved with the current occurrence. */
  movedFiring: z
    .object({ originalDate: calendarDateSchema, date: calendarDateSchema, time: timeOfDaySchema })
    .optional(),
});

export const repeatRuleSchema = z.discriminatedUnion("freq", [
  seriesSchema.extend({ freq: z.literal("daily") }),
  seriesSchema.extend({ freq: z.literal("interval"), intervalDays: intervalSchema }),
  seriesSchema.extend({
    freq: z.literal("weekly"),
    weekdays: weekdayListSchema,
    intervalWeeks: intervalSchema.default(1),
    /** Decides which weekdays share a week when `intervalWeeks` exceeds 1. */
    weekStart: weekdaySchema.default(1),
  }),
  seriesSchema.extend({
    freq: z.literal("monthly"),
    monthDay: monthDaySchema,
    intervalMonths: intervalSchema.default(1),
  }),
  seriesSchema.extend({
    freq: z.literal("monthlyWeekday"),
    ordinal: z.literal([1, 2, 3, 4, LAST_ORDINAL]),
    weekday: weekdaySchema,
    intervalMonths: intervalSchema.default(1),
  }),
  seriesSchema.extend({
    freq: z.literal("yearly"),
    month: createCountSchema(12),
    monthDay: monthDaySchema,
    intervalYears: intervalSchema.default(1),
  }),
]);

export type RepeatRule = z.output<typeof repeatRuleSchema>;
export type Frequency = RepeatRule["freq"];
export type RuleOf<Freq extends Frequency> = Extract<RepeatRule, { freq: Freq }>;
export type Series = z.output<typeof seriesSchema>;

import { t } from "@lingui/core/macro";
import * as z from "zod";

import { MAX_DATE, MIN_DATE } from "../date/calendar-date";
import { replaceNullCharacters } from "../text/null-characters";

const dateRangeError = { error: () => t`Pick a date between the years 1000 and 2999.` };

export const idSchema = z.guid({ error: () => t`This is not a valid id.` });

export const instantSchema = z
  .int({ error: () => t`This is not a possible date and time.` })
  .min(Date.parse(MIN_DATE), dateRangeError)
  .max(Date.parse(MAX_DATE), dateRangeError);

export const calendarDateSchema = z.iso
  .date({ error: () => t`This is not a possible date.`, abort: true })
  .refine((date) => date >= MIN_DATE && date <= MAX_DATE, dateRangeError);

export const timeOfDaySchema = z.iso.time({
  precision: -1,
  error: () => t`This is not a possible time.`,
});

export const hexColourSchema = z.string().regex(/^#[0-9a-f]{6}$/i, {
  error: () => t`This is not a colour.`,
});

export const weekdaySchema = z.int().min(0).max(6);

export const weekdayListSchema = z
  .array(weekdaySchema)
  .min(1, { error: () => t`Pick at least one day.` })
  .overwrite((weekdays) => [...new Set(weekdays)].sort());

const textSchema = z.string().overwrite(replaceNullCharacters);

export function createTextSchema(maxLength: number) {
  return textSchema.max(maxLength, { error: () => t`Use ${maxLength} characters or fewer.` });
}

function createRequiredTextSchema(maxLength: number, getEmptyMessage: () => string) {
  return textSchema.trim().min(1, { error: getEmptyMessage }).pipe(createTextSchema(maxLength));
}

export const MAX_TITLE_LENGTH = 200;
export const titleSchema = createRequiredTextSchema(MAX_TITLE_LENGTH, () => t`Enter a title.`);

export const MAX_BODY_HTML_LENGTH = 5_000_000;
export const bodyHtmlSchema = createTextSchema(MAX_BODY_HTML_LENGTH);

export function createNameSchema(maxLength: number) {
  return createRequiredTextSchema(maxLength, () => t`Enter a name.`);
}

import { repeatRuleSchema } from "@/lib/repeat/rule";

/** Defaults to daily at 09:00 from Monday 4 January 2027. */
export function createRule(fields) {
  return repeatRuleSchema.parse({
    freq: "daily",
    startDate: "2027-01-04",
    time: "09:00",
    ...fields,
  });
}

import { useLocalSearchParams } from "expo-router";

import type { CalendarDate } from "@/lib/date/calendar-date";
import { calendarDateSchema } from "@/lib/validation/fields";

/** The route's `date` parameter. Links can carry anything, so an invalid value counts as absent. */
export function useDateParam(): CalendarDate | null {
  return calendarDateSchema.safeParse(useLocalSearchParams().date).data ?? null;
}

export function useIdParam(): string {
  return useLocalSearchParams<{ id: string }>().id;
}

import { t } from "@lingui/core/macro";
import { router } from "expo-router";

import type { CalendarDate } from "@/lib/date/calendar-date";

import { IconButton } from "../basics/IconButton";

export function DayPageButton({ date }: { date: CalendarDate }) {
  return (
    <IconButton
      icon="newspaper-outline"
      label={t`See the whole day`}
      onPress={() => router.navigate(`/day/${date}`)}
    />
  );
}

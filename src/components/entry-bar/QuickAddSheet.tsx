import { t } from "@lingui/core/macro";
import { router } from "expo-router";

import type { CalendarDate } from "@/lib/date/calendar-date";

import { MenuSheet } from "../overlays/MenuSheet";

export function QuickAddSheet({ dueDate }: { dueDate?: CalendarDate | null }) {
  return (
    <MenuSheet
      items={[
        {
          icon: "checkmark-circle-outline",
          label: t`Task`,
          onPress: () => router.navigate(dueDate ? `/task/new?date=${dueDate}` : "/task/new"),
        },
        {
          icon: "document-text-outline",
          label: t`Note`,
          onPress: () => router.navigate("/note/new"),
        },
        {
          icon: "book-outline",
          label: t`Diary entry`,
          onPress: () => router.navigate("/entry/new"),
        },
        { icon: "flame-outline", label: t`Habit`, onPress: () => router.navigate("/habit/new") },
      ]}
      title={t`Quick add`}
    />
  );
}

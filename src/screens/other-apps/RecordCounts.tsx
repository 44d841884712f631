import { t } from "@lingui/core/macro";
import { View } from "react-native";

import type { IconName } from "@/components/basics/Icon";
import { ThemedText } from "@/components/basics/ThemedText";
import { FieldRow } from "@/components/forms/FieldRow";
import { SectionHeading } from "@/components/layout/SectionHeading";
import { useTimeContext } from "@/hooks/use-time-context";
import type { Dataset } from "@/lib/dataset/dataset";

type RecordCountsProps = { title: string; dataset: Dataset; imageCount: number };

export function RecordCounts({ title, dataset, imageCount }: RecordCountsProps) {
  const { locale } = useTimeContext();
  const rows: { icon: IconName; label: string; count: number }[] = [
    { icon: "checkmark-circle-outline", label: t`Tasks`, count: dataset.tasks.length },
    {
      icon: "list-outline",
      label: t`Subtasks and checklist items`,
      count: dataset.subtasks.length,
    },
    { icon: "calendar-outline", label: t`Events`, count: dataset.events.length },
    {
      icon: "notifications-outline",
      label: t`Reminders`,
      count: dataset.reminders.filter(({ enabled }) => enabled).length,
    },
    { icon: "flame-outline", label: t`Habits`, count: dataset.habits.length },
    {
      icon: "checkmark-done-outline",
      label: t`Check-ins`,
      count: dataset.habitChecks.filter(({ skipped }) => !skipped).length,
    },
    { icon: "book-outline", label: t`Diary entries`, count: dataset.diaryEntries.length },
    { icon: "document-text-outline", label: t`Notes`, count: dataset.notes.length },
    { icon: "image-outline", label: t`Photos`, count: imageCount },
    { icon: "pricetag-outline", label: t`Labels`, count: dataset.labels.length },
    { icon: "folder-outline", label: t`Categories`, count: dataset.categories.length },
    { icon: "people-outline", label: t`Members`, count: dataset.members.length },
  ];
  return (
    <>
      <SectionHeading title={title} />
      <View role="list">
        {rows
          .filter(({ count }) => count > 0)
          .map(({ icon, label, count }) => (
            <View accessible key={label} role="listitem">
              <FieldRow icon={icon} label={label}>
                <ThemedText variant="item">{count.toLocaleString(locale)}</ThemedText>
              </FieldRow>
            </View>
          ))}
      </View>
    </>
  );
}

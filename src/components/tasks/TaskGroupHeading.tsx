import { t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";

import type { TaskGroup } from "@/lib/tasks/list-rows";
import { space } from "@/theme/tokens";

import { SectionHeading } from "../layout/SectionHeading";

type TaskGroupHeadingProps = {
  group: TaskGroup;
  /** Adds an action to the Overdue heading. */
  onCatchUp?(): void;
};

export function TaskGroupHeading({ group, onCatchUp }: TaskGroupHeadingProps) {
  const isOverdue = group === "overdue";
  const titles = {
    overdue: t`Overdue`,
    today: t`Due today`,
    tomorrow: t`Tomorrow`,
    week: t`Next 7 days`,
    later: t`Later`,
    undated: t`No date`,
    completed: t`Completed`,
  };
  return (
    <View style={styles.heading}>
      <SectionHeading
        action={isOverdue && onCatchUp ? { label: t`Catch up`, onPress: onCatchUp } : undefined}
        title={titles[group]}
        tone={isOverdue ? "danger" : "text"}
      />
    </View>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: space.lg } });

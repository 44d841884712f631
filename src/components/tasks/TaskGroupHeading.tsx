import { t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";

import type { TaskGroup } from "@/lib/tasks/list-rows";
import { space } from "@/theme/tokens";

import { SectionHeading } from "../layout/SectionHeading";

export function TaskGroupHeading({ group }: { group: TaskGroup }) {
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
      <SectionHeading title={titles[group]} tone={group === "overdue" ? "danger" : "text"} />
    </View>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: space.lg } });

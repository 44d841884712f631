import { t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/layout/EmptyState";
import { Screen } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/TabHeader";
import { TaskBoard } from "@/components/tasks/TaskBoard";
import { useViewPorts } from "@/hooks/use-services";
import { useTimeContext } from "@/hooks/use-time-context";
import { formatDayHeading } from "@/lib/date/format";
import { getDueGroup } from "@/lib/tasks/due";
import { getTodaySortKey } from "@/lib/tasks/order";
import { useListTodayTasksInfiniteQuery } from "@/store/tasks-api";
import { space } from "@/theme/tokens";

import { ProgressSummary } from "./ProgressSummary";
import { TodayAgenda } from "./TodayAgenda";
import { TodayHabits } from "./TodayHabits";

export function TodayScreen() {
  const timeContext = useTimeContext();
  const { AdSlot } = useViewPorts();
  const query = useListTodayTasksInfiniteQuery();
  return (
    <Screen avoidsKeyboard isTab>
      <TabHeader subtitle={formatDayHeading(timeContext.today, timeContext)} title={t`Today`} />
      <TaskBoard
        belongsInList={(draft) => ["overdue", "today"].includes(getDueGroup(draft, timeContext))}
        defaults={{ dueDate: timeContext.today }}
        emptyState={
          <EmptyState icon="sunny-outline" message={t`Nothing is due today. Add a task below.`} />
        }
        footer={
          <View style={styles.sections}>
            <TodayHabits />
            <TodayAgenda />
          </View>
        }
        getSortKey={getTodaySortKey}
        header={<ProgressSummary />}
        query={query}
      />
      <AdSlot />
    </Screen>
  );
}

const styles = StyleSheet.create({ sections: { paddingHorizontal: space.lg } });

import { t } from "@lingui/core/macro";

import { EmptyState } from "@/components/layout/EmptyState";
import { Gutter } from "@/components/layout/Gutter";
import { Screen } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/TabHeader";
import { TaskBoard } from "@/components/tasks/TaskBoard";
import { useViewPorts } from "@/hooks/use-services";
import { useTimeContext } from "@/hooks/use-time-context";
import { formatDayHeading } from "@/lib/date/format";
import { getDueGroup } from "@/lib/tasks/due";
import { getTodaySortKey } from "@/lib/tasks/order";
import { useListTodayTasksInfiniteQuery } from "@/store/tasks-api";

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
        banner={<AdSlot />}
        belongsInList={(draft) => ["overdue", "today"].includes(getDueGroup(draft, timeContext))}
        defaults={{ dueDate: timeContext.today }}
        emptyState={
          <EmptyState icon="sunny-outline" message={t`Nothing is due today. Add a task below.`} />
        }
        footer={
          <Gutter>
            <TodayHabits />
            <TodayAgenda />
          </Gutter>
        }
        getSortKey={getTodaySortKey}
        header={<ProgressSummary />}
        offersCatchUp
        query={query}
      />
    </Screen>
  );
}

import { t } from "@lingui/core/macro";
import { router } from "expo-router";

import { ThemedText } from "@/components/basics/ThemedText";
import { Touchable } from "@/components/basics/Touchable";
import { Card } from "@/components/layout/Card";
import { ListScreen } from "@/components/layout/ListScreen";
import { useListGoalsQuery } from "@/store/goals-api";

import { GoalProgress } from "./GoalProgress";

export function GoalsScreen() {
  const query = useListGoalsQuery();
  return (
    <ListScreen
      addLabel={t`New goal`}
      emptyIcon="trophy-outline"
      emptyMessage={t`No goals yet, tap + to set one.`}
      items={query.data ?? []}
      onAdd={() => router.navigate("/goal/new")}
      query={query}
      renderItem={(goal) => (
        <Touchable onPress={() => router.navigate(`/goal/${goal.id}`)}>
          <Card>
            <ThemedText variant="item">{goal.title}</ThemedText>
            <GoalProgress {...goal} />
          </Card>
        </Touchable>
      )}
      title={t`Goals`}
    />
  );
}

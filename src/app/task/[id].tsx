import { useLocalSearchParams } from "expo-router";

import { useDateParam } from "@/hooks/use-route-params";
import { TaskScreen } from "@/screens/task/TaskScreen";

export default function TaskRoute() {
  const { id, complete } = useLocalSearchParams<{ id: string; complete?: string }>();
  return <TaskScreen id={id} projectedDate={useDateParam()} startsCompletion={complete === "1"} />;
}

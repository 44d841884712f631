import { useLocalSearchParams } from "expo-router";

import { TaskScreen } from "@/screens/task/TaskScreen";

export default function TaskRoute() {
  const { id, complete } = useLocalSearchParams<{ id: string; complete?: string }>();
  return <TaskScreen id={id} startsCompletion={complete === "1"} />;
}

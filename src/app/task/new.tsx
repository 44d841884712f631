import { useDateParam } from "@/hooks/use-route-params";
import { NewTaskScreen } from "@/screens/task/TaskScreen";

export default function NewTaskRoute() {
  return <NewTaskScreen dueDate={useDateParam()} />;
}

import { useIdParam } from "@/hooks/use-route-params";
import { EditHabitScreen } from "@/screens/habits/HabitForm";

export default function EditHabitRoute() {
  return <EditHabitScreen id={useIdParam()} />;
}

import { useIdParam } from "@/hooks/use-route-params";
import { HabitScreen } from "@/screens/habits/HabitScreen";

export default function HabitRoute() {
  const id = useIdParam();
  return <HabitScreen id={id} key={id} />;
}

import { useIdParam } from "@/hooks/use-route-params";
import { GoalScreen } from "@/screens/goals/GoalForm";

export default function GoalRoute() {
  return <GoalScreen id={useIdParam()} />;
}

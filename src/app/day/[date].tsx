import { useDateParam } from "@/hooks/use-route-params";
import { DayScreen } from "@/screens/day/DayScreen";
import { NotFoundScreen } from "@/screens/shell/NotFoundScreen";

export default function DayRoute() {
  const date = useDateParam();
  return date ? <DayScreen date={date} /> : <NotFoundScreen />;
}

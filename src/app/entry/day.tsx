import { useDateParam } from "@/hooks/use-route-params";
import { DayEntryScreen } from "@/screens/entry/DayEntryScreen";
import { NotFoundScreen } from "@/screens/shell/NotFoundScreen";

export default function DayEntryRoute() {
  const date = useDateParam();
  return date ? <DayEntryScreen date={date} key={date} /> : <NotFoundScreen />;
}

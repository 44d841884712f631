import { useDateParam } from "@/hooks/use-route-params";
import { NewEntryScreen } from "@/screens/entry/EditEntryScreen";

export default function NewEntryRoute() {
  return <NewEntryScreen date={useDateParam()} />;
}

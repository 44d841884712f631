import { useIdParam } from "@/hooks/use-route-params";
import { EntryScreen } from "@/screens/entry/EntryScreen";

export default function EntryRoute() {
  return <EntryScreen id={useIdParam()} />;
}

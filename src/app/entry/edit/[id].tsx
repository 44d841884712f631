import { useIdParam } from "@/hooks/use-route-params";
import { EditEntryScreen } from "@/screens/entry/EditEntryScreen";

export default function EditEntryRoute() {
  return <EditEntryScreen id={useIdParam()} />;
}

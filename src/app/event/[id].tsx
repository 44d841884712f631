import { useDateParam, useIdParam } from "@/hooks/use-route-params";
import { EventScreen } from "@/screens/event/EventScreen";

export default function EventRoute() {
  return <EventScreen date={useDateParam()} id={useIdParam()} />;
}

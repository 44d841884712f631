import { useLocalSearchParams } from "expo-router";

import { useDateParam } from "@/hooks/use-route-params";
import { instantSchema } from "@/lib/validation/fields";
import { NewEventScreen } from "@/screens/event/EventScreen";

export default function NewEventRoute() {
  const startAt = instantSchema.safeParse(Number(useLocalSearchParams().startAt)).data;
  return <NewEventScreen date={useDateParam()} startAt={startAt} />;
}

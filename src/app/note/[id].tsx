import { useIdParam } from "@/hooks/use-route-params";
import { NoteScreen } from "@/screens/notes/NoteScreen";

export default function NoteRoute() {
  return <NoteScreen id={useIdParam()} />;
}

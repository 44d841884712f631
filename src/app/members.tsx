import { TagListScreen } from "@/screens/tags/TagListScreen";

export default function MembersRoute() {
  return <TagListScreen kind="member" />;
}

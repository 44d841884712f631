import { TagListScreen } from "@/screens/tags/TagListScreen";

export default function LabelsRoute() {
  return <TagListScreen kind="label" />;
}

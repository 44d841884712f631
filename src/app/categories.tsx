import { TagListScreen } from "@/screens/tags/TagListScreen";

export default function CategoriesRoute() {
  return <TagListScreen kind="category" />;
}

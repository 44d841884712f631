export { RecentlyDeletedScreen as default } from "@/screens/backup/RecentlyDeletedScreen";

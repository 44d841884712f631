export { SnapshotsScreen as default } from "@/screens/backup/SnapshotsScreen";

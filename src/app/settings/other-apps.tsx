export { OtherAppsScreen as default } from "@/screens/other-apps/OtherAppsScreen";

export { TabNavigator as default } from "@/screens/shell/TabNavigator";

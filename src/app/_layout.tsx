export { RootNavigator as default } from "@/screens/shell/RootNavigator";

// A screen opened by a link has the tabs behind it.
export const unstable_settings = { anchor: "(tabs)" };

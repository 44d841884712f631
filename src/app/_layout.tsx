export { RootNavigator as default } from "@/screens/shell/RootNavigator";
export { RouteErrorBoundary as ErrorBoundary } from "@/screens/shell/RouteErrorBoundary";

// A screen opened by a link has the tabs behind it.
export const unstable_settings = { anchor: "(tabs)" };

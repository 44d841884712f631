import { DarkTheme, DefaultTheme, Stack, ThemeProvider, usePathname } from "expo-router";

import { OverlayProvider } from "@/components/overlays/OverlayProvider";
import { usePalette } from "@/hooks/use-styles";

import { useNotificationPermissionPrompt, useNotificationResponses } from "./use-notifications";

export function RootNavigator() {
  const palette = usePalette();
  const pathname = usePathname();
  useNotificationResponses();
  useNotificationPermissionPrompt();

  const baseTheme = palette.scheme === "dark" ? DarkTheme : DefaultTheme;
  const colors = {
    ...baseTheme.colors,
    background: palette.page,
    border: palette.hairline,
    card: palette.page,
    primary: palette.accent,
  };
  return (
    <ThemeProvider value={{ ...baseTheme, colors }}>
      <OverlayProvider resetKey={pathname}>
        <Stack screenOptions={{ headerShown: false }} />
      </OverlayProvider>
    </ThemeProvider>
  );
}

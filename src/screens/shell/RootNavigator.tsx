import { DarkTheme, DefaultTheme, Stack, ThemeProvider, usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { OverlayProvider } from "@/components/overlays/OverlayProvider";
import { useCommand } from "@/hooks/use-command";
import { usePalette } from "@/hooks/use-styles";
import { writingCommands } from "@/store/writing-api";

import { DiaryLockWatcher } from "./DiaryLockWatcher";
import { useLauncherShortcuts } from "./use-launcher-shortcuts";
import { useNotificationPermissionPrompt, useNotificationResponses } from "./use-notifications";

export function RootNavigator() {
  const palette = usePalette();
  const pathname = usePathname();
  useLauncherShortcuts();
  useNotificationResponses();
  useNotificationPermissionPrompt();
  const recoverPhotoPick = useEffectEvent(useCommand(writingCommands.recoverPhotoPick));
  useEffect(() => void recoverPhotoPick(), []);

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
        {/* On iOS 26, any pan to the right would close a form or an editor. */}
        <Stack screenOptions={{ fullScreenGestureEnabled: false, headerShown: false }} />
      </OverlayProvider>
      <DiaryLockWatcher />
    </ThemeProvider>
  );
}

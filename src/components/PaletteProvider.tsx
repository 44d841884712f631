import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type PropsWithChildren, useEffect } from "react";
import { useColorScheme } from "react-native";

import { useViewPorts } from "@/hooks/use-services";
import { useAppSelector } from "@/hooks/use-store";
import { PaletteContext } from "@/hooks/use-styles";
import { getPalette } from "@/theme/palette";

export function PaletteProvider({ children }: PropsWithChildren) {
  const theme = useAppSelector((state) => state.settings.theme);
  const mode = useAppSelector((state) => state.settings.mode);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const palette = getPalette(theme, mode === "system" ? systemScheme : mode);

  const { setNativeMode } = useViewPorts();

  useEffect(() => setNativeMode(mode), [setNativeMode, mode]);
  // The root view shows during rotation and behind screen transitions.
  useEffect(() => void setBackgroundColorAsync(palette.page), [palette.page]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.scheme === "dark" ? "light" : "dark"} />
      {children}
    </PaletteContext>
  );
}

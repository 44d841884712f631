import { clsx } from "clsx";
import { createContext } from "react";
import { StyleSheet } from "react-native";

import type { Palette } from "@/theme/palette";

import { useRequiredContext } from "./use-required-context";

export const PaletteContext = createContext<Palette | null>(null);

export function usePalette() {
  return useRequiredContext(PaletteContext, "PaletteProvider");
}

/** Returns a hook for the style sheet, which is built once per palette. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
) {
  const sheetByPalette = new WeakMap<Palette, Styles>();
  function getSheet(palette: Palette): Styles {
    const sheet = sheetByPalette.get(palette) ?? StyleSheet.create(buildStyles(palette));
    sheetByPalette.set(palette, sheet);
    return sheet;
  }
  return function useStyles() {
    return getSheet(usePalette());
  };
}

/** Selects the `base` style and the variants whose condition holds. */
export function joinStyles<
  Styles,
  Base extends keyof Styles & string,
  Variant extends keyof Styles,
>(styles: Styles, base: Base, variants: Record<Variant, boolean | undefined>) {
  return clsx(base, variants)
    .split(" ")
    .map((name) => styles[name as Base | Variant]);
}

import { StyleSheet, Text, type TextProps } from "react-native";

import { usePalette } from "@/hooks/use-styles";
import type { Tone } from "@/theme/palette";
import { fontScales, textStyles } from "@/theme/tokens";

type ThemedTextProps = TextProps & { variant?: keyof typeof textStyles; tone?: Tone };

export function ThemedText({ variant = "body", tone = "text", style, ...props }: ThemedTextProps) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={fontScales.max}
      {...props}
      style={[styles[variant], { color: palette[tone] }, style]}
    />
  );
}

const styles = StyleSheet.create(textStyles);

import type { Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { defineStyles, joinStyles, usePalette } from "@/hooks/use-styles";
import { corner, fontScales, size, space, textStyles } from "@/theme/tokens";

export type TextFieldProps = TextInputProps & {
  /** The accessible name and the default placeholder. */
  label: string;
  variant?: "body" | "heading";
  isBoxed?: boolean;
  ref?: Ref<TextInput>;
};

export function TextField({ label, variant = "body", isBoxed, style, ...props }: TextFieldProps) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      cursorColor={palette.accent}
      keyboardAppearance={palette.scheme}
      placeholder={label}
      placeholderTextColor={palette.quietText}
      maxFontSizeMultiplier={fontScales.max}
      {...props}
      style={[
        joinStyles(styles, "input", { heading: variant === "heading", boxed: isBoxed }),
        style,
      ]}
    />
  );
}

// No lineHeight: it misplaces the text of a single-line input on iOS.
const useStyles = defineStyles((palette) => ({
  input: {
    color: palette.text,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    minHeight: size.touchTarget,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: space.md,
  },
  heading: { fontFamily: textStyles.heading.fontFamily, fontSize: 22, paddingVertical: space.sm },
  boxed: {
    backgroundColor: palette.well,
    borderColor: palette.hairline,
    borderRadius: corner.md,
    borderWidth: 1,
    paddingHorizontal: space.md,
  },
}));

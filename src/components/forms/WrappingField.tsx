import { Platform } from "react-native";

import { splitLines } from "@/lib/text/lines";

import { TextField, type TextFieldProps } from "./TextField";

type WrappingFieldProps = Omit<TextFieldProps, "value" | "onChangeText"> & {
  value: string;
  onChangeText(text: string): void;
  onSubmit?(): void;
  /** Receives pasted text of several lines. Without it, the lines are joined. */
  onPasteLines?(text: string): void;
};

/** One logical line that wraps. Enter submits it and keeps the focus. */
export function WrappingField({
  value,
  onChangeText,
  onSubmit,
  onPasteLines,
  ...props
}: WrappingFieldProps) {
  function handleChange(text: string) {
    const textWithoutBreak = text.replace(/\r?\n/, "");
    // A hardware keyboard's Enter can arrive as an inserted line break.
    const isEnterKey = textWithoutBreak !== text && textWithoutBreak === value;
    if (isEnterKey) return onSubmit?.();

    const lines = splitLines(text);
    if (lines.length <= 1) return onChangeText(text.replace(/[\r\n]/g, ""));
    onChangeText(lines.join(" "));
    onPasteLines?.(text);
  }

  return (
    <TextField
      enterKeyHint="done"
      {...props}
      multiline
      // When its value is cleared, iOS measures the previous text and keeps the field tall.
      numberOfLines={Platform.OS === "ios" && value === "" ? 1 : undefined}
      onChangeText={handleChange}
      onSubmitEditing={() => onSubmit?.()}
      submitBehavior="submit"
      value={value}
    />
  );
}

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
    const lines = text.split(/\r?\n/);
    // A hardware keyboard's Enter can arrive as an inserted line break.
    const isEnterKey = lines.length === 2 && lines.join("") === value;
    if (isEnterKey) return onSubmit?.();

    const nonEmptyLines = lines.filter(Boolean);
    onChangeText(nonEmptyLines.join(" "));
    if (nonEmptyLines.length > 1) onPasteLines?.(text);
  }

  return (
    <TextField
      enterKeyHint="done"
      {...props}
      multiline
      onChangeText={handleChange}
      onSubmitEditing={() => onSubmit?.()}
      submitBehavior="submit"
      value={value}
    />
  );
}

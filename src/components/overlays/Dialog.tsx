import { t } from "@lingui/core/macro";
import { useEffect } from "react";

import { useCloseOverlay } from "@/hooks/use-overlay";

import { Button, type ButtonVariant } from "../basics/Button";
import { ThemedText } from "../basics/ThemedText";

import { DialogFrame } from "./DialogFrame";

export type DialogOptions<Value> = {
  title: string;
  message?: string;
  choices: { value: Value; label: string; variant?: ButtonVariant }[];
  cancelLabel?: string;
};

type DialogProps<Value> = DialogOptions<Value> & { onResult(value: Value | null): void };

export function Dialog<Value extends string>({
  title,
  message,
  choices,
  cancelLabel,
  onResult,
}: DialogProps<Value>) {
  const closeOverlay = useCloseOverlay();

  // Closing in any way without a choice counts as Cancel.
  useEffect(() => () => onResult(null), [onResult]);

  function chooseValue(value: Value) {
    onResult(value);
    closeOverlay();
  }

  const buttons = (
    <>
      {choices.map(({ value, label, variant = "tinted" }) => (
        <Button key={value} label={label} onPress={() => chooseValue(value)} variant={variant} />
      ))}
      <Button label={cancelLabel ?? t`Cancel`} onPress={closeOverlay} />
    </>
  );
  return (
    <DialogFrame buttons={buttons} onBackdropPress={closeOverlay} title={title}>
      {message !== undefined && <ThemedText tone="quietText">{message}</ThemedText>}
    </DialogFrame>
  );
}

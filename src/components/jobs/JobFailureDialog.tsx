import { t } from "@lingui/core/macro";
import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { useCloseOverlay } from "@/hooks/use-overlay";

import { Button } from "../basics/Button";
import { ThemedText } from "../basics/ThemedText";
import { DialogFrame } from "../overlays/DialogFrame";

export function JobFailureDialog({ title, message }: { title: string; message: string }) {
  const closeOverlay = useCloseOverlay();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);

  return (
    <DialogFrame
      buttons={<Button label={t`OK`} onPress={closeOverlay} />}
      onBackdropPress={closeOverlay}
      title={title}
    >
      <ThemedText role="alert" tone="quietText">
        {message}
      </ThemedText>
    </DialogFrame>
  );
}

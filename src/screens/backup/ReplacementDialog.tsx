import { t } from "@lingui/core/macro";
import { useEffect } from "react";
import { View } from "react-native";

import { Button } from "@/components/basics/Button";
import { ThemedText } from "@/components/basics/ThemedText";
import { getRowStyle } from "@/components/layout/row-style";
import { DialogFrame } from "@/components/overlays/DialogFrame";
import { useCloseOverlay } from "@/hooks/use-overlay";
import { defineStyles } from "@/hooks/use-styles";
import { useTimeContext } from "@/hooks/use-time-context";
import type { DataComparison } from "@/lib/backup/data-summary";
import { space } from "@/theme/tokens";

export type ReplacementSource = "file" | "snapshot";

type ReplacementDialogProps = DataComparison & {
  source: ReplacementSource;
  onResult(isConfirmed: boolean): void;
};

export function ReplacementDialog({ source, current, incoming, onResult }: ReplacementDialogProps) {
  const styles = useStyles();
  const closeOverlay = useCloseOverlay();
  const { locale } = useTimeContext();

  // Closing in any other way than by confirming counts as Cancel.
  useEffect(() => () => onResult(false), [onResult]);

  function confirmReplacement() {
    onResult(true);
    closeOverlay();
  }

  const sourceLabel = source === "file" ? t`In the file` : t`Snapshot`;
  const rows = [
    ["task", t`Tasks`],
    ["event", t`Events`],
    ["goal", t`Goals`],
    ["habit", t`Habits`],
    ["note", t`Notes`],
    ["diary", t`Diary entries`],
    ["image", t`Photos`],
  ] as const;

  return (
    <DialogFrame
      buttons={
        <>
          <Button label={t`Replace my data`} onPress={confirmReplacement} variant="danger" />
          <Button label={t`Cancel`} onPress={closeOverlay} />
        </>
      }
      onBackdropPress={closeOverlay}
      title={source === "file" ? t`Import this file?` : t`Restore this snapshot?`}
    >
      <ThemedText tone="quietText">{t`It replaces everything in the app. You can undo this.`}</ThemedText>
      <View>
        <View aria-hidden style={styles.row}>
          <View style={styles.label} />
          {[t`Here now`, sourceLabel].map((heading) => (
            <ThemedText key={heading} style={styles.count} tone="quietText" variant="label">
              {heading}
            </ThemedText>
          ))}
        </View>
        {rows.map(([kind, label]) => {
          const currentCount = current?.[kind].toLocaleString(locale) ?? t`Unknown`;
          const incomingCount = incoming[kind].toLocaleString(locale);
          return (
            <View
              accessible
              aria-label={t`${label}: ${currentCount} now, ${incomingCount} afterwards`}
              key={kind}
              role="group"
              style={styles.row}
            >
              <ThemedText style={styles.label} variant="detail">
                {label}
              </ThemedText>
              <ThemedText style={styles.count} tone="quietText" variant="detail">
                {currentCount}
              </ThemedText>
              <ThemedText style={styles.count} variant="detail">
                {incomingCount}
              </ThemedText>
            </View>
          );
        })}
      </View>
    </DialogFrame>
  );
}

const useStyles = defineStyles((palette) => ({
  row: { ...getRowStyle(palette), paddingVertical: space.xs },
  label: { flex: 4 },
  count: { flex: 3, fontVariant: ["tabular-nums"], textAlign: "right" },
}));

import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "../basics/IconButton";

type PeriodStepperProps = PropsWithChildren<{
  previousLabel: string;
  nextLabel: string;
  isAtEnd?: boolean;
  onStep(direction: number): void;
}>;

/** Previous and next buttons around the name of a period. */
export function PeriodStepper({
  previousLabel,
  nextLabel,
  isAtEnd,
  onStep,
  children,
}: PeriodStepperProps) {
  return (
    <View style={styles.row}>
      <IconButton icon="chevron-back" label={previousLabel} onPress={() => onStep(-1)} />
      <View style={styles.label}>{children}</View>
      <IconButton
        disabled={isAtEnd}
        icon="chevron-forward"
        label={nextLabel}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center", flexDirection: "row" },
  label: { alignItems: "center", flex: 1 },
});

import { View } from "react-native";

import { defineStyles } from "@/hooks/use-styles";
import { corner } from "@/theme/tokens";

type ProgressBarProps = { label: string; value: number; total: number };

export function ProgressBar({ label, value, total }: ProgressBarProps) {
  const styles = useStyles();
  const percent = total === 0 ? 0 : Math.round((value / total) * 100);
  return (
    <View
      accessible
      aria-label={label}
      aria-valuemax={100}
      aria-valuemin={0}
      aria-valuenow={percent}
      role="progressbar"
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  track: { backgroundColor: palette.tint, borderRadius: corner.round, height: 6 },
  fill: { backgroundColor: palette.accent, borderRadius: corner.round, flex: 1 },
}));

import { t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { usePalette } from "@/hooks/use-styles";
import type { Mood } from "@/lib/diary/entry";

import { ThemedText } from "../basics/ThemedText";

const MOUTH_PATHS = {
  1: "M10 23q6-8 12 0z",
  2: "M11 22q5-4 10 0",
  3: "M11 21h10",
  4: "M11 20q5 4 10 0",
  5: "M9.5 18.5q6.5 10 13 0z",
};

export function getMoodName(mood: Mood): string {
  return { 1: t`Awful`, 2: t`Low`, 3: t`Okay`, 4: t`Good`, 5: t`Great` }[mood];
}

type MoodFaceProps = { mood: Mood; size: number; isFilled?: boolean };

export function MoodFace({ mood, size, isFilled = true }: MoodFaceProps) {
  const palette = usePalette();
  const colour = palette.mood[mood];
  const featureColour = isFilled ? palette.onAccent : colour;
  return (
    <Svg aria-hidden height={size} viewBox="0 0 32 32" width={size}>
      <Circle
        cx={16}
        cy={16}
        fill={isFilled ? colour : "none"}
        r={15}
        stroke={colour}
        strokeWidth={1.5}
      />
      <Path
        d={`M11.5 11.5v2M20.5 11.5v2${MOUTH_PATHS[mood]}`}
        fill="none"
        stroke={featureColour}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeWidth={2}
      />
    </Svg>
  );
}

export function MoodLabel({ mood }: { mood: Mood }) {
  return (
    <View style={styles.label}>
      <MoodFace mood={mood} size={18} />
      <ThemedText tone="quietText" variant="label">
        {getMoodName(mood)}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({ label: { alignItems: "center", flexDirection: "row", gap: 6 } });

import { t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";

import { ThemedText } from "@/components/basics/ThemedText";
import { Touchable } from "@/components/basics/Touchable";
import { getMoodName, MoodFace } from "@/components/diary/MoodFace";
import { type Mood, MOODS } from "@/lib/diary/entry";
import { space } from "@/theme/tokens";

/** Pressing the selected mood clears it. */
export function MoodPicker({
  value,
  onChange,
}: {
  value: Mood | null;
  onChange(mood: Mood | null): void;
}) {
  return (
    <View aria-label={t`Mood`} role="radiogroup" style={styles.row}>
      {MOODS.map((mood) => {
        const isSelected = mood === value;
        return (
          <Touchable
            aria-checked={isSelected}
            key={mood}
            onPress={() => onChange(isSelected ? null : mood)}
            role="radio"
            style={styles.option}
          >
            <MoodFace isFilled={isSelected} mood={mood} size={36} />
            <ThemedText
              maxFontSizeMultiplier={1.3}
              tone={isSelected ? "text" : "quietText"}
              variant="caption"
            >
              {getMoodName(mood)}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingBottom: space.sm, paddingTop: space.md },
  option: { alignItems: "center", flex: 1, gap: 2 },
});

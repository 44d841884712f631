import { plural, t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";

import { SegmentedControl } from "@/components/basics/SegmentedControl";
import { ThemedText } from "@/components/basics/ThemedText";
import { SectionHeading } from "@/components/layout/SectionHeading";
import { type Mood, MOODS } from "@/lib/diary/entry";
import { space } from "@/theme/tokens";

type MoodPlacementProps = {
  /** One for each entry that has a custom mood. */
  moodNames: string[];
  moodByName: Map<string, Mood>;
  onChange(moodByName: Map<string, Mood>): void;
};

const OPTIONS = MOODS.map((mood) => ({ value: String(mood), label: String(mood) }));

function countByFrequency(names: string[]) {
  const countByName = new Map<string, number>();
  for (const name of names) countByName.set(name, (countByName.get(name) ?? 0) + 1);
  return [...countByName].sort(([, firstCount], [, secondCount]) => secondCount - firstCount);
}

export function MoodPlacement({ moodNames, moodByName, onChange }: MoodPlacementProps) {
  if (moodNames.length === 0) return null;
  return (
    <>
      <SectionHeading title={t`Your own moods`} />
      <ThemedText tone="quietText" variant="detail">
        {t`Place each from 1 (worst) to 5 (best). Any you skip are kept as text only.`}
      </ThemedText>
      {countByFrequency(moodNames).map(([name, entryCount]) => (
        <View key={name} style={styles.mood}>
          <View style={styles.header}>
            <ThemedText style={styles.name}>{name}</ThemedText>
            <ThemedText tone="quietText" variant="detail">
              {plural(entryCount, { one: "# entry", other: "# entries" })}
            </ThemedText>
          </View>
          <SegmentedControl
            label={name}
            onChange={(value) => onChange(new Map(moodByName).set(name, Number(value) as Mood))}
            options={OPTIONS}
            role="radio"
            value={String(moodByName.get(name) ?? "")}
          />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  mood: { gap: space.xs, paddingTop: space.md },
  header: { alignItems: "baseline", flexDirection: "row", gap: space.md },
  name: { flex: 1 },
});

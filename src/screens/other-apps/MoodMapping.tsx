import { plural, t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";

import { ThemedText } from "@/components/basics/ThemedText";
import { SectionHeading } from "@/components/layout/SectionHeading";
import type { Mood } from "@/lib/diary/entry";
import { space } from "@/theme/tokens";

import { MoodPicker } from "../entry/MoodPicker";

type MoodMappingProps = {
  /** One for each entry that has a custom mood. */
  moodNames: string[];
  moodByName: Map<string, Mood | null>;
  onChange(moodByName: Map<string, Mood | null>): void;
};

function countByFrequency(names: string[]) {
  const countByName = new Map<string, number>();
  for (const name of names) countByName.set(name, (countByName.get(name) ?? 0) + 1);
  return [...countByName].sort(([, firstCount], [, secondCount]) => secondCount - firstCount);
}

export function MoodMapping({ moodNames, moodByName, onChange }: MoodMappingProps) {
  if (moodNames.length === 0) return null;
  return (
    <>
      <SectionHeading title={t`Your own moods`} />
      <ThemedText tone="quietText" variant="detail">
        {t`Pick the closest face for each. Any you skip are kept as text only.`}
      </ThemedText>
      {countByFrequency(moodNames).map(([name, entryCount]) => (
        <View aria-label={name} key={name} role="group" style={styles.mood}>
          <View style={styles.header}>
            <ThemedText style={styles.name}>{name}</ThemedText>
            <ThemedText tone="quietText" variant="detail">
              {plural(entryCount, { one: "# entry", other: "# entries" })}
            </ThemedText>
          </View>
          <MoodPicker
            onChange={(mood) => onChange(new Map(moodByName).set(name, mood))}
            value={moodByName.get(name) ?? null}
          />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  mood: { paddingTop: space.md },
  header: { alignItems: "baseline", flexDirection: "row", gap: space.md },
  name: { flex: 1 },
});

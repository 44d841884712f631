import { plural } from "@lingui/core/macro";
import { range } from "es-toolkit";
import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/basics/Button";
import { Icon } from "@/components/basics/Icon";
import { ThemedText } from "@/components/basics/ThemedText";
import { Touchable } from "@/components/basics/Touchable";
import { FormattedText } from "@/components/rich-text/FormattedText";
import { defineStyles } from "@/hooks/use-styles";
import { useTimeContext } from "@/hooks/use-time-context";
import { splitDate } from "@/lib/date/calendar-date";
import { useListEntriesOnQuery } from "@/store/diary-api";
import { corner, space } from "@/theme/tokens";

const MAX_YEARS_AGO = 100;

/** The entries from today's date in earlier years. */
export function useAnniversaryQuery() {
  const { today } = useTimeContext();
  const { year } = splitDate(today);
  const anniversaries = range(year - MAX_YEARS_AGO, year).map(
    (pastYear) => `${pastYear}${today.slice(4)}`,
  );
  return useListEntriesOnQuery(anniversaries);
}

export function OnThisDay() {
  const styles = useStyles();
  const { year } = splitDate(useTimeContext().today);
  const [isExpanded, setIsExpanded] = useState(false);
  const { data: entries = [] } = useAnniversaryQuery();
  const shownEntries = isExpanded ? entries : entries.slice(0, 1);
  const hiddenCount = entries.length - shownEntries.length;

  return (
    <View style={styles.list}>
      {shownEntries.map(({ id, date, previewMarkdown }) => {
        const yearsAgo = year - splitDate(date).year;
        return (
          <Touchable key={id} onPress={() => router.navigate(`/day/${date}`)} style={styles.card}>
            <Icon name="time-outline" tone="accent" />
            <View style={styles.texts}>
              <ThemedText tone="accent" variant="label">
                {plural(yearsAgo, {
                  one: "On this day, one year ago",
                  other: "On this day, # years ago",
                })}
              </ThemedText>
              <FormattedText markdown={previewMarkdown} variant="preview" />
            </View>
            <Icon name="chevron-forward" size={18} tone="accent" />
          </Touchable>
        );
      })}
      {hiddenCount > 0 && (
        <Button
          label={plural(hiddenCount, {
            one: "# more from this day",
            other: "# more from this day",
          })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  list: { gap: space.sm },
  card: {
    alignItems: "center",
    backgroundColor: palette.tint,
    borderRadius: corner.lg,
    flexDirection: "row",
    gap: space.md,
    padding: space.md,
  },
  texts: { flex: 1 },
}));

import { plural, t } from "@lingui/core/macro";
import { useState } from "react";
import { View } from "react-native";

import { ThemedText } from "@/components/basics/ThemedText";
import { Touchable } from "@/components/basics/Touchable";
import { defineStyles } from "@/hooks/use-styles";
import type { WarningGroup } from "@/lib/import/warnings";
import { space } from "@/theme/tokens";

const INITIAL_TITLE_COUNT = 3;
const TITLE_PAGE_SIZE = 100;

export function WarningItem({ message, titles }: WarningGroup) {
  const styles = useStyles();
  const [visibleCount, setVisibleCount] = useState(INITIAL_TITLE_COUNT);
  const nextCount = Math.min(TITLE_PAGE_SIZE, titles.length - visibleCount);
  return (
    <View style={styles.item}>
      <View accessible style={styles.header}>
        <ThemedText style={styles.message}>{message}</ThemedText>
        <ThemedText tone="quietText" variant="detail">
          {plural(titles.length, { one: "# item", other: "# items" })}
        </ThemedText>
      </View>
      <ThemedText tone="quietText" variant="detail">
        {titles.slice(0, visibleCount).join("\n")}
      </ThemedText>
      {nextCount > 0 && (
        <Touchable onPress={() => setVisibleCount(visibleCount + nextCount)}>
          <ThemedText tone="accent" variant="label">{t`Show ${nextCount} more`}</ThemedText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  item: { borderBottomWidth: 1, borderColor: palette.hairline, paddingVertical: space.sm },
  header: { alignItems: "baseline", flexDirection: "row", gap: space.md },
  message: { flex: 1 },
}));

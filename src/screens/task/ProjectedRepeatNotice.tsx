import { t } from "@lingui/core/macro";
import { View } from "react-native";

import { Icon } from "@/components/basics/Icon";
import { ThemedText } from "@/components/basics/ThemedText";
import { defineStyles } from "@/hooks/use-styles";
import { useTimeContext } from "@/hooks/use-time-context";
import type { CalendarDate } from "@/lib/date/calendar-date";
import { formatDate } from "@/lib/date/format";
import { corner, space } from "@/theme/tokens";

/** A coming repeat is not a task yet, so a tap on one opens the current occurrence. */
export function ProjectedRepeatNotice({ date }: { date: CalendarDate }) {
  const styles = useStyles();
  const day = formatDate(date, "short", useTimeContext());
  return (
    <View style={styles.notice}>
      <Icon name="repeat" tone="accent" />
      <ThemedText style={styles.text} variant="detail">
        {t`${day} is a coming repeat. You are editing the current task.`}
      </ThemedText>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  notice: {
    alignItems: "center",
    backgroundColor: palette.tint,
    borderRadius: corner.lg,
    flexDirection: "row",
    gap: space.md,
    marginHorizontal: space.lg,
    padding: space.md,
  },
  text: { flex: 1 },
}));

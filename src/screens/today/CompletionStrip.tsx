import { plural, t } from "@lingui/core/macro";
import { router } from "expo-router";
import { StyleSheet } from "react-native";

import { Touchable } from "@/components/basics/Touchable";
import { BarChart, BarLabels } from "@/components/charts/BarChart";
import { ButtonRow } from "@/components/forms/ButtonRow";
import { Sheet } from "@/components/overlays/Sheet";
import type { DailyCount } from "@/db/queries/task-counts";
import { useOverlay } from "@/hooks/use-overlay";
import { useTimeContext } from "@/hooks/use-time-context";
import { formatDate, formatRelativeDate } from "@/lib/date/format";

/** The bars are too narrow to press one by one, so the strip opens a list of its days. */
export function CompletionStrip({ days }: { days: DailyCount[] }) {
  const timeContext = useTimeContext();
  const openOverlay = useOverlay();
  const daySheet = (
    <Sheet title={t`Last 7 days`}>
      {days.toReversed().map(({ date, count }) => (
        <ButtonRow
          key={date}
          label={formatRelativeDate(date, timeContext)}
          onPress={() => router.navigate(`/day/${date}`)}
          value={plural(count, { one: "# task done", other: "# tasks done" })}
        />
      ))}
    </Sheet>
  );
  const counts = days.map((day) => day.count);
  return (
    <Touchable
      aria-label={[t`Tasks completed in the last 7 days`, ...counts].join(", ")}
      onPress={() => openOverlay(daySheet)}
      style={styles.strip}
    >
      <BarChart counts={counts} height={32} />
      <BarLabels labels={days.map(({ date }) => formatDate(date, "weekdayNarrow", timeContext))} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ strip: { width: 154 } });

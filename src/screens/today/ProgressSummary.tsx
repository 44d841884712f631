import { t } from "@lingui/core/macro";
import { View } from "react-native";

import { ProgressBar } from "@/components/basics/ProgressBar";
import { ThemedText } from "@/components/basics/ThemedText";
import { defineStyles } from "@/hooks/use-styles";
import { useGetTodayProgressQuery } from "@/store/tasks-api";
import { space } from "@/theme/tokens";

import { CompletionStrip } from "./CompletionStrip";

export function ProgressSummary() {
  const styles = useStyles();
  const { data } = useGetTodayProgressQuery();
  if (!data) return <View style={styles.summary} />;

  const doneCount = data.completedByDay.at(-1)?.count ?? 0;
  const totalCount = doneCount + data.openCount;
  return (
    <View style={styles.summary}>
      <View style={styles.progress}>
        <ThemedText tone="quietText">
          <ThemedText tone="accent" variant="section">{`${doneCount} / ${totalCount} `}</ThemedText>
          {t`done`}
        </ThemedText>
        <ProgressBar label={t`Today's progress`} total={totalCount} value={doneCount} />
      </View>
      <CompletionStrip days={data.completedByDay} />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  summary: {
    alignItems: "flex-end",
    borderBottomWidth: 1,
    borderColor: palette.hairline,
    flexDirection: "row",
    gap: space.lg,
    marginHorizontal: space.lg,
    minHeight: 62,
    paddingBottom: space.sm,
  },
  progress: { flex: 1, gap: space.xs, paddingBottom: 6 },
}));

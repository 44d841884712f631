import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import { View } from "react-native";

import { Icon } from "@/components/basics/Icon";
import { IconButton } from "@/components/basics/IconButton";
import { ThemedText } from "@/components/basics/ThemedText";
import { Touchable } from "@/components/basics/Touchable";
import { getRowStyle } from "@/components/layout/row-style";
import { TaskCheckbox } from "@/components/tasks/TaskCheckbox";
import { defineStyles } from "@/hooks/use-styles";
import { useTimeContext } from "@/hooks/use-time-context";
import type { LinkedTask } from "@/lib/goals/goal";
import { formatDue, isPastDue } from "@/lib/tasks/due";
import { size, space } from "@/theme/tokens";

/** A task can be ticked and opened once its link is saved. */
export function LinkedTaskRow({
  task,
  isSaved,
  onUnlink,
}: {
  task: LinkedTask;
  isSaved: boolean;
  onUnlink(): void;
}) {
  const styles = useStyles();
  const timeContext = useTimeContext();
  const { id, title, completedAt, openSubtaskCount = 0 } = task;
  const due = completedAt === null && formatDue(task, timeContext);
  const summary = (
    <>
      <ThemedText>{title}</ThemedText>
      {due && (
        <ThemedText tone={isPastDue(task, timeContext) ? "danger" : "quietText"} variant="detail">
          {due}
        </ThemedText>
      )}
    </>
  );
  return (
    <View style={styles.row}>
      {isSaved ? (
        <>
          <TaskCheckbox
            id={id}
            isCompleted={completedAt !== null}
            openSubtaskCount={openSubtaskCount}
            title={title}
          />
          <Touchable onPress={() => router.navigate(`/task/${id}`)} style={styles.title}>
            {summary}
          </Touchable>
        </>
      ) : (
        <>
          <View style={styles.icon}>
            <Icon name="link-outline" size={24} />
          </View>
          <View style={styles.title}>{summary}</View>
        </>
      )}
      <IconButton icon="close" label={t`Unlink ${title}`} onPress={onUnlink} />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  row: { ...getRowStyle(palette), minHeight: size.row },
  icon: { width: size.touchTarget },
  title: { flex: 1, paddingVertical: space.sm },
}));

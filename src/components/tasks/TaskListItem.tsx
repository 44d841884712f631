import { t } from "@lingui/core/macro";
import { isEqual } from "es-toolkit";
import { router } from "expo-router";
import { memo } from "react";
import { View } from "react-native";

import { defineStyles, joinStyles } from "@/hooks/use-styles";
import { useTimeContext } from "@/hooks/use-time-context";
import type { TaskGroup } from "@/lib/tasks/list-rows";
import { getPriorityName } from "@/lib/tasks/priority-name";
import type { TaskSummary } from "@/lib/tasks/task";
import { size, space } from "@/theme/tokens";

import { Avatar } from "../basics/Avatar";
import { CheckCircle } from "../basics/CheckCircle";
import { Icon } from "../basics/Icon";
import { ThemedText } from "../basics/ThemedText";
import { Touchable } from "../basics/Touchable";

import { PriorityFlag } from "./PriorityFlag";
import { SwipeActions } from "./SwipeActions";
import { listTaskDetails } from "./task-details";

type TaskListItemProps = {
  task: TaskSummary;
  group: TaskGroup;
  isChecked: boolean;
  onCheckedChange(task: TaskSummary, isChecked: boolean): void;
  onDelete(task: TaskSummary): void;
};

// Compared by value: a refetch returns new objects for the rows that did not change.
export const TaskListItem = memo(function TaskListItem({
  task,
  group,
  isChecked,
  onCheckedChange,
  onDelete,
}: TaskListItemProps) {
  const styles = useStyles();
  const timeContext = useTimeContext();
  const isOverdue = group === "overdue" && !isChecked;
  const detailTone = isOverdue ? "danger" : "quietText";
  const details = listTaskDetails(task, group === "today" || group === "tomorrow", timeContext);
  const priority = getPriorityName(task.priority);
  const spokenParts = [
    task.title,
    isOverdue && t`Overdue`,
    ...details.map((detail) => detail.text),
    task.priority !== "none" && t`${priority} priority`,
    task.assignee?.name,
  ];
  const toggleChecked = () => onCheckedChange(task, !isChecked);

  return (
    <SwipeActions
      isChecked={isChecked}
      onSwipeLeft={() => onDelete(task)}
      onSwipeRight={toggleChecked}
    >
      <View style={styles.row}>
        <CheckCircle
          isChecked={isChecked}
          isOverdue={isOverdue}
          label={task.title}
          onPress={toggleChecked}
        />
        <Touchable
          accessibilityActions={[{ name: "delete", label: t`Delete` }]}
          aria-label={spokenParts.filter(Boolean).join(", ")}
          onAccessibilityAction={() => onDelete(task)}
          onPress={() => router.navigate(`/task/${task.id}`)}
          style={styles.body}
        >
          <View style={styles.texts}>
            <ThemedText
              numberOfLines={2}
              style={joinStyles(styles, "title", { checkedTitle: isChecked })}
              tone={isOverdue || isChecked ? detailTone : "text"}
              variant="item"
            >
              {task.title}
            </ThemedText>
            {details.length > 0 && (
              <View style={styles.details}>
                {details.map(({ icon, text }) => (
                  <View key={icon} style={styles.detail}>
                    <Icon name={icon} size={13} tone={detailTone} />
                    <ThemedText
                      numberOfLines={1}
                      style={styles.detailText}
                      tone={detailTone}
                      variant="caption"
                    >
                      {text}
                    </ThemedText>
                  </View>
                ))}
              </View>
            )}
          </View>
          {task.priority !== "none" && <PriorityFlag priority={task.priority} />}
          {task.assignee && <Avatar {...task.assignee} />}
        </Touchable>
      </View>
    </SwipeActions>
  );
}, isEqual);

const useStyles = defineStyles((palette) => ({
  row: {
    borderBottomWidth: 1,
    borderColor: palette.hairline,
    flexDirection: "row",
    marginHorizontal: space.lg,
    minHeight: size.row + space.xs,
  },
  body: { alignItems: "center", flex: 1, flexDirection: "row", gap: space.sm },
  texts: { flex: 1, paddingVertical: space.sm },
  title: { lineHeight: 22 },
  checkedTitle: { textDecorationLine: "line-through" },
  details: { columnGap: space.md, flexDirection: "row", flexWrap: "wrap" },
  detail: { alignItems: "center", flexDirection: "row", gap: 3, maxWidth: "100%" },
  detailText: { flexShrink: 1 },
}));

import { t } from "@lingui/core/macro";
import { Keyboard, Pressable, View } from "react-native";

import { CheckCircle } from "@/components/basics/CheckCircle";
import { Icon } from "@/components/basics/Icon";
import { Touchable } from "@/components/basics/Touchable";
import { FieldError } from "@/components/forms/FieldError";
import { WrappingField } from "@/components/forms/WrappingField";
import { MenuSheet } from "@/components/overlays/MenuSheet";
import { renderTagMark, useTags } from "@/components/tags/use-tags";
import { useOverlay } from "@/hooks/use-overlay";
import { defineStyles, joinStyles } from "@/hooks/use-styles";
import type { SubtaskDraft } from "@/lib/tasks/task";
import { size } from "@/theme/tokens";

import { AssigneeSheet } from "./AssigneeSheet";
import type { TaskFormState } from "./use-task-form";

type SubtaskItemProps = {
  form: TaskFormState;
  subtask: SubtaskDraft;
  isDragged: boolean;
  onDragStart(): void;
};

export function SubtaskItem({ form, subtask, isDragged, onDragStart }: SubtaskItemProps) {
  const styles = useStyles();
  const openOverlay = useOverlay();
  const { id, title, done } = subtask;
  const { subtasks } = form.draft;
  const index = subtasks.findIndex((other) => other.id === id);
  const otherSubtasks = subtasks.filter((other) => other.id !== id);
  const assignee = useTags("member").findTag(subtask.assigneeId);

  function moveSubtask(toIndex: number) {
    form.updateDraft({
      subtasks: [...otherSubtasks.slice(0, toIndex), subtask, ...otherSubtasks.slice(toIndex)],
    });
  }

  function openAssigneeSheet() {
    openOverlay(
      <AssigneeSheet
        noneLabel={form.draft.assigneeId ? t`Same as the task` : undefined}
        onChange={(assigneeId) => form.updateSubtasks([id], { assigneeId })}
        value={subtask.assigneeId}
      />,
    );
  }

  function openOptions() {
    openOverlay(
      <MenuSheet
        items={[
          { icon: "person-outline", label: t`Assign`, onPress: openAssigneeSheet },
          {
            icon: "arrow-up",
            label: t`Move up`,
            isHidden: index === 0,
            onPress: () => moveSubtask(index - 1),
          },
          {
            icon: "arrow-down",
            label: t`Move down`,
            isHidden: index === otherSubtasks.length,
            onPress: () => moveSubtask(index + 1),
          },
          {
            icon: "trash-outline",
            label: t`Remove`,
            onPress: () => form.updateDraft({ subtasks: otherSubtasks }),
          },
        ]}
        title={title}
      />,
    );
  }

  const position = index + 1;
  return (
    <View style={joinStyles(styles, "item", { dragged: isDragged })}>
      <View style={styles.row}>
        <CheckCircle
          isChecked={done}
          label={title}
          onPress={() => form.setSubtasksDone([id], !done)}
        />
        <WrappingField
          label={t`Item ${position}`}
          onChangeText={(text) => form.updateSubtasks([id], { title: text })}
          onSubmit={Keyboard.dismiss}
          style={joinStyles(styles, "input", { doneInput: done })}
          value={title}
        />
        <Touchable
          aria-label={[t`Options for ${title}`, assignee?.name].filter(Boolean).join(", ")}
          onPress={openOptions}
          style={styles.button}
        >
          {assignee ? (
            renderTagMark("member", assignee)
          ) : (
            <Icon name="ellipsis-horizontal" size={18} />
          )}
        </Touchable>
        <Pressable
          aria-hidden
          onPressIn={onDragStart}
          style={styles.button}
          tabIndex={-1}
          testID="drag-handle"
        >
          <Icon name="reorder-two-outline" />
        </Pressable>
      </View>
      <FieldError message={form.errors[`subtasks.${index}.title`]} />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  item: { borderBottomWidth: 1, borderColor: palette.hairline },
  dragged: { backgroundColor: palette.well },
  row: { alignItems: "center", flexDirection: "row", minHeight: 48 },
  input: { flex: 1 },
  doneInput: { color: palette.quietText, textDecorationLine: "line-through" },
  button: {
    alignItems: "center",
    height: size.touchTarget,
    justifyContent: "center",
    width: size.touchTarget,
  },
}));

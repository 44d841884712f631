import { t } from "@lingui/core/macro";
import { useState } from "react";
import { View } from "react-native";

import { useCommand } from "@/hooks/use-command";
import { useOverlay } from "@/hooks/use-overlay";
import { usePorts } from "@/hooks/use-services";
import { defineStyles } from "@/hooks/use-styles";
import { createTaskDraft, type TaskDraft } from "@/lib/tasks/task";
import { taskCommands } from "@/store/tasks-api";
import { space } from "@/theme/tokens";

import { QuickAddSheet } from "./QuickAddSheet";
import { IconButton } from "../basics/IconButton";
import { FieldError } from "../forms/FieldError";
import { WrappingField } from "../forms/WrappingField";

type EntryBarProps = {
  defaults: Partial<TaskDraft>;
  /** Calls `write` and shows the new task. Resolves to whether it was saved. */
  onAddTask(draft: TaskDraft, write: () => Promise<boolean>): Promise<boolean>;
};

export function EntryBar({ defaults, onAddTask }: EntryBarProps) {
  const styles = useStyles();
  const { createId } = usePorts();
  const openOverlay = useOverlay();
  const [text, setText] = useState("");
  const [error, setError] = useState<string>();
  const saveTasks = useCommand(taskCommands.saveTasks, (errors) =>
    setError(Object.values(errors)[0]),
  );
  const hasText = text.trim() !== "";

  function changeText(nextText: string) {
    setText(nextText);
    setError(undefined);
  }

  async function submitTask() {
    if (!hasText) return;
    const draft = createTaskDraft(createId(), { ...defaults, title: text.trim() });
    changeText("");
    const isSaved = await onAddTask(draft, async () => (await saveTasks([draft])).ok);
    if (!isSaved) setText((typedSince) => `${text} ${typedSince}`.trimEnd());
  }

  return (
    <View style={styles.container}>
      <FieldError message={error} />
      <View style={styles.bar}>
        <IconButton
          icon="add"
          label={t`Quick add`}
          onPress={() => openOverlay(<QuickAddSheet dueDate={defaults.dueDate} />)}
          variant="tinted"
        />
        <WrappingField
          label={t`Add a task`}
          onChangeText={changeText}
          onSubmit={submitTask}
          style={styles.input}
          value={text}
        />
        <IconButton
          disabled={!hasText}
          icon="arrow-up"
          label={t`Add`}
          onPress={submitTask}
          variant="filled"
        />
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  container: { paddingBottom: space.sm, paddingHorizontal: space.md },
  bar: {
    alignItems: "center",
    backgroundColor: palette.card,
    borderColor: palette.hairline,
    borderRadius: 28,
    borderWidth: 1,
    boxShadow: `0 2px 10px ${palette.shadow}`,
    flexDirection: "row",
    gap: space.md,
    padding: 5,
  },
  input: { flex: 1, maxHeight: 120 },
}));

import { plural, t } from "@lingui/core/macro";

import { useCommand } from "@/hooks/use-command";
import { useToast } from "@/hooks/use-toast";
import { taskCommands } from "@/store/tasks-api";

import { playLightHaptic } from "../basics/haptics";
import { useDialog } from "../overlays/use-dialog";

type SubtaskChoice = "tick" | "keep";

export function useTaskCompletion() {
  const runComplete = useCommand(taskCommands.completeTask);
  const runReopen = useCommand(taskCommands.reopenTask);
  const showDialog = useDialog();
  const showToast = useToast();

  /** Resolves to null if the user cancels the completion. */
  async function askAboutSubtasks(openCount: number): Promise<SubtaskChoice | null> {
    if (openCount === 0) return "keep";
    return showDialog({
      title: t`Tick the remaining items?`,
      message: plural(openCount, {
        one: "# item is still unticked.",
        other: "# items are still unticked.",
      }),
      choices: [
        { value: "tick", label: t`Tick all`, variant: "filled" },
        { value: "keep", label: t`Complete only` },
      ],
    });
  }

  async function completeTask(id: string, openSubtasks: SubtaskChoice): Promise<boolean> {
    playLightHaptic();
    const result = await runComplete({ id, openSubtasks });
    if (result.ok && result.value.status === "completed") {
      const { tickedSubtaskIds } = result.value;
      showToast({
        // Completions share one toast, except where unticking the task would not undo everything.
        key: tickedSubtaskIds.length > 0 ? id : undefined,
        message: t`Task completed`,
        action: { label: t`Undo`, onPress: () => runReopen({ id, tickedSubtaskIds }) },
      });
    }
    return result.ok;
  }

  async function reopenTask(id: string): Promise<boolean> {
    return (await runReopen({ id })).ok;
  }

  return { askAboutSubtasks, completeTask, reopenTask };
}

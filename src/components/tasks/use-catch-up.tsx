import { plural, t } from "@lingui/core/macro";

import type { CatchUpTarget } from "@/commands/tasks/catch-up";
import { useCommand } from "@/hooks/use-command";
import { useOverlay } from "@/hooks/use-overlay";
import { useToast } from "@/hooks/use-toast";
import { taskCommands } from "@/store/tasks-api";

import { MenuSheet } from "../overlays/MenuSheet";

function describeMove(target: CatchUpTarget, taskCount: number): string {
  return target === "today"
    ? plural(taskCount, { one: "# task moved to today", other: "# tasks moved to today" })
    : plural(taskCount, { one: "# task moved to tomorrow", other: "# tasks moved to tomorrow" });
}

/** Returns a function that offers to move every overdue task to today or tomorrow. */
export function useCatchUp() {
  const runCatchUp = useCommand(taskCommands.catchUpTasks);
  const runUndo = useCommand(taskCommands.undoTaskMove);
  const openOverlay = useOverlay();
  const showToast = useToast();

  async function moveTasks(target: CatchUpTarget) {
    const result = await runCatchUp(target);
    if (!result.ok) return;
    showToast({
      message: describeMove(target, result.value.movedTasks.length),
      action: { label: t`Undo`, onPress: () => runUndo(result.value) },
    });
  }

  return () =>
    openOverlay(
      <MenuSheet
        items={[
          { icon: "today-outline", label: t`Move all to today`, onPress: () => moveTasks("today") },
          {
            icon: "arrow-forward",
            label: t`Move all to tomorrow`,
            onPress: () => moveTasks("tomorrow"),
          },
        ]}
        title={t`Overdue tasks`}
      />,
    );
}

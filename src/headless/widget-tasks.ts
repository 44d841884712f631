import { t } from "@lingui/core/macro";

import { completeTask } from "@/commands/tasks/complete-task";
import type { Services } from "@/services";

type SystemUi = {
  /** Brings the app to a route. */
  openPath(path: string): unknown;
  showMessage(message: string): void;
};

/** Runs when a widget is added or resized, and periodically, which also refills the reminders. */
export async function handleWidgetUpdate(services: Services): Promise<void> {
  await services.widgetWriter.redrawWidgets();
  await services.refreshSystem();
}

/** Handles a tap on a task's circle while the app may have no screen. */
export async function handleWidgetTick(
  services: Services,
  taskId: string,
  { openPath, showMessage }: SystemUi,
): Promise<void> {
  try {
    const { status } = await completeTask(services, { id: taskId, openSubtasks: "ask" });
    if (status === "needsConfirmation") await openPath(`/task/${taskId}?complete=1`);
  } catch (error) {
    showMessage(t`Couldn't save — try again`);
    await services.errorLog.recordError(error);
  }
  await handleWidgetUpdate(services);
}

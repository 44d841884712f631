import { respondToNotification } from "@/commands/reminders/respond";
import type { NotificationResponse } from "@/ports/notifications";
import type { Services } from "@/services";

/** Handles Done or Snooze while the app has no screen. `openPath` brings the app to a route. */
export async function handleNotificationButton(
  services: Services,
  response: NotificationResponse,
  openPath: (path: string) => Promise<unknown>,
): Promise<void> {
  try {
    const path = await respondToNotification(services, response);
    await services.refreshSystem();
    if (path) await openPath(path);
  } catch (error) {
    // The notification stays in the tray, so the user can press the button again.
    await services.errorLog.recordError(error);
  }
}

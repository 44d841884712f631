import { updateDeviceState, useDeviceValue } from "../device-state";
import { previewNotifications } from "../ports/notifications";

export function NotificationShade() {
  const notifications = useDeviceValue("deliveredNotifications");
  const { sendResponse } = previewNotifications;
  if (notifications.length === 0) return null;
  return (
    <section aria-label="Notifications" className="system shade">
      {notifications.toReversed().map((notification) => {
        const { osNotificationId, title, body, category } = notification;
        return (
          <article className="system-card" key={osNotificationId}>
            <button
              className="notification-body"
              onClick={() => sendResponse({ action: "open", notification })}
            >
              <strong>{title}</strong> {body}
            </button>
            {category && category !== "snoozeOnly" && (
              <button onClick={() => sendResponse({ action: "done", notification })}>Done</button>
            )}
            {category && (
              <button onClick={() => sendResponse({ action: "snooze", notification })}>
                Snooze
              </button>
            )}
            <button onClick={() => previewNotifications.notifications.dismiss(osNotificationId)}>
              Dismiss
            </button>
            {notifications.length > 1 && (
              <button onClick={() => updateDeviceState({ deliveredNotifications: [] })}>
                Clear all
              </button>
            )}
          </article>
        );
      })}
    </section>
  );
}

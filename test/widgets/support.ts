import { parseWidgetSnapshot } from "@/lib/widgets/snapshot";
import { getCurrentEntry } from "@/lib/widgets/timeline";

export function getPublishedSnapshot({ ports }) {
  return parseWidgetSnapshot(ports.widgets.publishSnapshot.mock.lastCall[0]);
}

/** The titles that the `tasks` or `reminders` widget shows at the test clock's time. */
export function listWidgetTitles(services, widgetName) {
  const timeline = getPublishedSnapshot(services)[widgetName];
  return getCurrentEntry(timeline, services.ports.clock.now()).rows.map((row) => row.title);
}

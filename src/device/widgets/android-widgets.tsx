import { requestWidgetUpdate } from "react-native-android-widget";

import { parseWidgetSnapshot } from "@/lib/widgets/snapshot";
import { getCurrentEntry } from "@/lib/widgets/timeline";
import type { Widgets } from "@/ports/home-screen";
import { WidgetCard } from "@/widgets/WidgetCard";

export const androidWidgets: Widgets = {
  async publishSnapshot(snapshotJson) {
    const { light, dark, tasks, reminders } = parseWidgetSnapshot(snapshotJson);
    // The keys are the widget names in app.json.
    const timelineByName = { TodayTasks: tasks, NextReminders: reminders };

    for (const [widgetName, timeline] of Object.entries(timelineByName)) {
      const content = { title: timeline.title, entry: getCurrentEntry(timeline, Date.now()) };
      await requestWidgetUpdate({
        widgetName,
        // It must be synchronous: `requestWidgetUpdate` resolves without waiting for it.
        renderWidget: () => ({
          light: <WidgetCard {...content} colours={light} />,
          dark: <WidgetCard {...content} colours={dark} />,
        }),
      });
    }
  },
};

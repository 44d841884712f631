import { debounce } from "es-toolkit";

import type { DataKind } from "@/db/data-kinds";
import { selectWidgetSources } from "@/db/queries/widget-sources";
import { coalesceRuns } from "@/lib/async/coalesce-runs";
import { readTimeContext } from "@/lib/date/time-context";
import { buildWidgetSnapshot } from "@/lib/widgets/build-snapshot";

import type { CommandContext } from "./context";
import { REMINDER_SOURCE_KINDS } from "./reminders/reconciler";

const WIDGET_SOURCE_KINDS: DataKind[] = [...REMINDER_SOURCE_KINDS, "settings"];
/** Lets the open screen refetch and animate first, and merges a burst of changes. */
const WRITE_DELAY_MS = 500;

/** The only code that publishes the widget snapshot. */
export function createWidgetWriter({ database, errorLog, ports }: CommandContext) {
  let publishedJson: string | null = null;

  async function publishIfChanged() {
    const timeContext = readTimeContext(ports.clock);
    const sources = await database.read((reader) => selectWidgetSources(reader, timeContext));
    const snapshotJson = JSON.stringify(buildWidgetSnapshot(sources, timeContext));
    if (snapshotJson === publishedJson) return;
    publishedJson = snapshotJson;
    await ports.widgets.publishSnapshot(snapshotJson);
  }

  /** Never rejects: a failure is logged, and the next run publishes again. */
  const refreshWidgets = coalesceRuns(() =>
    publishIfChanged().catch((error: unknown) => {
      publishedJson = null;
      void errorLog.recordError(error);
    }),
  );

  return {
    refreshWidgets,

    /** Publishes an unchanged snapshot too, for a widget that was added or resized. */
    redrawWidgets() {
      publishedJson = null;
      return refreshWidgets();
    },

    /** Call it once, when the screens mount. A headless task refreshes the widgets itself. */
    subscribeToChanges() {
      const scheduleRefresh = debounce(refreshWidgets, WRITE_DELAY_MS);
      // Timers stop in the background, so nothing is delayed there.
      let isActive = true;
      ports.lifecycle.subscribe((state) => {
        isActive = state === "active";
        scheduleRefresh.flush();
      });
      database.subscribe((kinds) => {
        if (!kinds.some((kind) => WIDGET_SOURCE_KINDS.includes(kind))) return;
        if (isActive) scheduleRefresh();
        else void refreshWidgets();
      });
    },
  };
}

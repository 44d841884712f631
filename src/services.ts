import { once } from "es-toolkit";

import type { CommandContext } from "@/commands/context";
import { createDiaryGate } from "@/commands/diary/diary-gate";
import { createErrorLog } from "@/commands/error-log";
import { runMaintenance } from "@/commands/maintenance";
import { createReminderReconciler, REMINDER_SOURCE_KINDS } from "@/commands/reminders/reconciler";
import { createSettingsSync } from "@/commands/settings-sync";
import { createWidgetWriter } from "@/commands/widget-writer";
import { createDatabase } from "@/db/database";
import { openConnection } from "@/db/open-connection";
import { assertRecoveryFinished } from "@/db/snapshots/recovery-marker";
import { createSerialQueue } from "@/lib/async/serial-queue";
import type { Ports } from "@/ports";

export type Services = ReturnType<typeof createServices>;

/** Call once per JavaScript runtime: screens and headless tasks must share one connection. */
export function createServices(ports: Ports) {
  const database = createDatabase(() => openConnection(ports));
  const errorLog = createErrorLog(ports, database);
  const syncSettings = createSettingsSync(ports, database, errorLog);
  const diaryGate = createDiaryGate(ports, database, errorLog);
  const context: CommandContext = {
    ports,
    database,
    errorLog,
    diaryGate,
    runFileJob: createSerialQueue(),
  };
  const reminderReconciler = createReminderReconciler(context);
  const widgetWriter = createWidgetWriter(context);

  database.subscribe((kinds) => {
    if (kinds.some((kind) => REMINDER_SOURCE_KINDS.includes(kind)))
      void reminderReconciler.reconcileQueue();
  });

  /** Brings everything outside the app up to date. A headless task awaits it before it ends. */
  async function refreshSystem() {
    // The reconciler comes first, because it moves repeating tasks after a time zone change.
    await reminderReconciler.rearmQueue();
    await widgetWriter.refreshWidgets();
  }

  function handleResume() {
    void refreshSystem();
    void syncSettings();
    runMaintenance(context).catch(errorLog.recordError);
  }

  const subscribeToDevice = once(() => {
    widgetWriter.subscribeToChanges();
    // Each delivered notification frees a slot in the queue.
    ports.clock.subscribe(reminderReconciler.reconcileQueue);
    ports.lifecycle.subscribe((state) => {
      if (state === "active") handleResume();
    });
  });

  /** Called when the screens mount. Rejects if the database cannot be opened or needs recovery. */
  async function startApp() {
    await Promise.all([database.open(), assertRecoveryFinished(ports.files, database)]);
    await diaryGate.loadSetting();
    subscribeToDevice();
    handleResume();
  }

  return { ...context, reminderReconciler, widgetWriter, syncSettings, refreshSystem, startApp };
}

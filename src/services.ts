import type { CommandContext } from "@/commands/context";
import { createErrorLog } from "@/commands/error-log";
import { purgeExpiredItems } from "@/commands/trash";
import { createDatabase } from "@/db/database";
import { openConnection } from "@/db/open-connection";
import { createSerialQueue } from "@/lib/async/serial-queue";
import type { Ports } from "@/ports";

export type Services = ReturnType<typeof createServices>;

/** Call once per JavaScript runtime: screens and headless tasks must share one connection. */
export function createServices(ports: Ports) {
  const database = createDatabase(() => openConnection(ports));
  const errorLog = createErrorLog(ports, database);
  const context: CommandContext = { ports, database, errorLog, runFileJob: createSerialQueue() };

  async function startApp() {
    await database.open();
    purgeExpiredItems(context).catch(errorLog.recordError);
  }

  return { ...context, startApp };
}

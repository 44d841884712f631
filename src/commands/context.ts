import type { Database } from "@/db/database";
import type { createSerialQueue } from "@/lib/async/serial-queue";
import type { Ports } from "@/ports";

import type { DiaryGate } from "./diary/diary-gate";
import type { ErrorLog } from "./error-log";

/** The first argument of every command. */
export type CommandContext = {
  ports: Ports;
  database: Database;
  diaryGate: DiaryGate;
  errorLog: ErrorLog;
  /**
   * Runs jobs that change both files and rows one at a time, so that cleanup never deletes an image
   * file whose row is about to be written. A job must not await another job.
   */
  runFileJob: ReturnType<typeof createSerialQueue>;
};

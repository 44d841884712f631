import { eq, sql } from "drizzle-orm";

import type { ReminderDraft } from "@/lib/reminders/reminder";

import { pickColumns } from "../columns";
import { reminders } from "../schema/reminders";
import type { Reader } from "../transaction";

export function selectReminderDrafts(reader: Reader, targetId: string): Promise<ReminderDraft[]> {
  return reader
    .select(pickColumns(reminders, ["id", "fireAt", "offsetMinutes", "rule", "enabled"]))
    .from(reminders)
    .where(eq(reminders.targetId, targetId))
    .orderBy(sql`rowid`);
}

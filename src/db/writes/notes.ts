import { and, eq, sql } from "drizzle-orm";

import type { Instant } from "@/lib/date/time-zone";
import type { NoteDraft } from "@/lib/notes/note";

import { notes } from "../schema/notes";
import type { Transaction } from "../transaction";

import { hasNoAttachments } from "./attachments";
import { addNoteColumns } from "./derived-columns";

export async function writeNote(transaction: Transaction, draft: NoteDraft, now: Instant) {
  const row = { ...addNoteColumns(draft), updatedAt: now };
  await transaction
    .insert(notes)
    .values({ ...row, createdAt: now })
    .onConflictDoUpdate({ target: notes.id, set: row });
}

export async function deleteEmptyNote(transaction: Transaction, id: string) {
  await transaction
    .delete(notes)
    .where(
      and(
        eq(notes.id, id),
        sql`trim(${notes.title}) = ''`,
        eq(notes.bodyText, ""),
        hasNoAttachments(id),
      ),
    );
}

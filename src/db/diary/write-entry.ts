import { and, eq, isNull } from "drizzle-orm";

import type { Instant } from "@/lib/date/time-zone";
import type { DiaryEntryDraft } from "@/lib/diary/entry";

import { diaryEntries } from "../schema/diary";
import type { Transaction } from "../transaction";
import { hasNoAttachments } from "../writes/attachments";
import { addEntryColumns } from "../writes/derived-columns";

// Writes return no content and need no open gate, so locking the diary cannot lose unsaved text.

export async function writeEntry(transaction: Transaction, draft: DiaryEntryDraft, now: Instant) {
  const row = { ...addEntryColumns(draft), updatedAt: now };
  await transaction
    .insert(diaryEntries)
    .values({ ...row, createdAt: now })
    .onConflictDoUpdate({ target: diaryEntries.id, set: row });
}

export async function deleteEmptyEntry(transaction: Transaction, id: string) {
  await transaction
    .delete(diaryEntries)
    .where(
      and(
        eq(diaryEntries.id, id),
        eq(diaryEntries.bodyText, ""),
        isNull(diaryEntries.mood),
        hasNoAttachments(id),
      ),
    );
}

import { sql } from "drizzle-orm";

import { images } from "../schema/images";
import { reminders } from "../schema/reminders";

/** Whether the note or entry has no images and no reminders. */
export function hasNoAttachments(ownerId: string) {
  return sql`
    not exists (select 1 from ${images} where ${images.noteId} = ${ownerId} or ${images.entryId} = ${ownerId})
    and not exists (select 1 from ${reminders} where ${reminders.targetId} = ${ownerId})`;
}

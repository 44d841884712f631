import { t } from "@lingui/core/macro";

import { writeTextFile } from "@/db/files";
import { selectCalendarContent } from "@/db/queries/calendar-export";
import { readTimeContext } from "@/lib/date/time-context";
import { writeCalendar } from "@/lib/icalendar/write-calendar";
import type { JobControl } from "@/lib/jobs/job";
import { InputError } from "@/lib/validation/input-error";
import type { StoredFile } from "@/ports/files";

import type { CommandContext } from "../context";

/** Writes the calendar to a temporary .ics file. */
export async function exportCalendar(
  { database, ports, runFileJob }: CommandContext,
  control: JobControl,
): Promise<StoredFile> {
  const content = await database.read(selectCalendarContent);
  if (content.items.length === 0)
    throw new InputError({ file: t`There is nothing on your calendar yet.` });

  const timeContext = readTimeContext(ports.clock);
  const text = await writeCalendar(content, timeContext, control);
  const file = {
    directory: "temporary",
    name: `do-list-diary-calendar-${timeContext.today}.ics`,
  } as const;
  await runFileJob(() => writeTextFile(ports.files, file, text));
  control.throwIfCancelled();
  return file;
}
